import type { Actor } from '@models/access/permissions';
import { mayRead } from '@models/access/reads';
import type { Query } from '@models/queries/query';
import type { Collection, Records } from '@models/records';
import type { CompanyData } from './companyData';

/** The agent's only way to records, so it can quote nothing that its user may not read. */
export function lookUpFor(actor: Actor, data: CompanyData) {
  const readable = <C extends Collection>(
    collection: C,
    records: (Records[C] | null)[],
  ) =>
    records.filter(
      (record): record is Records[C] =>
        record !== null && mayRead(actor, collection, record),
    );
  const read = async <C extends Collection>(
    collection: C,
    ids: readonly string[],
  ) => readable(collection, await data.read(collection, ids));

  return {
    read,
    ask: async <C extends Collection>(query: Query<C>) =>
      readable(query.collection, await data.ask(query)),
    /** The whole order or, failing that, its summary. */
    order: async (id: string) =>
      (await read('orders', [id]))[0] ??
      (await read('orderSummaries', [id]))[0] ??
      null,
  };
}

export type LookUp = ReturnType<typeof lookUpFor>;
