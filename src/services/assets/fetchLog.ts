import type { Query } from '@models/queries/query';
import { fetchAll } from '../exchange/fetchAll';
import type { Backend } from '../firebase/backend';

const PAGE = 1000;
const MOST_ENTRIES = 50_000;

/** Every entry that a query of the log matches. */
export const fetchLog = (
  backend: Backend,
  companyId: string,
  query: Query<'transfers'>,
) =>
  fetchAll(
    backend,
    companyId,
    { ...query, limit: PAGE },
    { limit: MOST_ENTRIES, tooMany: 'assets.logTooLong' },
  );
