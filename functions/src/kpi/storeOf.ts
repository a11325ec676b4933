import { ask, newServerId, readRecords, transact } from '../data/database';
import type { Store } from './store';

export const storeOf = (companyId: string): Store => ({
  companyId,
  ask,
  newServerId,
  readRecords,
  transact,
});
