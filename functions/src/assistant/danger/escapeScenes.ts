import { anyOf, either } from '../language/lists';
import * as people from './people';
import { befalls, type Scenes } from './scene';
import * as is from './states';
import * as thing from './things';

const touch = anyOf(
  'touch~(?! ?screen| ?pad), pick~ (?:it )?up, grab~, lean~, hold it, holding it, brush~ against, hands?(?! dryer| drier), fingers?, (?:my|his|her) arm',
);
const reaching = anyOf(
  'in, into, on, onto, over, inside, around, near, under, above, through, reach~, next to, up to, full of, out of',
);
const against = anyOf(
  'onto, against, touching, on top of, draped, stuffed, piled, stacked, (?:drip|leak|spray|land|rest)~ (?:\\w+ )?on',
);

/** Gas, current, heat and pressure getting out of what should hold them. */
export const escapeScenes = {
  gas: [
    [thing.burnsGas, is.smell],
    [
      thing.burnsGas,
      anyOf(
        'hiss~, soot~, (?:yellow|orange|lazy) flame, flame .. (?:yellow|orange), whoosh, woomph, unlit',
      ),
    ],
    [people.unwell, either(people.anyone, anyOf('feel~, making, giving'))],
    [
      is.smell,
      anyOf(
        'gassy, eggs?, eggy, cabbage, almonds, chemical~, swimming pool, bleach',
      ),
    ],
    [befalls(thing.gasSupply, anyOf('leak~'))],
    [thing.gasSupply, is.venting],
    [
      anyOf('flue, chimney, exhaust(?! fan| hood)'),
      anyOf(
        '(?:in|inside|into|filling|fills) the (?:room|cab|cabin|kitchen|office|building|ward|workshop), indoors, flue .. (?:off|apart|away|disconnect~|block~), cab .. smell~',
      ),
    ],
    [
      anyOf(
        `(?:takes?|took|catch~) .. (?:breath away|your breath|throat), ${is.NOT} (?:breathe?(?! \\w+er)|stop coughing|catch \\w+ breath), low (?:oxygen|o2) (?:alarm|light|warning)`,
      ),
    ],
  ],

  shock: [
    [thing.electrics, is.wet, reaching],
    [thing.electrics, is.exposed],
    [
      touch,
      anyOf(
        'shock~, jolt~, belt(?:ed)? (?:when|off|me), buzz~, bit me, bites?, sting~, prickl~, pins and needles, kick~, numb, fizz~, static, current',
      ),
    ],
    [
      anyOf(
        'see .. (?:copper|wires?|conductors?), insulation .. (?:gone|off|worn|stripped|split), (?:cut|chewed|worn|sliced) (?:right )?through',
      ),
      anyOf(
        'copper, live, mains, power (?:cord|cable|lead), wires, insulation',
      ),
    ],
    [thing.electrics, is.arcing],
    [
      anyOf(
        '(?:thrown|threw \\w+|knocked(?: \\w+)?) (?:back~|across|off (?:his|her|my) feet), (?:gave|gives|giving) \\w+ an? .. (?:nip|belt|kick|bite|buzz|whack|wallop), (?:up|through) (?:my|his|her) arm',
      ),
      either(
        thing.electrics,
        anyOf('plug~, lead, switch~, touch~, metal, casing, handle, taps?'),
      ),
    ],
    [
      anyOf(
        `(?:drilled|dug|cut|sawed|nailed) (?:into|through) .. (?:mains|live|power|supply|buried) (?:cable|wire|line), (?:power|overhead) (?:line|cable|wire)s? .. (?:down|ground|touching),
        (?:tester|test pen|volt ?stick|meter) .. (?:lights? up|lit up|live|volts) .. (?:frame|casing|case|body|door|sink), (?:still|is|are|gone|feels|reads) live(?! \\w*(?:view|feed|now))`,
      ),
    ],
  ],

  fire: [
    [thing.electrics, either(is.cooking, is.smell)],
    [
      is.smell,
      anyOf(
        'burn~, hot, fishy?, melt~, plastic, rubber, electric~, singe~, bonfire',
      ),
    ],
    [
      anyOf(
        `wisps?, plumes?, hazy, (?:grey|gray|black|white|thick|dark) (?:clouds?|stuff|mist|vapou?r|fog), embers, (?:orange|blue|white) flashes, burn(?:t|ed) (?:through|a hole), orange glow, glows? (?:red|orange),
        (?:orange|red) (?:flicker~|glow~) (?:behind|inside|under|in|from), cherry red, (?:used|emptied|grabbed) (?:the|an|a) (?:extinguisher|thing) on, (?:we|i|he|she|they) put it out$`,
      ),
    ],
    [thing.fuel, is.escaping],
    [either(thing.fuel, thing.kindling), against, thing.heatSource],
    [
      thing.kindling,
      anyOf('singe~, (?:gone|going|went|turn~) (?:black|brown)'),
      thing.heatSource,
    ],
    [
      anyOf('batter~, power (?:pack|bank), lithium, cells?, charger, ups'),
      anyOf(
        'puff~, swell~, swollen, bulg~, balloon~, boiling, popping, fizz~, hiss~, venting, (?:very|really|too|extremely) hot',
      ),
    ],
  ],

  release: [
    [
      anyOf(
        'steam, boiling, scald~, hot (?:water|oil|fat|glue|wax|metal|tar|coolant)',
      ),
      anyOf(
        'blew out, blow~ out, blast~, jet~, spray~, shoot~, spurt~, squirt~, spew~, spitting, burst, face, walkway',
      ),
    ],
    [
      either(thing.chemical, anyOf('dosing')),
      either(
        is.escaping,
        people.body,
        people.overPeople,
        anyOf('face, eyes, skin, walkway'),
      ),
    ],
    [
      anyOf('(?:relief|safety|blow ?off) valves?, prv'),
      anyOf(
        `(?:wired|tied|welded|screwed|clamped|stuck|seized|jammed|rusted) (?:shut|down|closed|solid), capped, plugged, blanked, gagged, ${is.NOT} (?:lift|open)~`,
      ),
    ],
    [
      thing.vessel,
      anyOf(
        'bulg~, swell~, swollen, balloon~, off the (?:scale|dial|clock), (?:empty|dry|no water) .. still firing, open~ .. (?:under pressure|pressuri[sz]ed), pressure .. (?:above|over|past|beyond) (?:the |its )?(?:max~|limit|safe|rat~)',
      ),
    ],
    [
      anyOf('showers?, taps?, bath'),
      anyOf(
        'scald~, (?:comes?|coming|came|runs?|running) (?:out )?(?:\\w+ )?boiling',
      ),
    ],
    [
      anyOf('asbestos, lagging, artex'),
      anyOf('dust, fib(?:re|er)s?, powder, crumbl~, drill~, disturb~, debris'),
    ],
    [
      anyOf('x ?ray, radiation, laser(?! print| ?jet), fluoro~, linac'),
      anyOf(
        `(?:keeps?|kept|still) (?:expos|fir|emitt)~, (?:beam|exposure|source|shutter) .. (?:stuck|stays?|stayed) (?:on|open|out), ${is.NOT} (?:terminate|retract)`,
      ),
    ],
  ],
} satisfies Scenes;
