import { commit } from '../data/commit';
import { ask, readRecords } from '../data/database';
import type { CompanyData } from './companyData';

export const firestoreData = (companyId: string): CompanyData => ({
  companyId,
  ask: (query, after) => ask(companyId, query, after),
  read: (collection, ids) => readRecords(ids.map(id => ({ collection, id }))),
  commit: decision => commit(companyId, decision),
});
