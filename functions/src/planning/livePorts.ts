import { error } from 'firebase-functions/logger';
import { ask, EVERY_COMPANY, transact } from '../data/database';
import type { RunPorts } from './runDuePlans';

export const livePorts: RunPorts = {
  transact,
  page: (companyId, query, after) =>
    ask(companyId ?? EVERY_COMPANY, query, after),
  now: Date.now,
  report: (recordId, cause) =>
    error('The preventive run passed over a record', cause, { recordId }),
};
