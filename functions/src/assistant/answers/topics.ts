import { anyOf } from '../language/lists';

const SERVICE =
  '(?:servic~|maint~|pm|inspect~|calibrat~|overhaul~|check~|chang~|repair~|fixed|worked on|looked at)';

/** In order: the first whose cues appear is the topic. */
const TOPICS = {
  figure: `torque(?! conv), how tight, dos(?:e|es|age), set ?point, clearance, tolerance, (?:whats?|which|correct|right|recommended|proper|max~) (?:(?:is|are|should|the) ){0,2}(?:\\w+ )?(?:pressure|psi|temperature|voltage|rate|speed|settings?|rating|gap|tension)(?! (?:drop|los|fall|ris|washer|switch|sensor|gauge|valve)), (?:pressures?|grade|capacity|specs?|settings?|(?:oil|fuse) (?:type|size)) for,
    (?:pressure|temperature|voltage) should, (?:what|which) (?:(?:kind|type|grade|sort|size) (?:of )?)?(?:oil|grease|coolant|fuse|refrigerant) (?:do|does|should|to|is|for|goes|the), how much \\w+ (?:does|should|to|goes)`,
  bring: `to bring, (?:parts|tools) (?:needed |required )?for this, i bring, take with, (?:what|which) (?:parts?|tools?|spares?) (?:do|will|should|would|might) (?:i|we) (?:need|take)`,
  stock: `stock(?! photo), on hand, inventory, in (?:the )?stores?(?:room)?$, (?:do|have) we (?:still )?(?:have|got|carry|keep|any), how many .. (?:left|have|there), (?:any|a) spares?, ^any .. left, (?:if|whether) we have, are we (?:out of|low on), how much .. (?:left|we got|we have), spares for, (?:has|have) the .. (?:come in|arrived), ^(?:we |you )?got (?:a|an|any)`,
  repairs: `what (?:fixed|solved|was done|did we do|went wrong|was wrong|(?:\\w+ly )?goes wrong), (?:fix~|solv~|happen~|seen|fail~|had|did|do) .. before, (?:how|what) .. ?(?:\\w+ ){0,3}last time$, (?:past|previous|similar|earlier|recent) (?:repair|fault|failure|breakdown|job|order|problem)s?, history`,
  nextService: `next (?:\\w+ )?${SERVICE}, ${SERVICE} .. (?:due|next|coming up|scheduled), due (?:for|a|an|its|date), when (?:should|do|does|must|will) .. ${SERVICE}, how often, booked in, next time, when to`,
  lastService: `last (?:\\w+ )?${SERVICE}, ${SERVICE} .. (?:last|recently), when (?:was|were|did), (?:was|were|has|have) .. (?:serviced|inspected|calibrated), ${SERVICE} dates?, last time, how long (?:ago|since|has it been)`,
  requests: `my (?:\\w+ )?(?:requests?|tickets?|reports?|calls?), (?:update|news|progress|word) (?:on|about|with), i (?:reported|raised|logged|sent), been (?:approved|fixed|repaired), when will .. (?:fixed|repaired|come|done), (?:anyone|someone) (?:comes|coming|working|looking), (?:get|got) (?:fixed|repaired|approved), fixed yet, eta, chas(?:e|ing), follow~ up, latest on, (?:anyone|anybody|someone|somebody) (?:been|looked|come|seen)`,
  next: `(?:do|tackle|start|work on) (?:next|now|first|today), next (?:step|job|order|task), (?:whats|what is|what) next, (?:my|todays) (?:open )?(?:orders|jobs|work|tasks), should i work on, (?:which|what) (?:job|order|task) (?:is|comes|first|should), do the .. first$, anything (?:assigned|for me), on for me`,
  where:
    '^where~, whereabouts, (?:me|know|sure|idea) where, (?:cant find|looking for|trying to (?:find|locate)) the, location of, ^location, (?:which|what) (?:room|building|department), located',
  state: `status, tell me about, (?:info|details) (?:on|about), which one is, (?:is|are) .. (?:down|running|working|in service|available|back(?: up)?)(?: yet| now| again)?$, (?:back|in service) yet$, open (?:orders?|work|requests?|jobs?), (?:whos|who is) (?:working|on|fixing), anything (?:open|outstanding)`,
  guides: 'guides, what can you help',
};

export type Topic = keyof typeof TOPICS;

const patterns = Object.entries(TOPICS).map(
  ([topic, cues]) => [topic as Topic, anyOf(cues)] as const,
);

const ASKS_WHY = anyOf('^why, what (?:causes|could cause|would cause|makes)');

/** What a question asks for. One with no topic is a matter for the guides. */
export const topicOf = (text: string) =>
  ASKS_WHY.test(text)
    ? undefined
    : patterns.find(([, cues]) => cues.test(text))?.[0];
