import { anyOf, either } from '../language/lists';
import { NOT } from './states';

// Who is exposed to a fault, and what it is doing to them.

const ROLE = `(?:person|guy|lad|kid|toddler|pupil|student|colleague|worker|employee|operator|driver|pedestrian|cyclist|visitor|guest|customer|shopper|resident|tenant|nurse|doctor|surgeon|porter|carer|contractor|apprentice|trainee|fitter|mechanic|electrician|engineer|technician|supervisor|lifeguard|courier|chef|bloke|boy|girl)s?`;

export const PERSON = `(?:${ROLE}|someone|somebody|anyone|people|man|men|woman|women|lady|child|children|baby|infant|patients?(?! monitor)|passengers?(?! lift| elevator| side| door| seat)|(?<!vacuum |air |steam |carpet |pre )cleaners?|staff(?! kitchen| room| toilet)|chap|mate|mrs?|ms|dr|he|she|hes|shes|him|her|im|i am|we are|us|me)`;

const PART =
  '(?:hand|arm|foot|feet|toe|leg|knee|hair|glove|face|eye|skin|wrist|ankle|sleeve|thumb|finger|shoulder|scarf|tie|lanyard|apron|jacket|shirt|overall|clothe|boot|ponytail)s?';

export const ownBody = anyOf(
  `(?:his|her|my|your|our|their|someones|patients|${ROLE}(?<=s)) (?:${PART}|head)`,
);

/** "Daves hand" has lost its apostrophe, so this also takes some parts of machines. */
export const body = either(
  ownBody,
  anyOf(
    `(?!\\w*ss |is |was |has |its )\\w+s ${PART}, fingers?(?! tight), a sleeve`,
  ),
);

export const anyone = anyOf(`${PERSON}, every(?:one|body), we, i, crew, team`);

/** On it, in it or under it. */
export const inTheWay =
  anyOf(`(?:${PERSON}|\\w+ (?:was|were|still|stood))(?: (?:is|are|was|were|has|have|been|still|right|up))* (?:in it|on it|in there|inside|under~|beneath|below|up there|on board|in the air|at height),
  (?:while|when|as) (?:i|we|${PERSON}|\\w+) (?:was|were) (?:still )?(?:in|on|under~|inside|up|stand~|reach~|walk~|clear~|clean~|climb~|load~|unjam~),
  (?:stood|standing|walk(?:s|ed|ing)?|kneeling|playing|sleeping|(?<!not |isnt |stopped )working) (?:right |just )?(?:under~|beneath|below|next to|beside|past), (?:stand|stood|step|lean|climb)~ on(?: it|to),
  (?:just|right|inches) (?:behind|beside|in front of|from|next to) (?:a |the )?${PERSON}, (?:head|face|eye|kid|child) (?:height|level), (?:at|on|onto|over|towards?|into|hit|missed) (?:a |an |the )?${PERSON}(?! \\w*(?:side|seat|door|panel|cab|desk|lounge)),
  under (?:me|him|her|us), (?:anyone|someone|somebody|people|kids|children) (?:could|can|might|will) (?:\\w+ )?(?:touch|reach|fall|trip|slip|climb|walk into|get (?:in|into|at|out onto))`);

/** Where people pass or stay. */
export const overPeople =
  anyOf(`(?:above|over|onto|across|towards?|down on) (?:the |a |our )?(?:\\w+ )?(?:walkway|pavement|sidewalk|footpath|path|street|road|entrance|doorway|aisle|corridor|stairs|desk|table|bench|bed|cot|playground|queue|reception|car park|yard|work ?station|seating|area)s?,
  where (?:we|you|they|every(?:one|body)|(?:the )?${PERSON}) (?:\\w+ )?(?:stand|walk|sit|work|pass|queue|play|eat|park|sleep)~, ${PERSON} (?:use|walk|pass)`);

export const underWay =
  anyOf(`at speed, at \\d\\d(?: ?[mk]ph|$| \\|), doing \\d\\d, (?:while|whilst|when|as) .. (?:moving|driving|drove|cornering|towing|travelling|going along|brak(?:e|ed|ing)),
  motorway, highway, freeway, interstate, carriageway, on the (?:road|[am]\\d+), down ?hill, down (?:the|a) (?:hill|ramp|slope), traffic, junction(?! box), roundabout, (?:round|on|in) (?:a |the )?(?:bend|corner)s?`);

/** A patient is depending on it now, or may at any moment. */
export const underCare =
  anyOf(`patients?(?! monitor| lounge| fridge| toilet| kitchen| tv| entrance| room| area| waiting), bab(?:y|ies)(?! chang), infant, neonat~, resus, icu, itu, nicu, picu, hdu, ccu, (?:intensive|critical) care, crash (?:trolley|cart), trauma (?:bay|room), cath lab,
  (?:mid|middle of|during) (?:a |an |the )?(?:case|op|operation|procedure|surgery|treatment|transfer|infusion|session), on the table, (?:on|at) bed \\d+, intubated, ventilated, sedated`);

export const unwell =
  anyOf(`headache~, dizz~, sleepy, drowsy, woozy, groggy, queasy, sick(?! of| bay| and tired), faint, cough(?:ing|ed|s|$), chok~(?! on some), unwell, (?:feel~|felt|taken|been) ill, had to (?:sit|lie) down, vomit~, throwing up, short of breath, gasping, wheez~,
  (?:splitting|banging|pounding|thumping|sore|bad) heads?, heads? .. (?:pounding|spinning|swimming), nodding off, falling asleep, (?:feel~|felt) (?:funny|odd|strange|rough) (?:in|after|since|when we), tight chests?, chests? .. tight`);

export const wounded = anyOf(
  'cut, sliced, gash~, burn(?:t|ed|s)?, scald~, blister~, bruis~, bleed~, blood, skin off, marks? on, pinched, nipped, hit, struck, smashed, broke (?:his|her|my), stitches',
);

export const unresponsive = anyOf(
  `${NOT} (?:answer|respond|wak|get up|getting up|talk|mov|breath)~, ${NOT} (?:come|came) (?:out|back|up|round), gone quiet, no (?:answer|reply|response), cant (?:stand|feel), groaning, in (?:pain|agony), out cold`,
);
