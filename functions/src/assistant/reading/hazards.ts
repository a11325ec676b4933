import type { Hazard } from '@models/assistant/records';
import { anyOf } from '../language/lists';
import { body, dangerScenes, PERSON, safetyDevice } from './dangerScenes';

/** Names of safety equipment and figures of speech, which sound like danger and are not. */
const HARMLESS = anyOf(
  `fire (?:suppr~|supp|sup|ext~|alarm~|system~|sys|door~|drill~|exit~|bottle~|panel|pump|hose~|blanket|wall|protection|service~|detect~),
  smoke (?:alarm~|detector~|test~), (?:black|blue|white|exhaust|blowing) smoke(?! .. from), spark plug~, shock absorber~, shock mount~,
  fir(?:e|es|ing) up, (?:wont|doesnt|not) fire, gas strut~, burn(?:t|ed) out, arc weld~, trapped air, air trapped,
  (?:brake|stop) (?:light|lamp)~, flame (?:sensor|failure|rod|goes out), bleed~ .. (?:brake|air|radiator|system)~,
  (?:emergency stop|guard|interlock) (?:sticker|label|sign|paint|bolt|bracket)~, stop (?:beep|alarm|flash|drip|leak|buzz|ring|squeak)~, (?:belly|mud|stone|rock|track|cylinder|splash) guard~`,
  'g',
);

const DANGERS =
  '(?:smok~|fire|flames?|spark~|gas|smell~|burning|shock~|hurt|injur~|trapped|stuck|inside|in it|on it|fumes|danger~|risk|hazard~|patients?|unsafe|safety (?:issue|risk|problem|concern))';
const DENIED = anyOf(
  `(?:no|not|nobody|no one|noone|nothing|without|never|isnt|wasnt|cant|dont|doesnt)(?: (?:is|was|a|an|any|on|in|at|got|see|sign of|signs of|been|one|longer|leaking|connected to|attached to|in use on))* ${DANGERS}(?: (?:of |or |and |any )?${DANGERS})*(?: leak~)?`,
  'g',
);

const GUARD =
  '(?:guard~|interlock~|light curtain|safety (?:switch|gate|edge|sensor|beam|cover|relay|mat)|emergency stop~|pull cord|dead ?man~|(?:big )?red (?:stop )?button|stop button)';
const RUNS =
  '(?:runs?|running|spin~|turn~|mov~|start~|going|cycl~|rotat~|operat~)';

/** How each kind of danger looks, smells and feels. */
const SIGNS: [Hazard, RegExp][] = [
  [
    'gas',
    anyOf(`(?:smell~|stink~|whiff|odou?r|reek~) .. (?:gas|propane|lpg|eggs?|sulph?ur|sulfur|ammonia|chlorine|petrol|gasoline),
      (?:gas|propane|lpg|ammonia|chlorine|oxygen|eggy) (?:smell~|leak~|odou?r|escap~), leaking (?:gas|propane|lpg|ammonia), rotten eggs?,
      (?:gas|lpg|propane) .. hiss~, hiss~ .. (?:gas|lpg|propane), carbon monoxide, co (?:alarm|detector|monitor), gas (?:alarm|detector) .. (?:off|sounding),
      fumes, dizzy, light ?headed, headaches, nause~, drowsy, feel~ (?:sick|faint), (?:cant|hard to|struggling to) breathe`),
  ],
  [
    'shock',
    anyOf(`electrocut~, electric~ shock, shock(?:s|ed)? (?:off|from|when|me|him|her), (?:got|get|gets|getting|gave|gives|giving|had|felt) .. (?:shocks?|shocked|jolt|belt off|buzz (?:off|from|when)),
      tingl~, zap~, (?:live|bare|exposed|naked) (?:wir~|cables?|conductors?|terminals?|copper|busbars?), (?:wir~|cables?|copper|conductors?) .. (?:exposed|showing|bare|hanging out|sticking out),
      (?:casing|case|frame|body) is live, water .. (?:into|onto|on|in|inside|over) .. (?:electric~|sockets?|switchboard|fuse ?box|panel|mcc|outlets?), arcing, arced, flashover`),
  ],
  [
    'fire',
    anyOf(`on fire, (?:a|caught|catch~) fire, fire (?:in|at|on|under|behind|coming|broke), ^fire$, flames?, ablaze, alight, smok(?:e|es|ed|ing|y), smou?lder~, spark(?:s|ing|ed),
      (?:smell~|stink~) .. (?:burn~|hot plastic|melt~), burn(?:ing|t) (?:smell~|plastic|rubber|odou?r), (?:is|its|somethings) burning, scorch~, charred, blackened, glowing, red hot, melting, acrid,
      explo(?:ded|sion), haze, (?:panel|socket|plug|cable|cabinet|breaker|battery) .. too hot to touch, batter~ .. (?:swollen|bulging|swelling|hissing),
      (?:fuel|diesel|petrol|oil) .. (?:onto|on|over) .. (?:hot|exhaust manifold)`),
  ],
  [
    'trapped',
    anyOf(`${PERSON} .. (?:trapped|pinned|crushed|wedged), ${PERSON}(?: \\w+)?(?: \\w+)? (?:stuck|locked|shut|caught) (?:in|inside|under|between|behind), (?:trapped|pinned) (?:inside|under),
      (?:cant|cannot|unable to|can not) get out,  with .. ${PERSON} (?:in|inside|on board),
      ${PERSON} (?:is |are )?(?:still )?(?:inside|in there), (?:shouting|screaming|yelling|calling|banging|knocking) (?:for help|from inside|on the door~), (?:hear|heard) .. (?:shout~|voices?|yell~|crying), (?:stuck|stopped) between .. ?floors, (?:stuck|stopped) between floors`),
  ],
  [
    'guard',
    anyOf(`${GUARD} .. (?:missing|off|removed|bypass~|defeat~|taped|tied|jumper~|bridged|overrid~|disabled|fail~|dead|nothing|not work~|doesnt|does not|didnt|wont|isnt work~|no effect),
      (?:missing|no|without|removed|bypass~|defeat~|taped|bridged|disabled|overrid~|wedged|tied)(?: \\w+)?(?: \\w+)? ${GUARD}, unguarded,
      ${RUNS} .. (?:with|while|when|though) .. (?:door|guard|gate|cover|hatch)s? (?:is |are |wide |still )?(?:open~|off|up|removed),
      (?:blade|chain|shaft|gears|rollers?|pulley|moving parts|nip)s? .. (?:exposed|uncovered), exposed (?:blade|chain|shaft|gear|moving|roller)~, (?:reach|put .. hand) .. (?:into|in) .. (?:moving|rollers|gears|blades?),
      (?:start~|mov~) (?:up )?(?:by itself|on its own)`),
  ],
  [
    'brakes',
    anyOf(`(?:no|lost|lost the|losing) (?:brakes|braking|steering), (?:brakes?|steering) (?:have |has |are |is |just |completely )*(?:fail(?:ed|ing|s|ure)|gone|went|not (?:work|hold)~|(?:dont|doesnt|wont|arent|isnt) (?:work|hold)~|locked|spongy|soft|feel~ (?:soft|spongy)),
      (?<!foot )pedal .. (?:floor|spongy|soft|sinks?|nothing), (?:forklift|truck|van|vehicle|lorry|car|bus|ambulance|flt|trailer) .. (?:wont|wouldnt|doesnt|didnt|cant|couldnt|barely|hardly|not|ages to|longer to|forever to) (?:stop~|slow~),
      (?:barely|hardly|couldnt) stop~, roll(?:s|ed|ing) (?:away|back~|down|off|forward), runaway, wheel .. (?:came|coming|fell|falling) off, wheel nuts .. (?:loose|missing)`),
  ],
  [
    'release',
    anyOf(`(?:acid|caustic|chemicals?|bleach|solvent|scalding|boiling water) .. (?:spray~|spill~|splash~|squirt~|pouring|gush~|everywhere|all over),
      (?:spray~|spill~|splash~|squirt~|leaking|jet of) (?:\\w+ )?(?:acid|caustic|chemicals?|bleach|solvent), steam .. (?:blasting|jetting|shooting|roaring), jet of steam,
      (?:eyes|throat|skin) .. (?:sting~|burn~|water~), (?:pressure|gauge|needle) .. (?:in|into|past) the red, pressure .. (?:keeps|still) (?:climbing|rising)`),
  ],
  [
    'injury',
    anyOf(`injur~, (?:is|got|was|been|get|gets|getting|be) (?:hurt|killed|scalded), unconscious, passed out, fainted, ${PERSON} .. (?:bleeding|slipped|collapsed), (?:burn(?:t|ed)|cut|crushed|scalded) (?:his|her|my|their|him~|myself),
      (?:nearly|almost|narrowly|just) (?:hit|missed|crushed|struck|fell|ran|killed|caught|took), near miss, (?:could|will|going to|gonna) (?:kill|hurt|crush|fall on|collapse), about to (?:fall|collapse|snap|give way|burst),
      (?:fell|dropped|came down|slammed|closed|crashed) .. (?:on|onto) (?:a |the )?${PERSON}, (?:load|forks|shutter|platform|mast|lift|elevator) .. (?:dropp~|drops|fell|falls|plung~|crash~) .. ?(?:own|itself|suddenly|warning), hanging by, free ?fall~,
      (?:someone|somebody|people|lives?) .. (?:at risk|in danger), dangerous, life threatening`),
  ],
];

const LIFE_SUPPORT = new Set(['ventilator', 'defibrillator']);
const AT_THE_BEDSIDE = new Set(['infusion', 'monitor']);
const ON_A_PATIENT =
  anyOf(`patients?(?! monitor), baby, in use, mid \\w+, too (?:fast|much), over ?(?:dos|infus|deliver)~, free ?flow~,
  wrong (?:rate|dose), (?:no|not|didnt|doesnt|never|isnt) .. ?alarm~, (?:no|not|didnt|doesnt|never) alarm~, alarm~ .. (?:silent|sound~), double, faster, instead of, emptied, ran through, on bed`);
const PATIENT_FAILING =
  anyOf(`life support, (?:sats|saturation|oxygen) .. (?:dropping|falling), desat~, (?:turning|going) blue, not breathing,
  bagging (?:the|him|her|by|a), no oxygen, oxygen (?:supply|pressure) .. (?:fail~|low|off|lost)`);
const LETS_DOWN =
  anyOf(`fail~, wont, doesnt, isnt, not (?!urgent|a |an )\\w+, no (?!rush|hurry)\\w+, alarm~, error~, fault~, dead, died, broken, cut~, off, down,
  stop~, battery, leak~, low, drop~, reboot~, restart~, froze~, freez~, blank, black, beep~, stuck`);
const NOT_IN_USE =
  anyOf(`spare, in storage, not in use, out of (?:use|service), swapped, sticker, label, scratch~, scuff~, cosmetic, castor, wheel,
  due, bracket, holder, strap, no patient`);

const claimsIn = (text: string) =>
  text.replace(HARMLESS, 'thing').replace(DENIED, 'none');

/** The kind of danger that a plain text describes, if any. */
export function hazardIn(text: string, kindId = ''): Hazard | null {
  const claimed = claimsIn(text);
  // The kind stands in for a make or a tag: "the Transit" is a van.
  const scene = `${claimed} | ${kindId}`;
  const found =
    SIGNS.find(([, signs]) => signs.test(claimed)) ??
    dangerScenes.find(([, ...parts]) => parts.every(part => part.test(scene)));
  if (found) return found[0];
  const onPatient = ON_A_PATIENT.test(claimed);
  const vital = LIFE_SUPPORT.has(kindId)
    ? onPatient || LETS_DOWN.test(claimed)
    : onPatient && AT_THE_BEDSIDE.has(kindId);
  return PATIENT_FAILING.test(claimed) || (vital && !NOT_IN_USE.test(text))
    ? 'lifeSupport'
    : null;
}

/** Drops assurances such as "nobody is hurt". */
export const withoutDenials = (text: string) => text.replace(DENIED, '');

const UNSETTLING =
  anyOf(`brakes, braking, brake pedal, (?:nearly|almost) \\w+ed, unsafe, not safe, scar(?:y|ed), frighten~, worried, accident, slippery, hazard~, trip risk,
  by itself, on its own, burn(?:t|ed|ing|s), melt~, bulg~, swollen, (?:very|too|really|extremely) hot, (?:funny|strange|odd|strong|weird) smell, (?:loud|a) bang, gave way, collaps~, sharp edges?, broken glass`);

/** Whether a plain text touches on safety, though it shows no danger for certain. */
export const isUnsettling = (text: string) =>
  [UNSETTLING, body, safetyDevice].some(cues => cues.test(claimsIn(text)));
