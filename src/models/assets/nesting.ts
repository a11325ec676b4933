import { dropRightWhile, range } from 'es-toolkit';
import type { Draft } from '../changes/draft';
import { refuse } from '../changes/refusal';
import type { Location } from './records';

export const LOCATION_LEVELS = 12;

/** A place and those around it, innermost first, as far as the limit. */
function outwardsFrom(draft: Draft, id: string | null) {
  const places: Location[] = [];
  for (let next = id; next && places.length < LOCATION_LEVELS;) {
    const place = draft.get('locations', next);
    places.push(place);
    next = place.parentId;
  }
  return places;
}

/** Adds a branch, given as its count at each level, to the places around it. */
function tally(draft: Draft, around: Location[], branch: number[]) {
  around.forEach((place, distance) => {
    const counts = range(LOCATION_LEVELS).map(level =>
      Math.max(
        0,
        (place.innerCounts?.[level] ?? 0) + (branch[level - distance] ?? 0),
      ),
    );
    draft.save('locations', {
      ...place,
      innerCounts: dropRightWhile(counts, count => count === 0),
    });
  });
}

/** Puts a location and all that it holds inside its parent. Its counts give their depth with no query. */
export function nest(
  draft: Draft,
  { id, parentId, innerCounts = [] }: Location,
  formerParentId: string | null,
) {
  const branch = [1, ...innerCounts];
  tally(
    draft,
    outwardsFrom(draft, formerParentId),
    branch.map(count => -count),
  );

  const around = outwardsFrom(draft, parentId);
  const field = 'parentId';
  if (around.some(place => place.id === id))
    refuse('assets.insideItself', { field });
  if (around.length + branch.length > LOCATION_LEVELS)
    refuse('assets.tooDeep', { field, values: { limit: LOCATION_LEVELS } });
  tally(draft, around, branch);
}
