import type { Intent } from '@models/assistant/records';
import { anyOf } from '../language/lists';
import { faultTerms, isFiller, workTerms } from '../language/terms';
import type { Finding } from '../matching/findAssets';
import { asks } from './questions';
import { ABOUT_THE_AGENT, CHAT, ELSEWHERE, ERRAND, UPKEEP } from './subjects';

/** "Where the hose joins" and "what a noise" only look like questions. */
const STATES =
  /^(?:(?:where|how) (?:the|it|this|my|our)|what (?:the|it|we|i))\b/;
const EXCLAIMS = /^what an? /;
const DESCRIBES = /^(?:the|our|theres|there (?:is|are)) /;
/** The "I" of "it folded while I was on it" does not make it talk about oneself. */
const CIRCUMSTANCE =
  / (?:while|when|whenever|as|after|if|because|every time) .*/;
const ASIDE = /^(?:thank|cheers|thx|many thanks|set an? )/;
const SMALL_TALK = anyOf('you, your, weather, outside, today, tomorrow');
const ASKS_FOR_WORK =
  anyOf(`(?:can|could|would|will) (?:you|someone|somebody|anyone|maintenance|we|i) (?:please )?(?:send|come|fix|repair|replace|look at|have a look|take a look|check (?:the(?! last| next| date| status| stock)|on the|out)|sort|log|raise|report|get (?:some|a tech|an eng|the \\w+ (?:fixed|looked))~|open a),
  (?:want|like|need) to (?:report|log|raise), report a, (?:raise|open|log|create|new) (?:a )?(?:request|ticket|job|fault)$`);
const FAILS =
  anyOf(`(?:not|wont|doesnt|isnt|cant|stopped|no longer|didnt|dont|arent) (?:\\w+ )?(?:work|start|turn|run|open|clos|heat|cool|charg|switch|power|mov|com|go|stay|drain|spin|hold|respond|function|light|load|read|connect|shut|lock)~,
  no (?:power|heat|water|sound|display|signal|pressure|flow|light|air)~, out of (?:order|service|action|date), (?:is|went|gone|are) (?:down|out|off), playing up, acting up, has had it, given up, (?<!\\b(?:i|you|we|they|he|she) )wont \\w+, keeps \\w+ing, (?:cuts?|cutting) out, (?:turns|switches|shuts) (?:itself )?(?:off|down), packed (?:up|in), (?:came|come|coming|fallen|falling|hanging) (?:off|away|apart)`);

export const saysItFails = (text: string) => FAILS.test(text);

const namesFault = ({ tokens }: Finding) =>
  tokens.some(({ term }) => faultTerms.has(term));

const namesWork = ({ tokens }: Finding) =>
  tokens.some(token => !isFiller(token) && workTerms.has(token.term));

export const tellsOfFault = (text: string, finding: Finding) =>
  FAILS.test(text) || namesFault(finding);

/** Tells a report from a question and from talk that is neither. In doubt it is a report, so that no fault is turned away. */
export function intentOf(
  typed: string,
  text: string,
  finding: Finding,
  somethingInView: boolean,
): Intent {
  const marked = /\?\s*$/.test(typed);
  const fault = tellsOfFault(text, finding);
  const symptom = fault || namesWork(finding);
  const upkeep = UPKEEP.test(text);
  const asking =
    asks(text, { marked, fault, symptom }) ||
    (marked && upkeep && !text.includes('|') && !FAILS.test(text));

  const ofOtherThings =
    ABOUT_THE_AGENT.test(text) ||
    (ELSEWHERE.test(text) &&
      (asking || ERRAND.test(text)) &&
      !finding.locationId &&
      !(finding.clear && finding.matches[0]?.named.length));
  if (ASKS_FOR_WORK.test(text)) return 'report';
  if (text === '' || (ofOtherThings && !fault && !upkeep && !finding.byTag))
    return 'other';

  const ours =
    finding.namesEquipment ||
    upkeep ||
    /#\d/.test(typed) ||
    (somethingInView && /\b(?:it|this)\b/.test(text));
  if (!marked && ours && (EXCLAIMS.test(text) || (fault && STATES.test(text))))
    return 'report';
  if (asking)
    return ours || (namesFault(finding) && !SMALL_TALK.test(text))
      ? 'question'
      : 'other';

  const describes =
    finding.namesEquipment ||
    finding.locationId ||
    FAILS.test(text) ||
    DESCRIBES.test(text);
  const chats =
    CHAT.test(text.replace(CIRCUMSTANCE, '')) &&
    (!(symptom || upkeep) || ASIDE.test(text));
  return chats && !describes ? 'other' : 'report';
}
