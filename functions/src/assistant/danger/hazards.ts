import type { Hazard } from '@models/assistant/records';
import { anyOf } from '../language/lists';
import { claimsIn } from './claims';
import { escapeScenes } from './escapeScenes';
import { injuryScenes } from './injuryScenes';
import { machineScenes } from './machineScenes';
import { signs } from './signs';

const scenes = [...escapeScenes, ...machineScenes, ...injuryScenes];

const LIFE_SUPPORT = new Set(['ventilator', 'defibrillator']);
const AT_THE_BEDSIDE = new Set(['infusion', 'monitor']);
const ON_A_PATIENT =
  anyOf(`patients?(?! monitor), baby, in use, mid \\w+, too (?:fast|much), over ?(?:dos|infus|deliver)~, free ?flow~,
  wrong (?:rate|dose), (?:no|not|didnt|doesnt|never|isnt) .. ?alarm~, (?:no|not|didnt|doesnt|never) alarm~, alarm~ .. (?:silent|sound~), double, faster, instead of, emptied, ran through, on bed`);
const PATIENT_FAILING =
  anyOf(`life support, (?:sats|saturation|oxygen) .. (?:dropping|falling), desat~, (?:turning|going) blue, not breathing, chest .. (?:isnt|not|stopped) (?:ris|mov)~,
  bagging (?:the|him|her|by|a), no oxygen, oxygen (?:supply|pressure) .. (?:fail~|low|off|lost)`);
const LETS_DOWN =
  anyOf(`fail~, wont, doesnt, isnt, not (?!urgent|a |an )\\w+, no (?!rush|hurry)\\w+, alarm~, error~, fault~, dead, died, broken, cut~, off, down,
  stop~, battery, leak~, low, drop~, reboot~, restart~, froze~, freez~, blank, black, beep~, stuck`);
const NOT_IN_USE =
  anyOf(`spare, in storage, not in use, out of (?:use|service), swapped, sticker, label, scratch~, scuff~, cosmetic, castor, wheel,
  due, bracket, holder, strap, no patient`);

/** The kind of danger that a plain text describes, if any. */
export function hazardIn(text: string, kindId = ''): Hazard | null {
  const claimed = claimsIn(text);
  // The kind stands in for a make or a tag: "the Transit" is a van.
  const scene = `${claimed} | ${kindId}`;
  const found =
    signs.find(([, cues]) => cues.test(claimed)) ??
    scenes.find(([, ...parts]) => parts.every(part => part.test(scene)));
  if (found) return found[0];
  const onPatient = ON_A_PATIENT.test(claimed);
  const vital = LIFE_SUPPORT.has(kindId)
    ? onPatient || LETS_DOWN.test(claimed)
    : onPatient && AT_THE_BEDSIDE.has(kindId);
  return PATIENT_FAILING.test(claimed) || (vital && !NOT_IN_USE.test(text))
    ? 'lifeSupport'
    : null;
}
