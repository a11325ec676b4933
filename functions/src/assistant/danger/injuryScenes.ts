import { anyOf } from '../language/lists';
import { PERSON, type Scene } from './scene';

const overhead = anyOf(
  'load, forks, mast, pallets?, shutter, roller door, dock door, platform, hoist, crane, tail ?lift, lift, elevator, ceiling, racking, shelving, beam, scaffold~, bed',
);

/** People who are hurt, could fall, or could have something fall on them. */
export const injuryScenes: Scene[] = [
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
      '(?:flew|flying|flies|flung|shot|thrown) (?:out|off|across|past), open shaft, doors? open~ .. no (?:lift|car|elevator), (?:no|without a) (?:car|lift) (?:there|behind), (?:see|fall) (?:down|into) the (?:shaft|pit)',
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
  [
    'injury',
    anyOf(
      '(?:lying|laying|slumped|face down|flat out) (?:on|in|by|over|at|next|under), on the (?:floor|ground)',
    ),
    anyOf(
      '(?:not|isnt|wont) (?:answer|wak|get up|getting up|talk)~, cant (?:get up|stand|feel), groaning, in (?:pain|agony), out cold, (?:he|she|hes|shes) (?:is )?(?:not|isnt) (?:mov|respond)~',
    ),
  ],
  [
    'injury',
    anyOf('crane, hoist, winch, slings?, shackles?, lifting \\w+, chain block'),
    anyOf(
      'load .. (?:slip~|creep~|sink~|drop~), (?:cut|worn|torn|sawn) (?:\\w+ )?through, broken (?:strands|wires), hook .. (?:open~|stretch~|straighten~|crack~), unravel~',
    ),
  ],
  [
    'injury',
    anyOf(
      'concrete, masonry, bricks?, slates?, glass, steel, lumps?, chunks?, slabs?',
    ),
    anyOf(
      '(?:fall~|fell|dropp~|coming down|came down) (?:\\w+ )?(?:from|off|out of) the (?:ceiling|roof|wall|building|gantry|mezzanine|parapet)',
    ),
  ],
  [
    'injury',
    anyOf(
      'racking, rack, scaffold~, uprights?, columns?, pillars?, girders?, mezzanine',
    ),
    anyOf(
      'bent, bowed, bowing, buckl~, kinked, leaning, sway~, creak~, groan~, giving way',
    ),
    anyOf('pallets?, loaded, full, on top, above, under~, people'),
  ],
  [
    'injury',
    anyOf(
      'hand ?rails?, railings?, banister, balustrade, barrier, grating, rungs?, treads?',
    ),
    anyOf(
      '(?:came|come|comes) (?:away|off in), (?:gave|gives|giving) way, nothing to stop, (?:sheer|open|foot|metre|meter) drop',
    ),
  ],
  [
    'injury',
    anyOf('manhole, pit, shaft, trench, floor (?:hatch|grating|plate)'),
    anyOf(
      '(?:cover|lid|grating|barrier)s? .. (?:gone|missing|off), no (?:cover|lid|barrier)s?, uncovered, left open',
    ),
    anyOf('manhole, hole, fall, drop, walk~, path, dark'),
  ],
];
