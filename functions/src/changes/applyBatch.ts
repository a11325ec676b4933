import { subjectOf } from '@models/changes/decide';
import {
  correctedTime,
  type Batch,
  type Change,
  type Outcome,
} from '@models/changes/protocol';
import { applyChange, type Arrival } from './applyChange';

/** Applies a device's changes in order. One that stops holds back only those that depend on it. */
export async function applyBatch(
  arrival: Arrival & { report(cause: unknown): void },
  batch: Pick<Batch, 'changes' | 'sentAt'>,
) {
  const outcomes: Outcome[] = [];
  const stopped = new Set<string | null>();
  const unsettledRecords = new Set<unknown>();

  async function outcomeOf(change: Change): Promise<Outcome> {
    const waits =
      stopped.has(change.after) ||
      Object.values(change.input).some(value => unsettledRecords.has(value));
    if (waits) return { id: change.id, status: 'skipped' };
    try {
      return await applyChange(arrival, {
        ...change,
        at: correctedTime(change.at, batch.sentAt, arrival.now),
      });
    } catch (cause) {
      arrival.report(cause);
      return { id: change.id, status: 'failed' };
    }
  }

  for (const change of batch.changes) {
    const outcome = await outcomeOf(change);
    outcomes.push(outcome);
    if (outcome.status === 'applied') continue;
    stopped.add(change.id);
    const subject = subjectOf(change);
    if (subject && outcome.status !== 'refused')
      unsettledRecords.add(subject.id);
  }
  return outcomes;
}
