import type { Priority } from '@models/orders/terms';
import { anyOf, either } from '../language/lists';

const NOT = '(?:not|no|non|isnt|nothing|never|hardly|wouldnt|dont|doesnt)';
const HEDGE =
  '(?: (?:a|an|that|very|too|so|really|super|exactly|call|say|think|it|its|this|is|need|to|be|particularly|terribly|real|big))*';

const NOT_CRITICAL = anyOf(`${NOT}${HEDGE} (?:critical|emergency)`, 'g');
const NOT_URGENT = anyOf(
  `${NOT}${HEDGE} (?:urgent~|urgency|rush|hurry|(?:high )?priority|important|serious|pressing|asap|deal)`,
  'g',
);
const NOT_LOW = anyOf(
  `(?:cant|cannot|can not|wont|shouldnt|mustnt|${NOT}${HEDGE} can) wait, ${NOT}${HEDGE} (?:just )?(?:minor|cosmetic|small|low priority|routine)`,
);

const CRITICAL = anyOf(`critical(?! care| spare), (?:top|highest) priority,
  emergency(?! (?:stop|room|light|exit|door|department|dept|button|phone|generator|power|shower|brake|ladder|call)~)`);
const HIGH =
  anyOf(`urgent~, urgnet, urgant, asap, a s a p, immediate~, right (?:away|now), straight away, at once, as soon as (?:possible|you can),
  high priority, priority .. ?high, (?:make it|its|set it to) high, ^high$, hurry, quick(?:ly)? please, (?:come|someone|fix it|help) (?:now|quick~), need~ .. (?:today|now|tonight|within the hour)`);
const MEDIUM = anyOf(
  '(?:medium|normal) priority, (?:make it|its|set it to) (?:medium|normal), ^(?:medium|normal)$, this week, (?:few|couple of) days',
);
const LOW =
  anyOf(`low priority, low prio, (?:make it|set it to) low, ^low$, can wait, whenever (?:you|someone|somebody|its|there|convenient|suits|possible), whenever$,
  when (?:you|someone|somebody) .. (?:chance|time|moment|minute|passing|free|can), when convenient, next (?:service|visit|shutdown|pm|month|week|time .. (?:here|passing|around)),
  at some point, sometime, eventually, cosmetic, no biggie, take your time, at your (?:leisure|convenience), nothing major, no (?:panic|stress), when (?:you|youre|someone)(?: is| are)? (?:next|passing|around|nearby), next (?:planned|scheduled|routine) \\w+, leave it (?:for|until|till), just (?:so you know|fyi|a note), fyi, minor`);

/** What a fault is costing, when the writer does not say how urgent it is. */
const COSTLY =
  anyOf(`(?:line|production|plant|site|work|packing|dispatch|kitchen|theatre|everything)(?: \\d+)? (?:is |has |are |was )?(?:down|stopped|halted|stood|standing|held up|idle), standstill,
  (?:stopp~|holding up|halt~|losing|blocking) (?:the |all )?(?:line|production|work|product|deliveries|orders), (?:cant|cannot|unable to) (?:run|work|load|unload|ship|produce|operate|deliver|cook|serve|sterili[sz]e),
  (?:patients?|trucks?|lorries|customers?|drivers?|people|orders|deliveries|surgery|surgeries) .. (?:waiting|queu~|backing up|cancel~|delayed), waiting room .. (?:full|filling|packed), (?:full|packed) waiting room, piling up, backing up, only one we have, no (?:backup|spare),
  flood(?:s|ed|ing)?(?! light), overflow~, gush~, pouring, burst, everywhere, all over the floor, (?:water|level) .. rising, filling (?:up )?with water, getting worse, stranded, broken down, (?:side of the|on the) (?:road|motorway|highway),
  no (?:heating|hot water|air pressure|compressed air), (?:vaccines?|insulin|blood|samples|stock|food|load) .. (?:warm~|spoil~|thaw~|risk|degrees|alarm~), temp~ .. (?:rising|climbing|going up)`);
const STOPPED = anyOf(
  `dead, died, down, fail~, stuck, seized, broke~, stopp~, off, jam~, trip~, packed (?:up|in), wont, not \\w+ing, out of (?:order|action|service)`,
);
const NEEDED =
  anyOf(`wait~, queu~, in (?:an|half an|\\d+|ten|twenty) (?:hours?|min~), (?:starts?|due|leaves?|opens?) (?:in|at|out), full (?:load|of), on board, loaded, road, motorway, highway,
  power (?:cut|outage), (?:lorries|trucks|drivers|customers|patients) outside, need~ (?:it|this), deadline, lunch, (?:whole|entire) \\w+, (?:we|nobody|no one) (?:cant|can), our only, shift`);
const SLIGHT = anyOf(
  'scratch~, scuff~, faded, peeling, paint~, sticker, stain~, small dent, chipped',
);

/** The priority that a plain text asks for in so many words. */
export function statedPriority(text: string): Priority | null {
  if (NOT_LOW.test(text)) return 'high';
  const claimed = text
    .replace(NOT_CRITICAL, 'calm')
    .replace(NOT_URGENT, 'calm');
  if (CRITICAL.test(claimed)) return 'critical';
  if (HIGH.test(claimed)) return 'high';
  if (MEDIUM.test(claimed)) return 'medium';
  if (LOW.test(claimed) || text.search(NOT_URGENT) >= 0) return 'low';
  return claimed === text ? null : 'medium';
}

const OUTRIGHT = either(
  NOT_CRITICAL,
  NOT_URGENT,
  anyOf(
    'can wait, prio~, (?:make it|set it to) (?:low|medium|normal|high), when(?:ever)? .. (?:can|chance|time|moment|minute|passing|free|convenient|suits), take your time, leave it',
  ),
);

/** Whether its urgency is asked for, and is not a word in passing: "a minor drip", "for a few days". */
export const setsPriority = (text: string) => OUTRIGHT.test(text);

/** The priority that its consequences suggest. */
export function impliedPriority(text: string): Priority | null {
  const claimed = text.replace(/\b(?:not|isnt|no) (?:flood|overflow)\w*/g, '');
  if (COSTLY.test(claimed) || (STOPPED.test(claimed) && NEEDED.test(claimed)))
    return 'high';
  return SLIGHT.test(text) ? 'low' : null;
}

const ANY_URGENCY = new RegExp(
  either(NOT_CRITICAL, NOT_URGENT, NOT_LOW, CRITICAL, HIGH, MEDIUM, LOW),
  'g',
);

export const withoutUrgency = (text: string) => text.replace(ANY_URGENCY, '');
