import {
  attempt,
  type Draft,
  type Lookup,
  type Verdict,
  type Write,
} from '@models/changes/draft';
import { Refused } from '@models/changes/refusal';
import { refKey, type AnyRecord, type Ref } from '@models/records';

export interface Transaction {
  read(refs: readonly Ref[]): Promise<(AnyRecord | null)[]>;
  write(companyId: string, writes: readonly Write[]): void;
}

/**
 * Commits all of the work's writes or none. Without locks it has one round of reads, and fails
 * if a record that it replaces or removes has changed since. One that it only reads may have.
 */
export type Transact = <Value>(
  work: (transaction: Transaction) => Promise<Value>,
  locks?: boolean,
) => Promise<Value>;

export type Settled<Value> = Exclude<Verdict<Value>, { kind: 'lacking' }>;

function revised(write: Write): Write {
  if (!('record' in write)) return write;
  const previous = write.kind === 'replace' ? (write.before.rev ?? 0) : 0;
  return { ...write, record: { ...write.record, rev: previous + 1 } };
}

/**
 * Runs a pure decision in one transaction, fetching the records that it asks for and running it
 * again until it has them all. Another company's record reads as absent.
 */
export async function decideOn<Value>(
  transact: Transact,
  companyId: string,
  decision: (draft: Draft) => Value,
): Promise<Settled<Value>> {
  try {
    return await transact(async transaction => {
      const fetched = new Map<string, AnyRecord | null>();
      const lookup: Lookup = ref => fetched.get(refKey(ref));

      let verdict = attempt({ lookup, partial: false }, decision);
      while (verdict.kind === 'lacking') {
        const records = await transaction.read(verdict.refs);
        verdict.refs.forEach((ref, index) => {
          const record = records[index];
          fetched.set(
            refKey(ref),
            record?.companyId === companyId ? record : null,
          );
        });
        verdict = attempt({ lookup, partial: false }, decision);
      }
      if (verdict.kind === 'refused') return verdict;

      const writes = verdict.writes.map(revised);
      transaction.write(companyId, writes);
      return { ...verdict, writes };
    });
  } catch (error) {
    if (error instanceof Refused)
      return { kind: 'refused', refusal: error.refusal };
    throw error;
  }
}
