import { accepted, type Refusal, type Result } from '@models/changes/refusal';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import type { Backend } from '../firebase/backend';
import { fetchPage } from '../firebase/listen';

interface Fetching {
  limit: number;
  tooMany: Refusal['code'];
  /** Told the count so far, while there may be more. */
  onProgress?(count: number): void;
}

/** Every record that a query matches, a page at a time from the server. It gives all of them or a refusal. */
export async function fetchAll<C extends Collection>(
  backend: Backend,
  companyId: string,
  query: Query<C>,
  { limit, tooMany, onProgress }: Fetching,
): Promise<Result<Records[C][]>> {
  const records: Records[C][] = [];
  for (;;) {
    const page = await fetchPage(backend, companyId, query, records.at(-1));
    if (!page.ok) return page;
    if (records.push(...page.value) > limit)
      return { ok: false, refusal: { code: tooMany, values: { limit } } };
    if (page.value.length < query.limit) return accepted(records);
    onProgress?.(records.length);
  }
}
