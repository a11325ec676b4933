import moment from 'moment-timezone';
import { DAY } from '../core/time';

/** Includes its start, not its end. */
export interface Span {
  from: number;
  to: number;
}

export type Grain = 'day' | 'isoWeek' | 'month' | 'quarter';

const startOf = (at: number, grain: Grain, zone: string) =>
  moment.tz(at, zone).startOf(grain).valueOf();

/** The day, week, month or quarter that holds a moment. */
export const spanAround = (at: number, grain: Grain, zone: string): Span => ({
  from: startOf(at, grain, zone),
  to: moment
    .tz(at, zone)
    .startOf(grain)
    .hour(12)
    .add(1, grain === 'isoWeek' ? 'week' : grain)
    .startOf('day')
    .valueOf(),
});

export const isWhole = ({ from, to }: Span, grain: Grain, zone: string) =>
  [from, to].every(at => startOf(at, grain, zone) === at);

/** Cuts a span wherever a day, week, month or quarter begins. */
export function cut(span: Span, grain: Grain, zone: string) {
  const parts: Span[] = [];
  for (let from = span.from; from < span.to;) {
    const to = Math.min(spanAround(from, grain, zone).to, span.to);
    parts.push({ from, to });
    from = to;
  }
  return parts;
}

/** The steps of a trend, up to now. The last one runs to the range's end. */
export function stepsOf(range: Span, zone: string, now: number) {
  const past = { ...range, to: Math.min(range.to, now + 1) };
  const days = (past.to - past.from) / DAY;
  const grain: Grain =
    days <= 16
      ? 'day'
      : days <= 93
        ? 'isoWeek'
        : days <= 732
          ? 'month'
          : 'quarter';
  const steps = cut(past, grain, zone).map(step =>
    step.to === past.to ? { ...step, to: range.to } : step,
  );
  return { grain, steps };
}

/**
 * The same number of months, days or hours just before. For a range that is still running it stops
 * at the same point, so a week of this month is compared with a week of the last.
 */
export function previousOf(range: Span, zone: string, now: number): Span {
  const unit =
    (['month', 'day'] as const).find(grain => isWhole(range, grain, zone)) ??
    'millisecond';
  const length = Math.round(
    moment.tz(range.to, zone).diff(moment.tz(range.from, zone), unit, true),
  );
  const before = (at: number) => moment.tz(at, zone).subtract(length, unit);
  const reached = before(now);
  // A shorter month has no such day, so all of it counts.
  if (unit === 'month' && reached.date() < moment.tz(now, zone).date())
    reached.add(1, 'day').startOf('day');
  return {
    from: before(range.from).startOf(unit).valueOf(),
    to: now < range.to ? reached.valueOf() : range.from,
  };
}

/** The unit, and the first and last of them counted from the present one. */
const presetSpans = {
  last7Days: ['day', -6, 0],
  last30Days: ['day', -29, 0],
  thisMonth: ['month', 0, 0],
  lastMonth: ['month', -1, -1],
  last6Months: ['month', -5, 0],
  last12Months: ['month', -11, 0],
  thisYear: ['year', 0, 0],
  lastYear: ['year', -1, -1],
} as const;

export type Preset = keyof typeof presetSpans;
export const presets = Object.keys(presetSpans) as Preset[];

export function presetSpan(preset: Preset, zone: string, now: number): Span {
  const [unit, first, last] = presetSpans[preset];
  const start = (offset: number) =>
    moment.tz(now, zone).hour(12).add(offset, unit).startOf(unit).valueOf();
  return { from: start(first), to: start(last + 1) };
}
