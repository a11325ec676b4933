import type { Hazard } from '@models/assistant/records';
import { anyOf } from '../language/lists';

export const PERSON =
  '(?:someone|somebody|anyone|people|persons?|man|men|woman|lady|guys?|lads?|child|kids?|colleagues?|workers?|operators?|drivers?|pedestrians?|visitors?|guests?|patients?(?! monitor)|passengers?(?! lift| elevator)|residents?|nurses?|doctors?|porters?|the cleaners?|staff(?! kitchen)|customers?|mrs?|ms|dr|he|she|hes|shes|him|her|im|i am|we are|us|me)';

export const body = anyOf(
  '(?:his|her|my|your|their|(?!\\w*ss |is |was |has |its )\\w+s) (?:hand|arm|foot|feet|leg|hair|glove|face|eye|skin|wrist|ankle)s?, (?:his|her|my|someones) head, fingers?, (?:his|her|my|a) sleeve',
);
const person = anyOf(PERSON);
const smell = anyOf('smell~, smelt, stink~, stench, odou?r~, whiff, reek~');
const unwell = anyOf(
  'headache~, dizz~, sleepy, drowsy, woozy, queasy, sick(?! of| bay), faint, cough~, chok~, unwell, ill, vomit~, short of breath',
);
const burnsGas = anyOf(
  'gas, lpg, propane, boiler, oven, hob, stove, cooker, burner~, furnace, fryer, flue',
);
const electrics =
  anyOf(`electric(?:s|al)?(?! forklift| motor), panel, switch ?(?:board|gear|room), breakers?, fuse ?(?:box|board), mcc, sockets?, outlets?,
  (?<!drain |spark |glow )plugs?, cord, flex, cables?, wires?, wiring, (?:power|mains|extension) lead, \\w+s lead, junction box, light fittings?, the lights?, control (?:box|cabinet), transformer, charger, isolator`);
const chemical = anyOf('acid, caustic, chlorine, ammonia, chemicals?, dosing');
const touch = anyOf(
  'touch~, pick~ (?:it )?up, grab~, lean~, hold it, holding it, brush~ against, hands?, fingers?, (?:my|his|her) arm',
);
const enclosure = anyOf(
  'lift(?! cyl| ram| arm| pump), elevator, elv, freezer, cold (?:room|store), walk in, chiller, silo, vault',
);
export const safetyDevice =
  anyOf(`guard~, interlock~, light (?:curtain|beam|barrier), safety \\w+, emergency (?:stop|button|cord|switch)~, (?:red|stop|mushroom|kill) (?:button|switch),
  pull~ (?:the )?(?:cord|wire|rope), trip ?wire, dead ?man~, (?:door|gate|seat) (?:switch|sensor), photo ?(?:eye|cell)`);
const cover = anyOf(
  'guard~, covers?, cage, mesh, fence, shield, gate, hatch, door, housing',
);
const movingPart = anyOf(
  'pulleys?, belts?, chains?, gears, shafts?, blades?, rollers?, sprockets?, coupling, chuck, spindle, auger, fan, moving, spinning, rotating',
);
const carriesOn =
  anyOf(`(?:keeps?|kept|still|carr(?:y|ies|ied) on|continu~(?: to)?) (?:on )?(?:runs?|running|ran|go(?:es|ing)(?! off| down| wrong)|mov~|spin~|turn~|cycl~|clos~|com~|start~|rotat~),
  (?:doesnt|didnt|wont|wouldnt|not|never|fail~ to|no longer) (?:stop~|cut~|trip~|shut~|halt~|revers~), nothing happen~, (?:does|did) nothing`);
const vehicle = anyOf(
  'fork ?lift~, flt ?\\d*, trucks?, trk ?\\d*, lorry, van ?\\d*, vehicle, car, bus, ambulance, trailer, loader, tractor, driving',
);
const overhead = anyOf(
  'load, forks, mast, pallets?, shutter, roller door, dock door, platform, hoist, crane, tail ?lift, lift, elevator, ceiling, racking, shelving, beam, scaffold~, bed',
);

/** Things that are harmless apart and dangerous together. A scene counts when all its parts appear, in any order. */
export const dangerScenes: [Hazard, ...RegExp[]][] = [
  ['gas', burnsGas, smell],
  [
    'gas',
    burnsGas,
    anyOf(
      'hiss~, soot~, (?:yellow|orange|lazy) flame, flame .. (?:yellow|orange), whoosh, woomph, unlit',
    ),
  ],
  [
    'gas',
    unwell,
    anyOf(`${PERSON}, every(?:one|body), we, i, feel~, making, giving`),
  ],
  [
    'gas',
    smell,
    anyOf('eggs?, eggy, cabbage, chemical~, swimming pool, bleach'),
  ],

  [
    'shock',
    electrics,
    anyOf(
      'water(?! pump| tank| level| heater| cooler), rain~, wet, puddle, flood~, soak~, drip~ (?:\\w+ )?(?:on|onto|into|in|over)',
    ),
    anyOf(
      'in, into, on, onto, over, inside, around, near, under, through, reach~, next to',
    ),
  ],
  [
    'shock',
    touch,
    anyOf(
      'shock~, jolt~, belt(?:ed)? (?:when|off|me), buzz~, bit me, bites?, sting~, prickl~, pins and needles, kick~, numb, fizz~, static, current',
    ),
  ],
  [
    'shock',
    anyOf(
      'see .. (?:copper|wires?|conductors?), insulation .. (?:gone|off|worn|stripped|split), (?:cut|chewed|worn|sliced) (?:right )?through',
    ),
    anyOf('copper, live, mains, power (?:cord|cable|lead), wires, insulation'),
  ],
  [
    'shock',
    electrics,
    anyOf(
      'flash(?:es|ed)? (?:in~|from|behind|when|and), (?:blue|bright|big|a) flash~, crackl~, fizz~, sizzl~, (?:loud|a) bang',
    ),
  ],

  [
    'fire',
    electrics,
    anyOf(
      'melt~, (?:gone|going|turn~) (?:black|brown), (?:black|brown|burn) marks?, discolou?r~, (?:very|really|too|extremely|getting|gets|is|feels) hot, hot to',
    ),
  ],
  ['fire', electrics, smell],
  [
    'fire',
    smell,
    anyOf('burn~, hot, fishy?, melt~, plastic, rubber, electric~, singe~'),
  ],
  [
    'fire',
    anyOf(
      'wisps?, plumes?, hazy, (?:grey|gray|black|white|thick|dark) (?:clouds?|stuff|mist|vapou?r|fog), embers, (?:orange|blue|white) flashes, burn(?:t|ed) (?:through|a hole), orange glow, glows? (?:red|orange)',
    ),
  ],
  [
    'fire',
    anyOf('fuel, diesel, petrol, gasoline, solvent'),
    anyOf('spray~, pouring, gush~, pool~, puddle'),
  ],

  [
    'trapped',
    enclosure,
    person,
    anyOf(
      'stuck, stopped, stall~, jam~, lock~, shut, (?:wont|not|cant|doesnt) open~, minutes, hour, halfway, between',
    ),
    anyOf('in, inside, with, between'),
  ],
  [
    'trapped',
    enclosure,
    anyOf(
      'with .. (?:in it|inside|in there|on board), bang~ on, shout~, scream~, yell~, voices?, alarm bell, (?:press|ring)~ the (?:alarm|bell), for help, still (?:in there|inside)',
    ),
  ],
  [
    'trapped',
    body,
    anyOf(
      'caught, snatch~, snag~, grabb~, pinned, trapped, pulled in~, dragged, crush~, stuck (?:in|under), cant (?:free|get)',
    ),
  ],

  ['guard', safetyDevice, carriesOn],
  [
    'guard',
    safetyDevice,
    anyOf(
      'bypass~, defeat~, tape[sd]?, (?:cable|zip) ?tie~, tied, wedged, jumper~, bridged, magnet, overrid~, disabled, cheat~, taken off, took .. off',
    ),
  ],
  [
    'guard',
    cover,
    carriesOn,
    anyOf('open~, off, removed, lifted, missing, under~, in the way'),
  ],
  [
    'guard',
    anyOf('guard~, covers?, cage, mesh, fence, shield'),
    anyOf(
      '(?:is|been|fallen|fell|came|come|taken|left) off, missing, removed, gone',
    ),
    anyOf('running, runs, in use, using it, moving, spinning, turning'),
  ],
  [
    'guard',
    movingPart,
    anyOf(
      '(?:can|could) (?:\\w+ )?(?:touch|reach|get .. (?:hand|finger)s?|put .. (?:hand|finger|arm)s?), within reach, exposed, uncovered, in the open, nothing (?:covering|over|around)',
    ),
  ],
  [
    'guard',
    anyOf('start~, restart~, moved, cycled, came on, kicked in'),
    anyOf(
      `(?:while|when|as) (?:i|we|${PERSON}|\\w+) (?:was|were) (?:\\w+ )?(?:clear~|clean~|inside|reach~|unjam~|work~ on), with (?:my|his|her) (?:hand|arm)s?, (?:nobody|no one) (?:press|touch)~`,
    ),
  ],

  [
    'brakes',
    vehicle,
    anyOf(
      '(?:took|takes?|taking|needs?) .. to (?:stop|slow|pull up), (?:hardly|barely|wont|doesnt|didnt|wouldnt|couldnt|cant|not|trouble|struggl~ to|hard to) (?:stop~|slow~|steer~|brak~|pull up), (?:hand ?brake|gears|wall|kerb|racking) to stop, (?:stamp|stand|stood|pump|press)~ (?:\\w+ )?(?:on )?the (?:brakes?|pedal), no grip, (?:keeps?|kept) (?:rolling|going|moving), creeps? (?:forward|down|back)~, (?:ran|went|sailed) (?:straight )?(?:through|into), accelerat~ .. (?:own|itself|stuck|stick~)',
    ),
  ],
  [
    'brakes',
    vehicle,
    anyOf('wheels?, tyres?, tires?'),
    anyOf(
      'wobbl~, (?:nuts?|studs?|bolts?) .. (?:loose|shear~|missing|off), bulg~, cords? showing',
    ),
  ],
  [
    'brakes',
    anyOf('foot, pedal'),
    anyOf('to the (?:floor|boards), all the way down, no resistance'),
  ],
  [
    'brakes',
    anyOf('brakes, braking, steering, steering wheel'),
    anyOf(
      'locked up, locks up, seized, (?:went|gone|goes) (?:light|dead|loose|soft), (?:does|did|do) nothing, nothing happen~, (?:hardly|barely) \\w+, gave (?:out|way), fad(?:e|es|ing)',
    ),
  ],

  [
    'release',
    anyOf('steam, boiling, scald~, hot (?:water|oil)'),
    anyOf(
      'blew out, blow~ out, blast~, jet~, spray~, shoot~, spurt~, burst, face, walkway',
    ),
  ],
  ['release', chemical, body],
  [
    'release',
    chemical,
    anyOf(
      'spray~, splash~, mist, squirt~, spurt~, burst, face, eyes, skin, walkway, (?:on|onto|across|over) the floor',
    ),
  ],

  [
    'injury',
    overhead,
    anyOf(
      'dropp~, drops, fell, falls, sank, slam~, crash~, came down, comes down, gave way, collaps~, lurch~',
    ),
    anyOf(
      `sudden~, own, itself, warning, nearly, almost, ${PERSON}, up high, raised`,
    ),
  ],
  [
    'injury',
    anyOf(
      '(?:flew|flying|flies|flung|shot|thrown) (?:out|off|across|past), open shaft, (?:no|without a) (?:car|lift) (?:there|behind), (?:see|fall) (?:down|into) the (?:shaft|pit)',
    ),
  ],
  [
    'injury',
    overhead,
    anyOf(
      'leaning, buckl~, sagging, bulging, fray~, strands?, dangling, hanging, snapped',
    ),
    anyOf('over, above, rope, cable, chain, racking, ceiling'),
  ],
  [
    'injury',
    anyOf(
      `${PERSON} (?:\\w+ )?(?:fell|fallen|slipped|tripped over|got (?:hit|cut|burn~)|was (?:hit|struck|cut|burn~|knocked)), (?:hit|struck|knocked|cut|burn(?:t|ed)) (?:a |the )?${PERSON}, first aid(?! kit| box), blood (?:on|every~)`,
    ),
  ],
];
