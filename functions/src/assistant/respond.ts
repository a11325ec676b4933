import { union } from 'es-toolkit';
import { t } from '@i18n/translate';
import { answer } from './answers/answer';
import { topicOf } from './answers/topics';
import { isOminous, isUnsettling } from './danger/hints';
import { guideInHand, openGuide, walk } from './guides/walk';
import { amendIntake } from './intake/amend';
import { beginIntake } from './intake/begin';
import { present, warningOf } from './intake/present';
import { hazardTold } from './intake/subject';
import { describesFault } from './intake/symptom';
import { anyOf } from './language/lists';
import { findAssets } from './matching/findAssets';
import { intentOf, tellsOfFault } from './reading/intent';
import { opensWithQuestion } from './reading/questions';
import { heard, type Outcome, type Turn } from './turn';

const SENTENCE_WORDS = 5;
const REPORT_IT = /^(?:please )?(?:report|log|raise) (?:it|this|that)$/;
const GREETS = anyOf(
  '^(?:hi|hiya|hello|hey|good (?:morning|afternoon|evening))(?: there)?$',
);
const THANKS = anyOf('thank~, thx, cheers, grateful, appreciate~');

function smallTalk({ text }: Turn): Outcome {
  if (THANKS.test(text)) return { text: t('assistant.says.welcome') };
  return {
    text: t(`assistant.says.${GREETS.test(text) ? 'hello' : 'scope'}`),
    replies: (['report', 'status', 'guides'] as const).map(starter =>
      t(`assistant.starters.${starter}`),
    ),
  };
}

/** Turns the fault that was being discussed into a draft. */
function reportIt(turn: Turn) {
  const { memory, register } = turn;
  const { intake, symptom } = memory;
  const guide = guideInHand(turn);
  const unsent = symptom === memory.sentSymptom ? null : symptom;
  const fault = unsent ?? guide?.title ?? '';
  if (intake && (!fault || intake.draft.symptom === symptom))
    return present(turn, intake);

  const inView = memory.assetId ?? turn.assetId;
  const kind = register.byId.get(inView ?? '')?.naming.kind;
  const unsuited =
    !unsent && kind && guide?.kinds.length && !guide.kinds.includes(kind.id);
  return beginIntake({
    ...turn,
    ...heard(fault, register),
    memory: { ...memory, intake: null, assetId: null },
    assetId: unsuited ? null : inView,
  });
}

/** "It is noisy, any ideas" is answered, but its fault must stay one tap from a request. */
async function answerOrOffer(turn: Turn): Promise<Outcome> {
  const { said, text, finding } = turn;
  const outcome = await answer(turn);
  const tellsFault = !opensWithQuestion(text) && tellsOfFault(text, finding);
  if (!tellsFault && !isOminous(text)) return outcome;
  return {
    ...outcome,
    replies: union(outcome.replies ?? [], [t('assistant.says.replies.report')]),
    memory: { ...outcome.memory, symptom: said },
  };
}

/** Answers the question that waited for an asset, if this message only names one. */
function resumeQuestion(turn: Turn) {
  const { memory, said, text, finding, register } = turn;
  if (!memory.question || describesFault(text, finding, register)) return null;
  const asset =
    finding.clear ?? findAssets(`${memory.question} ${said}`, register).clear;
  return (
    asset && answer({ ...turn, ...heard(memory.question, register) }, asset)
  );
}

/** The agent: one message in, one reply out. It reads through `turn.lookUp` and writes nothing. */
export async function respond(turn: Turn): Promise<Outcome> {
  const opened = openGuide(turn);
  if (opened) return opened;

  const { said, text, finding, memory } = turn;
  const hazard = hazardTold(turn);
  const inView = memory.intake ?? memory.assetId ?? turn.order ?? turn.assetId;
  const read = intentOf(said, text, finding, inView !== null);

  if (hazard && read === 'question' && opensWithQuestion(text)) {
    const outcome = await answer(turn);
    return {
      ...outcome,
      text: outcome.sources ? outcome.text : t('assistant.says.ifNow'),
      warning: warningOf(hazard),
      replies: [t('assistant.says.replies.report')],
      memory: { ...outcome.memory, symptom: said },
    };
  }
  if (!hazard) {
    if (REPORT_IT.test(text)) return reportIt(turn);
    const stepped = walk(turn);
    if (stepped) return stepped;
    // "The sling is frayed, what should I do" needs a draft more than an answer.
    const warns = isOminous(text) && !opensWithQuestion(text) && !topicOf(text);
    if (read === 'question' && !warns) return answerOrOffer(turn);
    const resumed = resumeQuestion(turn);
    if (resumed) return resumed;
  }

  const isReport =
    hazard !== null ||
    read === 'report' ||
    isOminous(text) ||
    (isUnsettling(text) && !opensWithQuestion(text));
  // While a draft is open, "ask for me at the gate" is a detail of it.
  const isDetail =
    text.split(' ').length >= SENTENCE_WORDS &&
    !opensWithQuestion(text) &&
    !THANKS.test(text);
  const amended =
    memory.intake &&
    (await amendIntake(turn, memory.intake, isReport || isDetail));
  return amended ?? (isReport ? beginIntake(turn) : smallTalk(turn));
}
