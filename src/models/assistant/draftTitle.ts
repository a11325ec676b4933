import { limits } from '../core/fields';
import { wordsOf } from '../core/words';
import type { DraftRequest } from './records';

/** "Pump leaking" becomes "Boiler feed pump leaking" once that pump is chosen. */
export function draftTitle({
  symptom,
  assetName,
}: Pick<DraftRequest, 'symptom' | 'assetName'>) {
  const [first = '', ...rest] = symptom.split(' ');
  const named = wordsOf(assetName ?? '').at(-1) === first.toLowerCase();
  return (named ? [assetName, ...rest].join(' ') : symptom).slice(
    0,
    limits.title,
  );
}
