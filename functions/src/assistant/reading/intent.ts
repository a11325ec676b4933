import type { Intent } from '@models/assistant/records';
import { anyOf } from '../language/lists';
import { faultTerms, isFiller, workTerms } from '../language/terms';
import type { Finding } from '../matching/findAssets';

const opening = (cues: string) =>
  new RegExp(
    `(?:^|\\| )(?:(?:hi|hey|hello|ok|okay|so|and|also|please|um|just) )*${anyOf(cues).source}`,
  );

const ASKS =
  opening(`(?:what|whats|which|who|whos|whose|why|wheres|where|whens|hows|how), when (?:is|was|were|are|did|do|does|will|should|would|can|am|has|have|must|to),
  (?:is|are|was|were|has|have|had) (?:the|there|it|this|that|my|our|we|i|you|any~|some~|\\w+ ?\\d+), (?:do|does|did|should|shall|can|could|would|will|may|must|am) (?:i|we|you|the|my|our|it|this|any~|\\w+ ?\\d+),
  any (?:update|news|idea|tip|advice|word|progress|spare|open)~, (?:tell|show|give|teach|remind|walk|talk|guide|take) me, let me know, explain, describe, (?:list|show) (?:the|my|all|open), guides$, look up, find (?:me|out|the (?:last|date|manual)),
  (?:status|history|location) (?:of|for|on), help me, troubleshoot~ (?:the|a|my), (?:at|after|in|on|for) (?:what|which|how)`);
const ASKS_WITHIN =
  anyOf(`how (?:to|do i|do you|do we|can i|should i|often|long (?:ago|since|until|has|before)|many|much), (?:want|need|like|love|have) to (?:know|learn|find out|see when), (?:wonder|wondering|curious),
  (?:anyone|anybody|you) know, (?:service|repair|maintenance) (?:history|record)~$, (?:next|last) \\w+ date, ^(?:steps|directions|procedure|way) (?:to|for), (?:know|remember|recall|^check|forgot|forget) (?:when|how|what (?:kind|type|day|date)), instructions? (?:for|on|to|about), (?:steps|directions|procedure|tutorial|checklist|tips|advice) (?:for|on|to) (?:chang|check|replac|fix|do|how|the|a|my)~,
  need (?:help|instructions|directions) \\w+ing, the last time (?:i|we|my|the), in stock$, (?:instructions|procedure|interval)$, (?:need|want|find|get) the date, (?:time|due) for .. (?:change|service) yet`);
/** These ask for information only when no fault is told with them. */
const SEEKS =
  anyOf(`how, hw, ^(?:wen|wat|wer|wht), when .. (?:servic|chang|check|inspect|maint|due|last|next)~, (?:last|latest|previous|most recent) (?:\\w+ )?(?:servic|chang|check|inspect|maint|time)~,
  (?:the|a|user|service) manual, (?:a|the|any) guide (?:to|for|on), instructions, (?:service|maintenance|repair) (?:record|log|schedule)~, way to \\w+, question, meaning of, help \\w+ing,
  ^(?:search|pull up|looking for|got any), information, tutorial, step by step`);
const ABOUT_THE_AGENT = anyOf(
  '(?:are|were) you(?! able| aware), (?:do|did) you (?:like|love|enjoy|feel|eat|live), your \\w+$, yourself',
);
const ASKS_FOR_WORK =
  anyOf(`(?:can|could|would|will) (?:you|someone|somebody|anyone|maintenance|we|i) (?:please )?(?:send|come|fix|repair|replace|look at|have a look|take a look|check (?:the(?! last| next| date| status| stock)|on the|out)|sort|log|raise|report|get (?:some|a tech|an eng|the \\w+ (?:fixed|looked))~|open a),
  (?:want|like|need) to (?:report|log|raise), report a, (?:raise|open|log|create|new) (?:a )?(?:request|ticket|job|fault)$`);
const UPKEEP =
  anyOf(`servic~, maint~, mechanics?, garage, dealer~, mileage, (?:the|auto|repair) shop, repair~, fix~, inspect~, calibrat~, overhaul~, tune ?up, check ?up, oil, coolant, greas~, lubric~, torque, psi, pressure, setting~, set ?point,
  (?:my|our|the|that|this|open|work|next|overdue) (?:requests?|tickets?|jobs?|reports?|tasks?), (?:work|service|open|this|overdue|next) orders?, my orders, order \\d+, stock, spares?, parts?, on hand, manual, troubleshoot~, guides?, lock ?out, isolat~,
  next step, do (?:next|now|first), whats next, work on, should i bring, to bring, pm, bearings?, seals?, gaskets?, belts?, fuses?, breakers?, jump ?start~, dos(?:e|age), downtime, assets?, equipment, machines?, happened before, last time`);
const FAILS =
  anyOf(`(?:not|wont|doesnt|isnt|cant|stopped|no longer|didnt|dont|arent) (?:\\w+ )?(?:work|start|turn|run|open|clos|heat|cool|charg|switch|power|mov|com|go|stay|drain|spin|hold|respond|function|light|load|read|connect|shut|lock)~,
  no (?:power|heat|water|sound|display|signal|pressure|flow|light|air)~, out of (?:order|service|action|date), (?:is|went|gone|are) (?:down|out|off), playing up, acting up, (?:cuts?|cutting) out, (?:turns|switches|shuts) (?:itself )?(?:off|down), packed (?:up|in), (?:came|come|fallen|hanging) off`);
const CHATS =
  anyOf(`i, im, me, my, you, your, youre, yours, youve, hi, hiya, hello, hey, howdy, yo, greetings, thanks, thank, thx, cheers, appreciate~, bye, adios, ciao, have a good, take care, (?:thats|that is) all, goodbye, farewell, later,
  good (?:morning|afternoon|evening|night|day|job), ok, okay, yes, yeah, yep, nope, ^no$, cool$, great, nice, awesome, perfect, lol, haha, joke, weather, song, music, recipe, ^test~$, ^help$, ^(?:set an?|suggest|recommend an?|play|sing|book|translate|convert)`);

export const saysItFails = (text: string) => FAILS.test(text);

/** Whether a message says that something is wrong or needs work. */
const hasSymptom = (text: string, { tokens }: Finding) =>
  FAILS.test(text) ||
  tokens.some(
    token =>
      !isFiller(token) &&
      (faultTerms.has(token.term) || workTerms.has(token.term)),
  );

export const opensWithQuestion = (text: string) => text.search(ASKS) === 0;

/** Tells a report from a question and from talk that is neither. In doubt it is a report, so that no fault is turned away. */
export function intentOf(
  typed: string,
  text: string,
  finding: Finding,
  somethingInView: boolean,
): Intent {
  if (ASKS_FOR_WORK.test(text)) return 'report';
  const symptom = hasSymptom(text, finding);
  const ours =
    finding.namesEquipment ||
    UPKEEP.test(text) ||
    /#\d/.test(typed) ||
    (somethingInView && /\b(?:it|this)\b/.test(text));
  const [firstClause = ''] = text.split(' | ');
  const marked = /\?\s*$/.test(typed);
  const faulty = finding.tokens.some(({ term }) => faultTerms.has(term));
  const tellsFault = faulty || FAILS.test(text);
  if (!tellsFault && !UPKEEP.test(text) && ABOUT_THE_AGENT.test(text))
    return 'other';
  const asks =
    opensWithQuestion(text) ||
    (!tellsFault && SEEKS.test(text)) ||
    (ASKS.test(text) && (marked || !symptom || /\b(?:i|me|we)\b/.test(text))) ||
    (ASKS_WITHIN.test(text) &&
      (ASKS_WITHIN.test(firstClause) || marked || CHATS.test(text))) ||
    (marked && text === firstClause && !FAILS.test(text) && UPKEEP.test(text));

  if (asks) {
    const smallTalk = /\b(?:you|your|weather|outside|today|tomorrow)\b/;
    return ours || (faulty && !smallTalk.test(text)) ? 'question' : 'other';
  }
  if (text === '') return 'other';
  if (finding.namesEquipment || FAILS.test(text)) return 'report';
  const aside = /^(?:thank|cheers|thx|many thanks|set an? )/.test(text);
  return CHATS.test(text) && (!symptom || aside) ? 'other' : 'report';
}
