import { maxBy } from 'es-toolkit';
import { plain, termsOf } from '../language/terms';
import { buildingGuides } from './building';
import { clinicalGuides } from './clinical';
import { fleetGuides } from './fleet';
import type { Guide } from './guide';
import { plantGuides } from './plant';

export const guides = [
  ...plantGuides,
  ...buildingGuides,
  ...fleetGuides,
  ...clinicalGuides,
];

export const guidesOn = (kindId: string | undefined) =>
  guides.filter(({ kinds }) => kinds.includes(kindId ?? ''));

export const guideTitled = (text: string) =>
  guides.find(({ title }) => plain(title) === text);

/** The guide for a fault. With no kind of equipment to go by, it takes two of its cues. */
export function guideFor(terms: string[], kindId: string | undefined) {
  function fit({ cues, kinds }: Guide) {
    const shared = termsOf(cues).filter(cue => terms.includes(cue)).length;
    if (kinds.includes(kindId ?? '')) return shared;
    return kindId && kinds.length > 0
      ? 0
      : shared - (kinds.length > 0 ? 1 : 0.5);
  }
  const best = maxBy(guides, fit);
  return best && fit(best) > 0 ? best : undefined;
}
