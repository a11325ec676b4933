import { memoize } from 'es-toolkit';
import { kindNamed, type Kind } from '../equipment/kinds';
import { reworded, typedTokens, type Token } from '../language/terms';
import { tellingKeys } from '../register/pastWording';
import type { Profile, Register } from '../register/register';
import { isTagCleared } from './emphasis';
import { nameFitter, type Fit } from './nameFit';
import { placesIn } from './places';

const POINTS = {
  tag: 30,
  tagSeries: 2,
  pastWord: 2.6,
  mostFromPast: 4.5,
  place: 2.2,
  placeWord: 1.6,
  department: 1.4,
  onlyPlace: 0.8,
  saidFirst: 0.5,
};
/** What is left of the points of an asset that is not where the message says. */
const ELSEWHERE = 0.75;
/** What is left of past wording when the message names another machine. */
const OVERSHADOWED = 0.4;
const ENOUGH = 2.3;
const CLEAR_MARGIN = 1.3;

export interface Match extends Fit {
  asset: Profile;
}

export interface Finding {
  /** The message with its typos mended. */
  tokens: Token[];
  /** Best first. */
  matches: Match[];
  /** The asset that is meant, if that is clear. */
  clear: Profile | null;
  /** Whether the message names equipment, and does not only hint at it. */
  namesEquipment: boolean;
  kind: Kind | undefined;
  locationId: string | null;
  clearedIds: string[];
  byTag: boolean;
  unknownTag: string | null;
}

function isClear([first, ...rivals]: Match[]) {
  if (!first || first.points < ENOUGH || first.clashes) return false;
  if (first.points - (rivals[0]?.points ?? 0) < CLEAR_MARGIN) return false;
  // "The fridge" fits "Fridge" better than "Vaccine fridge", but could mean either.
  const isTwin = ({ asset, explains, named, clashes }: Match) =>
    first.named.every(at => named.includes(at)) &&
    !clashes &&
    asset.naming.readings[0]?.at(-1) ===
      first.asset.naming.readings[0]?.at(-1) &&
    [...first.explains].every(at => explains.has(at));
  return !rivals.some(isTwin);
}

/** Stand-ins, among a match's word positions, for evidence that is not one word. */
const BY_TAG = -10;
const BY_PLACE = -20;

/** Ranks a company's assets by how well a message fits each. */
export function findAssets(
  text: string,
  register: Register,
  admits: (asset: Profile) => boolean = () => true,
): Finding {
  const typed = typedTokens(text);
  const tokens = reworded(register.mend(typed));
  const fitter = nameFitter(tokens, register);
  const fitOf = memoize(fitter.fitOf);
  const places = placesIn(tokens, register);

  const tags = register.findTags(typed);
  const meant = tags.filter(({ start }) => !isTagCleared(typed, start));
  const assetsOf = (mentions: typeof tags, known: boolean) =>
    new Set(mentions.flatMap(tag => (tag.known === known ? tag.assets : [])));
  const tagged = assetsOf(meant, true);
  const inSeries = assetsOf(meant, false);
  const cleared = [...assetsOf(tags, true)].filter(one => !tagged.has(one));
  const unknown = tagged.size === 0 && meant.find(tag => !tag.known);

  const past = new Map<string, { points: number; at: number }[]>();
  for (const { key, at } of tellingKeys(tokens)) {
    for (const [id, share] of register.past.sharesOf(key)) {
      if (!past.has(id)) past.set(id, []);
      past.get(id)?.push({ points: POINTS.pastWord * share, at });
    }
  }

  function placePoints({ within, departmentId }: Profile) {
    if (within.some(id => places.named.has(id))) return POINTS.place;
    if (within.some(id => places.hinted.has(id))) return POINTS.placeWord;
    return places.departments.has(departmentId) ? POINTS.department : 0;
  }

  function matchOf(asset: Profile): Match {
    const fit = fitOf(asset.naming);
    const match = { asset, ...fit, explains: new Set(fit.explains) };
    if (fit.points > 0)
      match.points += POINTS.saidFirst / (1 + Math.min(...fit.explains) / 3);

    let fromPast = 0;
    for (const { points, at } of past.get(asset.id) ?? [])
      fromPast += points * fitter.weightAt(at, asset.naming);
    const overshadowed = fitter.machines.length > 0 && fit.points < ENOUGH;
    match.points +=
      Math.min(fromPast, POINTS.mostFromPast) *
      (overshadowed ? OVERSHADOWED : 1);
    if (match.points > 0) fitter.addMarks(match, asset.naming.marks);

    const there = placePoints(asset);
    if (there > 0) match.explains.add(BY_PLACE - there);
    match.points += fit.points > 0 ? there : there && POINTS.onlyPlace;
    if (places.named.size > 0 && there < POINTS.place) {
      match.clashes = true;
      match.points *= ELSEWHERE;
    }

    if (inSeries.has(asset)) match.points += POINTS.tagSeries;
    if (!tagged.has(asset)) return match;
    match.explains.add(BY_TAG);
    return { ...match, clashes: false, points: POINTS.tag + match.points / 10 };
  }

  const matches = register.assets
    .filter(asset => admits(asset) && !cleared.includes(asset))
    .map(matchOf)
    .filter(({ points }) => points > 0.3)
    .sort(
      (a, b) => b.points - a.points || (a.asset.tag < b.asset.tag ? -1 : 1),
    );
  const [first] = matches;
  const named = first !== undefined && first.points >= ENOUGH;
  const kind =
    fitter.machines[0]?.kind ?? kindNamed(tokens.map(({ term }) => term));
  // "The pump" is no infusion pump just because one sorts first among its equals.
  const ofOneKind =
    named &&
    matches.every(
      ({ asset, points }) =>
        asset.naming.kind === first.asset.naming.kind ||
        first.points - points >= CLEAR_MARGIN,
    );
  const likeliestKind = named ? first.asset.naming.kind : undefined;
  const [locationId = null, otherPlace] = places.named;
  return {
    tokens,
    matches,
    clear: first && !unknown && isClear(matches) ? first.asset : null,
    namesEquipment: named || kind !== undefined,
    kind: ofOneKind ? likeliestKind : (kind ?? likeliestKind),
    locationId: otherPlace ? null : locationId,
    clearedIds: cleared.map(({ id }) => id),
    byTag: tagged.size > 0,
    unknownTag: unknown
      ? typed
          .slice(unknown.start, unknown.end)
          .map(({ word }) => word.toUpperCase())
          .join('-')
      : null,
  };
}
