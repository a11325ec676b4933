import type { KindNotes } from './kind';

export const plantMachines: Record<string, KindNotes> = {
  compressor: {
    names: 'compressor',
    called: 'compressed air, shop air, atlas copco, kaeser',
    signs: 'air pressure, receiver, unloader, air line, air dryer, condensate',
    has: 'cooler, pump',
  },
  boiler: {
    names: 'boiler, water heater, calorifier, furnace',
    signs: `burner, steam, flue, pilot light, lockout, hot water, heating, blowdown, flame,
      sight glass, feedwater`,
    has: 'pump, radiator, fuel, exhaust',
  },
  generator: {
    names: 'generator',
    called: 'backup power, emergency power, standby power',
    signs: 'transfer switch, load test, hour meter, power cut, avr',
    has: 'pump, engine, fuel, radiator, exhaust, alternator, turbocharger, coolant',
  },
  switchgear: {
    names: 'electric panel, switchgear, switchboard, distribution board',
    called: `fuse box, fuse board, breaker panel, consumer unit, mcc, electric cabinet,
      control cabinet, electric cupboard`,
    signs: 'breaker, busbar, rcd, contactor, isolator',
  },
  conveyor: {
    names: 'conveyor',
    signs: 'belt, tracking, roller, splice, tail pulley, pull cord, boxes',
    has: 'track, idler, gearbox, frame',
  },
  filler: {
    names: 'filler',
    called: 'filling machine, bottling machine, bottler',
    signs: 'underfill, overfill, fill level, nozzle, bottle, filling, foaming',
    has: 'pump',
  },
  labeller: {
    names: 'labeller',
    signs: 'label, glue, sticker, crooked, skewed, peel plate',
    has: 'roller',
  },
  wrapper: {
    names: 'wrapper',
    signs: 'film, shrink, seal bar, wrap',
    has: 'roller',
  },
  mixer: {
    names: 'mixer, agitator',
    signs: 'paddle, stir, batch',
    has: 'gearbox',
  },
  machineTool: {
    names: 'lathe, mill, machining centre, cnc',
    signs: 'spindle, chuck, turret, tailstock, tool changer, swarf, axis',
    has: 'gearbox, pump, coolant',
  },
  chiller: {
    names: 'chiller, cooling tower',
    signs: 'glycol, chilled water, refrigerant, condenser',
    has: 'pump, compressor',
  },
  crane: {
    names: 'crane, gantry',
    signs: 'hook, sling, wire rope, pendant',
    has: 'brake, gearbox',
  },
  press: {
    names: 'power press, hydraulic press, press brake, punch press, guillotine',
    signs: 'die, platen, backgauge, tonnage',
    has: 'cylinder, pump',
  },
  saw: { names: 'bandsaw, band saw, table saw, chop saw, circular saw' },
  robot: { names: 'robot, cobot', signs: 'gripper, teach pendant, servo' },
  packer: {
    names: 'packer, cartoner, palletiser, palletizer, capper, sealer',
    signs: 'carton, flaps, infeed, outfeed',
    has: 'cylinder',
  },
  compactor: {
    names: 'compactor, baler',
    signs: 'bale, twine',
    has: 'cylinder, pump',
  },
  ups: { names: 'ups', called: 'battery backup, uninterruptible' },
  welder: { names: 'welder', signs: 'wire feed, torch, mig, tig' },
  scale: { names: 'scale, weigher, balance', signs: 'weigh, tare, load cell' },
};

export const plantParts: Record<string, KindNotes> = {
  pump: {
    names: 'pump',
    signs: 'impeller, cavitate, mechanical seal, gland, prime, discharge',
  },
  sumpPump: {
    names: 'sump pump, drainage pump, bilge pump',
    signs: 'float switch, flood, water rising',
  },
  dosingPump: {
    names: 'dosing pump, metering pump',
    called: 'chemical pump, doser',
  },
  motor: { names: 'motor', signs: 'winding' },
  gearbox: {
    names: 'gearbox, box',
    called: 'gearbox',
    signs: 'gear oil, breather, pinion',
  },
  valve: { names: 'valve', signs: 'actuator' },
  fan: { names: 'fan, blower, extractor' },
  cylinder: {
    names: 'cylinder',
    signs: 'rod, gland, creep, clevis, trunnion, rod eye, reseal',
  },
  hose: {
    names: 'hose, piping',
    signs: `pipe, fitting, oring, tube, clamp, flange, elbow, crimp, chafed, pilot line, return line,
      steel line, hydraulic leak, hydraulic oil leak`,
  },
  filter: { names: 'filter', called: 'strainer' },
  cooler: { names: 'cooler, heat exchanger' },
};
