import type { Intake } from '@models/assistant/records';
import { withoutDenials } from '../danger/claims';
import { hazardIn } from '../danger/hazards';
import { couldHarm, isUnsettling } from '../danger/hints';
import { clinicalMachines } from '../equipment/clinical';
import { anyOf } from '../language/lists';
import type { Finding } from '../matching/findAssets';
import { impliedPriority, statedPriority } from '../reading/urgency';
import type { Profile, Register } from '../register/register';
import type { Turn } from '../turn';
import { likeliest, present } from './present';
import { describesFault, symptomIn } from './symptom';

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
  const kindId = (asset?.naming.kind ?? finding.kind)?.id ?? '';
  const described =
    describesFault(text, finding, register) || hazardIn(text) !== null;
  const hazard = described ? hazardIn(text, kindId) : null;
  const priority = hazard
    ? 'critical'
    : (statedPriority(text) ?? impliedPriority(text));
  const riskDenied = withoutDenials(text) !== text;
  const treatsPatients = kindId in clinicalMachines && kindId !== 'bed';

  const unsettling = !hazard && !riskDenied && isUnsettling(text);
  // People say "no hurry" of dangers that neither they nor the rules have recognised.
  const playedDown = priority === 'low' && !riskDenied && couldHarm(text);
  const lacking = riskDenied ? 'urgency' : 'risk';

  const intake: Intake = {
    cardId: turn.replyId,
    hazard,
    unknown: priority && !unsettling && !playedDown ? null : lacking,
    ruledOutIds: finding.clearedIds,
    draft: {
      ...siteFrom(finding, register, asset),
      requestId: turn.requestId,
      symptom: described ? symptomIn(said) : '',
      description: described || finding.namesEquipment ? said : '',
      priority: priority ?? (treatsPatients || unsettling ? 'high' : 'medium'),
      discarded: false,
    },
  };
  return present(turn, intake);
}
