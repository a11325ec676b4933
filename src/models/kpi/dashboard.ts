import { orderBy } from 'es-toolkit';
import { addTo, figuresOf, noTotals, type Totals } from './figures';
import { previousOf, stepsOf, type Grain, type Span } from './periods';
import type { Register } from './register';
import { departmentOf, inScope, type Scope } from './scope';
import type { Line, Share } from './tally';

/** A company's figures as of one moment. They come in batches, since years of them would not fit in memory. */
export interface Accounts {
  now: number;
  timeZone: string;
  register: Register;
  enterShares(span: Span, enter: (shares: Share[]) => void): Promise<void>;
  /** All the lines of one fact are in the same batch. */
  enterLines(span: Span, enter: (lines: Line[]) => void): Promise<void>;
  /** The requests and orders that were open just before a moment. */
  backlogAt(at: number): Promise<Line[]>;
}

interface RankedAsset {
  assetId: string;
  tag: string;
  name: string;
  totals: Totals;
}

export interface Dashboard {
  asOf: number;
  totals: Totals;
  previous: Span & { totals: Totals };
  grain: Grain;
  trend: (Span & { totals: Totals })[];
  departments: { departmentId: string; totals: Totals }[];
  worst: Record<'downtime' | 'cost', RankedAsset[]>;
}

const RANKED = 5;

function addUnder(sums: Map<string, Totals>, key: string, share: Share) {
  sums.set(key, addTo(sums.get(key) ?? noTotals(), share.amounts));
}

export async function dashboardOf(
  accounts: Accounts,
  scope: Scope,
): Promise<Dashboard> {
  const { now, timeZone, register } = accounts;
  const range = { from: scope.from, to: scope.to };
  const { grain, steps } = stepsOf(range, timeZone, now);
  const previous = { ...previousOf(range, timeZone, now), totals: noTotals() };
  const changes = steps.map(step => ({ step, added: noTotals() }));
  const totals = noTotals();

  const byAsset = new Map<string, Totals>();
  const byDepartment = new Map<string, Totals>();
  const into = (sum: Totals) => (shares: Share[]) => {
    for (const share of shares.filter(inScope(scope))) {
      addTo(sum, share.amounts);
      addUnder(byDepartment, departmentOf(share), share);
      if (share.assetId) addUnder(byAsset, share.assetId, share);
    }
  };
  function intoPrevious(shares: Share[]) {
    for (const { amounts } of shares.filter(inScope(scope)))
      addTo(previous.totals, amounts);
  }

  await Promise.all([
    accounts.backlogAt(range.from).then(into(totals)),
    ...changes.map(({ step, added }) =>
      accounts.enterShares(step, into(added)),
    ),
    accounts.backlogAt(previous.from).then(intoPrevious),
    accounts.enterShares(previous, intoPrevious),
  ]);
  const trend = changes.map(({ step, added }) => {
    const { openOrders, openRequests } = addTo(totals, added);
    return { ...step, totals: { ...added, openOrders, openRequests } };
  });

  const assets = [...byAsset].map(([assetId, sums]): RankedAsset => {
    const { tag = '', name = '' } = register.get(assetId) ?? {};
    return { assetId, tag, name, totals: sums };
  });
  const worstBy = (size: (sums: Totals) => number) =>
    orderBy(
      assets.filter(asset => size(asset.totals) > 0),
      [asset => size(asset.totals), 'tag'],
      ['desc', 'asc'],
    ).slice(0, RANKED);

  return {
    asOf: now,
    totals,
    previous,
    grain,
    trend,
    departments: orderBy(
      [...byDepartment]
        .filter(([, sums]) => Object.values(sums).some(Boolean))
        .map(([departmentId, sums]) => ({ departmentId, totals: sums })),
      [department => figuresOf(department.totals).cost, 'departmentId'],
      ['desc', 'asc'],
    ),
    worst: {
      downtime: worstBy(sums => sums.downMs),
      cost: worstBy(sums => figuresOf(sums).cost),
    },
  };
}
