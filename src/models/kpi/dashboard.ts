import { orderBy } from 'es-toolkit';
import { addTo, figuresOf, noTotals, type Totals } from './figures';
import { previousOf, stepsOf, type Grain, type Span } from './periods';
import type { Register } from './register';
import { departmentOf, inScope, type Scope } from './scope';
import type { Line, Share } from './tally';

/** A company's figures as of one moment, from its summaries or from a plain scan. */
export interface Accounts {
  now: number;
  timeZone: string;
  register: Register;
  sharesIn(span: Span): Promise<Share[]>;
  linesIn(span: Span): Promise<Line[]>;
  /** The requests and orders that were open just before a moment. */
  backlogAt(at: number): Promise<Line[]>;
}

export interface RankedAsset {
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

const totalOf = (shares: Share[]) =>
  shares.reduce((sum, { amounts }) => addTo(sum, amounts), noTotals());

export async function dashboardOf(
  accounts: Accounts,
  scope: Scope,
): Promise<Dashboard> {
  const { now, timeZone, register } = accounts;
  const range = { from: scope.from, to: scope.to };
  const { grain, steps } = stepsOf(range, timeZone, now);
  const previous = previousOf(range, timeZone, now);

  const byAsset = new Map<string, Totals>();
  const byDepartment = new Map<string, Totals>();
  function enter(all: Share[]) {
    const shares = all.filter(inScope(scope));
    for (const share of shares) {
      addUnder(byDepartment, departmentOf(share), share);
      if (share.assetId) addUnder(byAsset, share.assetId, share);
    }
    return totalOf(shares);
  }

  const [totals, changes, ...before] = await Promise.all([
    accounts.backlogAt(range.from).then(enter),
    Promise.all(
      steps.map(async step => ({
        step,
        added: enter(await accounts.sharesIn(step)),
      })),
    ),
    accounts.backlogAt(previous.from),
    accounts.sharesIn(previous),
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
    previous: {
      ...previous,
      totals: totalOf(before.flat().filter(inScope(scope))),
    },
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
