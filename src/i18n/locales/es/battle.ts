import type { Copy } from '../../copy';

export const battle: Copy['battle'] = {};
