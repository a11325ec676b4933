import { costOfTime } from '../core/numbers';
import { timesOf, type Costed, type Fact, type Timed } from './facts';
import { addTo, type Amounts } from './figures';
import type { Span } from './periods';
import type { Postings } from './register';

/** What one asset, or work on none, adds to one department. */
export interface Share {
  assetId: string | null;
  departmentId: string | null;
  amounts: Amounts;
}

export interface Line extends Share {
  fact: Fact;
}

/** Rounds the running total rather than each part, so the parts always add up to the whole. */
const costOf = ({ start, rate }: Costed, { from, to }: Span) =>
  costOfTime(to - start, rate) - costOfTime(from - start, rate);

const openAt = ({ start, end }: Timed, at: number) =>
  start < at && (end === null || end >= at);

/** The facts that can add anything to a span. */
export const touching = (facts: readonly Fact[], { from, to }: Span) =>
  facts.filter(fact =>
    timesOf(fact).some(({ start, end }) => start < to && (end ?? to) >= from),
  );

/**
 * The one KPI function: what each fact adds to each department within a span. Every total, summary,
 * ranking and list of records is a sum of these lines.
 */
export function tally(
  facts: readonly Fact[],
  span: Span,
  postingsOf: Postings,
  now: number,
) {
  const lines: Line[] = [];
  const within = (at: number | null): at is number =>
    at !== null && span.from <= at && at < span.to;

  for (const fact of touching(facts, span)) {
    const { assetId, start, end } = fact;
    const postings = postingsOf(assetId);
    const add = (departmentId: string | null, amounts: Amounts) =>
      lines.push({ fact, assetId, departmentId, amounts });
    const addAt = (at: number, amounts: Amounts) =>
      add(postings.find(({ to }) => at < to)?.departmentId ?? null, amounts);
    const partsOf = (time: Timed) =>
      postings
        .map(posting => ({
          departmentId: posting.departmentId,
          inService: posting.inService,
          from: Math.max(posting.from, span.from, time.start),
          to: Math.min(posting.to, span.to, time.end ?? now),
        }))
        .filter(({ from, to }) => from < to);
    const addBacklog = (measure: 'openRequests' | 'openOrders') => {
      if (openAt(fact, span.from)) addAt(span.from - 1, { [measure]: -1 });
      if (openAt(fact, span.to)) addAt(span.to - 1, { [measure]: 1 });
    };

    switch (fact.kind) {
      case 'service':
        for (const part of partsOf(fact)) {
          if (part.inService)
            add(part.departmentId, { serviceMs: part.to - part.from });
        }
        break;
      case 'stop':
        if (fact.voided) break;
        for (const part of partsOf(fact)) {
          if (part.inService)
            add(part.departmentId, {
              downMs: part.to - part.from,
              downtimeCost: costOf(fact, part),
            });
        }
        if (fact.breakdown && within(start)) addAt(start, { failures: 1 });
        if (fact.breakdown && within(end))
          addAt(start, { repairs: 1, repairMs: end - start });
        break;
      case 'order':
        for (const entry of fact.labor) {
          for (const part of partsOf(entry))
            add(part.departmentId, { laborCost: costOf(entry, part) });
        }
        if (fact.outcome && within(end))
          addAt(end, {
            closed: 1,
            closedLate: Number(fact.outcome === 'late'),
          });
        addBacklog('openOrders');
        break;
      case 'request':
        addBacklog('openRequests');
        break;
      case 'part':
        if (within(start)) addAt(start, { partsCost: fact.cost });
    }
  }
  return lines;
}

/** Of the lines for all time up to a moment, those of the work that was open then. */
export const openWork = (lines: Line[]) =>
  lines.filter(({ amounts }) => amounts.openOrders ?? amounts.openRequests);

/** One share per asset and department, leaving out those that come to nothing. */
export function summarise(lines: readonly Share[]) {
  const shares = new Map<string, Share>();
  for (const { assetId, departmentId, amounts } of lines) {
    const key = `${assetId} ${departmentId}`;
    const share = shares.get(key) ?? { assetId, departmentId, amounts: {} };
    addTo(share.amounts, amounts);
    shares.set(key, share);
  }
  return [...shares.values()].filter(({ amounts }) =>
    Object.values(amounts).some(Boolean),
  );
}
