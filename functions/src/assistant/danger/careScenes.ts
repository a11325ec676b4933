import { anyOf, either } from '../language/lists';
import { PERSON, underCare } from './people';
import { unless, type Scene } from './scene';
import { failing, NOT } from './states';
import { bedside, lifeSupport, medicine } from './things';

const inService = unless(
  anyOf(`spare, in storage, not in use, out of (?:use|service), swapped, sticker, label, scratch~, scuff~, cosmetic, castor, wheel,
  due, bracket, holder, strap, drawer, paper, office, computer, lab(?:oratory)?, eggs?`),
);

/** Patients whom a device is failing. */
export const careScenes: Scene[] = [
  [
    anyOf(`life support, (?:sats|saturation|oxygen) .. (?:dropping|falling), desat~, (?:${PERSON}|lips) .. (?:turn~|going|gone|went) blue, not breathing, chest .. (?:isnt|not|stopped) (?:ris|mov)~,
    bagging (?:the |a )?${PERSON}, no oxygen, oxygen (?:supply|pressure) .. (?:fail~|low|off|lost), patient .. (?:arrest~|crash~|coding|deteriorat~|waking up|woke up)`),
  ],
  [lifeSupport, either(failing, underCare), inService],
  [either(bedside, anyOf('pump, power')), underCare, failing, inService],
  [anyOf('bagging'), underCare],
  [anyOf('infusion, dialysis'), either(underCare, anyOf('in use')), inService],
  [
    bedside,
    anyOf(
      `(?:no|${NOT}) (?:\\w+ )?alarm~, alarm~ .. (?:silent|muted|${NOT} (?:sound|go)~)`,
    ),
    inService,
  ],
  [
    either(medicine, anyOf('pump .. bag')),
    anyOf(
      'too (?:fast|much|quick~), over ?(?:dos|infus|deliver)~, free ?flow~, wrong (?:rate|dose), double, twice, faster, instead of, emptied, ran through, whole (?:bag|syringe|dose)',
    ),
    inService,
  ],
];
