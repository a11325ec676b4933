import { authorise, type AdminScene } from '@models/admin/authority';
import { adminCalls } from '@models/admin/calls';
import { refuse } from '@models/changes/refusal';
import type { Query } from '@models/queries/query';
import type { Collection } from '@models/records';
import type { Caller, Handler } from '../calls/serve';
import { commit } from '../data/commit';
import { ask, newServerId } from '../data/database';

type AdminCall = keyof typeof adminCalls;
export type Handlers = { [Name in AdminCall]?: Handler<Name> };

/** Runs a decision in a transaction, on someone's behalf. */
export type Administer = <Value>(
  decision: (scene: AdminScene) => Value,
) => Promise<Value>;

export const momentOf = ({ now }: Caller) => ({ now, changeId: newServerId() });

export function administerAs(caller: Caller, name: AdminCall): Administer {
  const claims = caller.claims ?? refuse('common.notMember');
  return decision =>
    commit(claims.companyId, draft =>
      decision(
        authorise(draft, claims, adminCalls[name].permission, momentOf(caller)),
      ),
    );
}

export const findsAny = async <C extends Collection>(
  companyId: string,
  queries: Query<C>[],
) =>
  (await Promise.all(queries.map(query => ask(companyId, query)))).some(
    found => found.length > 0,
  );
