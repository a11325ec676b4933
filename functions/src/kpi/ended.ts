import { bookAt, booksOf, booksOver } from '@models/kpi/books';
import type { Fact } from '@models/kpi/facts';
import type { Span } from '@models/kpi/periods';
import { touching } from '@models/kpi/tally';
import type { Digest } from './digest';

/** A book's facts that touch a span, less those that an earlier book of the span holds too. */
function firstIn(book: string, facts: Fact[], span: Span) {
  const earliest = bookAt(span.from);
  return touching(facts, span).filter(
    fact => !booksOf(fact).some(other => earliest <= other && other < book),
  );
}

/** The ended facts that touch a span of up to a month, each once. */
export async function endedIn(digest: Digest, span: Span) {
  const books = await Promise.all(
    booksOver(span).map(async name => ({
      name,
      unpacked: await digest.fetch<Fact>(name),
    })),
  );
  return books.flatMap(({ name, unpacked }) => firstIn(name, unpacked(), span));
}

/** The same for a span of years, with one book in memory at a time. */
export async function* endedByBook(digest: Digest, span: Span) {
  for (const name of booksOver(span)) {
    const unpacked = await digest.fetch<Fact>(name);
    digest.forget(name);
    yield firstIn(name, unpacked(), span);
  }
}
