import { anyOf } from '../language/lists';

const opening = (cues: string) =>
  new RegExp(
    `(?:^|\\| )(?:(?:hi|hey|hello|ok|okay|so|and|also|please|um|just|sorry|quick one|quick question) )*${anyOf(cues).source}`,
  );

const WH = '(?:what|which|who|when|where|why|how)s?';
const WH_OR_IF = `(?:${WH}|if|whether)`;
const AUXILIARY =
  '(?:is|are|was|were|has|have|had|do|does|did|will|would|should|shall|can|could|must|am)';
const RECORD =
  '(?:history|status|records?|logs?|schedule|dates?|details|location|manual|guides?|(?:open|past|last|next|overdue|outstanding) \\w+)';
const WISH =
  '(?:need|needs|want|wants|wanted|wanna|like|love|have|trying|hoping|keen|good|useful|helpful)(?: to)?';

/** A clause that opens with a question word, a verb before its subject, or a call for information. */
const ASKS =
  opening(`(?:what|whats|which|who|whos|whose|why|wheres|where|whens|hows|how), when (?:${AUXILIARY}|to),
  (?:is|are|was|were|has|have|had) (?:the|there|it|this|that|they|these|those|my|our|we|i|you|any~|some(?:one|body|thing)|\\w+ ?\\d+), (?:do|does|did|should|shall|can|could|would|will|may|must|am) (?:i|we|you|they|the|my|our|it|this|that|any~|some(?:one|body) (?:tell|know|explain|say)|\\w+ ?\\d+),
  any (?:update|news|idea|tip|advice|word|progress|spare|open|sign of)~, (?:tell|show|give|teach|remind|walk|talk|guide|take|point|update|advise) (?:me|us), let (?:me|us) know, explain, describe, summari[sz]e, (?:list|show) (?:the|my|our|all|open), guides$, look up, find (?:me|out),
  (?:find|get|list|show|display|confirm|pull up|bring up) (?:the |my |our |all )?(?:\\w+ )?${RECORD} (?:of|for|on), (?:confirm|advise|see) ${WH_OR_IF},
  (?:status|history|location) (?:of|for|on), help me, troubleshoot~ (?:the|a|my), (?:at|after|in|on|for|by|since|until) (?:what|which|how|when)`);

/** A question inside a statement: "I need to know when…". */
const ASKS_WITHIN =
  anyOf(`how (?:to|do i|do you|do we|can i|should i|often|long (?:ago|since|until|till|has|before)|many|much), ${WISH} (?:know|learn|understand|ask|find out|(?:see|hear|confirm) ${WH_OR_IF}|see (?:the|my) (?:\\w+ )?${RECORD}), wonder(?:ed|ing)?, curious,
  (?:anyone|anybody|you) (?:know|remember), (?:service|repair|maintenance) (?:history|record)~$, (?:next|last) \\w+ date, ^(?:the )?(?:\\w+est |right |correct |proper |usual |recommended )?(?:steps|directions|procedure|process|method|way) (?:to|for|of),
  (?:know|remember|recall|^check|forgot|forget) (?:when|how|where|who|what (?:kind|type|day|date)), instructions? (?:for|on|to|about), (?:steps|directions|procedure|tutorial|checklist|tips|advice|guidance) (?:for|on|to) (?:\\w+ing|chang|check|replac|fix|do|how|the|a|my)~,
  need (?:help|instructions|directions) \\w+ing, the last time (?:i|we|my|the), in stock$, (?:instructions|procedure|interval)$, (?:need|want|find|get) the date, (?:time|due) for .. (?:change|service) yet`);

/** These ask for information only when no fault is told with them. */
const SEEKS =
  anyOf(`how, when .. (?:servic|chang|check|inspect|maint|due|last|next)~, (?:last|latest|previous|most recent) (?:\\w+ )?(?:servic|chang|check|inspect|maint|repair|calibrat|test|time)~, (?:service|inspection|calibration) dates?$, (?:fixed|repaired|done|ready|approved|assigned|scheduled|arrived|sorted|back|in|in service) yet$,
  (?<!problem |thing |trouble |issue |so |nor )(?:is|was|has|did|does|will) (?:it|that|there|anyone|anybody) \\w+, (?:are|were|have|do|did|should|can) (?:we|they|i) \\w+, ${WH} ${AUXILIARY} (?:it|the|this|that|they|we|i|my), whens, wheres, whos,
  ^(?:is|are|was|were|has|have|did|does) (?!not |no |an? |been |to |\\w+(?:ing|ed|ly) )(?:\\w+ ){1,3}(?:been|get|got|\\w+ed|\\w+ing|due|back|ready|ok|done|have|need|take|available),
  (?:the|a|user|service) manual, (?:a|the|any) guide (?:to|for|on), instructions, (?:service|maintenance|repair|inspection|calibration) (?:record|log|schedule|interval)~, way to \\w+, question, (?:meaning|definition|purpose) of, ^(?:the )?difference between, ^define, stands? for$, help \\w+ing,
  ^(?:search|pull up|looking for|got any), ^(?:find|locate) (?:the |a |my )?(?:\\w+ ){0,2}\\w+$, ^spares for, ^check (?:the )?stock, ^stock (?:of|on|for), (?:quantity|qty|number) of .. (?:left|stock|stores?|hand), information, tutorial, step by step,
  ^next (?:\\w+ )?(?:pm|servic~|inspection|calibration|job|task), ^(?:(?!at |on |for |until |till )\\w+ ){1,2}next (?:pm|service|inspection|calibration)(?: due)?$, status$, ^(?:status|location|history)(?: \\w+){1,2}$,
  ^(?:\\w+ ){0,2}(?:torque|pressures?|grade|type|size|capacity|interval|specs?|settings?|part number) for, (?<!is |are )due (?:a|an|its) \\w+$, due date,
  (?:status|history|location|info|details) (?:of|on|about), (?:serviced|inspected|checked|calibrated) (?:recently|lately)$, or not$, ^(?:todays|tomorrows|this weeks|open|overdue|outstanding) (?:jobs|orders|work|tasks|requests)$`);

/** Look-ups typed as into a search box, and questions tacked on to a fault or put as a statement. */
const ASKS_WITHOUT_ASKING =
  anyOf(`whereabouts, eta, (?:^|an |any |the (?!update))(?:update|news|progress|latest|info|details) (?:on|with|about), any (?:updates?|news)$, (?:nothing|anything|heard) back, (?:run|walk|talk|take) me through, pointers (?:on|for), ^(?:a )?guide (?:for an?|to),
  (?:wanted|want|like) to (?:see|check) ${WH_OR_IF}, (?:tell|telling|show|remind) me ${WH_OR_IF}, (?:hand|help|trying to) (?:work~|figur~|find~) out ${WH_OR_IF}, (?:things|stuff) to (?:check|try|look for), (?:due|done|next) when$, (?:procedure|instructions|steps|history) please,
  ^(?:work )?order \\d+$, ^spare .. in (?:the )?stores?$, why (?:would|does|is) (?:that|it|this), chas(?:e|ing) (?:up|my|our|the), follow~ up on, waiting to hear, (?:checking|asking|enquiring) (?:${WH_OR_IF}|on|about),
  (?:past|previous|earlier|recent|similar|open|outstanding|overdue) (?:faults|repairs|failures|breakdowns|jobs|orders|requests|problems|work) (?:on|for|with), history (?:on|for), history$, anything (?:open|due|planned|outstanding|booked|assigned|for me),
  ^my (?:\\w+ )?(?:jobs|orders|tasks|requests|tickets), (?:parts|tools) (?:needed |required )?for this, (?:likely|possible|common|usual|probable|typical) (?:cause|reason|fix)~ (?:of|for), ^(?:causes|reasons) (?:of|for|why),
  stock (?:level|count|check)s?, ^any .. (?:left|in stores?), ^(?:we |you )?got (?:a|an|any) (?:spare|\\d{3,}), (?:cant find|looking for|trying to (?:find|locate)) the (?:\\w+ )?\\w+$,
  any (?:ideas?|thoughts|suggestions|tips|advice|clue)(?: why| what .. \\w+)?$, is (?:that|this|it) normal,
  what (?:should|do|can|could|would) (?:i|we|it|that|cause)(?! is| was), what to (?:do|check|try|look), whats (?:causing|the (?:\\w+ )?(?:cause|fix|reason)), (?:not sure|unsure|no idea) (?:where|when|which|who) (?:the|my|to|\\w+ (?:to|goes|is due))`);

export const opensWithQuestion = (text: string) => text.search(ASKS) === 0;

export interface Telling {
  /** It ends in a question mark. */
  marked: boolean;
  /** It says that something is wrong. */
  fault: boolean;
  /** It says that, or that something needs work. */
  symptom: boolean;
}

/** Whether a plain text asks for information. After a fault, only a plain question counts. */
export function asks(text: string, { marked, fault, symptom }: Telling) {
  const [firstClause = ''] = text.split(' | ');
  const personal = marked || /\b(?:i|im|me|my|we|you)\b/.test(text);
  return (
    opensWithQuestion(text) ||
    ASKS_WITHOUT_ASKING.test(text) ||
    (!fault && SEEKS.test(text)) ||
    (ASKS.test(text) && (personal || !symptom)) ||
    ASKS_WITHIN.test(personal ? text : firstClause)
  );
}
