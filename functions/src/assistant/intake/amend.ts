import { isEqual } from 'es-toolkit';
import { t } from '@i18n/translate';
import type { Intake } from '@models/assistant/records';
import { limits } from '@models/core/fields';
import { withoutDenials } from '../danger/claims';
import { anyOf } from '../language/lists';
import { tellsOfFault } from '../reading/intent';
import { statedPriority } from '../reading/urgency';
import type { Outcome, Turn } from '../turn';
import { bearingOf } from './bearing';
import { beginIntake, siteFrom } from './begin';
import { correctionIn } from './correction';
import { dropIntake } from './drop';
import { movedTo } from './pick';
import { present } from './present';
import { hazardTold } from './subject';
import { describesFault, symptomIn } from './symptom';
import { weigh, withWeight } from './weigh';

const AGREES = /^(?:yes|yeah|yep|correct|right|ok|okay)(?: please| it is)?$/;
const SENDS = anyOf(
  '^(?:yes \\| )?(?:confirm|send|submit|go ahead)(?: it| that)?(?: please)?$',
);

function withDetail(turn: Turn, intake: Intake, corrects: boolean): Intake {
  const { said, text, finding } = turn;
  const { draft } = intake;
  if (draft.description.includes(said)) return intake;
  const description = `${draft.description}\n${said}`.trim();
  const restates =
    corrects && (tellsOfFault(text, finding) || hazardTold(turn));
  const symptom = draft.symptom && !restates ? draft.symptom : symptomIn(said);
  return { ...intake, draft: { ...draft, symptom, description } };
}

/** Takes a message as an answer, a correction or more detail. Null if it is none of those. */
export async function amendIntake(
  turn: Turn,
  before: Intake,
  isReport: boolean,
): Promise<Outcome | null> {
  const { said, text, register } = turn;
  const dropped = dropIntake(turn, before);
  if (dropped) return dropped;
  const assents = AGREES.test(text) || SENDS.test(text);
  const described =
    isReport && !assents && describesFault(text, turn.finding, register);
  const bearing = described ? bearingOf(turn, before) : null;
  const full = before.draft.description.length + said.length >= limits.text;
  if (bearing === 'anotherFault' || (described && full))
    return beginIntake(turn);

  let intake = described
    ? withDetail(turn, before, bearing === 'correction')
    : before;
  const settled =
    bearing === 'aside' || (bearing === 'detail' && before.draft.assetId);
  const correction = settled ? null : correctionIn(turn, before);
  const kindId = register.byId.get(before.draft.assetId ?? '')?.naming.kind?.id;
  const reading = {
    described,
    // An aside is not said of the asset, and a new asset is weighed below.
    kindId: correction || bearing === 'aside' ? undefined : kindId,
    corrects:
      correction !== null || intake.draft.symptom !== before.draft.symptom,
  };
  intake = withWeight(intake, weigh(text, reading, before));
  if (correction) {
    const description = intake.draft.description || said;
    intake = movedTo(
      siteFrom(correction.finding, register),
      {
        ...intake,
        ruledOutIds: correction.ruledOutIds,
        draft: { ...intake.draft, description },
      },
      register,
    );
  }

  const stated = statedPriority(text);
  const unchanged = !correction && isEqual(intake, before);
  const understood =
    assents ||
    described ||
    stated ||
    intake.hazard ||
    withoutDenials(text) !== text;
  if (unchanged && !understood) return null;

  const overruled = stated && stated !== intake.draft.priority;
  let remark = '';
  if (overruled && before.hazard)
    remark = t('assistant.says.intake.staysCritical');
  else if (overruled && !described && intake.unknown === 'risk')
    remark = t('assistant.says.intake.staysHigh');
  else if (unchanged) remark = t('assistant.says.intake.pressConfirm');
  return present(turn, intake, {
    before,
    remark,
    finding: correction?.finding,
  });
}
