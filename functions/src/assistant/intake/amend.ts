import { t } from '@i18n/translate';
import type { Intake } from '@models/assistant/records';
import { limits } from '@models/core/fields';
import { deniesRisk } from '../danger/claims';
import { hazardIn } from '../danger/hazards';
import { isUnsettling } from '../danger/hints';
import { PERSON } from '../danger/people';
import { anyOf } from '../language/lists';
import { findAssets } from '../matching/findAssets';
import { impliedPriority, statedPriority } from '../reading/urgency';
import type { Outcome, Turn } from '../turn';
import { assetInView, beginIntake, siteFrom } from './begin';
import { correctionIn } from './correction';
import { present } from './present';
import { describesFault, symptomIn } from './symptom';
import { weigh } from './weigh';

const DROPS = anyOf(
  '^(?:no \\| )?(?:never ?mind|forget (?:it|that)|(?:cancel|scrap|discard|drop|delete)(?: it| that| the draft)?$|start (?:over|again)$)',
);
const AGREES = /^(?:yes|yeah|yep|correct|right|ok|okay)(?: please| it is)?$/;
const SENDS = anyOf(
  '^(?:yes \\| )?(?:confirm|send|submit|go ahead)(?: it| that)?(?: please)?$',
);
const AFFIRMS = anyOf(
  `^(?:yes|yeah|yep|yup)(?: \\|)?(?:$| (?:they|we|i am|there|${PERSON})), ^(?:i think so|(?:they )?(?:could|might) be|maybe|possibly|probably)$`,
);
const DENIES = /^(?:no|nope|nobody|no one|not really)(?: is)?(?:$| \|)/;
const CORRECTS = anyOf('^no \\| \\w+, actually, i meant?, sorry, instead');

/** Whether a description is of another fault than the one being drafted. */
function isAnotherFault(turn: Turn, { draft }: Intake) {
  const { finding, register, text } = turn;
  if (!draft.symptom || !finding.namesEquipment || CORRECTS.test(text))
    return false;
  if (draft.assetId) return !assetInView(turn, draft.assetId);
  const original = findAssets(draft.description, register);
  const [first] = finding.matches;
  return (
    original.namesEquipment &&
    original.kind !== finding.kind &&
    !original.matches.some(({ asset }) => asset === first?.asset)
  );
}

function withUrgency(turn: Turn, intake: Intake, described: boolean): Intake {
  const { text, register } = turn;
  const { draft } = intake;
  const kind = register.byId.get(draft.assetId ?? '')?.naming.kind;
  const atRisk =
    intake.unknown === 'risk' && AFFIRMS.test(text) && !deniesRisk(text);
  const hazard =
    hazardIn(text, described ? kind?.id : undefined) ??
    intake.hazard ??
    (atRisk ? 'injury' : null);
  const open = !hazard && draft.priority !== 'critical';
  if (open && described && isUnsettling(text)) {
    const { priority, unknown } = weigh(text, kind?.id);
    if (priority !== 'medium')
      return { ...intake, unknown, draft: { ...draft, priority } };
  }
  const raised = open && impliedPriority(text) === 'high';
  const priority = hazard
    ? 'critical'
    : (statedPriority(text) ?? (raised ? 'high' : null));
  return priority
    ? { ...intake, hazard, unknown: null, draft: { ...draft, priority } }
    : intake;
}

function withDetail({ said, text }: Turn, intake: Intake): Intake {
  const { draft } = intake;
  if (draft.description.includes(said)) return intake;
  const description = `${draft.description}\n${said}`.trim();
  const symptom =
    draft.symptom && !CORRECTS.test(text) ? draft.symptom : symptomIn(said);
  return { ...intake, draft: { ...draft, symptom, description } };
}

/** Takes a message as an answer, a correction or more detail. Null if it is none of those. */
export async function amendIntake(
  turn: Turn,
  before: Intake,
  isReport: boolean,
): Promise<Outcome | null> {
  const { said, text, register } = turn;
  if (DROPS.test(text)) {
    return {
      text: t('assistant.says.intake.discarded'),
      draftRequest: { ...before.draft, discarded: true },
      memory: { intake: null },
    };
  }
  const assents = AGREES.test(text) || SENDS.test(text);
  const described =
    isReport && !assents && describesFault(text, turn.finding, register);
  const full = before.draft.description.length + said.length >= limits.text;
  if (described && (full || isAnotherFault(turn, before)))
    return beginIntake(turn);

  let intake = described ? withDetail(turn, before) : before;
  const settled = described && before.draft.assetId && !CORRECTS.test(text);
  const correction = settled ? null : correctionIn(turn, before);
  if (correction) {
    intake = {
      ...intake,
      ruledOutIds: correction.ruledOutIds,
      draft: {
        ...intake.draft,
        ...siteFrom(correction.finding, register),
        description: intake.draft.description || said,
      },
    };
  }
  intake = withUrgency(turn, intake, described);
  const safe = (DENIES.test(text) && !correction) || deniesRisk(text);
  if (intake.unknown === 'risk' && safe)
    intake = {
      ...intake,
      unknown: intake.draft.priority === 'low' ? null : 'urgency',
    };
  if (intake === before && !assents && !described) return null;

  const lowered =
    before.hazard && (statedPriority(text) ?? 'critical') !== 'critical';
  let remark = '';
  if (lowered) remark = t('assistant.says.intake.staysCritical');
  else if (intake === before) remark = t('assistant.says.intake.pressConfirm');
  return present(turn, intake, {
    before,
    remark,
    finding: correction?.finding,
  });
}
