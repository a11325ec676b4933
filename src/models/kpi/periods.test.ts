import { formatFor } from '@i18n/format';
import { kpiWords } from '@i18n/kpiWords';
import { ZONE } from '../../../test/kit/plant';
import { june } from '../../../test/kit/staffedPlant';
import { DAY, HOUR, startOfDay } from '../core/time';
import { cut, presetSpan, previousOf } from './periods';
import { faultIn } from './scope';

const now = june(7, '14:30');
const words = kpiWords(formatFor({ timeZone: ZONE, currency: 'USD' }, now));

test.each([
  ['lastMonth', 'May 2027', 'Apr 2027'],
  ['lastYear', 'Jan – Dec 2026', 'Jan – Dec 2025'],
  ['thisMonth', 'Jun 2027', '1 May – 7 May 2027, 14:30'],
  ['last7Days', '1 Jun – 7 Jun 2027', '25 May – 31 May 2027, 14:30'],
  ['last12Months', 'Jul 2026 – Jun 2027', '1 Jul 2025 – 7 Jun 2026, 14:30'],
])('%s is %s, and is compared with %s', (preset, range, previous) => {
  const span = presetSpan(preset, ZONE, now);
  expect(words.span(span)).toBe(range);
  expect(words.span(previousOf(span, ZONE, now))).toBe(previous);
});

test('on a day that the month before lacks, all of that month counts', () => {
  const at = startOfDay('2027-07-31', ZONE) + 8 * HOUR;
  expect(previousOf(presetSpan('thisMonth', ZONE, at), ZONE, at)).toEqual(
    presetSpan('lastMonth', ZONE, at),
  );
});

test('a range with times is compared with as many hours before it', () => {
  const from = june(1);
  expect(previousOf({ from, to: from + 100 * HOUR }, ZONE, now)).toEqual({
    from: from - 100 * HOUR,
    to: from,
  });
});

test.each([
  [ZONE, '2026-10-31', '2026-11-03', [24, 25, 24]],
  ['America/Santiago', '2026-09-05', '2026-09-08', [24, 23, 24]],
])('days in %s follow the change of the clocks', (zone, first, end, hours) => {
  const span = { from: startOfDay(first, zone), to: startOfDay(end, zone) };
  expect(
    cut(span, 'day', zone).map(({ from, to }) => (to - from) / HOUR),
  ).toEqual(hours);
});

test('a range that is empty, in the future or over five years is refused', () => {
  expect(
    [
      { from: june(2), to: june(2) },
      { from: june(8), to: june(9) },
      { from: now - 1900 * DAY, to: now },
    ].map(span => faultIn(span, now).code),
  ).toEqual(['kpi.backwards', 'kpi.future', 'kpi.tooLong']);
});

test('a percentage never rounds up to 100, and a missing figure is a dash', () => {
  expect(
    [99.375, 99.9996, 100, null].map(value =>
      words.exact('availability', value),
    ),
  ).toEqual(['99.38%', '99.999%', '100%', '—']);
});
