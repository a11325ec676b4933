import { orderBy } from 'es-toolkit';
import { sumOf } from '../core/numbers';
import type { Accounts } from './dashboard';
import { factKey, type Fact, type Timed } from './facts';
import { isBalance, type Measure } from './figures';
import { cut } from './periods';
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

/** The records behind one measure, the largest first, then the oldest. */
export async function evidenceOf(
  accounts: Accounts,
  { measure, limit, ...scope }: Scope & { measure: Measure; limit: number },
): Promise<Evidence> {
  const entries = new Map<string, Entry>();
  function enter(lines: Line[]) {
    for (const { fact, amounts } of lines.filter(inScope(scope))) {
      const amount = amounts[measure];
      if (!amount) continue;
      const { id, kind, title, assetId, start, end } = fact;
      entries.set(factKey(fact), {
        id,
        kind,
        title,
        assetId,
        assetTag: accounts.register.get(assetId ?? '')?.tag ?? null,
        orderId:
          'orderId' in fact ? fact.orderId : kind === 'order' ? id : null,
        orderNumber: 'number' in fact ? fact.number : null,
        start,
        end,
        amount: amount + (entries.get(factKey(fact))?.amount ?? 0),
      });
    }
  }

  if (isBalance(measure)) enter(await accounts.backlogAt(scope.to));
  else {
    // A month at a time, so that years of facts are never in memory together.
    for (const part of cut(scope, 'month', accounts.timeZone))
      enter(await accounts.linesIn(part));
  }

  const all = [...entries.values()];
  return {
    count: all.length,
    total: sumOf(all, entry => entry.amount),
    entries: orderBy(
      all,
      ['amount', 'start', 'id'],
      ['desc', 'asc', 'asc'],
    ).slice(0, limit),
  };
}
