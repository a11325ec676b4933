import type { Intake } from '@models/assistant/records';
import { hazardIn } from '../danger/hazards';
import { anyOf } from '../language/lists';
import type { Finding } from '../matching/findAssets';
import type { Profile, Register } from '../register/register';
import type { Turn } from '../turn';
import { likeliest, present } from './present';
import { describesFault, symptomIn } from './symptom';
import { weigh } from './weigh';

const POINTS_BACK = anyOf('^(?:it|its|this|that|now it|and it), again');

/** A draft's asset, place and other candidates. */
export const siteFrom = (
  finding: Finding,
  register: Register,
  asset: Profile | null | undefined = finding.clear,
) => ({
  ...register.siteOf(asset, finding.locationId),
  candidates: [...new Set([...(asset ? [asset] : []), ...likeliest(finding)])]
    .slice(0, 3)
    .map(candidate => register.siteOf(candidate)),
});

/** The asset already in view, unless the message is about other equipment. */
export function assetInView(
  { finding, register }: Turn,
  assetId: string | null,
) {
  const asset = register.byId.get(assetId ?? '');
  const [first] = finding.matches;
  const own = finding.matches.find(match => match.asset === asset);
  const fitsAsWell =
    first && own && [...first.explains].every(at => own.explains.has(at));
  const another =
    finding.byTag ||
    finding.unknownTag ||
    finding.locationId ||
    finding.kind?.whole ||
    (finding.clear && (first?.explains.size ?? 0) > 1);
  return fitsAsWell || !another ? asset : undefined;
}

/** Starts a draft from a first description. */
export function beginIntake(turn: Turn) {
  const { said, text, finding, register, memory } = turn;
  const inView = (POINTS_BACK.test(text) && memory.assetId) || turn.assetId;
  const asset = assetInView(turn, inView) ?? finding.clear;
  const kindId = (asset?.naming.kind ?? finding.kind)?.id;
  const described =
    describesFault(text, finding, register) || hazardIn(text) !== null;
  const hazard = described ? hazardIn(text, kindId) : null;
  const { priority, unknown } = hazard
    ? { priority: 'critical' as const, unknown: null }
    : weigh(text, kindId);

  const intake: Intake = {
    cardId: turn.replyId,
    hazard,
    unknown,
    ruledOutIds: finding.clearedIds,
    draft: {
      ...siteFrom(finding, register, asset),
      requestId: turn.requestId,
      symptom: described ? symptomIn(said) : '',
      description: described || finding.namesEquipment ? said : '',
      priority,
      discarded: false,
    },
  };
  return present(turn, intake);
}
