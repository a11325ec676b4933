import { anyOf } from '../language/lists';

// Classes of things, by the way in which each can do harm.

export const electrics =
  anyOf(`electric(?:s|al|ity)?(?! forklift| motor), (?<!side |door |body |glass |roof |fence |wall |bath )panel(?! screen| display), switch ?(?:board|gear|room), breakers?, fuse ?(?:box|board), mcc,
  distribution board, consumer unit, (?:main|light|wall) switch, db ?\\d+, bus ?bars?, contactor, sockets?, (?<!water |air |oxygen |o2 |pump |drain )outlets?, power (?:point|strip|board|supply), receptacle,
  (?<!drain |spark |glow |sump |sink |bath )plugs?, (?<!pull |blind )cord, flex, cables?, wires?(?! rope| feed), wiring, (?:power|mains|extension|weld~) (?:lead|reel)s?, \\w+s lead, the (?:\\w+ )?lead (?:is|has), junction box, light fittings?, the lights?,
  control (?:box|cabinet), transformer, substation, inverter, charger, isolator, conduit, \\d{3} ?v(?:olts?)?, (?:three|3) phase, high voltage`);

export const burnsGas = anyOf(
  'gas, lpg, propane, boiler, oven, hob, stove, cooker, burner~, furnace, fryer, flue, water heater',
);

export const gasSupply =
  anyOf(`oxygen, o2, acetylene, nitrogen, argon, helium, co2, hydrogen, lpg, cng, propane, butane, methane, nitrous, entonox, ammonia, chlorine,
  gas (?:pipe|line|main|meter|bottle|cylinder|valve|hose|tap|tank|regulator|supply)s?`);

export const chemical =
  anyOf(`acid, caustic, lye, chlorine, hypo(?:chlorite)?, peroxide, ammonia, bleach, chemicals?, solvents?, thinners, acetone, formal(?:in|dehyde), mercury, cyanide,
  pesticide, cytotoxic, chemo, liquid nitrogen, molten`);

export const fuel = anyOf(
  'fuel, diesel, petrol, gasoline, kerosene, paraffin, solvents?, thinners, acetone, ethanol, flammables?',
);

export const kindling = anyOf(
  'cardboard, paper, rags?, curtains?, bedding, towels?, sawdust, lint, straw, packaging, aerosols?, gas (?:bottle|cylinder)s?',
);

export const heatSource = anyOf(
  'heaters?, element, halogen, hot ?plate, exhaust, manifold, turbo, burner, furnace, flue, (?:the|a) hot \\w+',
);

export const vessel = anyOf(
  'boiler, receiver, vessel, autoclave, retort, accumulator, calorifier, tank, drum, barrel, ibc, (?:gas|oxygen|propane|acetylene) (?:cylinder|bottle)s?',
);

/** Strong enough to crush or cut. */
export const machine =
  anyOf(`(?:the|a|power|hydraulic|punch) (?:press|saw|mill|drill|ram), press (?:brake|\\d+), \\w+saw, (?:band|chop|table|circular|panel) saw, baler, compactor, shredder, granulator, chipper, crusher, slicer, mincer, guillotine, shear,
  lathe, cnc, planer, grinder, mixer, agitator, auger, extruder, centrifuge, winder, robot, agv, palleti[sz]er, conveyor, rollers, blades?, spindle, escalator`);

export const movingPart = anyOf(
  'pulleys?, belts?, chains?, gears, cogs, shafts?, blades?, knives, cutters?, paddles, rollers?, sprockets?, coupling, flywheel, impeller, pto, chuck, spindle, auger, fan, moving, spinning, rotating',
);

/** Bursts, or throws what it holds. */
export const spinsFast = anyOf(
  '(?:grind~|cutting|abrasive) (?:wheel|disc|disk|stone), grindstone, saw blade, flywheel, chuck(?! key), centrifuge rotor',
);

export const cover = anyOf(
  'guard~, covers?, cage, mesh, fence, shield, gate, hatch, door, lid, housing',
);

export const safetyDevice =
  anyOf(`guard~, interlock~, light (?:curtain|beam|barrier|gate)s?, (?:area|laser|zone) scanner, pressure mat, safety \\w+, emergency (?:stop|button|cord|switch|brake|shut ?off)~, (?:red|stop|mushroom|kill) (?:button|switch|bar),
  pull~ (?:the )?(?:cord|wire|rope), the mushroom, trip ?(?:wire|bar), dead ?man~, (?:door|gate|lid|seat) (?:switch|sensor), photo ?(?:eye|cell), two hand~, riving knife`);

/** There to save a life, so that its failing shows only when it is too late. */
export const safeguard =
  anyOf(`(?:fire|emergency) (?:exit|door|escape|alarm|bell|panel|pump|light|shower|phone|damper|hydrant|release|generator)~, exits?(?! conveyor| belt| sensor| roller| barrier), escape route, way out, alarm panel, call points?, sounders?,
  sprinkler (?:system|valve|pump|head|main)s?, sprinklers, extinguishers?, (?:smoke|gas|heat|co|oxygen) (?:alarm|detector|sensor|monitor)s?, eye ?wash, nurse call, call (?:bell|cord)s?, crash (?:bell|call), panic (?:bar|alarm|button)s?,
  seat ?belts?, air ?bags?, revers~ (?:alarm|beeper|bleeper), fall arrest, restrictors?, rcd, gfci, earth(?:ing| wire| lead| pin), ground (?:wire|pin), fume (?:hood|cupboard|extract~), inside (?:handle|release), lead (?:shield|apron|screen)~`);

/** Keeps a person from falling. */
export const footing =
  anyOf(`stairs?, stair(?:case|way), steps?(?! \\d| by), treads?, rungs?, \\w*ladders?, scaffold~, platform, walkway, catwalk, gangway, gantry, mezz~, cot sides?, play(?:ground)? \\w+, climbing frame, balcony, decking, foot ?bridge, grating, floor ?(?:board|plate|grate|grid|hatch)s?,
  (?:hand|guard|grab|bed|side|cot) ?rails?, railings?, bann?ister, balustrade, edge protection, harness, anchor point, dock (?:plate|leveller), skylight, (?:manhole|drain) (?:cover|lid), stretcher`);

/** Holds a weight in the air. */
export const lifting =
  anyOf(`cranes?, hoists?, winch, jib, slings?, strops?, shackles?, eye ?bolts?, wire rope, lifting \\w+, chain block, (?:mast|lift|load) (?:chain|cable|rope)s?, forks, tines?, jacks?, axle stands?, outriggers?,
  (?:scissor|tail|vehicle|car|post|boom|patient|stair) ?lift, cherry picker, mewp, tipper, racking, pallet rack~, uprights, counterweight, (?:shutter|door) (?:spring|cable)s?, (?:spring|cable)s? on the (?:\\w+ )?(?:door|shutter)`);

/** Heavy, and above people's heads. */
export const structure =
  anyOf(`ceiling(?! tiles?| paint| light), roof, signs? (?:over|above), (?<!(?:on|off|from|to|in|of) the )wall(?! \\w*(?:socket|clock|tile|light|switch)), chimney, parapet, canopy, cladding, render, lintel, beams?, joists?, girders?, truss~, columns?, pillars?, concrete, masonry, bricks?, brickwork, slates?, slabs?,
  (?<!\\b(?:on|to|onto|over|off|across) )the floor (?:is|has), windows? (?=fell|dropp|is hanging), panes?, glazing, tree, branch, (?:lamp|light|flag) ?(?:post|pole), shelving, stack of \\w+, trench, embankment`);

export const vehicle = anyOf(
  `fork ?lift~, flt ?\\d*, trucks?, trk ?\\d*, lorry, hgv, wagon, van ?\\d*, vehicle, car(?! park), pickup, ute, (?:mini)?bus, coach, ambulance, trailer, loader, tractor, dumper, digger, excavator, dozer, telehandler, driving`,
);

/** Keeps a vehicle on the road and in one piece. */
export const runningGear =
  anyOf(`steering(?! fluid| wheel cover), brake (?:pipe|line|hose|disc|pedal|cable|caliper)s?, (?:front|rear|back|road|nearside|offside) wheels?, (?:wheel|lug) (?:nut|stud|bolt)s?, (?:track|tie) rod, ball joint, king ?pin, fifth wheel,
  tow ?(?:bar|hitch|ball), hitch, draw ?bar, prop ?shaft, chassis, (?:bonnet|hood) (?:catch|latch)`);

/** Can shut someone in. */
export const enclosure = anyOf(
  'lift(?! cyl| ram| arm| pump), elevator, elv, freezer, cold (?:room|store), walk in, chiller, silo, vault, cherry picker, cradle',
);

export const confinedSpace = anyOf(
  'pit, tank, silo, sump, manhole, sewer, vat, trench, vessel, chamber, culvert, hopper, crawl ?space',
);

/** A patient may die within minutes of its failing. */
export const lifeSupport =
  anyOf(`ventilator~, defib~, aed, incubator, isolette, resuscitaire, (?:baby|infant|radiant) warmer, pacing (?:box|wire)s?, pacemaker, ecmo, (?:bypass|heart lung) machine, balloon pump,
  an(?:ae|e)sthe(?:sia|tic)(?! room| office), medical (?:air|gas|oxygen|vacuum), (?:piped|wall) (?:oxygen|o2|suction), (?:oxygen|o2) (?:outlet|concentrator|flow ?meter|manifold)s?`);

/** Does harm only while it treats or watches someone. */
export const bedside = anyOf(
  'infusion, syringe, iv, pca, epidural, monitor, telemetry, oximeter, ecg, dialysis, suction, oxygen, o2, vent, diathermy, (?:operating|theatre) (?:table|light)s?',
);

export const medicine = anyOf(
  'infusion, syringe, morphine, fentanyl, insulin, heparin, (?:nor)?adrenaline, propofol, potassium, chemo, sedation, drugs?, medication, meds, the dose, (?:wrong|double|whole) dose',
);
