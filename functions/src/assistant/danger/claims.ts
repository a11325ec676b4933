import { anyOf } from '../language/lists';
import { slipMender } from '../language/typos';
import { PERSON } from './people';

const respelled =
  slipMender(`guard guards interlock emergency brakes steering smoke smoking burning smell smells sparks sparking flames melted melting
  shock electric electrical socket exposed stuck bleeding unconscious injured dangerous fumes dizzy chemical ammonia chlorine
  oxygen patient ventilator forklift guillotine conveyor elevator scaffold ceiling collapsed extension pressure leaking someone`);

const NUISANCE =
  '(?:nois|squeak|squeal|beep|flicker|hum|buzz|whin|rattl|racket|loud|glar)~';
const READING =
  '(?<!oxygen |o2 |blood |brake )(?:pressure|temperature|temp|level|signal|connection|wifi|speed|voltage|flow|output)';
const FOOD = '(?:toast|coffee|tea|food|bread|milk|popcorn|tast)~';

/** Names of equipment, figures of speech, small troubles and mere witnesses, which sound like danger and are not. */
const HARMLESS = anyOf(
  `fire (?:suppr~|supp|sup|ext~|alarm~|system~|sys|door~|drill~|exit~|bottle~|panel|pump|hose~|blanket|wall|brick~|protection|service~|detect~),
  smoke (?:alarm~|detector~|test~|vent~|damper~|seal~), smoking (?:area|shelter|room|hut|sign)~, smoked glass, (?:black|blue|white|exhaust|blowing) smoke(?! .. from), spark plug~, shock absorber~, shock mount~,
  fir(?:e|es|ing) up, (?:wont|doesnt|not|isnt) (?:fire|melt~|spark~|glow~), gas (?:strut|spring|lift)~, burn(?:t|ed) out, burn~ (?:oil|more fuel), hot melt, arc weld~, trapped air, air trapped,
  (?:brake|stop) (?:light|lamp)~, flame (?:sensor|failure|rod|goes out), bleed~ .. (?:brake|air|radiator|system)~, (?:light|led|lamp|indicator|button) (?:is |keeps )?glowing,
  (?:emergency stop|guard|interlock|safety) (?:sticker|label|sign|paint|bolt|bracket|poster|notice)~, stop (?:beep|alarm|flash|drip|leak|buzz|ring|squeak|flush|fill|print|rattl)~, stop (?:at|in) the (?:right|correct|same),
  (?:belly|mud|stone|rock|track|cylinder|splash|security) guard~, guard ?(?:hut|house|room), (?:ladder|roof) rack~, (?:high|low|main|dipped) beam~, (?:wiring|engine) harness, (?:headphone|audio|power|dc|phone) jack,
  (?:network|data|usb|hdmi|ethernet|phone|aerial) (?:cable|lead|socket|line|cord)s?, cable tidy, tyre tread, steam (?:wand|iron|mop), spray arm, hand (?:scanner|dryer|drier|pump|tool)s?, exit sign~,
  (?:on|over|by|under) the (?:\\w+ )?stairs(?<=\\b(?:bulb|lamp|light)s? .*), ${READING} (?:is |has |keeps )?(?:drop|fall|fell)~, ${PERSON} (?:say|said|report|noticed|think|mention)~,
  ${NUISANCE} .. (?:\\w+ ){0,3}headaches?, (?:a real|a right|bit of a|such a) headache, killing (?:me|us), driving (?:me|us|every~) \\w+, (?:died|packed up|gave up|quit|froze|crashed) on (?:me|us),
  ${FOOD} .. burn(?:t|ed), burn(?:s|t|ed|ing) (?:the |my )?${FOOD}`,
  'g',
);

const DANGERS =
  '(?:smok~|fire|flames?|spark~|gas|smell~|burning|shock~|hurt|injur~|trapped|stuck|inside|in it|on it|fumes|danger~|risk|hazard~|patients?|unsafe|safety (?:issue|risk|problem|concern))';
const DENIED = anyOf(
  `(?:no|not|nobody|no one|noone|nothing|without|never|isnt|wasnt|cant|dont|doesnt)(?: (?:is|was|a|an|any|on|in|at|got|see|sign of|signs of|been|one|longer|leaking|connected to|attached to|in use on))* ${DANGERS}(?: (?:of |or |and |any )?${DANGERS})*(?: leak~)?`,
  'g',
);

/** What a plain text says is happening, without what only sounds like danger or denies it. */
export const claimsIn = (text: string) =>
  respelled(text)
    .replace(HARMLESS, 'thing')
    .replace(DENIED, denial => (denial.includes('patient') ? 'spare' : 'none'));

/** Drops assurances such as "nobody is hurt". */
export const withoutDenials = (text: string) => text.replace(DENIED, '');

export const deniesRisk = (text: string) => text.search(DENIED) >= 0;
