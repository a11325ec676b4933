import type { Intake } from '@models/assistant/records';
import { PERSON } from '../danger/people';
import { anyOf } from '../language/lists';
import { findAssets } from '../matching/findAssets';
import { tellsOfFault } from '../reading/intent';
import { answerOnRisk } from '../reading/risk';
import type { Turn } from '../turn';
import { assetInView, hazardTold } from './subject';

const CORRECTS = anyOf('actually, i meant?, sorry, instead');
const OPENS_WITH_NO = /^no \| /;
const OPENS_WITH_YES = anyOf('^(?:yes|yeah|yep|yup)');
const POINTS_OUT = anyOf(
  '(?<!no )one, other, wrong, i meant?, (?:its|it is|it was) (?:the|in|on|at)',
);
const PRECAUTION = anyOf(
  `^(?:\\w+ (?:\\| )?)?(?:we|weve|i|ive|they|theyve|${PERSON})(?: have| has| are| just| already)* (?:mov|clos|stopp|switch|turn|shut|isolat|unplugg|lock|tap|cordon|con|fenc|block|clear|park|put|took|taken|kept|us)(?:ed|ing)?\\b(?!.*(?:and|\\|) (?:now )?its?\\b)`,
);
const MADE_SAFE = anyOf('(?:is|are|been) (?:stopped|off)$');

function namesOtherEquipment(turn: Turn, { draft }: Intake) {
  const { finding, register } = turn;
  if (!finding.namesEquipment) return false;
  if (draft.assetId) return !assetInView(turn, draft.assetId);
  const original = findAssets(draft.description, register);
  const [first] = finding.matches;
  return (
    original.namesEquipment &&
    original.kind !== finding.kind &&
    !original.matches.some(({ asset }) => asset === first?.asset)
  );
}

/** How a description bears on the open draft. An aside ("we moved the forklift away") may name equipment that is not at fault. */
export function bearingOf(turn: Turn, intake: Intake) {
  const { text, finding } = turn;
  const corrects = CORRECTS.test(text);
  const saysNo = OPENS_WITH_NO.test(text);
  if (!intake.draft.symptom)
    return corrects || saysNo ? 'correction' : 'detail';

  const answers =
    intake.unknown === 'risk' &&
    (saysNo || OPENS_WITH_YES.test(text) || answerOnRisk(text));
  const pointsOut =
    POINTS_OUT.test(text) ||
    finding.byTag ||
    intake.draft.candidates.some(
      ({ assetId }) =>
        assetId === finding.clear?.id && assetId !== intake.draft.assetId,
    );
  const onlyAnswers =
    answers &&
    !pointsOut &&
    (!tellsOfFault(text, finding) || MADE_SAFE.test(text));
  if ((onlyAnswers || PRECAUTION.test(text)) && !hazardTold(turn))
    return 'aside';
  const elsewhere = namesOtherEquipment(turn, intake);
  if (corrects || (saysNo && (elsewhere || !answers || pointsOut)))
    return 'correction';
  return elsewhere ? 'anotherFault' : 'detail';
}
