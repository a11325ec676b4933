import type { equipment, locations } from './register';
import type { Sku } from './stock';

/** Where, the usual hours of work, the report, the parts, and the ways it has been written up. */
export type Job = [
  site: (typeof equipment)[number]['tag'] | (typeof locations)[number][0],
  hours: number,
  title: string,
  parts: Partial<Record<Sku, number>>,
  ...notes: [string, ...string[]],
];

// prettier-ignore
export const sealLeak: Job = ['P-101', 3, 'Mechanical seal leaking', { 'SK-35': 1 },
  'Isolated and drained the pump, then replaced the mechanical seal. The carbon face was scored. Vented the casing before restart; dry after 30 minutes.',
  'Leak was at the mechanical seal. The faces were heat-cracked from running dry on a low feed tank. Fitted a new seal kit and cleaned the suction strainer.',
  'Replaced the mechanical seal and polished the shaft sleeve. The coupling was 0.3 mm out of line, which wears the seal, so realigned it. No leak at full pressure.'];

// prettier-ignore
export const breakdowns: Job[] = [
  ['P-101', 4, 'Pump noisy and vibrating', { 'BR-6205': 2 },
    'Drive-end bearing was pitted and its grease washed out. Replaced both bearings and realigned. Vibration fell from 9 to 2 mm/s.'],
  ['B-01', 1.5, 'Burner locks out on start', {},
    'Flame sensor was sooted over. Cleaned it and reset the electrode gap. Five clean starts in a row.',
    'Air pressure switch tube was blocked with dust. Blew it clear and proved the switch before handing back.'],
  ['AC-02', 2.5, 'Compressor trips on high temperature', { 'OF-20': 1 },
    'Oil cooler was matted with dust. Blew it out, changed the oil filter and topped up. Runs at 82 °C on load.'],
  ['CH-01', 3, 'Chiller stops on low flow', { 'GL-30': 20 },
    'Glycol was low and the strainer half blocked. Cleaned the strainer, topped up and bled the air at the high point.'],
  ['P-204', 2, 'CIP pump will not start', { 'CT-18': 1 },
    'Contactor had a burnt pole and the overload had tripped. Replaced the contactor. Current is even on all three phases.'],
  ['PA-10', 2, 'Pasteuriser keeps diverting', { 'TP-100': 1 },
    'Holding tube probe read 1.4 °C low against the reference. Replaced it and ran the divert test with Quality.'],
  ['HM-11', 4, 'Homogeniser pressure unsteady', { 'OR-22': 6 },
    'Suction valve O-rings were split and drawing air. Replaced all six. Pressure holds at 180 bar.'],
  ['MX-12', 5, 'Agitator gearbox grinding', { 'BR-30207': 2, 'GO-220': 4 },
    'Output bearings had failed after wash water got in through the breather. Replaced them, flushed and refilled the oil.'],
  ['FL-01', 1.5, 'Filler valve dripping, bottles underfilled', { 'VS-06': 1, 'OR-22': 2 },
    'Valve seat was nicked. Replaced the seat and its O-rings. Weighed 20 bottles, all in tolerance.'],
  ['FL-01', 1, 'Bottles jam at the infeed star wheel', {},
    'Star wheel had slipped out of time with the screw. Retimed it and tightened the clamp.'],
  ['LB-03', 1, 'Labeller missing bottles', { 'PS-M18': 1 },
    'Bottle sensor had water inside. Replaced it and turned the cable entry downward.'],
  ['CV-07', 3.5, 'Conveyor belt torn at the edge', { 'CB-400': 4.5 },
    'Belt had tracked into the frame. Spliced in a new length and squared the tail roller. Runs centred under load.'],
  ['CV-07', 2, 'Conveyor stalls under load', { 'BR-6205': 2 },
    'Tail roller bearings had seized. Replaced both and reset the belt tension.'],
  ['WR-04', 1.5, 'Shrink tunnel not heating', { 'FU-10': 2 },
    'Two heater fuses had blown where a wire chafed on the cover. Sleeved the wire and replaced the fuses.'],
  ['CR-02', 3, 'Cold room warm, evaporator iced up', { 'CT-18': 1 },
    'Defrost contactor was not pulling in. Replaced it, thawed the coil and cleared the drain. Back at 3 °C in two hours.'],
  ['FK-2', 2.5, 'Forklift will not lift', {},
    'Lift hose fitting had worked loose and lost oil. Tightened it, topped up and tested with a full pallet.'],
  ['VAN-4', 2, 'Van fridge not cooling', { 'VB-A42': 1 },
    'Compressor belt had snapped. Fitted a new one. The box pulled down to 2 °C.'],
];

// prettier-ignore
export const plannedStops: Job[] = [
  ['B-01', 4, 'Open the boiler for inspection', {},
    'Light scale on the tubes, no pitting. Tested both low-water cut-outs and the safety valve.'],
  ['AC-02', 2, 'Compressor oil and filter change', { 'OF-20': 1 },
    'Changed the oil and filter, and cleaned the cooler. The condensate drain works.'],
  ['PA-10', 3, 'Renew the pipe gaskets', { 'GK-DN50': 12 },
    'Renewed twelve gaskets. Pressure test held for 30 minutes.'],
];

/** Work that stops nothing, and so may wait for weeks. */
// prettier-ignore
export const chores: Job[] = [
  ['AHU-3', 1.5, 'Weak airflow in the packing hall', { 'AF-592': 4 },
    'Filters were loaded. Changed all four; pressure drop is back to 90 Pa.'],
  ['AHU-3', 1, 'Fan belt squeals on start', { 'VB-A42': 2 },
    'Belts were glazed. Replaced the pair and aligned the pulleys.'],
  ['DD-02', 2, 'Dock door sticks halfway', { 'GR-H1': 0.2 },
    'A pallet had bent the track. Straightened it and greased the rollers.'],
  ['SC-05', 1, 'Scale reading drifts', {},
    'Dried product was touching the pan. Cleaned and levelled it, and checked it with the 5 kg weight.'],
  ['P-204', 1, 'Drip at the discharge clamp', { 'GK-DN50': 1 },
    'Clamp gasket had gone hard from caustic. Replaced it; dry through a full wash.'],
  ['B-01', 2.5, 'Hammering in the condensate line', { 'ST-15': 1 },
    'Header steam trap had failed open. Replaced it and the hammering stopped.'],
  ['WR-04', 1.5, 'Film seals coming apart', {},
    'Melted film had built up on the seal bar. Cleaned it and renewed the tape.'],
  ['Loading dock', 1, 'Light out over the dock', {},
    'Water had got into the fitting. Dried it and resealed the gland.'],
  ['Process hall', 2, 'Floor drain backing up', {},
    'Rodded the drain and emptied the trap basket. It runs freely.'],
];
