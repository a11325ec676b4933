import type { Draft } from '@models/changes/draft';
import { Refused } from '@models/changes/refusal';
import { transact } from './database';
import { decideOn } from './decideOn';

/** Runs a decision in a Firestore transaction and gives its value. A refusal is thrown. */
export async function commit<Value>(
  companyId: string,
  decision: (draft: Draft) => Value,
) {
  const settled = await decideOn(transact, companyId, decision);
  if (settled.kind === 'refused') throw new Refused(settled.refusal);
  return settled.value;
}
