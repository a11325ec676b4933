import { wordsOf } from '../core/words';
import type { OrderSummary } from './records';

const SHORTEST_KEY = 3;
const LONGEST_KEY = 8;

/** Firestore cannot search text, so an order lists the word beginnings that find it. */
export function searchKeysOf(
  order: Pick<OrderSummary, 'number' | 'title' | 'assetTag' | 'assetName'>,
) {
  const tag = wordsOf(order.assetTag ?? '');
  const words = [
    String(order.number),
    tag.join(''),
    ...tag,
    ...wordsOf(`${order.title} ${order.assetName ?? ''}`),
  ];
  const keys = new Set<string>();
  for (const word of words.filter(Boolean)) {
    for (let length = SHORTEST_KEY; length <= LONGEST_KEY; length++)
      keys.add(word.slice(0, length));
  }
  return [...keys];
}

/** The key to ask the server for: the longest typed word, as it narrows the most. */
export function searchKeyFor(typed: string) {
  const [longest] = wordsOf(typed).sort((a, b) => b.length - a.length);
  return longest?.slice(0, LONGEST_KEY) ?? null;
}
