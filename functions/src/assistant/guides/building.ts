import type { Guide } from './guide';

export const buildingGuides: Guide[] = [
  {
    id: 'aircon',
    title: 'Air conditioning does not cool',
    kinds: ['aircon', 'chiller'],
    cues: 'cool warm hot cold ice drip leak blow filter',
    safety:
      'Isolate it before opening a panel. Refrigerant work needs a certified technician.',
    steps: [
      'Check the controller’s mode, timer and set temperature, and note any code.',
      'Clean or replace the filters, and open any closed vents.',
      'Make sure that the outdoor fan turns and its coil is clear.',
      'If the coil is iced, run the fan alone until it thaws. If water drips indoors, clear the drain.',
      'Ice that returns, or oily pipe joints, suggest a refrigerant leak. Switch it off and call a technician.',
    ],
  },
  {
    id: 'boiler',
    title: 'Boiler locks out or gives no heat',
    kinds: ['boiler'],
    cues: 'lockout lock heat ignite fire light cold pressure reset',
    safety:
      'If you smell gas or feel unwell, leave and raise the alarm. Burner work is for a licensed person.',
    steps: [
      'Write down the fault code before you reset anything.',
      'Check that it has power and fuel, and that the timer and thermostat call for heat.',
      'Compare the water level or pressure with the marked range. Never add water to a hot boiler that has run dry.',
      'Check that the pump runs, and that the flue, air inlet and condensate pipe are clear.',
      'Reset it once. If it locks out again, leave it off and call a licensed technician.',
    ],
  },
  {
    id: 'breaker',
    title: 'Breaker keeps tripping',
    kinds: ['switchgear'],
    cues: 'breaker trip fuse rcd socket power',
    safety:
      'Remove no covers. If there is heat, scorching or water, keep clear and call an electrician.',
    steps: [
      'Note which breaker tripped, and what had just been switched on.',
      'Switch off and unplug everything on that circuit.',
      'Reset it once. If it trips with nothing connected, leave it off for an electrician.',
      'Reconnect things one at a time. Take whichever trips it out of use.',
      'If it trips only with everything on, spread the load. Never fit a larger breaker or fuse.',
    ],
  },
  {
    id: 'lighting',
    title: 'Light is out or flickers',
    kinds: ['lights'],
    cues: 'light flicker bulb dark dim tube',
    safety: 'Isolate the circuit, let the lamp cool and use proper steps.',
    steps: [
      'See whether one fitting is out or several. Several point to the breaker, switch or timer.',
      'Check any motion or daylight sensor.',
      'Try a lamp of the same type that is known to work.',
      'If it still fails, or the holder is discoloured, have an electrician check the driver and wiring.',
    ],
  },
  {
    id: 'drain',
    title: 'Toilet or drain is blocked or running',
    kinds: ['toilet', 'sink', 'dishwasher'],
    cues: 'block unblock clog unclog drain flush overflow run',
    safety:
      'Wear gloves and eye protection, sign the wet floor, and never mix drain chemicals.',
    steps: [
      'If water is rising, close the supply valve and do not flush again.',
      'Try the fixtures nearby. If several are slow, the main drain is blocked and needs a plumber.',
      'For one fixture, clear the strainer or trap, then use a plunger or an auger.',
      'If a cistern keeps running, free the float and inspect the flush valve’s seal.',
      'Open the supply, run it twice and check the joints for drips.',
    ],
  },
  {
    id: 'door',
    title: 'Powered door will not open or close',
    kinds: ['door'],
    cues: 'open close stuck reverse jam slow',
    safety: 'Keep people out from under it. Never touch its springs or cables.',
    steps: [
      'If it hangs crooked or a cable is slack, stop: fence it off and call a door specialist.',
      'Check the power, the stop button and any lock or bolt.',
      'Clear the tracks, and wipe the safety beams.',
      'Make sure that the manual release is fully back in its running position.',
      'Run it once while watching. If it binds or reverses, take it out of use. Never bypass a safety edge.',
    ],
  },
  {
    id: 'elevator',
    title: 'Elevator is out of service',
    kinds: ['elevator'],
    cues: 'door stuck stop close level move slow reset',
    safety:
      'Never force the doors or enter the shaft. Only trained people release passengers.',
    steps: [
      'Find out whether anyone is inside. If so, call the emergency line and keep talking to them.',
      'Note the floor, what the display shows and what the doors are doing.',
      'From the landing, clear anything in the door sill or in front of the door sensor.',
      'Check whether a fire alarm, power cut or key switch has parked it.',
      'Put a sign on every landing, and give the elevator contractor what you noted.',
    ],
  },
  {
    id: 'generator',
    title: 'Standby generator check',
    kinds: ['generator'],
    cues: 'check test start crank weekly monthly routine run',
    safety:
      'It can start by itself: switch it to Off before touching it. Its exhaust must go outdoors.',
    steps: [
      'Read the controller for alarms, and check that the emergency stop is released.',
      'With it cold, check the fuel, oil and coolant, and look underneath for leaks.',
      'Check the battery terminals and charger. Most failures to start are the battery.',
      'Clear the louvres, then run it as your site’s procedure says, and record the gauges.',
      'Return the switch to Auto, and record the hours.',
    ],
  },
];
