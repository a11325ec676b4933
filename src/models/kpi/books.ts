import { range, uniq } from 'es-toolkit';
import { timesOf, type Fact } from './facts';
import type { Span } from './periods';

// Facts are kept in books: one for all that are open, and one per month for those that have ended.
// The months are UTC's, so a change of the company's time zone moves nothing.
export const OPEN_BOOK = 'open';
export const REGISTER_BOOK = 'register';

function monthNumber(at: number) {
  const date = new Date(at);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

const bookName = (month: number) =>
  `${Math.floor(month / 12)}-${String((month % 12) + 1).padStart(2, '0')}`;

export const bookAt = (at: number) => bookName(monthNumber(at));

/** The books that hold every ended fact that touches a span. */
export const booksOver = ({ from, to }: Span) =>
  range(monthNumber(from), monthNumber(to - 1) + 1).map(bookName);

/** An ended fact is also in the book of its `filedAt`, where a correction can find what it replaces. */
export function booksOf(fact: Fact) {
  if (fact.end === null) return [OPEN_BOOK];
  return uniq([
    bookAt(fact.filedAt),
    ...timesOf(fact).flatMap(({ start, end }) =>
      booksOver({ from: start, to: (end ?? start) + 1 }),
    ),
  ]);
}
