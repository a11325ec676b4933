import { asSeen } from '@models/assets/moving';
import { dayOf } from '@models/core/time';
import type { Person } from '../../test/kit/plant';
import { departments, equipment, locations, REGISTERED_ON } from './register';
import type { Story } from './story';

const makers: Record<string, string> = {
  Pump: 'Halden Pumps',
  Boiler: 'Corwin Thermal',
  'Heat exchanger': 'Corwin Thermal',
  Refrigeration: 'Nordkyl',
  HVAC: 'Nordkyl',
  Packaging: 'Bellacqua',
  Conveyor: 'Bellacqua',
  Vehicle: 'Tarn Motors',
};

/** These are in no other story, so they can travel and retire. */
const spares = [
  ['PW-1', 'Pressure washer', 'Cleaning', 'Facilities', 'Loading dock'],
  ['P-090', 'Old transfer pump', 'Pump', 'Processing', 'Process hall'],
] as const;

function addRegister({ at, day, id, plant, people: { admin } }: Story) {
  const everything = [
    ...equipment,
    ...spares.map(([tag, name, category, department, location]) => ({
      tag,
      name,
      category,
      department,
      location,
    })),
  ];
  at(day(REGISTERED_ON, '09:00'), async () => {
    for (const name of departments)
      await admin.does('department.create', { departmentId: id(name), name });
    for (const [name, parent] of locations)
      await admin.does('location.create', {
        locationId: id(name),
        name,
        parentId: parent && id(parent),
      });
    for (const [index, row] of everything.entries()) {
      const { department, location, ...asset } = row;
      const manufacturer = makers[asset.category] ?? 'Ostrava Works';
      const installed = day(REGISTERED_ON - 30 - index * 97, '12:00');
      await admin.does('asset.create', {
        ...asset,
        assetId: id(asset.tag),
        departmentId: id(department),
        locationId: id(location),
        manufacturer,
        serial: `${manufacturer.slice(0, 2).toUpperCase()}-${48213 + index * 1777}`,
        installDate: dayOf(installed, plant.timeZone),
      });
    }
  });
}

function addMoves({ at, day, id, plant, people: { planner, omar } }: Story) {
  const seen = async (tag: string) =>
    asSeen(await plant.read('assets', id(tag)));
  function move(
    when: number,
    by: Person,
    tag: string,
    [department, location]: [string | null, string],
    note = '',
    happened?: number,
  ) {
    at(when, async () => {
      const input = {
        ...(await seen(tag)),
        toLocationId: id(location),
        at: happened,
        note,
      };
      await (department
        ? by.does('asset.transfer', { ...input, toDeptId: id(department) })
        : by.does('asset.move', input));
    });
  }

  const bench: [string, string] = ['Workshop', 'Bench 2'];
  move(
    day(-210, '10:15'),
    omar,
    'M-220',
    ['Packing', 'Line 2'],
    'Stand-in for the conveyor drive',
  );
  move(day(-188, '15:40'), planner, 'M-220', bench, 'Back on the shelf');
  move(day(-70, '07:30'), omar, 'P-101', bench, 'Overhaul before the winter');
  move(
    day(-56, '13:10'),
    planner,
    'P-101',
    ['Utilities', 'Boiler room'],
    'Back from overhaul',
  );
  move(day(-41, '11:00'), omar, 'P-090', bench, 'Casing is cracked');
  at(day(-34, '09:20'), () =>
    planner.does('asset.retire', {
      assetId: id('P-090'),
      reason: 'Beyond repair',
    }),
  );

  move(
    day(-19, '06:45'),
    omar,
    'PW-1',
    ['Packing', 'Line 1'],
    'Deep clean of both lines',
  );
  move(day(-17, '06:50'), omar, 'PW-1', [null, 'Line 2']);
  move(day(-9, '14:05'), planner, 'PW-1', ['Utilities', 'Roof']);
  at(day(-9, '14:30'), async () =>
    planner.does('asset.undoMove', {
      ...(await seen('PW-1')),
      reason: 'Wrong asset',
    }),
  );
  move(
    day(-2, '16:00'),
    planner,
    'PW-1',
    ['Fleet', 'Yard'],
    'Washing the vans',
    day(-2, '08:00'),
  );
}

function addRecentDowntime({ at, day, hoursAgo, id, people }: Story) {
  const { planner, technician, ana } = people;
  const jam = { assetId: id('LB-03'), downtimeId: id('downtime jam') };
  at(day(-3, '08:35'), () =>
    ana.does('downtime.start', {
      ...jam,
      orderId: id('order jam'),
      cause: 'Jam',
    }),
  );
  at(day(-3, '13:00'), () => ana.does('downtime.end', jam));
  at(day(-2, '08:20'), () =>
    planner.does('downtime.correct', {
      ...jam,
      end: day(-3, '10:15'),
      reason: 'The line log shows it running from 10:15',
    }),
  );

  at(hoursAgo(2.35), () =>
    technician.does('downtime.start', {
      assetId: id('P-101'),
      downtimeId: id('downtime seal'),
      orderId: id('order seal'),
      cause: 'Leak',
      start: hoursAgo(2.75),
    }),
  );
}

export function addAssets(story: Story) {
  addRegister(story);
  addMoves(story);
  addRecentDowntime(story);
}
