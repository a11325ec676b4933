import { anyOf } from '../language/lists';
import { slipMender } from '../language/typos';
import { PERSON } from './people';
import { vehicle } from './things';

const respelled =
  slipMender(`guard guards interlock emergency brakes steering smoke smoking burning smell smells sparks sparking flames melted melting
  shock electric electrical socket exposed stuck bleeding unconscious injured dangerous fumes dizzy chemical ammonia chlorine
  oxygen patient ventilator forklift guillotine conveyor elevator scaffold ceiling collapsed extension pressure leaking someone`);

const NUISANCE =
  '(?:nois|squeak|squeal|beep|flicker|hum(?=s?\\b|ming)|buzz|whin|rattl|racket|loud|glar)~';
const READING =
  '(?<!oxygen |o2 |blood |brake )(?:pressure|temperature|temp|level|signal|connection|wifi|speed|voltage|flow|output)';
const FOOD =
  '(?:toast(?:er|ie)?|coffee|tea|food|bread|milk|popcorn|tast(?:e|ed|ing))s?';
const VICTIM = `(?:my|his|their|(?:(?:an?|the) )?${PERSON})\\b`;

const ENGINE = `(?:${vehicle.source}|\\b(?:engine|exhaust|turbo|generator|genset|diesel|injector|idl[ei]|revs|revv|accelerat|under load|start ?up|cold start|low power))`;
const TINT = '(?:black|blue|white|exhaust)';
/** Smoke is a mere symptom only from an engine, or from a tag that is "blowing" it, and only while it fills nothing. */
const EXHAUST = `(?:${TINT}|blowing) smoke(?! .. (?:from|(?:out of|under|behind) the (?!exhaust)))(?:(?<=${ENGINE}.*)|(?=.*${ENGINE})|(?<=(?:^|\\d )(?:is )?blow~ (?:${TINT} )?smoke))(?<!(?:full of|fill~ .. with) (?:\\w+ ){1,2}smoke)(?! (?:is )?(?:fill~|in(?:side|to)? the (?!morning)))`;

/** Names of equipment, figures of speech, small troubles and mere witnesses, which sound like danger and are not. */
const HARMLESS = anyOf(
  `(?<!(?:is|are|its|was) on |caught )fire (?:suppr~|supp|sup|exts?|exti~|alarm~|system~|sys|door~|drill~|exit~|bottle~|panel|pump|hose~|blanket|wall|brick~|protection|service~|detect~),
  smoke (?:alarm~|detector~|test~|vents?|ventilat~|damper~|seal~), smoking (?:area|shelter|room|hut|sign)~, smoked glass, ${EXHAUST}, spark plug~, shock absorber~, shock mount~,
  (?<!\\b(?:a|on|caught) )fir(?:e|es|ing) up, (?:wont|doesnt|not|isnt) (?:fire|melt~|spark~|glow~), gas (?:strut|spring|lift)~, burn(?:t|ed) out, (?<!smell~ (?:of |like )?)burn~ (?:oil|more fuel), hot melt, arc weld~, (?<!\\b${PERSON} (?:is |are )?)trapped air, air trapped,
  (?:brake|stop) (?:light|lamp)~, flame (?:sensor|failure|rod|goes out), bleed~ (?:(?!(?:by|near|next|beside|behind|under|at|in|on|from|after|and|when) )\\w+ ){0,3}(?:brake|air|radiator|system)s?, (?:light|led|lamp|indicator|button) (?:is |keeps )?glowing,
  (?:emergency stop|guard|interlock|safety) (?:sticker|label|sign|signage|paint|bolt|bracket|poster|notice)s?, stop (?:beep|alarm|flash|buzz|ring|squeak|flush|fill|print|rattl)~, stop(?= drip| leak), stop (?:at|in) the (?:right|correct|same),
  (?:belly|mud|stone|rock|track|cylinder|splash) guard~, guard ?(?:hut|house|room), (?:ladder|roof) rack~, (?:high|low|main|dipped) beam~, (?:wiring|engine) harness, (?:headphone|audio|power|dc|phone) jack,
  (?:network|data|usb|hdmi|ethernet|phone|aerial) (?:cable|lead|socket|line|cord)s?, cable tidy, tyre tread, steam (?:wand|iron|mop), spray arm, hand (?:scanner|dryer|drier|pump|tool)s?, exit sign~,
  (?:on|over|by|under) the (?:\\w+ )?stairs(?<=\\b(?:bulb|lamp|light)s? .*), ${READING} (?:is |has |keeps )?(?:drop|fall|fell)~, ${PERSON} (?:say|said|report|noticed|think|mention)~,
  headaches?(?<=\\b${NUISANCE} .. (?:\\w+ ){0,3}headaches?), (?:a real|a right|bit of a|such a) headache, killing (?:me|us), driving (?:me|us|every~) \\w+, (?:died|packed up|gave up|quit|froze) on (?:me|us),
  (?<=(?:computer|laptop|pc|app|software|program|system|screen|printer) (?:\\w+ )?)crashed on (?:me|us),
  ${FOOD}(?: (?!${PERSON}\\b)\\w+){0,4} burn(?:t|ed)(?! ${VICTIM}), burn(?:s|t|ed|ing) (?:the |my )?${FOOD}`,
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
    .replace(/\bsecurity guard/g, 'worker')
    .replace(HARMLESS, 'thing')
    .replace(DENIED, denial =>
      denial.includes('patient') ? 'unused' : 'none',
    );

/** Drops assurances such as "nobody is hurt". */
export const withoutDenials = (text: string) => text.replace(DENIED, '');

const denies = (what: RegExp) => (text: string) =>
  text
    .split(' | ')
    .filter(clause => !/\b(?:yet|so far)\b/.test(clause))
    .some(clause => clause.match(DENIED)?.some(denial => what.test(denial)));

/** "Nobody is at risk" denies it all. "No sparks" and "nobody is hurt" deny one thing. */
export const deniesRisk = denies(
  anyOf('danger~, risk, hazard~, unsafe, safety'),
);

export const deniesHarm = denies(
  anyOf('nobody, no ?one, hurt, injur~, patients?'),
);
