export const departments = [
  'Utilities',
  'Processing',
  'Packing',
  'Facilities',
  'Fleet',
  'Workshop',
] as const;

/** Each place, and the place that it is in. */
export const locations = [
  ['Main building', null],
  ['Boiler room', 'Main building'],
  ['Process hall', 'Main building'],
  ['Packing hall', 'Main building'],
  ['Line 1', 'Packing hall'],
  ['Line 2', 'Packing hall'],
  ['Roof', 'Main building'],
  ['Laboratory', 'Main building'],
  ['Warehouse', null],
  ['Cold store', 'Warehouse'],
  ['Loading dock', 'Warehouse'],
  ['Bench 2', 'Warehouse'],
  ['Yard', null],
] as const;

const rows = [
  ['P-101', 'Boiler feed pump', 'Pump', 'Utilities', 'Boiler room', 220],
  ['B-01', 'Steam boiler', 'Boiler', 'Utilities', 'Boiler room', 480],
  ['AC-02', 'Air compressor', 'Compressor', 'Utilities', 'Boiler room', 260],
  ['CH-01', 'Glycol chiller', 'Refrigeration', 'Utilities', 'Roof', 380],
  ['GEN-1', 'Standby generator', 'Electrical', 'Utilities', 'Yard', 20],
  ['P-204', 'CIP pump', 'Pump', 'Processing', 'Process hall', 150],
  ['PA-10', 'Pasteuriser', 'Heat exchanger', 'Processing', 'Process hall', 520],
  ['HM-11', 'Homogeniser', 'Process', 'Processing', 'Process hall', 410],
  ['MX-12', 'Yogurt mixer', 'Process', 'Processing', 'Process hall', 180],
  ['SC-05', 'Bench scale', 'Instrument', 'Processing', 'Laboratory', 10],
  ['FL-01', 'Bottle filler', 'Packaging', 'Packing', 'Line 1', 450],
  ['LB-03', 'Labeller', 'Packaging', 'Packing', 'Line 1', 240],
  ['CV-07', 'Case conveyor', 'Conveyor', 'Packing', 'Line 2', 300],
  ['WR-04', 'Shrink wrapper', 'Packaging', 'Packing', 'Line 2', 210],
  ['M-220', 'Drive motor', 'Motor', 'Workshop', 'Bench 2', 0],
  ['AHU-3', 'Air handler', 'HVAC', 'Facilities', 'Roof', 60],
  ['CR-02', 'Cold room unit', 'Refrigeration', 'Facilities', 'Cold store', 340],
  ['DD-02', 'Dock door', 'Building', 'Facilities', 'Loading dock', 45],
  ['FK-2', 'Forklift', 'Vehicle', 'Fleet', 'Loading dock', 70],
  ['VAN-4', 'Refrigerated van', 'Vehicle', 'Fleet', 'Yard', 90],
] as const;

export const equipment = rows.map(
  ([tag, name, category, department, location, dollarsPerHour]) => ({
    tag,
    name,
    category,
    department,
    location,
    downtimeCostPerHour: dollarsPerHour * 100,
  }),
);

/** Everything is registered this many days before today, so that a year of history fits after it. */
export const REGISTERED_ON = -800;
