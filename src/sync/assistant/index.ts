import type { AreaSync } from '../context';

export const assistantSync: AreaSync = {};
