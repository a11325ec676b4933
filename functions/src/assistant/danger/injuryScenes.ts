import { anyOf, either } from '../language/lists';
import * as people from './people';
import { befalls, type Scene } from './scene';
import * as is from './states';
import * as thing from './things';

const { PERSON } = people;

const overhead = either(
  thing.lifting,
  thing.structure,
  anyOf(
    'load, mast, boom, pallets?, shutter, (?:roller|dock|overhead|garage) door, platform, lift, elevator, scaffold~, bed',
  ),
);
const someoneBelow = either(people.inTheWay, people.overPeople);

/** People who are hurt, could fall, or could have something fall on them. */
export const injuryScenes: Scene[] = [
  [
    befalls(overhead, is.falling),
    either(
      is.unbidden,
      anyOf(`sudden~, nearly, almost, ${PERSON}, up high, raised`),
    ),
  ],
  [befalls(overhead, either(is.falling, is.unsteady)), someoneBelow],
  [thing.lifting, is.weakened, someoneBelow],
  [
    thing.footing,
    either(is.falling, is.unsteady, is.weakened),
    people.inTheWay,
  ],
  [
    anyOf(
      `(?:flew|flying|flies|flung|shot|thrown|hurled) (?:out|off|across|past), (?:threw|throws|flung|fired|launched) .. across, open shaft, doors? open~ .. (?:\\w+ ){0,3}no (?:lift|car|elevator),
      (?:no|without a) (?:car|lift) (?:there|behind), (?:see|fall) (?:down|into) the (?:shaft|pit)`,
    ),
  ],
  [
    overhead,
    anyOf(
      'leaning, buckl~, sagging, bulging, fray~, strands?, dangling, hanging, snapped',
    ),
    anyOf('above, rope, cable, chain, sling, racking, ceiling'),
  ],
  [
    anyOf(
      `${PERSON} (?:\\w+ )?(?:fell|fallen|slipped|tripped(?! the| a| it)|stumbled|went (?:through (?:it|the (?:floor|roof|glass))|flying|over(?! to)|down(?! to| the| in))|ended up on the|got (?:hit|cut|burn~)|(?:was|been) (?:hit|struck|cut|burn~|knocked|thrown|run over|left hanging)),
      (?:hit|struck|knocked|(?<!to )cut|burn(?:t|ed)|ran over) (?:(?:an?|the|one|two) (?:\\w+ )?)?${PERSON}, first aid(?! kit| box| room), blood (?:on the floor|every~|all over), (?:went|gone|taken|sent) to (?:hospital|a e|the er), called an ambulance`,
    ),
  ],
  [people.ownBody, people.wounded],
  [
    anyOf(
      `(?:lying|laying|slumped|face down|flat out) (?:on|in|by|over|at|next|under), ${PERSON} (?:\\w+ ){0,2}on the (?:floor|ground)`,
    ),
    people.unresponsive,
  ],
  [
    thing.lifting,
    anyOf(
      'load .. (?:slip~|creep~|sink~|drop~), (?:cut|worn|torn|sawn) (?:\\w+ )?through, broken (?:strands|wires), hook .. (?:open~|stretch~|straighten~|crack~), unravel~',
    ),
  ],
  [
    either(thing.structure, anyOf('glass, steel, lumps?, chunks?')),
    anyOf(
      '(?:fall~|fell|dropp~|coming down|came down) (?:\\w+ )?(?:from|off|out of) the (?:ceiling|roof|wall|building|gantry|mezzanine|parapet)',
    ),
  ],
  [
    anyOf(
      'racking, rack, scaffold~, uprights?, columns?, pillars?, girders?, mezzanine',
    ),
    either(is.unsteady, anyOf('bent, kinked, creak~, giving way')),
    anyOf('pallets?, loaded, full, on top, above, under~, people'),
  ],
  [
    either(thing.footing, anyOf('barrier')),
    anyOf(
      '(?:came|come|comes) (?:away|off in), (?:gave|gives|giving) way, collapsed, nothing to stop, (?:sheer|open|foot|metre|meter) drop',
    ),
  ],
  [
    anyOf('manhole, pit, shaft, trench, floor (?:hatch|grating|plate)'),
    anyOf(
      '(?:cover|lid|grating|barrier)s? .. (?:gone|missing|off), no (?:cover|lid|barrier)s?, uncovered, left open',
    ),
    anyOf('manhole, hole, fall, drop, walk~, path, dark'),
  ],
];
