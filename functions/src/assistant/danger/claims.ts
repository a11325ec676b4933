import { anyOf } from '../language/lists';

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

/** What a plain text says is happening, without what only sounds like danger or denies it. */
export const claimsIn = (text: string) =>
  text.replace(HARMLESS, 'thing').replace(DENIED, 'none');

/** Drops assurances such as "nobody is hurt". */
export const withoutDenials = (text: string) => text.replace(DENIED, '');
