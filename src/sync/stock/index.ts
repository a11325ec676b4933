import type { AreaSync } from '../context';

export const stockSync: AreaSync = {};
