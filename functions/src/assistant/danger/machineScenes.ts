import { anyOf, either } from '../language/lists';
import * as people from './people';
import { befalls, type Scenes } from './scene';
import * as is from './states';
import * as thing from './things';

const { PERSON } = people;
const { NOT } = is;

const wentIn = anyOf(
  '(?:went|gone|walked|climbed|crawled|got|hes|shes) (?:in|into|inside|down)',
);

/** Machines that hold someone, or that will not stop. */
export const machineScenes = {
  trapped: [
    [
      thing.enclosure,
      anyOf(PERSON),
      anyOf(
        `stuck, stopped, stall~, jam~, lock~, shut, ${NOT} (?:open|come down|lower)~, handle, minutes, hour, a while, ages, (?:${NOT}|nothing is) mov~, halfway, between`,
      ),
      anyOf('in, inside, with, between'),
    ],
    [
      thing.enclosure,
      anyOf(
        'with .. (?:in it|inside|in there|on board), bang~ on, shout~, scream~, yell~, voices?, alarm bell, (?:press|ring)~ the (?:alarm|bell), for help, still (?:in there|inside)',
      ),
    ],
    [
      people.body,
      anyOf(
        'caught, snatch~, snag~, grabb~, pinned, trapped, jammed, wedged, pulled in~, dragged, (?:wound|wrapped) a?round, tangled, (?:drawn|sucked) in~, crush~, stuck (?:in|under|between), cant (?:free|get)',
      ),
    ],
    [
      thing.enclosure,
      wentIn,
      anyOf(
        `handle .. (?:off|broke~|snapp~), ${NOT} (?:come|came|been) (?:out|back|up|seen), (?:shut|closed|locked|slammed) behind, ${NOT} open`,
      ),
    ],
    [
      thing.enclosure,
      anyOf('between (?:\\w+ ){0,2}(?:and|floors|levels), halfway'),
      anyOf(
        'hear~, knocking, banging, crying, buzzer, intercom, phoned, rang, occupied',
      ),
    ],
    [
      thing.confinedSpace,
      either(
        wentIn,
        anyOf(`${PERSON} (?:is )?(?:in|down|inside), is down the`),
      ),
      people.unresponsive,
    ],
    [
      anyOf(
        `(?:pinn|crush|trapp|buri|bury)(?:ed|ing) (?:a |an |the |one of the )?${PERSON}`,
      ),
    ],
  ],

  guard: [
    [thing.safetyDevice, either(is.carriesOn, is.defeated)],
    [
      thing.cover,
      is.carriesOn,
      anyOf(
        'open~, off, removed, lift(?:ed)?, swinging, ajar, missing, gone, under~, in the way',
      ),
    ],
    [
      anyOf('guard~, covers?, cage, mesh, fence, shield'),
      anyOf(
        '(?:is|been|fallen|fell|came|come|taken|left|hanging) off, missing, removed, gone',
      ),
      anyOf(
        'running, runs, in use, using it, moving, spinning, turning, blades?',
      ),
    ],
    [thing.movingPart, is.exposed],
    [
      befalls(
        anyOf('guards?, shield'),
        anyOf('(?:hanging|fallen|come|came) off, gone'),
      ),
    ],
    [
      anyOf(
        '(?:start|restart)(?:s|ed)(?! \\w+ing), start~ (?:mov|turn|spinn|runn)ing, moved, moves, cycle[sd], fired, (?:came|comes) (?:on|down), kicked in',
      ),
      anyOf(
        `(?:while|when|as) (?:the )?\\w+ (?:was|were) (?:\\w+ )?(?:clear~|clean~|inside|reach~|unjam~|unblock~|changing|work~ on (?:it|the)), with (?:my|his|her) (?:hand|arm|head)s?, (?:nobody|no one) (?:press|touch)~,
        (?:while|when|though|despite) .. (?:(?:locked|tagged) (?:off|out)|isolated), with \\w+ still (?:in|on|under|inside)`,
      ),
    ],
    [either(thing.machine, thing.lifting), is.moves, is.unbidden],
    [
      thing.machine,
      either(is.moves, anyOf('runs, works, operates, goes')),
      anyOf(
        '(?:only|just) (?:one|1|a single) (?:button|hand), (?:one|1) (?:button|hand) (?:only|instead)',
      ),
    ],
    [
      anyOf(
        '(?:can|could) (?:\\w+ )?(?:put|get|stick|fit) (?:your|my|a|an|their) (?:\\w+ )?(?:hand|arm|finger|head)s?, (?:can|could) (?:reach|walk|climb) (?:\\w+ )?in~',
      ),
      anyOf('going, running, runs, moving, spinning, turning, its on'),
    ],
    [
      is.carriesOn,
      anyOf(
        '(?:let~ go of|releas~|off) the (?:trigger|handle|lever|pedal|button|controls?|joystick|pendant), (?:off|out of|leave|leaves) the seat, (?:you|i|he|she) (?:get|got|step~) off, locked out(?! of), isolated, padlock~',
      ),
    ],
  ],

  brakes: [
    [
      thing.vehicle,
      anyOf(
        `(?:took|takes?|taking|needs?) .. to (?:stop|slow|pull up), (?:hardly|barely|${NOT}|trouble|struggl~ to|hard to) (?:stop~|slow~|steer~|brak~|pull up), (?:to get it to|to make it|only way to) (?:stop|halt|slow), (?:hand ?brake|gears|wall|kerb|racking) to stop,
        (?:stamp|stand|stood|pump)~ (?:\\w+ )?(?:on )?the (?:brakes?|pedal), no grip, (?:keeps?|kept) (?:rolling|going|moving|speeding), (?:creep~|crept) (?:forward|down|back|away)~, (?:ran|went|sailed) (?:straight )?(?:through|into(?! limp)), accelerat~ .. (?:own|itself),
        wheel .. (?:slack|spins? free~|just sp[iu]n~|does nothing|came off in), (?:took|takes|shot|set|drove) (?:off|forward) .. (?:own|itself|nobody|no one), (?:veer|swerv|pull|drift|wander)~ (?:\\w+ )?(?:into|across|off the|all over)`,
      ),
    ],
    [
      either(thing.vehicle, thing.runningGear, anyOf('sidewall')),
      anyOf('wheels?, tyres?, tires?'),
      anyOf(
        'wobbl~, (?:nuts?|studs?|bolts?) .. (?:loose|shear~|missing|off), bulg~, bubble, blister, lump, egg, (?:cords?|wires?|canvas) (?:is |are )?showing, see the (?:cord|wire|canvas)~, down to the (?:cord|wire|canvas)~, come off',
      ),
    ],
    [
      anyOf('foot, pedal'),
      anyOf('to the (?:floor|boards), all the way down, no resistance'),
    ],
    [
      anyOf('brakes, braking, brake pedal, steering'),
      anyOf(
        'locked up, locks up, seized, (?:went|gone|goes) (?:\\w+ )?(?:light|dead|loose|soft|solid), (?:does|did|do) nothing, nothing (?:happen~|there), (?:hardly|barely) \\w+, gave (?:out|way), fad(?:e|es|ing)',
      ),
    ],
    [anyOf('(?:throttle|accelerator|gas pedal) .. (?:stick~|stuck|jam~)')],
    [
      people.underWay,
      anyOf(
        `(?:doors?|bonnet|hood|tailgate|ramp) (?:\\w+ )?(?:open~|fl[ie]~ (?:up|open)), (?:came|come|comes) (?:unhooked|uncoupled|unhitched|detached), (?:engine|it|van|truck|bus) (?:just )?(?:cuts? out|died), (?:lost|loses|no) (?:all )?(?:head ?lights|lights|control), blow ?out, ${NOT} see, snak(?:es|ing)`,
      ),
      either(
        thing.vehicle,
        anyOf('\\w+way, road, traffic, bonnet, head ?lights'),
      ),
    ],
  ],
} satisfies Scenes;
