import type { AreaSync } from '../context';

export const supportSync: AreaSync = {};
