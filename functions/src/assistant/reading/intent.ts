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
  (?:is|are|was|were|has|have|had) (?:the|there|it|this|that|my|our|we|i|you|any~|some(?:one|body|thing)|\\w+ ?\\d+), (?:do|does|did|should|shall|can|could|would|will|may|must|am) (?:i|we|you|the|my|our|it|this|any~|\\w+ ?\\d+),
  any (?:update|news|idea|tip|advice|word|progress|spare|open)~, (?:tell|show|give|teach|remind|walk|talk|guide|take) me, let me know, explain, describe, (?:list|show) (?:the|my|all|open), guides$, look up, find (?:me|out|the (?:last|date|manual)),
  (?:status|history|location) (?:of|for|on), help me, troubleshoot~ (?:the|a|my), (?:at|after|in|on|for) (?:what|which|how)`);
const ASKS_WITHIN =
  anyOf(`how (?:to|do i|do you|do we|can i|should i|often|long (?:ago|since|until|has|before)|many|much), (?:want|need|like|love|have) to (?:know|learn|find out|see when), (?:wonder|wondering|curious),
  (?:anyone|anybody|you) know, (?:service|repair|maintenance) (?:history|record)~$, (?:next|last) \\w+ date, ^(?:steps|directions|procedure|way) (?:to|for), (?:know|remember|recall|^check|forgot|forget) (?:when|how|what (?:kind|type|day|date)), instructions? (?:for|on|to|about), (?:steps|directions|procedure|tutorial|checklist|tips|advice) (?:for|on|to) (?:chang|check|replac|fix|do|how|the|a|my)~,
  need (?:help|instructions|directions) \\w+ing, the last time (?:i|we|my|the), in stock$, (?:instructions|procedure|interval)$, (?:need|want|find|get) the date, (?:time|due) for .. (?:change|service) yet`);
/** These ask for information only when no fault is told with them. */
const SEEKS =
  anyOf(`how, hw, ^(?:wen|wat|wer|wht), when .. (?:servic|chang|check|inspect|maint|due|last|next)~, (?:last|latest|previous|most recent) (?:\\w+ )?(?:servic|chang|check|inspect|maint|repair|time)~, (?:service|inspection|calibration) dates?$, (?:fixed|repaired|done|ready|approved|back|in service) yet$,
  (?:the|a|user|service) manual, (?:a|the|any) guide (?:to|for|on), instructions, (?:service|maintenance|repair) (?:record|log|schedule)~, way to \\w+, question, meaning of, help \\w+ing,
  ^(?:search|pull up|looking for|got any), information, tutorial, step by step, ^next (?:\\w+ )?(?:pm|servic~|inspection|calibration), ^(?:(?!at |on |for |until |till )\\w+ ){1,2}next (?:pm|service|inspection|calibration)(?: due)?$, status$, ^(?:status|location|history)(?: \\w+){1,2}$, ^(?:\\w+ ){0,2}(?:torque|pressures?|grade|type|size|capacity|interval|specs?|settings?) for, due (?:a|an|its) \\w+$, due date`);
/** Look-ups typed as into a search box, and questions tacked on to a fault or put as a statement. */
const ASKS_WITHOUT_ASKING =
  anyOf(`whereabouts, eta, (?:^|an |any |the (?!update))(?:update|news|progress|latest|info|details) (?:on|with|about), (?:nothing|anything|heard) back, (?:run|walk|talk|take) me through, pointers (?:on|for), ^(?:a )?guide (?:for an?|to), (?:wanted|want|like) to (?:see|check) (?:what~|if|whether|who|where), (?:hand|help|trying to) (?:work~|figur~|find~) out (?:why|how|when|what), (?:things|stuff) to (?:check|try|look for), (?:due|done|next) when$, (?:procedure|instructions|steps|history) please, ^(?:work )?order \\d+$, ^spare .. in (?:the )?stores?$, why (?:would|does|is) (?:that|it|this), chas(?:e|ing) (?:up|my|our|the), follow~ up on, waiting to hear, (?:checking|asking) (?:if|whether|on|when|what),
  (?:past|previous|earlier|recent|similar|open|outstanding|overdue) (?:faults|repairs|failures|breakdowns|jobs|orders|requests|problems|work) (?:on|for|with), history (?:on|for), history$, anything (?:open|due|planned|outstanding|booked|assigned|for me),
  ^my (?:\\w+ )?(?:jobs|orders|tasks|requests|tickets), (?:parts|tools) (?:needed |required )?for this, (?:likely|possible|common|usual|probable) (?:cause|reason)s? (?:of|for), ^(?:causes|reasons) (?:of|for|why),
  stock (?:level|count|check)s?, ^any .. (?:left|in stores?), ^(?:we |you )?got (?:a|an|any) (?:spare|\\d{3,}), (?:cant find|looking for|trying to (?:find|locate)) the (?:\\w+ )?\\w+$,
  any (?:ideas?|thoughts|suggestions|tips|advice|clue)(?: why| what .. \\w+)?$,
  what (?:should|do|can|could|would) (?:i|we|it|that|cause)(?! is| was), what to (?:do|check|try|look), whats (?:causing|the (?:cause|fix)), (?:not sure|unsure|no idea) (?:where|when|which|who) (?:the|my|to|\\w+ (?:to|goes|is due))`);
/** "Where the hose joins" and "what a noise" only look like questions. */
const STATES =
  /^(?:(?:where|how) (?:the|it|this|my|our)|what (?:the|it|we|i))\b/;
const EXCLAIMS = /^what an? /;
const DESCRIBES = /^(?:the|our|theres|there (?:is|are)) /;
const ABOUT_THE_AGENT = anyOf(
  '(?:are|were) you(?! able| aware), (?:do|did) you (?:like|love|enjoy|feel|eat|live), your \\w+$, yourself',
);
const ASKS_FOR_WORK =
  anyOf(`(?:can|could|would|will) (?:you|someone|somebody|anyone|maintenance|we|i) (?:please )?(?:send|come|fix|repair|replace|look at|have a look|take a look|check (?:the(?! last| next| date| status| stock)|on the|out)|sort|log|raise|report|get (?:some|a tech|an eng|the \\w+ (?:fixed|looked))~|open a),
  (?:want|like|need) to (?:report|log|raise), report a, (?:raise|open|log|create|new) (?:a )?(?:request|ticket|job|fault)$`);
const UPKEEP =
  anyOf(`servic~, maint~, mechanics?, garage, dealer~, mileage, (?:the|auto|repair) shop, repair~, fix~, inspect~, calibrat~, overhaul~, tune ?up, check ?up, oil, coolant, greas~, lubric~, torque, psi, pressure, setting~, set ?point,
  sent a request, (?:my|our|the|that|this|open|work|next|overdue) (?:requests?|tickets?|jobs?|reports?|tasks?), (?:work|service|open|this|overdue|next) orders?, my orders, order \\d+, stock, spares?, parts?, on hand, manual, troubleshoot~, guides?, lock ?out, isolat~,
  next step, on for me, do (?:next|now|first), whats next, work on, should i bring, to bring, pm, bearings?, seals?, gaskets?, belts?, fuses?, breakers?, jump ?start~, dos(?:e|age), downtime, assets?, equipment, machines?, happened before, last time`);
const FAILS =
  anyOf(`(?:not|wont|doesnt|isnt|cant|stopped|no longer|didnt|dont|arent) (?:\\w+ )?(?:work|start|turn|run|open|clos|heat|cool|charg|switch|power|mov|com|go|stay|drain|spin|hold|respond|function|light|load|read|connect|shut|lock)~,
  no (?:power|heat|water|sound|display|signal|pressure|flow|light|air)~, out of (?:order|service|action|date), (?:is|went|gone|are) (?:down|out|off), playing up, acting up, has had it, given up, (?<!\\b(?:i|you|we|they|he|she) )wont \\w+, keeps \\w+ing, (?:cuts?|cutting) out, (?:turns|switches|shuts) (?:itself )?(?:off|down), packed (?:up|in), (?:came|come|coming|fallen|falling|hanging) (?:off|away|apart)`);
const CHATS =
  anyOf(`i, im, me, my, you(?! can (?:see|hear|feel|smell)), your, youre, yours, youve, hi, hiya, hello, hey, howdy, yo, greetings, thanks, thank, thx, cheers, appreciate~, bye, adios, ciao, have a good, take care, (?:thats|that is) all, goodbye, farewell, later,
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

export const tellsOfFault = (text: string, { tokens }: Finding) =>
  FAILS.test(text) || tokens.some(({ term }) => faultTerms.has(term));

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
  const tellsFault = tellsOfFault(text, finding);
  if (!tellsFault && !UPKEEP.test(text) && ABOUT_THE_AGENT.test(text))
    return 'other';
  if (
    !marked &&
    ours &&
    (EXCLAIMS.test(text) || (tellsFault && STATES.test(text)))
  )
    return 'report';
  const asks =
    opensWithQuestion(text) ||
    ASKS_WITHOUT_ASKING.test(text) ||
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
  if (
    finding.namesEquipment ||
    finding.locationId ||
    FAILS.test(text) ||
    DESCRIBES.test(text)
  )
    return 'report';
  const aside = /^(?:thank|cheers|thx|many thanks|set an? )/.test(text);
  return CHATS.test(text) && (!symptom || aside) ? 'other' : 'report';
}
