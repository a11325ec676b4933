import type { AreaSync } from '../context';

export const mediaSync: AreaSync = {};
