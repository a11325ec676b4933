import { anyOf } from '../language/lists';
import { body, PERSON, safetyDevice, type Scene } from './scene';

const person = anyOf(PERSON);
const enclosure = anyOf(
  'lift(?! cyl| ram| arm| pump), elevator, elv, freezer, cold (?:room|store), walk in, chiller, silo, vault',
);
const cover = anyOf(
  'guard~, covers?, cage, mesh, fence, shield, gate, hatch, door, housing',
);
const movingPart = anyOf(
  'pulleys?, belts?, chains?, gears, shafts?, blades?, rollers?, sprockets?, coupling, chuck, spindle, auger, fan, moving, spinning, rotating',
);
const carriesOn =
  anyOf(`(?:keeps?|kept|still|carr(?:y|ies|ied) on|continu~(?: to)?) (?:on )?(?:runs?|running|ran|go(?:es|ing)(?! off| down| wrong)|mov~|spin~|turn~|cycl~|clos~|com~|start~|rotat~),
  (?:doesnt|didnt|wont|wouldnt|not|never|fail~ to|no longer) (?:stop~|cut~|trip~|shut~|halt~|revers~), nothing happen~, carr(?:ies|ied) on (?:when|after|even|regardless|anyway), runs? with it (?:open|off|up), runs on with, no difference, (?:does|did) nothing`);
const vehicle = anyOf(
  'fork ?lift~, flt ?\\d*, trucks?, trk ?\\d*, lorry, van ?\\d*, vehicle, car, bus, ambulance, trailer, loader, tractor, driving',
);

/** Machines that hold someone, or that will not stop. */
export const machineScenes: Scene[] = [
  [
    'trapped',
    enclosure,
    person,
    anyOf(
      'stuck, stopped, stall~, jam~, lock~, shut, (?:wont|not|cant|doesnt) open~, minutes, hour, a while, ages, (?:not|isnt|wont|nothing is) mov~, halfway, between',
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
      'caught, snatch~, snag~, grabb~, pinned, trapped, pulled in~, dragged, (?:wound|wrapped) a?round, tangled, (?:drawn|sucked) in~, crush~, stuck (?:in|under), cant (?:free|get)',
    ),
  ],
  [
    'trapped',
    enclosure,
    anyOf('(?:went|gone|walked|climbed|got) (?:in|into|inside|down)'),
    anyOf(
      'handle .. (?:off|broke~|snapp~), (?:not|hasnt|havent|never) (?:come|came|been) (?:out|back|up|seen), (?:shut|closed|locked|slammed) behind, (?:wont|cant|doesnt) open',
    ),
  ],
  [
    'trapped',
    enclosure,
    anyOf('between (?:\\w+ ){0,2}(?:and|floors|levels), halfway'),
    anyOf(
      'hear~, knocking, banging, crying, buzzer, intercom, phoned, rang, occupied',
    ),
  ],
  [
    'trapped',
    anyOf(
      '(?:went|gone|climbed|is|hes|shes) (?:down|in|into|inside) (?:the|a) (?:pit|tank|silo|sump|manhole|sewer|vat|trench)',
    ),
    anyOf(
      'gone quiet, no answer, (?:not|isnt|stopped) answering, (?:not|hasnt|never) (?:come|came) (?:out|back|up)',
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
    anyOf(
      'open~, off, removed, lifted, swinging, ajar, missing, under~, in the way',
    ),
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
      '(?:can|could) (?:\\w+ )?(?:touch|reach|get .. (?:hand|finger)s?|put .. (?:hand|finger|arm)s?), within reach, exposed, uncovered, in the open, nothing (?:covering|over|around), (?:guard|cover|panel|cage) (?:used to|should) be',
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
    'guard',
    anyOf(
      '(?:can|could) (?:\\w+ )?(?:put|get|stick|fit) (?:your|my|a|an|their) (?:\\w+ )?(?:hand|arm|finger|head)s?, (?:can|could) reach (?:\\w+ )?in~',
    ),
    anyOf('going, running, runs, moving, spinning, turning, its on'),
  ],
  [
    'guard',
    carriesOn,
    anyOf(
      '(?:let~ go of|releas~|off) the (?:trigger|handle|lever|pedal|button|controls?|joystick), (?:off|out of|leave|leaves) the seat, locked out(?! of), isolated, padlock~',
    ),
  ],

  [
    'brakes',
    vehicle,
    anyOf(
      '(?:took|takes?|taking|needs?) .. to (?:stop|slow|pull up), (?:hardly|barely|wont|doesnt|didnt|wouldnt|couldnt|cant|not|trouble|struggl~ to|hard to) (?:stop~|slow~|steer~|brak~|pull up), (?:to get it to|to make it|only way to) (?:stop|halt|slow), (?:hand ?brake|gears|wall|kerb|racking) to stop, (?:stamp|stand|stood|pump|press)~ (?:\\w+ )?(?:on )?the (?:brakes?|pedal), no grip, (?:keeps?|kept) (?:rolling|going|moving), (?:creep~|crept) (?:forward|down|back|away)~, (?:ran|went|sailed) (?:straight )?(?:through|into), accelerat~ .. (?:own|itself|stuck|stick~)',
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
    'brakes',
    vehicle,
    anyOf(
      'wheel .. (?:slack|spins? free~|does nothing|came off in), (?:throttle|accelerator) .. (?:stick~|stuck|jam~), (?:took|takes|shot|set|drove) (?:off|forward) .. (?:own|itself|nobody|no one), (?:veer|swerv)~ (?:into|across|off)',
    ),
  ],
];
