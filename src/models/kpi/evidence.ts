import type { Accounts } from './dashboard';
import type { Fact, Timed } from './facts';
import { isBalance, type Measure } from './figures';
import type { Register } from './register';
import { inScope, type Scope } from './scope';
import type { Line } from './tally';

/** A record, and what it adds to a measure. */
export interface Entry extends Timed {
  id: string;
  kind: Fact['kind'];
  title: string;
  assetId: string | null;
  assetTag: string | null;
  orderId: string | null;
  orderNumber: number | null;
  amount: number;
}

export interface Evidence {
  /** Of all the records, not only those listed. */
  count: number;
  total: number;
  entries: Entry[];
}

export const MOST_ENTRIES = 25_000;

function entryOf(fact: Fact, amount: number, register: Register): Entry {
  const { id, kind, title, assetId, start, end } = fact;
  return {
    id,
    kind,
    title,
    assetId,
    assetTag: register.get(assetId ?? '')?.tag ?? null,
    orderId: 'orderId' in fact ? fact.orderId : kind === 'order' ? id : null,
    orderNumber: 'number' in fact ? fact.number : null,
    start,
    end,
    amount,
  };
}

const largestFirst = (a: Entry, b: Entry) =>
  b.amount - a.amount || a.start - b.start || (a.id < b.id ? -1 : 1);

/** The records behind one measure, the largest first, then the oldest. */
export async function evidenceOf(
  accounts: Accounts,
  { measure, limit, ...scope }: Scope & { measure: Measure; limit: number },
): Promise<Evidence> {
  const evidence: Evidence = { count: 0, total: 0, entries: [] };
  function enter(lines: Line[]) {
    const sums = new Map<Fact, number>();
    for (const { fact, amounts } of lines.filter(inScope(scope))) {
      const amount = amounts[measure];
      if (amount) sums.set(fact, amount + (sums.get(fact) ?? 0));
    }
    for (const [fact, amount] of sums) {
      evidence.count++;
      evidence.total += amount;
      evidence.entries.push(entryOf(fact, amount, accounts.register));
    }
    evidence.entries.sort(largestFirst).splice(limit);
  }

  if (isBalance(measure)) enter(await accounts.backlogAt(scope.to));
  else await accounts.enterLines(scope, enter);
  return evidence;
}
