import { anyOf } from '../language/lists';

// Classes of what can happen to a thing. Each is harmless in most things.

export const NOT =
  '(?:not|never|no longer|wont|wouldnt|cant|cannot|couldnt|doesnt|dont|didnt|isnt|arent|wasnt|hasnt|havent|fail~ to|refus~ to|unable to)';

const AIRBORNE = '(?:fog|mist|vapou?r|dust|exhaust|gas)';

/** Losing its strength or its fixings. */
export const weakened =
  anyOf(`crack(?:s|ed|ing)?, fractur~, split(?:s|ting)?, snapp~, shear(?:ed|ing), tearing, torn, ripp~, fray~, unravel~, strands?, stretched, kinked, bent, bending, twisted, chunk, (?:piece|bit) (?:missing|out of),
  loose, wobbl~, rock(?:s|ing), rickety, unstable, unsecured, flex(?:es|ing), bounc(?:es|y), (?:moves|shifts|tips|gives|lifts) (?:when|if|as|under), rott(?:en|ed|ing), (?:rust|corrod|eat|wor|wear|cut|rubb)~ (?:\\w+ ){0,3}(?:through|away|thin), badly (?:rust|corrod)~,
  (?:came|come|comes|coming|pull~|work~|broke~|break~) (?:away|off|apart|out of|free|adrift|undone), (?:bolt|nut|pin|fixing|anchor|weld|bracket|tie|clip|rung|step|section|board)s? .. (?:missing|gone|broke~), missing (?:\\w+ ){0,2}(?:bolt|nut|pin|rung|step|section|board)s?,
  (?:held|holding|hanging) (?:on |up |together )?(?:by|with), (?:on|by) (?:one|1|a single|its last) (?:screw|bolt|hinge|chain|wire|bracket), propped up, folded, crushed, ${NOT} (?:bolted|fixed|tied|secured?|attached|anchored|lock~|latch~|hold~), finger tight, (?:gave|gives|given|giving) (?:way|under)`);

export const unsecured = anyOf(
  `unsecured, unchained, unlocked, unfenced, unstrapped, (?:left|propped|wedged|standing|wide) open, open (?:door|gate), (?:fence|lock|gate) .. (?:down|broken|missing|gone), ${NOT} (?:chained|secured?|strapped|lock~|hold~)`,
);

/** On its way down. */
export const unsteady =
  anyOf(`lean(?:s|ing), tilt(?:s|ed|ing), listing, sagg~, sags, bow(?:ed|ing), bulg~, buckl(?:ed|ing), sway~, teeter~, crumbl~, slump~, subsid~, cav(?:ed|ing), collaps~, groan~, flapping, dangl~, hanging (?:off|out|down|over|loose),
  (?:about|going|ready) to (?:fall|go|drop|come|tip|topple), crack~ .. (?:wider|widening|bigger|growing|spreading), (?:wide|big|huge|large) crack, getting wider`);

export const falling =
  anyOf(`dropp(?:ed|ing), drops, fell, falls, fall(?:ing|en), sank, sinks (?:by|on|with|when), sinking, plummet~, plung(?:ed|es|ing), crash(?:ed|es|ing) (?:down|to|onto), slamm?~ down, (?:came|come|comes|coming|creep~|crept|slid~) (?:\\w+ing )?down,
  gave way, collaps~, toppl~, tipp(?:ed|ing), overturn~, lurch~`);

/** Doing what nobody told it to. */
export const unbidden =
  anyOf(`by (?:it|them)sel~, on (?:its|their) own, of its own, unexpected~, uncommanded, without (?:warning|being|any(?:one|body)), no warning, out of (?:nowhere|control),
  (?:nobody|no one) (?:\\w+ )?(?:press|touch|near|at the|driv)~, (?:while|when|though|despite) .. (?:(?:locked|tagged) (?:off|out)|isolated|switched off|in neutral)`);

export const moves = anyOf(
  'start~, restart~, mov(?:e|es|ed|ing), cycl~, (?:came|comes) (?:on|down), kick~ in, fir(?:ed|es), sw[iu]ng~, slew~, sp[iu]n~, clos(?:ed|es), jump~, lurch~, jerk~, roll(?:s|ed), drives, drove, revers(?:ed|es), accelerat~',
);

export const carriesOn =
  anyOf(`(?:keeps?|kept|still|carr(?:y|ies|ied) on|continu~(?: to)?|stays?) (?:on )?(?:runs?|running|ran|go(?:es|ing)(?! off| down| wrong)|mov~|spin~|turn~(?! off| itself)|cycl~|clos~|com~(?! off| open| loose| up)|start~|rotat~|travel~|cutting(?! out)|operat~),
  ${NOT} (?:stop~|cut~|trip~|halt~|revers~|shut (?:it )?(?:off|down)), nothing happen~, carr(?:ies|ied) on (?:when|after|even|regardless|anyway), runs? (?:with it )?(?:open|regardless), runs? with it (?:off|up), runs on with, no (?:difference|effect), (?:does|did) nothing`);

export const defeated = anyOf(
  'bypass~, defeat~, tape[sd]?, (?:cable|zip) ?tie~, tied, wedged, jumper~, (?:jumped|linked|wired|shorted) out, bridged, magnet, overrid~, disabled, cheat~, rigged, taken off, took .. off',
);

/** With nothing between it and a hand. */
export const exposed =
  anyOf(`(?:can|could) (?:\\w+ )?(?:touch|reach|get .. (?:hand|finger)s?|put .. (?:hand|finger|arm)s?), within reach, exposed, uncovered, unprotected, in the open, wide open,
  nothing (?:covering|over|around), no (?:cover|lid|front)(?! on the), (?:guard|cover|panel|cage) (?:used to|should) be`);

export const damaged = anyOf(
  'fray~, chewed, gnawed, nicked, sliced, severed, crushed, squashed, run over, smashed, cracked, split, (?:hanging|coming|pulled|ripped) (?:off|out|away), dangl~, taped up',
);

/** Heat that has begun to do damage. */
export const cooking =
  anyOf(`melt~, (?:gone|going|went|turn~) (?:black|brown|soft), (?:black|brown|dark|burn) (?:mark|patch|ring|stain|streak)~, discolou?r~, soot~, bubbl~, blister~, warp~, drooping, plastic .. (?:run|fused|deformed),
  (?:very|really|too|so|extremely|getting|gets|is|feels|red|boiling|roasting|baking) hot, hot to`);

export const arcing = anyOf(
  'flash(?:es|ed)? (?:in~|from|behind|when|and), (?:blue|bright|big|white|a) flash~, crackl~, fizz~, sizzl~, (?:loud|a|went) (?:bang|pop), popping (?:noise|sound)~, spits, spitting, spat',
);

export const wet = anyOf(
  'water(?! pump| tank| level| heater| cooler), rain~, wet, puddle, flood(?:s|ed|ing)?(?! light), soak~, submerged, (?:drip|leak|pour)~ (?:\\w+ )?(?:on|onto|into|in|over)',
);

/** Getting out fast, or in quantity. */
export const escaping = anyOf(
  'spray~, splash~, mist, squirt~, spurt~, spew~, spitting, burst, ruptur~, pour(?:s|ing), gush~, spill~, spilt, overflow~, pool(?:s|ed|ing)? (?:of|under|on), puddle, (?:on|onto|across|over) the (?:floor|ground|yard)',
);

export const venting = anyOf(
  'whistl~, hiss~, escap~, venting, bubbl~, ruptur~, sheared, (?:drilled|dug|cut|drove|reversed) (?:into|through), (?:wont|cant|doesnt) (?:turn|shut) off',
);

export const inTheAir = anyOf(
  `(?:full of|fill~ (?:up )?with|thick with|clouds? of) (?:\\w+ ){0,2}${AIRBORNE}, ${AIRBORNE} .. (?:in the air|filling|hanging|so thick)`,
);

export const smell = anyOf(
  'smell~, smelt, stink~, stank, stench, odou?r~, whiff, reek~, pong~',
);

/** Not doing its job, in any way. */
export const failing =
  anyOf(`fail~, ${NOT}(?! urgent| an? ), no (?!rush|hurry|problem|worries|thanks)\\w+, nothing, none of, lost, alarming, alarms, error~, fault~, dead, died, broken, cut~, off, down,
  stop~, battery, leak~, low, drop~, reboot~, restart~, froze~, freez~, blank, black, beep~, stuck, overheat~, (?:too|is|getting|going) (?:hot|cold), weak, intermittent~`);

/** Of no use at the moment when it is needed. */
export const useless =
  anyOf(`dead, silent, chained, padlocked, locked, bolted, blocked, obstruct~, (?:jammed|stuck|screwed|welded|nailed|painted|rusted) (?:shut|closed), (?:turned|switched|shut) off, disabled, disconnected, isolated, covered, bagged, cut, missing, removed, snapped,
  empty, discharged, failed, offline, (?:is|are|all) (?:down|out), (?:pops?|comes?|came) (?:open|undone), no (?:power|water|sound|pressure|air ?flow), none of, (?:${NOT}|stopped) (?:work|open|sound|trip|latch|lock|click|fasten|ring|start|come on|go off|pull|budge)~`);
