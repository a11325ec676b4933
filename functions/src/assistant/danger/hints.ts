import { anyOf } from '../language/lists';
import { claimsIn } from './claims';
import { body, PERSON, safetyDevice } from './scene';

const UNSETTLING =
  anyOf(`brakes, braking, brake pedal, (?:nearly|almost) \\w+ed, unsafe, not safe, scar(?:y|ed), frighten~, worried, accident, slippery, hazard~, trip risk,
  by itself, on its own, burn(?:t|ed|ing|s), melt~, bulg~, swollen, (?:very|too|really|extremely) hot, (?:funny|strange|odd|strong|weird) smell, (?:loud|a) bang, gave (?:way|under), (?:loose|hanging|dangling) (?:\\w+ )?(?:above|over) .. (?:entrance|door~|walkway|desks?|beds?|bench|stairs|people), collaps~, sharp edges?, broken glass,
  lucky, close call, jump~ (?:clear|out of the way), evacuat~, cordon~, refus~ to (?:use|drive|go|work), (?:dare|darent|afraid), before (?:someone|somebody), hole in the floor, tipp(?:ed|ing) over`);

/** Things that are there to save a life, so that their failing shows only when it is too late. */
const SAFEGUARD =
  anyOf(`(?:fire|emergency) (?:exit|door|escape|alarm|panel|pump|light|shower|phone)~, escape route, sprinklers?, (?:smoke|gas) (?:alarm|detector)s?, eye ?wash,
  nurse call, call bells?, panic (?:bar|alarm|button)s?, seat ?belts?, fall arrest, rcd, earth (?:wire|lead), fume (?:hood|cupboard|extract~)`);
const USELESS =
  anyOf(`dead, silent, chained, padlocked, locked, blocked, (?:jammed|stuck|screwed|welded) shut, (?:turned|switched|shut) off, disabled, isolated, covered, cut, missing,
  no (?:power|water|sound), (?:not|wont|doesnt|didnt|isnt|dont) (?:work|open|sound|trip|latch|ring|start|come on)~`);

/** An accident takes something that can kill, a loss of control over it, and someone in its way. */
const MAKINGS = [
  anyOf(`wires?, wiring, cables?, mains, sockets?, isolator, switch ?(?:board|gear), (?:distribution|fuse) ?(?:board|box), (?:electric~|control|server) (?:cabinet|panel|cupboard), transformer, substation, extension (?:reel|lead|cord), light switch, plug, charger, lithium, welder, heater,
    gas, oven, hob, cooker, fryer, boiler, furnace, kiln, steam, autoclave, acid, caustic, chemicals?, ammonia, asbestos, lagging, compressed air, air (?:hose|line), diesel, petrol, solvent,
    (?:the|a) (?:press|saw|lift), baler, compactor, shredder, crusher, slicer, guillotine, lathe, grinder, mixer, auger, robot, conveyor, rollers, blades?, elevator, escalator,
    crane, hoist, forks, mast, (?:roller|dock|overhead) (?:door|shutter), shutter, dock leveller, (?:scissor|tail) ?lift, cherry picker, racking, fork ?lift, truck, lorry, van, bus, trailer,
    stairs?, staircase, ladder, scaffold~, roof, ceiling, balcony, gantry, mezzanine, platform,
    incubator, suction, oxygen, an(?:ae|e)sthe~, dialysis`),
  anyOf(`dropped, plummet~, (?:came|comes|coming|went) (?:\\w+ing )?down, slamm~, lurch~, jolted, swung, toppl~, tipp(?:ed|ing), tilt(?:ed|ing), sway~, shatter~, whipp~, kick(?:ed|s) back, let go, shot (?:up|forward|back), flew, spat, blew (?:up|off|apart), lunged,
    sped up, thrash~, flail~, spits, spitting, landed, rocking, teeter~, crumbl~, rotten, shimmer~, gone (?:all )?soft, runs regardless, (?:wont|doesnt|didnt) (?:cut|shut|turn|switch) (?:out|off), mid cycle, (?:flame|pilot) .. out, cycled, fired, (?:started|starts) up,  unexpected~, without warning, out of (?:nowhere|control), however hard, no matter how, sails?, skidd~, (?:rusted|rotted|rotten|corroded|eaten) (?:right )?through, flex(?:es|ing)? when,
    (?:poking|hanging|sticking) out, dangl~, cooking(?! oil), curled, tastes?, pongs?, stinks?, reeks?, scream~ out, roaring, billow~, cloud, running (?:across|into|down the), (?:so|too) (?:hot|warm) (?:the|that|to)`),
  anyOf(`(?:${PERSON}|\\w+ (?:was|were|still|stood|standing))(?: (?:is|are|was|were|has|have|been|still))* (?:in it|on it|in there|inside|under~|beneath|below|up there), while \\w+ (?:was|were) (?:in|on|under|stand~|reach~|walk~),
    (?:just|right|inches) (?:behind|beside|in front of|from), (?:head|face|eye|kid|child) (?:height|level), (?:stand|step|walk|lean)~ (?:on|under|past|through), (?:at|on|over|towards?|into|hit|missed) (?:a |an |the )?${PERSON}, (?:lady|man|he|she|someone) (?:tripped (?:getting|over|on)|fell|screamed),
    under (?:me|him|her|us), all over (?:me|us), went (?:over|flying), patient (?:is )?(?:connected|attached), bab(?:y|ies), toddlers?, children, kids, (?:middle of|during) (?:a|an|the) (?:case|operation|procedure|surgery|treatment), on the table`),
];

/** Whether a plain text has any of the makings of an accident, however calmly it is told. */
export const couldHarm = (text: string) =>
  MAKINGS.some(cues => cues.test(claimsIn(text)));

/** Whether a plain text touches on safety, though it shows no danger for certain. */
export function isUnsettling(text: string) {
  const claimed = claimsIn(text);
  const told = (cues: RegExp) => cues.test(claimed);
  return (
    [UNSETTLING, body, safetyDevice].some(told) ||
    MAKINGS.filter(told).length >= 2 ||
    (SAFEGUARD.test(text) && USELESS.test(text))
  );
}
