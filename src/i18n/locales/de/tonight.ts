import type { Copy } from '../../copy';

export const tonight: Copy['tonight'] = {};
