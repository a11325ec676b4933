import type { Guide } from './guide';

const PATIENT_FIRST =
  'Clinical staff must first move the patient to other equipment. Never work on a device that is in use.';

export const clinicalGuides: Guide[] = [
  {
    id: 'infusion',
    title: 'Infusion pump keeps alarming',
    kinds: ['infusion'],
    cues: 'alarm occlusion beep air error battery',
    safety: PATIENT_FIRST,
    steps: [
      'Record the exact message. If a patient may have been harmed, quarantine it with its set and settings untouched.',
      'Inspect the case, door and latch for damage or dried fluid.',
      'Clean the sensors in the way that the maker describes.',
      'On the bench, load a new set of the approved type, and try it on mains and on battery.',
      'Send it for a biomedical performance test before it returns to use.',
    ],
  },
  {
    id: 'monitor',
    title: 'Patient monitor shows no reading',
    kinds: ['monitor'],
    cues: 'reading trace signal flicker screen blank cuff lead probe',
    safety:
      'Clinical staff check the patient first, and monitor them another way.',
    steps: [
      'Check the mains lead and battery, and that each module is seated.',
      'If one measurement fails, inspect its cable and plug for cracks or bent pins.',
      'Swap in a probe, lead or cuff that is known to work.',
      'If the fault stays with the monitor, label it and send it for biomedical testing, alarms included.',
    ],
  },
  {
    id: 'self-test',
    title: 'Ventilator or defibrillator fails its self-test',
    kinds: ['ventilator', 'defibrillator'],
    cues: 'test fail alarm error check battery leak',
    safety: PATIENT_FIRST,
    steps: [
      'Make sure that a working replacement is in its place, and label this one out of use.',
      'Record the message and the time. Do not clear its log.',
      'Check the power, battery and any gas supply, and the dates and seating of pads, circuits and filters.',
      'Run the maker’s self-test once more, and record the result.',
      'Whatever the result, only biomedical staff return it to use.',
    ],
  },
  {
    id: 'autoclave',
    title: 'Autoclave fails its cycle',
    kinds: ['steriliser'],
    cues: 'cycle fail wet abort temperature leak error',
    safety:
      'Treat the load as not sterile. Never force the door or open it under pressure.',
    steps: [
      'Keep the cycle record, and note the stage at which it stopped.',
      'Check the water or steam supply, and that the chamber was not overloaded.',
      'When it is cool, clean the drain strainer and inspect the door seal.',
      'Run the leak and steam penetration tests that your procedure requires.',
      'If either fails, keep it out of use and tell whoever is responsible for sterile supplies.',
    ],
  },
  {
    id: 'fridge',
    title: 'Refrigerator is too warm',
    kinds: ['refrigerator'],
    cues: 'warm temperature cold cool alarm ice frost',
    safety:
      'Move the contents to other cold storage. Hold vaccines, medicines or food until the person responsible clears them.',
    steps: [
      'Record the present, highest and lowest temperatures before resetting anything.',
      'Check the plug and breaker, and that the door closes on its seal all round.',
      'Make room around the vents inside, and defrost it if ice has built up.',
      'Unplug it and clean the condenser. Then listen for the fan and compressor.',
      'Use it again only once a separate thermometer shows that it holds its range.',
    ],
  },
];
