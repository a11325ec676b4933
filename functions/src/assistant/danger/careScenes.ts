import { anyOf, either } from '../language/lists';
import { PERSON, underCare } from './people';
import { apartFrom, unless, type Scene } from './scene';
import { failing, NOT } from './states';
import { bedside, lifeSupport, medicine } from './things';

const idle =
  anyOf(`(?:^(?:\\w+ \\| )?|(?:is|its|on|of) )(?:the |our |a )?spare, unused, swapped(?= it| out| over| for|$| \\|),
  (?<!(?:other|backup|spare) (?:\\w+ ){0,3})(?:in storage|not in use|out of (?:use|service))`);
const notClinical = anyOf(
  'eggs?, lab(?:oratory)? .. incubator, incubator .. lab(?:oratory)?, (?:office|computer) (?:monitor|vent|power), (?:monitor|vent|power) .. office',
);
const attached = anyOf(
  '(?:patient|baby|infant)s? (?:is |are |was |still )*(?:on|in it|inside|connected|attached)',
);
const inService = either(attached, unless(either(idle, notClinical)));

/** Faults of these leave the device working. */
const trifle = anyOf(
  'sticker, label, scratch~, scuff~, cosmetic, castor, wheel, due(?! to), bracket, holder, strap, drawer, paper',
);
const fails = apartFrom(trifle, failing);

/** Patients whom a device is failing. */
export const careScenes: Scene[] = [
  [
    anyOf(`life support, (?:sats|saturation|oxygen) .. (?:dropping|falling), desat~, (?:${PERSON}|lips) .. (?:turn~|going|gone|went) blue, not breathing, chest .. (?:isnt|not|stopped) (?:ris|mov)~,
    bagging (?:the |a )?${PERSON}, no oxygen, oxygen (?:supply|pressure) .. (?:fail~|low|off|lost), patient .. (?:arrest~|crash~|coding|deteriorat~|waking up|woke up)`),
  ],
  [lifeSupport, fails, inService],
  [lifeSupport, underCare, unless(trifle), inService],
  [either(bedside, anyOf('pump, power')), underCare, fails, inService],
  [anyOf('bagging'), underCare],
  [
    anyOf('infusion, dialysis'),
    either(underCare, anyOf('in use')),
    unless(trifle),
    inService,
  ],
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
