import type { Draft } from '@models/changes/draft';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';

/** One company's records, from Firestore or, in tests, from memory. */
export interface CompanyData {
  companyId: string;
  ask<C extends Collection>(
    query: Query<C>,
    after?: Records[C],
  ): Promise<Records[C][]>;
  /** Reads by id, and may give another company's record: check with `mayRead`. */
  read<C extends Collection>(
    collection: C,
    ids: readonly string[],
  ): Promise<(Records[C] | null)[]>;
  commit<Value>(decision: (draft: Draft) => Value): Promise<Value>;
}
