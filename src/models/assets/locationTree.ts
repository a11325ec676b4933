import { groupBy } from 'es-toolkit';
import { fold } from '../core/words';
import { naturalKey, sortedBy } from './listing';
import type { Location } from './records';

type Locations = Readonly<Record<string, Location>>;

export const byName = <Named extends { name: string }>(
  places: readonly Named[],
) => sortedBy(places, ({ name }) => naturalKey(fold(name)));

/** A location and the places that it is in, outermost first. */
export function lineOf(locations: Locations, id: string) {
  const line: Location[] = [];
  let place = locations[id];
  // Two moves can reach a device out of order, and form a loop for a moment.
  while (place && !line.includes(place)) {
    line.unshift(place);
    place = locations[place.parentId ?? ''];
  }
  return line;
}

/** The ids of a location and of every place inside it. */
export const idsWithin = (locations: Locations, id: string) =>
  new Set(
    Object.keys(locations).filter(other =>
      lineOf(locations, other).some(place => place.id === id),
    ),
  );

/** Every location, each straight after the place that it is in. */
export function outlineOf(locations: Locations) {
  const inside = groupBy(byName(Object.values(locations)), ({ parentId }) =>
    parentId && locations[parentId] ? parentId : '',
  );
  const under = (id: string, depth: number): (Location & { depth: number })[] =>
    (inside[id] ?? []).flatMap(place => [
      { ...place, depth },
      ...under(place.id, depth + 1),
    ]);
  return under('', 0);
}
