import { topicOf } from '../answers/topics';
import { hazardIn } from '../danger/hazards';
import { phrasesOf } from '../equipment/kinds';
import { anyOf } from '../language/lists';
import { emphasisOf } from '../matching/emphasis';
import { tellsOfFault } from '../reading/intent';
import type { Profile } from '../register/register';
import type { Turn } from '../turn';

const OPENS_WITH_IT = anyOf('^(?:it|its|this|that|now it|and it)');
const AGAIN = anyOf('again');

/** "The pump" is a part of a forklift, but another asset than a conveyor. An unknown kind may have any part. */
function namesNoPartOf({ naming }: Profile, { text, finding }: Turn) {
  const { kind, matches, tokens } = finding;
  if (!naming.kind || !matches[0]?.named.length || OPENS_WITH_IT.test(text))
    return false;
  const own = new Set([
    ...naming.kind.parts,
    ...naming.kind.called,
    ...naming.readings.flat(),
  ]);
  const emphasis = emphasisOf(tokens);
  const names = phrasesOf(tokens.map(({ term }) => term)).filter(
    ({ phrase, start }) => kind?.names.has(phrase) && emphasis[start] === 1,
  );
  return names.length > 0 && !names.some(({ phrase }) => own.has(phrase));
}

/** The asset already in view, unless the message is about other equipment. */
export function assetInView(turn: Turn, assetId: string | null | undefined) {
  const { finding, register } = turn;
  const asset = register.byId.get(assetId ?? '');
  if (!asset) return undefined;
  const [first] = finding.matches;
  const own = finding.matches.find(match => match.asset === asset);
  const fitsAsWell =
    first && own && [...first.explains].every(at => own.explains.has(at));
  const another =
    finding.byTag ||
    finding.unknownTag ||
    finding.locationId ||
    finding.kind?.whole ||
    namesNoPartOf(asset, turn) ||
    (finding.clear && (first?.explains.size ?? 0) > 1);
  return fitsAsWell || !another ? asset : undefined;
}

/** The asset that a fault is told of, and its kind. */
export function subjectOf(turn: Turn) {
  const { text, finding, memory } = turn;
  const pointsBack =
    OPENS_WITH_IT.test(text) || AGAIN.test(text) || memory.walk;
  const asset =
    assetInView(
      turn,
      pointsBack ? memory.assetId : memory.intake?.draft.assetId,
    ) ??
    assetInView(turn, turn.assetId) ??
    finding.clear;
  return { asset, kindId: (asset?.naming.kind ?? finding.kind)?.id };
}

/** The danger in a message, given what it is about. */
export function hazardTold(turn: Turn) {
  const { text, finding } = turn;
  if (!tellsOfFault(text, finding)) return hazardIn(text);
  // "Past faults on RV-2" does not say that a ventilator is failing.
  const told = text
    .split(' | ')
    .filter(clause => !topicOf(clause))
    .join(' | ');
  return (
    hazardIn(told, subjectOf(turn).kindId) ??
    (told === text ? null : hazardIn(text))
  );
}
