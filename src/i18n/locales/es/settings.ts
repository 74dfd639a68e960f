import type { Copy } from '../../copy';

export const settings: Copy['settings'] = {};
