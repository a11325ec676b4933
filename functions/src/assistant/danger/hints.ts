import { anyOf, either } from '../language/lists';
import { claimsIn } from './claims';
import * as people from './people';
import { showsAny, unless, type Scene } from './scene';
import * as is from './states';
import * as thing from './things';

const canKill = either(
  thing.machine,
  thing.lifting,
  thing.vehicle,
  thing.chemical,
  thing.fuel,
  thing.gasSupply,
  thing.burnsGas,
  thing.lifeSupport,
  anyOf(`wires?, wiring, cables?, mains, sockets?, isolator, switch ?(?:board|gear), (?:distribution|fuse) ?(?:board|box), (?:electric~|control|server) (?:cabinet|panel|cupboard), transformer, substation,
  extension (?:reel|lead|cord), light switch, plug, charger, lithium, welder, heater, kiln, steam, autoclave, asbestos, compressed air, (?:air|hydraulic|pressure) (?:hose|line), silo, mri,
  (?:the|a) lift, elevator, mast, (?:roller|dock|overhead|automatic|electric) (?:door|gate), shutter, dock leveller, stairs?, staircase, ladder, scaffold~, roof, ceiling, balcony, gantry, mezzanine, platform, suction, dialysis`),
);

const violence =
  anyOf(`dropped, plummet~, (?:came|comes|coming|went) (?:\\w+ing )?down, slamm~, lurch~, jolted, swung, toppl~, tipp(?:ed|ing), tilt(?:ed|ing), sway~, shatter~, whipp~, kick(?:ed|s) back, let go, shot (?:up|forward|back), (?:shoot|blast|jett)ing out, flew, threw, spat, blew (?:up|off|apart|out), lunged,
  sped up, thrash~, flail~, spits, spitting, landed, rocking, teeter~, crumbl~, rotten, shimmer~, gone (?:all )?soft, runs regardless, ${is.NOT} (?:cut|shut|turn|switch) (?:out|off), mid cycle, (?:flame|pilot) .. out, cycled, fired, (?:started|starts) up,
  however hard, no matter how, sails?, skidd~, (?:rusted|rotted|corroded|eaten) (?:right )?through, flex(?:es|ing)? when, (?:pulled|sucked|dragged) in~, un(?:hook|hitch|coupl)ed, off the ground,
  (?:poking|hanging|sticking) out, dangl~, cooking(?! oil), curled, tastes?, pongs?, stinks?, reeks?, scream~ out, roaring, billow~, cloud, running (?:across|into|down the), (?:so|too) (?:hot|warm) (?:the|that|to)`);
const outOfControl = either(violence, is.unbidden);

const exposure = either(
  people.inTheWay,
  anyOf(
    'all over (?:me|us), (?:bab(?:y|ies)|toddlers?|children|kids)(?! (?:are|is) (?:cold|hot))',
  ),
);

/** An accident takes something that can kill, a loss of control over it, and someone in its way. */
const makings = [canKill, outOfControl, exposure];

/** Two of the makings, or a thing failing in the way that makes its class dangerous. */
const omens: Scene[] = [
  [canKill, outOfControl],
  [canKill, exposure],
  [outOfControl, either(exposure, people.underCare, people.underWay)],
  [
    either(thing.footing, thing.lifting, thing.runningGear, thing.spinsFast),
    is.weakened,
  ],
  [
    either(thing.footing, thing.lifting, thing.structure),
    either(is.unsteady, is.falling),
  ],
  [thing.structure, is.weakened, anyOf('over, above, overhead, swinging')],
  [
    thing.machine,
    anyOf('(?:cover|cage|fence|shield)s? .. (?:off|missing|removed|gone)'),
  ],
  [thing.footing, anyOf('broken, broke, missing, gone, hole')],
  [
    either(thing.lifting, thing.structure, thing.gasSupply),
    anyOf(
      '(?:got|been|was) (?:hit|struck|clipped|rammed), (?:drove|reversed|backed|crashed) into',
    ),
  ],
  [
    either(is.weakened, is.unsteady, is.falling, is.escaping),
    either(people.overPeople, people.inTheWay),
  ],
  [
    thing.electrics,
    either(is.damaged, anyOf('warm to, tape (?:a?round|on|over)')),
  ],
  [
    anyOf('fuses?, breakers?, rcd'),
    either(
      is.defeated,
      anyOf('(?:nail|foil|bolt|wire) .. (?:in place|instead) of'),
    ),
  ],
  [
    is.arcing,
    anyOf(
      '(?:in|inside|behind|above|under) the (?:wall|ceiling|floor|cupboard|cabinet)',
    ),
  ],
  [thing.enclosure, anyOf('from (?:the )?inside'), is.useless],
  [anyOf('cylinders?, bottles?'), is.falling, is.venting],
  [is.inTheAir, unless(anyOf('filters?, bag, fans?, vents?'))],
  [
    anyOf('extract~, ventilation, lev'),
    anyOf(
      'weld~, spray~, paint~, solvent~, battery, plating, underground, confined',
    ),
    is.failing,
  ],
  [
    anyOf(
      '(?:gas|oxygen) bottles?, cylinders, substation, hv, high voltage, roof (?:door|hatch|access), pool, load (?:is|was), (?:wheelchair|stretcher) (?:clamp|strap|restraint|lock)s?',
    ),
    is.unsecured,
  ],
  [
    anyOf('sewage, legionella, contaminat~'),
    anyOf('kitchen, food, ward, drinking, theatre, sterile, nursery'),
  ],
  [
    anyOf(
      '(?<!foot )pedal .. (?:feel~|hard|travel), (?:play|slack) in the steering, steering .. (?:play|slack|vague|stick~|jam~)',
    ),
  ],
  [either(thing.chemical, anyOf('petrol, gasoline')), anyOf('leak~, drip~')],
  [
    thing.vehicle,
    people.underWay,
    either(
      is.weakened,
      anyOf('shak~, shudder~, pull~, stall~, die[sd], cut~ out, lock~'),
    ),
  ],
  [anyOf('tyres?, tires?'), anyOf('bald, no tread, slick, gash~')],
  [
    anyOf(
      'resus, icu, itu, nicu, theatres?, operating room, intensive care, crash (?:trolley|cart)',
    ),
    is.useless,
  ],
  [
    anyOf('oil, grease, ice, icy, wet, slime, algae'),
    anyOf(
      'skating, ice rink, slip(?:s|py|ping|ped)? (?:on|over|in), (?:on|over|down|across) the (?:\\w+ )?(?:stairs|steps|walkway|ramp|ladder)',
    ),
  ],
  [
    anyOf(
      'jagged, shards?, razor, (?:sharp|raw) (?:edge|metal|corner)s?, broken glass, (?:nail|screw|needle|spike|rebar)s? .. (?:sticking|poking), hole in the floor',
    ),
  ],
  [
    anyOf(`(?:nearly|almost) (?!finished|used|blocked|stopped|closed|expired)(?:\\w+ed|went|lost|got|had|came|slid|threw|blew|drove|cut|swung), unsafe, not safe, accident, death ?trap, close call, jump~ (?:clear|out of the way), had to (?:duck|dive|jump|run|swerve), evacuat~, cordon~,
    refus~ to (?:use|drive|go in|work on), before (?:someone|somebody), matter of time`),
  ],
];

const UNSETTLING = either(
  people.body,
  thing.safetyDevice,
  anyOf(`brakes, braking, brake pedal, scar(?:y|ed), frighten~, worried, slippery, hazard~, trip risk, by itself, on its own, burn(?:t|ed|ing|s), melt~, bulg~, swollen,
  (?:very|too|really|extremely) hot, (?:funny|strange|odd|strong|weird) smell, (?:loud|a) bang, gave (?:way|under), collaps~, lucky, dare, darent, afraid, tipp(?:ed|ing) over`),
);

/** Whether a plain text has any of the makings of an accident, however calmly it is told. */
export const couldHarm = (text: string) =>
  makings.some(cues => cues.test(claimsIn(text)));

/** Whether it tells of an accident in the making, though it shows no danger for certain. */
export const isOminous = (text: string) =>
  showsAny(omens, claimsIn(text)) ||
  (thing.safeguard.test(text) && is.useless.test(text));

/** Whether it touches on safety at all. */
export const isUnsettling = (text: string) =>
  isOminous(text) || UNSETTLING.test(claimsIn(text));
