import { anyOf } from '../language/lists';
import { body, PERSON, type Scene } from './scene';

const smell = anyOf(
  'smell~, smelt, stink~, stench, odou?r~, whiff, reek~, pong~',
);
const unwell = anyOf(
  'headache~, dizz~, sleepy, drowsy, woozy, queasy, sick(?! of| bay), faint, cough~, chok~(?! on some), unwell, ill, had to (?:sit|lie) down, vomit~, short of breath',
);
const burnsGas = anyOf(
  'gas, lpg, propane, boiler, oven, hob, stove, cooker, burner~, furnace, fryer, flue',
);
const electrics =
  anyOf(`electric(?:s|al)?(?! forklift| motor), panel, switch ?(?:board|gear|room), breakers?, fuse ?(?:box|board), mcc, distribution board, consumer unit, main switch, db ?\\d+, busbars?, contactor, sockets?, outlets?,
  (?<!drain |spark |glow )plugs?, cord, flex, cables?, wires?, wiring, (?:power|mains|extension) lead, \\w+s lead, junction box, light fittings?, the lights?, control (?:box|cabinet), transformer, charger, isolator`);
const chemical = anyOf('acid, caustic, chlorine, ammonia, chemicals?, dosing');
const touch = anyOf(
  'touch~, pick~ (?:it )?up, grab~, lean~, hold it, holding it, brush~ against, hands?, fingers?, (?:my|his|her) arm',
);

/** Gas, current, heat and pressure getting out of what should hold them. */
export const escapeScenes: Scene[] = [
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
    'gas',
    anyOf(
      'every(?:one|body), all of us, we all, we both, \\w+ of us, people, staff, crew',
    ),
    anyOf(
      '(?:splitting|banging|pounding|thumping|sore|bad) heads?, heads? .. (?:pounding|spinning|swimming), nodding off, falling asleep, throwing up, gasping, wheez~, feel~ (?:funny|odd|strange|rough)',
    ),
  ],
  [
    'gas',
    anyOf(
      'oxygen, o2, acetylene, nitrogen, co2, hydrogen, lpg, propane, gas (?:pipe|line|main|meter|bottle|cylinder|valve|hose|tap)s?',
    ),
    anyOf(
      'whistl~, hiss~, escap~, bubbl~, ruptur~, sheared, (?:drilled|dug|cut|drove|reversed) (?:into|through), (?:wont|cant|doesnt) (?:turn|shut) off',
    ),
  ],
  [
    'gas',
    anyOf('flue, chimney, exhaust'),
    anyOf(
      '(?:into|filling|fills) the (?:room|cab|cabin|kitchen|office|building|ward|workshop), indoors, flue .. (?:off|apart|away|disconnect~|block~)',
    ),
  ],

  [
    'shock',
    electrics,
    anyOf(
      'water(?! pump| tank| level| heater| cooler), rain~, wet, puddle, flood~, soak~, drip~ (?:\\w+ )?(?:on|onto|into|in|over)',
    ),
    anyOf(
      'in, into, on, onto, over, inside, around, near, under, above, through, reach~, next to',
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
    'shock',
    anyOf(
      '(?:thrown|threw \\w+|knocked(?: \\w+)?) (?:back~|across|off (?:his|her|my) feet), (?:gave|gives|giving) \\w+ an? .. (?:nip|belt|kick|bite|buzz|whack|wallop), (?:up|through) (?:my|his|her) arm',
    ),
    anyOf(
      'plug~, lead, cord, cables?, wires?, sockets?, switch~, panel, touch~, metal, casing, handle, taps?',
    ),
  ],
  [
    'shock',
    anyOf(
      '(?:drilled|dug|cut|sawed|nailed) (?:into|through) .. (?:mains|live|power|supply|buried) (?:cable|wire|line), power lines? .. (?:down|ground|touching), (?:tester|test pen|volt ?stick|meter) .. (?:lights? up|lit up|live|volts) .. (?:frame|casing|case|body|door|sink), still live',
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
    'fire',
    electrics,
    anyOf(
      '(?:brown|black|dark) (?:patch|ring|stain|streak)~, soot~, bubbl~, blister~, warp~, drooping, gone soft, plastic .. (?:run|fused|deformed), popping (?:noise|sound)~, spitting',
    ),
  ],
  [
    'fire',
    anyOf('batter~, power pack'),
    anyOf(
      'puff~, swell~, balloon~, boiling, popping, fizz~, venting, (?:very|really|too|extremely) hot',
    ),
  ],
  [
    'fire',
    anyOf(
      '(?:orange|red) (?:flicker~|glow~) (?:behind|inside|under|in|from), cherry red, (?:used|emptied|grabbed) (?:the|an|a) (?:extinguisher|thing) on, (?:we|i|he|she|they) put it out$',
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
    'release',
    anyOf('(?:relief|safety|blow ?off) valves?, prv'),
    anyOf(
      '(?:wired|tied|welded|screwed|clamped|stuck|seized|jammed|rusted) (?:shut|down|closed|solid), capped, plugged, blanked, gagged, (?:not|wont|doesnt|didnt|never) (?:lift|open)~',
    ),
  ],
  [
    'release',
    anyOf(
      'boiler, receiver, pressure vessel, autoclave, (?:air|compressor|pressure) tank, gas (?:cylinder|bottle)',
    ),
    anyOf(
      'bulg~, swell~, swollen, off the (?:scale|dial), (?:empty|dry|no water) .. still firing, open~ .. (?:under pressure|pressuri[sz]ed)',
    ),
  ],
  [
    'release',
    anyOf('showers?, taps?, bath'),
    anyOf('scald~, (?:comes?|coming|came) out boiling'),
  ],
];
