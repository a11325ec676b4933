/** What the figures are made of. Each adds up over time, assets and departments. */
export const measures = [
  'serviceMs',
  'downMs',
  'failures',
  'repairs',
  'repairMs',
  'laborCost',
  'partsCost',
  'downtimeCost',
  'openRequests',
  'openOrders',
  'closed',
  'closedLate',
] as const;

export type Measure = (typeof measures)[number];
export type Totals = Record<Measure, number>;
export type Amounts = Partial<Totals>;

/** Over a span these are a change, so their level needs the balance before it. */
export const isBalance = (measure: Measure) =>
  measure === 'openRequests' || measure === 'openOrders';

export const noTotals = () =>
  Object.fromEntries(measures.map(measure => [measure, 0])) as Totals;

export function addTo<Sum extends Amounts>(sum: Sum, amounts: Amounts) {
  for (const measure of Object.keys(amounts) as Measure[])
    (sum as Amounts)[measure] = (sum[measure] ?? 0) + (amounts[measure] ?? 0);
  return sum;
}

export const figures = [
  'availability',
  'mtbf',
  'mttr',
  'backlog',
  'onTime',
  'cost',
] as const;

export type Figure = (typeof figures)[number];

const ratio = (dividend: number, divisor: number) =>
  divisor === 0 ? null : dividend / divisor;

const operatingMs = ({ serviceMs, downMs }: Totals) => serviceMs - downMs;

/** Percentages, milliseconds, a count and minor units. A zero divisor gives null. */
export const figuresOf = (totals: Totals) =>
  ({
    availability: ratio(100 * operatingMs(totals), totals.serviceMs),
    mtbf: ratio(operatingMs(totals), totals.failures),
    mttr: ratio(totals.repairMs, totals.repairs),
    backlog: totals.openRequests + totals.openOrders,
    onTime: ratio(100 * (totals.closed - totals.closedLate), totals.closed),
    cost: totals.laborCost + totals.partsCost + totals.downtimeCost,
  }) satisfies Record<Figure, number | null>;

/** The measures of each figure whose records can be listed, the most telling first. */
export const measuresBehind: Record<Figure, [Measure, ...Measure[]]> = {
  availability: ['downMs', 'serviceMs'],
  mtbf: ['failures', 'downMs', 'serviceMs'],
  mttr: ['repairMs'],
  backlog: ['openOrders', 'openRequests'],
  onTime: ['closedLate', 'closed'],
  cost: ['laborCost', 'partsCost', 'downtimeCost'],
};

export const higherIsBetter = (figure: Figure) =>
  figure === 'availability' || figure === 'mtbf' || figure === 'onTime';
