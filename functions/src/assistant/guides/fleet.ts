import type { Guide } from './guide';

const VEHICLES = ['van', 'truck', 'ambulance', 'forklift', 'trailer'];

export const fleetGuides: Guide[] = [
  {
    id: 'no-start',
    title: 'Vehicle will not start',
    kinds: [...VEHICLES, 'engine', 'battery', 'starting'],
    cues: 'start crank click battery dead jump',
    safety:
      'Apply the parking brake and select neutral. Never jump a swollen, cracked or frozen battery.',
    steps: [
      'Check the fuel, the isolator, and any seat, clutch or gear interlock.',
      'If it clicks or the lights dim, clean and tighten the battery terminals.',
      'Charge or test the battery. Jump it only in the way that its handbook gives.',
      'If it cranks well but does not fire, look for an immobiliser light and have its codes read.',
      'Once it runs, have the charging checked, or it will fail again.',
    ],
  },
  {
    id: 'engine-hot',
    title: 'Engine overheats',
    kinds: [...VEHICLES, 'engine', 'radiator', 'generator'],
    cues: 'overheat hot coolant temperature steam boil',
    safety:
      'Stop and let it cool. Never open a hot cooling system, and keep clear of the fan.',
    steps: [
      'When it is cold, check the coolant and oil levels.',
      'Look for leaks at the hoses, radiator, water pump and cap.',
      'Clear dirt from the radiator, and inspect the fan and its belt.',
      'Top up with the coolant that the handbook names, then idle it and watch the gauge.',
      'Milky oil, white exhaust or bubbles in the tank suggest a head gasket. Do not drive it.',
    ],
  },
  {
    id: 'oil-change',
    title: 'Change engine oil',
    kinds: [...VEHICLES, 'engine', 'generator'],
    cues: 'oil change drain',
    safety:
      'Work on level ground with the engine off. Never go under a vehicle held only by a jack.',
    steps: [
      'Take the oil grade, quantity, filter and plug torque from the handbook.',
      'With the engine warm but not hot, drain the oil into a pan.',
      'Change the filter. Make sure that the old seal came off, and oil the new one.',
      'Refit the plug with a new washer, fill, run it briefly and look for leaks.',
      'Check the level after it settles, record the reading of the meter, and recycle the old oil.',
    ],
  },
  {
    id: 'tyre',
    title: 'Tyre is flat or wearing unevenly',
    kinds: [...VEHICLES, 'tyre'],
    cues: 'tyre flat puncture tread pull wheel',
    safety:
      'Stop away from traffic, on firm ground. Truck and split-rim wheels are for a tyre fitter.',
    steps: [
      'Look for cuts, bulges and exposed cord. With any of those, do not drive or inflate it.',
      'Check the pressures cold, against the vehicle’s placard.',
      'Find a slow leak with soapy water on the tread, valve and rim.',
      'To change a wheel, chock the others, lift at the marked point, and tighten to the handbook’s torque.',
      'Wear on one edge, or pulling to one side, calls for an alignment and brake check.',
    ],
  },
  {
    id: 'forklift',
    title: 'Forklift will not drive, lift or charge',
    kinds: ['forklift'],
    cues: 'drive lift move charge mast forks check daily',
    safety:
      'Lower the forks and take the key. Never stand under the forks or reach through the mast.',
    steps: [
      'Note any code. Check the emergency disconnect, seat switch, belt and parking brake.',
      'Check the charge or fuel. Many trucks stop lifting when the battery is low.',
      'Inspect the battery plug, the cables and the charger for damage or heat marks.',
      'Check the hydraulic oil, hoses and chains, and that the load is within the plate’s limit.',
      'Try the brakes, steering and horn in a clear space. If any fails, tag it out.',
    ],
  },
];
