import type { Transfer } from '@models/assets/records';
import { accepted, refused, type Result } from '@models/changes/refusal';
import type { Query } from '@models/queries/query';
import type { Backend } from '../firebase/backend';
import { fetchPage } from '../firebase/listen';

const PAGE = 1000;
const MOST_ENTRIES = 50_000;

/** Every entry that a query of the log matches, from the server. It gives all of them or a refusal. */
export async function fetchLog(
  backend: Backend,
  companyId: string,
  query: Query<'transfers'>,
): Promise<Result<Transfer[]>> {
  const entries: Transfer[] = [];
  const paged = { ...query, limit: PAGE };
  while (entries.length <= MOST_ENTRIES) {
    const page = await fetchPage(backend, companyId, paged, entries.at(-1));
    if (!page.ok) return page;
    entries.push(...page.value);
    if (page.value.length < PAGE) return accepted(entries);
  }
  return refused('assets.logTooLong');
}
