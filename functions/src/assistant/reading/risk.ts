import { claimsIn, deniesHarm, deniesRisk } from '../danger/claims';
import { inTheWay, PERSON } from '../danger/people';
import { anyOf } from '../language/lists';

const AFFIRMS = anyOf(
  `^(?:yes|yeah|yep|yup)(?: \\|)?(?:$| (?:they|we|i am|there|nobody|no one|${PERSON})), ^(?:i think so|(?:they )?(?:could|might) be|maybe|possibly|probably)(?:$| \\| (?:nobody|no one))`,
);
const DENIES = /^(?:no|nope|nobody|no one|not really)(?: is)?(?:$| \|)/;

/** What a plain text says in answer to "Is anyone at risk?", if anything. */
export function answerOnRisk(text: string) {
  if (deniesRisk(text)) return 'no';
  if (AFFIRMS.test(text)) return 'yes';
  // "No, but someone could slip" takes its no back.
  if (inTheWay.test(claimsIn(text))) return null;
  return DENIES.test(text) || deniesHarm(text) ? 'no' : null;
}
