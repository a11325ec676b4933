import type { KindNotes } from './kind';

const VEHICLE_PARTS = `engine, brake, park, tyre, wheel, mirror, horn, steering, transmission, gearbox,
  clutch, radiator, exhaust, fuel, wiper, beacon, axle, differential, turbocharger, cabin, aircon,
  alternator, starter, windscreen, window, headlight, radio, hydraulic, cylinder, lift, tilt, mast,
  joystick, step, coolant, puncture, heater, hoist, pto, handrail, pump`;
const ROAD_SIGNS =
  'warninglight, dashboard, bumper, nearside, offside, mileage, number plate';

export const vehicles: Record<string, KindNotes> = {
  forklift: {
    names: 'forklift, reach truck, stacker',
    signs: 'forks, tines, sideshift, pallet',
    has: VEHICLE_PARTS,
  },
  van: {
    names: 'van, car, pickup, ute, minibus, bus',
    called: 'vehicle, ford, transit, sprinter, vivaro, ducato, crafter, hilux',
    signs: ROAD_SIGNS,
    has: VEHICLE_PARTS,
  },
  truck: {
    names: 'truck, lorry, tractor',
    called:
      'hgv, semi, rig, artic, wagon, vehicle, volvo, scania, daf, kenworth',
    signs: `tachograph, adblue, fifth wheel, ${ROAD_SIGNS}`,
    has: VEHICLE_PARTS,
  },
  trailer: {
    names: 'trailer',
    called: 'reefer',
    signs: 'landing leg, kingpin, tail lift',
    has: `refrigerator, ${VEHICLE_PARTS}`,
  },
  ambulance: {
    names: 'ambulance',
    called: 'ambo',
    signs: 'siren, blue lights, stretcher',
    has: VEHICLE_PARTS,
  },
};

/** Fleets and mines often register a machine's assemblies as assets of their own. */
export const vehicleParts: Record<string, KindNotes> = {
  engine: {
    names: 'engine',
    signs: `injector, rocker, crankshaft, crankcase, camshaft, piston, head gasket, cylinder head,
      idle, stall, misfire, rpm, revs, derate, blowby, dipstick, flywheel, tappet, fan belt,
      oil pressure, ecm, ecu, throttle, low power, black smoke, blue smoke, white smoke, sump, timing,
      liner, conrod, glow plug, governor, overspeed, valve cover, valve set, dusted, aftercooler`,
    has: 'pump',
  },
  lubrication: {
    names: 'lube, greaser',
    called: 'grease, autogreaser',
    signs: `grease line, grease injector, grease nipple, grease hose, injector, injector bank, lincoln,
      divider block, vent valve`,
    has: 'pump',
  },
  bucket: {
    names: 'bucket, dipper',
    signs: `tooth, teeth, tip, lip, shroud, adaptor, adapter, wear plate, cutting edge, heel,
      clam, side cutter, wear strip, wear package, wear bar, chocky bar, cheek plate, keeper`,
  },
  blade: {
    names: 'blade',
    signs: 'cutting edge, mouldboard, moldboard, end bit, corner tip, push arm',
  },
  axle: { names: 'axle', signs: 'wheel bearing, half shaft, hub, wheel end' },
  mirror: { names: 'mirror', signs: 'rear view, rear vision' },
  cabin: {
    names: 'cabin',
    signs: `window, windscreen, glass, door, console, dash, sun visor, blind, floor mat, wiper,
      door handle, latch, door seal, door lock, gauge, pressuriser, tint, rops, roof lining`,
  },
  lights: {
    names: 'light',
    called: 'headlight, floodlight, worklight, taillight, spotlight, headlamp',
    signs: 'bulb, globe, led, dark, fluorescent, fluoro, high beam, low beam',
  },
  fireSystem: {
    names: 'fire suppression, sprinkler, fire alarm, fire protection',
    called: 'fire system, extinguisher, ansul, fire supp, fire bottle, afff',
    signs: 'foam, smoke detector, call point, sounder, detection tube, pyro',
    has: 'pump',
  },
  exhaust: {
    names: 'exhaust, induction, intake',
    called: 'muffler, silencer, air cleaner, air filter, air intake',
    signs:
      'manifold, precleaner, lagging, dpf, tailpipe, bellows, heat shield, air box',
  },
  fuel: {
    names: 'fuel',
    called: 'diesel',
    signs: 'refuel, injector, tank, fast fill, wiggins, water separator',
    has: 'pump',
  },
  radiator: {
    names: 'radiator',
    signs:
      'coolant, header tank, antifreeze, fan, thermostat, core, top hose, engine overheat',
  },
  seat: {
    names: 'seat, chair',
    called: 'seatbelt',
    signs: 'armrest, arm rest, headrest, backrest, cushion, lumbar, seat belt',
  },
  battery: { names: 'battery', signs: 'terminal, jump start, isolator' },
  communications: {
    names: 'communications, radio, intercom',
    called: 'twoway, walkie talkie, uhf, vhf',
    signs: 'antenna, aerial, microphone, mic, handpiece, speaker, gps, stereo',
  },
  finalDrive: { names: 'final drive', signs: 'sprocket, travel motor, hub' },
  tracks: {
    names: 'track frame, undercarriage, track',
    signs:
      'idler, grouser, track pad, track shoe, track chain, tensioner, track adjuster, side frame',
  },
  roller: { names: 'roller', signs: 'carrier roller, load roller' },
  stairs: {
    names: 'stairs, ladder, stairway, staircase',
    called: 'step',
    signs: 'tread, rung, walkway, platform',
  },
  starting: {
    names: 'starting, starter',
    called: 'starter motor, start motor',
    signs: 'crank, ignition, turn over, key switch, ring gear',
  },
  charging: {
    names: 'charging, alternator',
    signs: 'overcharge, undercharge, voltage, regulator',
  },
  steering: {
    names: 'steering',
    signs: 'tie rod, ball joint, drag link',
    has: 'pump',
  },
  tyre: { names: 'tyre', signs: 'wheel, rim, puncture, tread, sidewall, flat' },
  waterPump: {
    names: 'jacket water pump, coolant pump',
    called: 'water pump',
    signs: 'impeller, mechanical seal, tell tale',
  },
  transmission: {
    names: 'transmission',
    signs: 'gear, shift, clutch, reverse, neutral',
    has: 'pump',
  },
  brake: { names: 'brake', signs: 'caliper, retarder, pads, abs, disc' },
  differential: { names: 'differential', signs: 'crown wheel, pinion' },
  turbocharger: { names: 'turbocharger', signs: 'boost, wastegate' },
  remote: { names: 'teleremote, remote control', called: 'remote, tele' },
  horn: { names: 'horn', called: 'hooter' },
  beacon: { names: 'beacon', called: 'strobe, flashing light, rotating light' },
  wiper: { names: 'wiper, wiper motor' },
  joystick: { names: 'joystick', called: 'control lever, control stick' },
  converter: { names: 'converter', signs: 'lockup' },
};
