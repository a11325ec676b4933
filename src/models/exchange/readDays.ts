import moment from 'moment';
import { addDays, type Day } from '../core/time';
import type { CellReading } from './problems';
import type { Cell } from './table';

export type DayOrder = 'dayFirst' | 'monthFirst';

const TIME = /(?:T|,? )\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const YEAR_LAST = /^(\d{1,2}) (\d{1,2}) (?:\d{2}|\d{4})$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** Equipment is often old, so "65" is 1965. The date library would make it 2065. */
const LAST_SHORT_YEAR = 2049;

const PLAIN = [
  'YYYY-M-D',
  'YYYYMMDD',
  ...['MMM', 'MMMM'].flatMap(month => [
    `D-${month}-YYYY`,
    `D-${month}-YY`,
    `${month}-D-YYYY`,
    `${month}-D-YY`,
    `YYYY-${month}-D`,
  ]),
];
const ORDERED = {
  dayFirst: ['D-M-YYYY', 'D-M-YY'],
  monthFirst: ['M-D-YYYY', 'M-D-YY'],
};

/** "Tue, 3rd Sept. 2024 10:15" is "3 Sep 2024". */
const spelling = (cell: Cell) =>
  String(cell)
    .slice(0, 60)
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/i, '$1')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

function firstTwo(cell: Cell) {
  const [, first, second] = YEAR_LAST.exec(spelling(cell)) ?? [];
  return [Number(first), Number(second)] as const;
}

/** The order that a cell gives away, if it does. */
export function dayOrderIn(cell: Cell): DayOrder | null {
  const [first, second] = firstTwo(cell);
  if (first > 12 && second <= 12) return 'dayFirst';
  return second > 12 && first <= 12 ? 'monthFirst' : null;
}

export function isUnclearDay(cell: Cell) {
  const parts = firstTwo(cell);
  return parts[0] !== parts[1] && parts.every(part => part >= 1 && part <= 12);
}

export function readDay(cell: Cell, order: DayOrder | null): CellReading<Day> {
  if (/^[1-6]\d{4}(?:\.\d+)?$/.test(String(cell)))
    return { value: addDays(SPREADSHEET_DAY_ZERO, Math.floor(Number(cell))) };
  if (!order && isUnclearDay(cell)) return { cause: 'unclearDate' };

  const text = spelling(cell);
  const yearFirst = /^\d{4}/.test(text);
  // Strict patterns take a day or month with no leading zero; a short year keeps its own.
  const parts = text
    .split(' ')
    .map((part, at) => (at < 2 || yearFirst ? part.replace(/^0/, '') : part));
  const date = moment.utc(
    parts.join('-'),
    YEAR_LAST.test(text)
      ? ORDERED[dayOrderIn(cell) ?? order ?? 'dayFirst']
      : PLAIN.filter(pattern => pattern.startsWith('Y') === yearFirst),
    true,
  );
  if (date.year() > LAST_SHORT_YEAR && !/\d{4}/.test(text))
    date.subtract(100, 'years');
  return date.isValid() && date.year() >= 1800 && date.year() < 2200
    ? { value: date.format('YYYY-MM-DD') }
    : { cause: 'notDate' };
}
