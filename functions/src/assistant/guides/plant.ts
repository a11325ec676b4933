import type { Guide } from './guide';

const PUMPS = ['pump', 'sumpPump', 'dosingPump'];
const LOCK_OUT = 'Stop it and lock it out before you open a guard or touch it.';

export const plantGuides: Guide[] = [
  {
    id: 'pump-leak',
    title: 'Pump is leaking',
    kinds: PUMPS,
    cues: 'leak drip weep seal gland puddle',
    safety:
      'Lock out the motor, close both valves and drain the casing. Know what the liquid is before you touch it.',
    steps: [
      'Dry the pump and find the highest wet point: the shaft, a flange, the casing joint or a plug.',
      'At a flange or plug, look for loose bolts, a split gasket or pipework that pulls on the pump. Fit a new gasket and tighten evenly.',
      'At the shaft, see which seal it has. Packing should drip a little and can be nipped up. A mechanical seal that drips needs replacing.',
      'Before fitting a seal, feel the shaft for play and look for a scored sleeve. Either will ruin the new one.',
      'Clear the seal flush line, check the alignment, then fill and vent the casing. Never start it dry.',
    ],
  },
  {
    id: 'pump-flow',
    title: 'Pump has low flow or cavitates',
    kinds: PUMPS,
    cues: 'flow cavitate prime pressure suction gravel noisy rattle deliver',
    safety:
      'Do not run it dry or against a closed valve. Lock it out before opening it.',
    steps: [
      'Check the level in the supply tank, and that the suction valve is fully open.',
      'Clean the suction strainer. A sound like gravel means that the pump is starved.',
      'Vent the casing, and look for air drawn in at suction joints or a foot valve that lets go.',
      'Compare the rotation with the arrow on the casing, above all after electrical work.',
      'Compare the gauges with their usual readings. If the supply is good and the head is low, inspect the impeller for wear or debris.',
    ],
  },
  {
    id: 'motor-trip',
    title: 'Motor trips or runs hot',
    kinds: ['motor', 'mixer', 'fan', 'conveyor', ...PUMPS],
    cues: 'trip hot overheat overload hum start',
    safety:
      'Electrical tests are for a qualified person. Do not keep resetting a trip.',
    steps: [
      'Note what tripped and any code on the drive. An instant trip suggests a short; a late one, overload.',
      'Lock it out and turn the shaft by hand. If it is stiff, uncouple it to see whether the motor or the load binds.',
      'Clear the fan cover and the cooling fins.',
      'Have the supply and the current checked on each phase, against the data plate.',
      'If those are right, have the windings and insulation tested. Never raise the overload setting to keep it running.',
    ],
  },
  {
    id: 'vibration',
    title: 'Bearing noise or vibration',
    kinds: ['motor', 'fan', 'gearbox', 'mixer', 'machineTool', ...PUMPS],
    cues: 'bearing vibrate vibration noise noisy grind rumble shake squeal',
    safety: LOCK_OUT,
    steps: [
      'From outside the guards, find where it is loudest, and whether it changes with speed or load.',
      'With it locked out, check the feet, mounts and guards for looseness.',
      'Look at the lubricant. Too much grease heats a bearing as surely as too little.',
      'Inspect the coupling or belts and their alignment. Clean any build-up off rotating parts.',
      'Rock and turn the shaft. Play or roughness means a new bearing; keep the old one to find the cause.',
    ],
  },
  {
    id: 'belt-tracking',
    title: 'Conveyor belt drifts or slips',
    kinds: ['conveyor'],
    cues: 'belt drift slip track wander squeal side edge tension',
    safety: LOCK_OUT,
    steps: [
      'Find where the belt first leaves its line. The cause is usually just before that point.',
      'Clean the pulleys and rollers, and replace any roller that does not spin freely.',
      'Check that the frame is level, the splice is square and the load lands in the middle.',
      'If it slips, inspect the drive pulley’s lagging, and take up the tension equally on both sides.',
      'Adjust one roller a little, refit the guards, and watch several full turns before adjusting again.',
    ],
  },
  {
    id: 'air-pressure',
    title: 'Compressor is hot or low on pressure',
    kinds: ['compressor'],
    cues: 'pressure hot overheat trip temperature load build low',
    safety:
      'Lock it out and vent it fully before loosening anything. Its oil can scald.',
    steps: [
      'Read the controller’s message, and compare the pressure at the receiver with that at the machine.',
      'If only the far end is low, look for leaks, a stuck-open drain or a blocked line filter.',
      'With it stopped and vented, check the oil level and the intake filter.',
      'Clean the cooler, and make sure that hot air can leave the room.',
      'If it runs but never loads, have the inlet valve and its solenoid checked. Never adjust the safety valve.',
    ],
  },
  {
    id: 'hydraulics',
    title: 'Hydraulics are slow, weak or leaking',
    kinds: ['cylinder', 'hose', 'forklift'],
    cues: 'hydraulic cylinder hose weak creep drift slow leak',
    safety:
      'Lower or prop the load and release the pressure. Never feel for a leak: oil can pierce skin, which is an emergency.',
    steps: [
      'Check the oil level. Foam means air in it, and a milky look means water.',
      'Inspect hoses and fittings for wet patches, bulges and chafing. Replace a damaged hose; do not patch it.',
      'Look at the filter’s indicator, and clean the cooler.',
      'If one function is weak, suspect its valve or cylinder seals. If all are, suspect the pump or relief valve.',
      'Have the pressure measured at the test points, and compare it with the manual.',
    ],
  },
  {
    id: 'gearbox',
    title: 'Gearbox is hot or losing oil',
    kinds: ['gearbox', 'finalDrive', 'differential', 'transmission', 'mixer'],
    cues: 'gearbox oil leak hot overheat whine',
    safety: 'Lock it out and let it cool before you open a plug.',
    steps: [
      'Check the level at rest. Both too much and too little oil make it hot.',
      'Clean the breather. A blocked one pushes oil past the seals.',
      'Wipe it down and find which seal or joint is wet. Check that shaft for play.',
      'Draw a little oil. Metal flakes, water or a burnt smell call for an inspection inside.',
      'Refill with the oil named on its plate, and check the alignment and the load.',
    ],
  },
  {
    id: 'packing-jam',
    title: 'Packing machine jams or misfeeds',
    kinds: ['filler', 'labeller', 'wrapper'],
    cues: 'jam misfeed skew crooked sensor miss underfill stop',
    safety:
      'Lock it out and release its air before reaching in. Never bypass an interlock.',
    steps: [
      'See whether it fails at the same station each time, and whether it began with a changeover or a new batch.',
      'Remove debris, and clean glue or product off the guides and rollers.',
      'Wipe the sensors and reflectors, and check that each one switches.',
      'Compare the guides, change parts and recipe with the set-up sheet.',
      'Refit the guards and run it slowly, watching for worn belts, nozzles or suction cups.',
    ],
  },
  {
    id: 'lockout',
    title: 'Lock out before work',
    kinds: [],
    cues: 'lockout lock isolate isolation loto tagout safely',
    safety: 'Your site’s own procedure and permits come first.',
    steps: [
      'Tell the operators, and list every source of energy: electric, air, hydraulic, steam, springs and gravity.',
      'Stop the machine normally, then isolate each source.',
      'Put your own lock and tag on each isolator, and keep the key.',
      'Release or block stored energy: vent, drain, lower and prop.',
      'Try to start it, and have circuits proved dead, before you begin.',
    ],
  },
];
