import type { Intake } from '@models/assistant/records';
import { hazardIn } from '../danger/hazards';
import type { Finding } from '../matching/findAssets';
import type { Profile, Register } from '../register/register';
import type { Turn } from '../turn';
import { likeliest, present } from './present';
import { subjectOf } from './subject';
import { describesFault, symptomIn } from './symptom';
import { weigh } from './weigh';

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

/** Starts a draft from a first description. */
export function beginIntake(turn: Turn) {
  const { said, text, finding, register } = turn;
  const { asset, kindId } = subjectOf(turn);
  const described =
    describesFault(text, finding, register) || hazardIn(text) !== null;
  const { hazard, priority, unknown } = weigh(text, { kindId, described });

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
