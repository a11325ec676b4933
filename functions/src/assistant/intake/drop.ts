import { t } from '@i18n/translate';
import type { Intake } from '@models/assistant/records';
import { isOminous } from '../danger/hints';
import { anyOf } from '../language/lists';
import { tellsOfFault } from '../reading/intent';
import { heard, type Outcome, type Turn } from '../turn';
import { beginIntake } from './begin';
import { hazardTold } from './subject';

const DROPS = anyOf(
  '^(?:no \\| )?(?:never ?mind|forget (?:it|that)|(?:cancel|scrap|discard|drop|delete)(?: it| that| the draft)?$|start (?:over|again)$)',
);
/** "Never mind the leak," as typed. What is dismissed has no verb. */
const DISMISSAL =
  /^.*?(?:mind|forget \w+)(?:(?: (?!(?:is|are|has|keeps|won.?t|it.?s)\b)[\w'’-]+)*?(?:[,.;:!?\n]| [-–—] | but\b|$)| that| the \w+(?= the\b| it))?\W*/i;
const IS_OVER = anyOf(
  `fixed, sorted, solved, already, mistake, wrong \\w+$, (?:no|not an?) (?:problem|issue|fault), false alarm, (?:is|its) (?:fine|ok|okay|working), works,
  stopped (?!working|running)\\w+ing, (?:stopped|gone)(?: now)?$, (?:not|isnt|no longer) (?:leak|drip)~`,
);

const tellsOfAnother = (turn: Turn) =>
  hazardTold(turn) ||
  isOminous(turn.text) ||
  (tellsOfFault(turn.text, turn.finding) && !IS_OVER.test(turn.text));

/** Drops the draft if the message says to. A fault told in the same breath takes over its card. */
export function dropIntake(
  turn: Turn,
  { draft, hazard }: Intake,
): Promise<Outcome> | Outcome | null {
  if (!DROPS.test(turn.text)) return null;
  const whole = { ...turn, requestId: draft.requestId };
  const [dismissal = turn.said] = DISMISSAL.exec(turn.said) ?? [];
  const rest = {
    ...whole,
    ...heard(turn.said.slice(dismissal.length), turn.register),
  };
  // A new danger counts even where it reads as the thing dismissed.
  const danger = hazardTold(whole);
  if (danger && danger !== hazard && !hazardTold(rest))
    return beginIntake(whole);
  if (tellsOfAnother(rest)) return beginIntake(rest);
  return {
    text: t('assistant.says.intake.discarded'),
    draftRequest: { ...draft, discarded: true },
    memory: { intake: null },
  };
}
