import type { KindNotes } from './kind';

export const clinicalMachines: Record<string, KindNotes> = {
  infusion: {
    names: 'infusion pump, syringe pump, syringe driver, volumetric pump',
    called: 'iv pump, iv, alaris, infusomat',
    signs: 'occlusion, air in line, bolus, giving set, medication, dose',
  },
  ventilator: {
    names: 'ventilator, respirator, anaesthesia, anesthesia',
    called: 'breathing machine, life support, bipap, cpap',
    signs: 'vent, tidal volume, peep, breaths, oxygen, intubated',
  },
  monitor: {
    names: 'patient monitor, vital signs, ecg',
    called: 'obs machine, heart monitor, cardiac monitor, bedside monitor, ekg',
    signs: 'spo 2, sats, nibp, blood pressure, cuff, vitals, heart rate, trace',
  },
  defibrillator: {
    names: 'defibrillator',
    called: 'crash cart, crash trolley, lifepak, zoll',
    signs: 'paddles, self test, joules',
  },
  dialysis: { names: 'dialysis', signs: 'dialysate, dialyser', has: 'pump' },
  incubator: { names: 'infant incubator, infant warmer', called: 'isolette' },
  steriliser: {
    names: 'autoclave, steriliser',
    signs: 'sterilise, sterilize, bowie dick, wet packs, instruments, cycle',
    has: 'pump, vacuum, printer',
  },
  bed: {
    names: 'bed, stretcher, gurney',
    signs: 'mattress, side rail, headboard, castor',
    has: 'brake, handrail, remote, lift, tilt, wheel',
  },
  imaging: {
    names: 'xray, radiography, fluoroscopy',
    called: 'c arm',
    signs: 'collimator, exposure, detector, bucky, radiograph, imaging',
    has: 'generator',
  },
};
