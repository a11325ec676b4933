import { union } from 'es-toolkit';
import { t } from '@i18n/translate';
import { answer } from './answers/answer';
import { topicOf } from './answers/topics';
import { hazardIn } from './danger/hazards';
import { isOminous, isUnsettling } from './danger/hints';
import { guideInHand, openGuide, walk } from './guides/walk';
import { amendIntake } from './intake/amend';
import { beginIntake } from './intake/begin';
import { present } from './intake/present';
import { describesFault } from './intake/symptom';
import { anyOf } from './language/lists';
import { plain } from './language/terms';
import { findAssets } from './matching/findAssets';
import { intentOf, tellsOfFault } from './reading/intent';
import { opensWithQuestion } from './reading/questions';
import type { Register } from './register/register';
import type { Outcome, Turn } from './turn';

const SENTENCE_WORDS = 5;
const REPORT_IT = /^(?:please )?(?:report|log|raise) (?:it|this|that)$/;
const GREETS = anyOf(
  '^(?:hi|hiya|hello|hey|good (?:morning|afternoon|evening))(?: there)?$',
);
const THANKS = anyOf('thank~, thx, cheers, grateful, appreciate~');

export const heard = (said: string, register: Register) => ({
  said,
  text: plain(said),
  finding: findAssets(said, register),
});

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
  if (memory.intake && memory.intake.draft.symptom === memory.symptom)
    return present(turn, memory.intake);
  const fault = memory.symptom ?? guideInHand(turn)?.title ?? '';
  const assetId = memory.assetId ?? turn.assetId;
  return beginIntake({ ...turn, ...heard(fault, register), assetId });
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
  const hazard = hazardIn(text);
  const inView = memory.intake ?? memory.assetId ?? turn.order ?? turn.assetId;
  const read = intentOf(said, text, finding, inView !== null);

  if (hazard && read === 'question' && opensWithQuestion(text)) {
    const outcome = await answer(turn);
    return {
      ...outcome,
      text: outcome.sources ? outcome.text : t('assistant.says.ifNow'),
      warning: t(`assistant.says.warnings.${hazard}`),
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
