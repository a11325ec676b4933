import { booksOf, booksOver } from '@models/kpi/books';
import type { Fact } from '@models/kpi/facts';
import type { Span } from '@models/kpi/periods';
import { touching } from '@models/kpi/tally';
import type { Digest } from './digest';

/** The ended facts that touch a span, each once. A book is unpacked only when its turn comes. */
export async function endedIn(digest: Digest, span: Span) {
  const names = booksOver(span);
  const books = await Promise.all(names.map(digest.fetch<Fact>));
  function* bookByBook() {
    for (const [index, unpacked] of books.entries()) {
      const passed = new Set(names.slice(0, index));
      yield touching(unpacked(), span).filter(
        fact => !booksOf(fact).some(name => passed.has(name)),
      );
    }
  }
  return bookByBook();
}
