import { memoize, once } from 'es-toolkit';
import { termsOf } from '../language/terms';
import type { Entries } from './entries';

/** Finds the ids of the repairs whose title or asset's name holds a term, latest first. */
export function repairFinder({ repairs, assets }: Entries) {
  const worded = once(() => {
    const termsIn = memoize(termsOf);
    return [...repairs]
      .sort(([, a], [, b]) => b.endedAt - a.endedAt)
      .map(([id, { title, assetId }]) => ({
        id,
        terms: [title, assets.get(assetId ?? '')?.name ?? ''].flatMap(termsIn),
      }));
  });
  return (term: string) =>
    worded().flatMap(({ id, terms }) => (terms.includes(term) ? id : []));
}
