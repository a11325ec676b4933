import { mapValues, round } from 'es-toolkit';
import type { Figure, Measure, Totals } from '@models/kpi/figures';
import type { Grain, Span } from '@models/kpi/periods';
import type { Format } from './format';
import { t } from './translate';

type Unit = 'percent' | 'hours' | 'money' | 'count';
export type Quantity = Figure | Measure;

export const unitOf: Record<Quantity, Unit> = {
  availability: 'percent',
  mtbf: 'hours',
  mttr: 'hours',
  backlog: 'count',
  onTime: 'percent',
  cost: 'money',
  serviceMs: 'hours',
  downMs: 'hours',
  failures: 'count',
  repairs: 'count',
  repairMs: 'hours',
  laborCost: 'money',
  partsCost: 'money',
  downtimeCost: 'money',
  openRequests: 'count',
  openOrders: 'count',
  closed: 'count',
  closedLate: 'count',
};

export interface Change {
  direction: 'up' | 'down' | 'same' | 'unknown';
  text: string;
}

const STEP_PATTERNS: Record<Grain, string> = {
  day: 'ddd D',
  isoWeek: 'D MMM',
  month: 'MMM',
  quarter: '[Q]Q YY',
};

/** Figures and ranges in words, in the company's currency and zone. */
export function kpiWords(format: Format) {
  const sizes = {
    percent: 1,
    count: 1,
    hours: 3_600_000,
    money: 10 ** format.moneyDigits,
  };
  /** In hours, whole currency units, percent or ones. */
  const plain = (quantity: Quantity, value: number) =>
    value / sizes[unitOf[quantity]];

  function exact(quantity: Quantity, value: number | null, decimals = 2) {
    const unit = unitOf[quantity];
    if (value === null) return t('kpi.noValue');
    if (unit === 'money') return format.money(value);
    const rounded = round(plain(quantity, value), decimals);
    // Only a perfect record may read 100%.
    const shown =
      unit === 'percent' && rounded === 100 && value < 100
        ? Math.floor(value * 1000) / 1000
        : rounded;
    return unit === 'count'
      ? format.number(shown)
      : t(`kpi.${unit}`, { value: format.number(shown) });
  }

  /** For a card, where hundreds of hours need no decimals. */
  const brief = (quantity: Quantity, value: number | null) =>
    exact(quantity, value, plain(quantity, value ?? 0) > 100 ? 0 : 2);

  function change(
    figure: Figure,
    value: number | null,
    before: number | null,
  ): Change {
    if (value === null || before === null)
      return { direction: 'unknown', text: t('kpi.change.unknown') };
    const gap = Math.abs(value - before);
    const size = round(plain(figure, gap), 2);
    if (size === 0) return { direction: 'same', text: t('kpi.change.same') };
    return {
      direction: value > before ? 'up' : 'down',
      text:
        unitOf[figure] === 'percent'
          ? t('kpi.points', { value: format.number(size) })
          : brief(figure, gap),
    };
  }

  /** "Jul – Dec 2026", "3 Jun – 9 Jun 2027", or with the times where they are not midnight. */
  function span({ from, to }: Span) {
    const turns = (pattern: string) =>
      [from, to].every(
        at => format.pattern(at, pattern) !== format.pattern(at - 1, pattern),
      );
    const whole = turns('D');
    const date = turns('M') ? 'MMM' : 'D MMM';
    const time = whole ? '' : ', HH:mm';
    const last = whole ? to - 1 : to;
    const full = (at: number) => format.pattern(at, `${date} YYYY${time}`);
    if (full(from) === full(last)) return full(from);
    const same = (pattern: string) =>
      format.pattern(from, pattern) === format.pattern(last, pattern);
    if (same('Y M D'))
      return t('kpi.scope.span', { from: full(from), to: format.time(last) });
    const year = same('Y') ? '' : ' YYYY';
    const firstTime = format.time(from) === '00:00' ? '' : time;
    return t('kpi.scope.span', {
      from: format.pattern(from, date + year + firstTime),
      to: full(last),
    });
  }

  return {
    sizes,
    plain,
    exact,
    brief,
    change,
    span,
    step: ({ from }: Span, grain: Grain) =>
      format.pattern(from, STEP_PATTERNS[grain]),
    /** A figure's formula with the numbers in it. */
    working: (figure: Figure, totals: Totals) =>
      t(
        `kpi.figures.${figure}.working`,
        mapValues(totals, (value, measure) => exact(measure, value)),
      ),
  };
}

export type KpiWords = ReturnType<typeof kpiWords>;
