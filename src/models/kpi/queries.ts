import { query } from '../queries/query';
import type { Source } from './records';

export const kpiQueries = {
  /** A source in the order of its last writes, to be read on from a cursor. */
  changes: (source: Source) =>
    query(source, { where: [], orderBy: ['syncedAt', 'asc'], limit: 500 }),
};
