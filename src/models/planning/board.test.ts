import fc from 'fast-check';
import { ZONE } from '../../../test/kit/plant';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { addDays, DAY, dayOf, instantAt, timeOfDay } from '../core/time';
import {
  daysFrom,
  hoursOf,
  isOverloaded,
  loadOf,
  mondayOf,
  startOn,
  trayOf,
  weekByPerson,
} from './board';
import { meaningOf } from './dragging';
import { personLanes } from './lanes';

const onFirstOfJune = { today: '2027-06-01', timeZone: ZONE };

test('a drop asks for confirmation only when the day is already over 8 hours', async () => {
  const plant = await memoryPlant();
  const slot = { assigneeId: plant.t2.id, scheduledStart: june(2, '08:00') };
  await plant.order('scheduled', { ...slot, estimatedHours: 8 });
  const asked = [];
  for (const estimatedHours of [2, 1]) {
    const orderId = await plant.order('pending', { estimatedHours });
    const order = await plant.read('orders', orderId);
    asked.push(
      isOverloaded(
        loadOf(
          plant.all('orders'),
          { ...slot, day: '2027-06-02' },
          order,
          ZONE,
        ),
      ),
    );
    await plant.planner.does('order.schedule', { orderId, ...slot });
  }
  expect(asked).toEqual([false, true]);
});

test('a day’s load counts closed work, but not cancelled work, other days or the dragged order', async () => {
  const plant = await memoryPlant();
  await plant.order('closed', { estimatedHours: 1 });
  await plant.order('scheduled', {
    estimatedHours: 2,
    scheduledStart: june(1, '23:59'),
  });
  await plant.order('scheduled', {
    estimatedHours: 4,
    scheduledStart: june(2),
  });
  await plant.order('cancelled', { estimatedHours: 8 });
  const dragged = await plant.read(
    'orders',
    await plant.order('scheduled', { estimatedHours: 16 }),
  );
  expect(
    loadOf(
      plant.all('orders'),
      { assigneeId: plant.t1.id, day: '2027-06-01' },
      dragged,
      ZONE,
    ),
  ).toBe(3);
});

test('fractions that add up to 8 hours are not over 8', () => {
  expect(isOverloaded(hoursOf(Array(40).fill({ estimatedHours: 0.2 })))).toBe(
    false,
  );
});

test('at 22:30 local, the board and the server both take today and refuse yesterday', async () => {
  const plant = await memoryPlant();
  const orderId = await plant.order('pending');
  const order = await plant.read('orders', orderId);
  plant.setClock(june(1, '22:30'));
  const assigneeId = plant.t2.id;
  const dropOn = async day => [
    meaningOf(
      order,
      { kind: 'shift', assigneeId, day },
      { today: dayOf(plant.now(), ZONE), timeZone: ZONE },
    ).kind,
    await plant.planner.tries('order.schedule', {
      orderId,
      assigneeId,
      scheduledStart: startOn(order, day, ZONE),
    }),
  ];
  expect(await dropOn('2027-05-31')).toEqual(['pastDay', 'orders.pastDay']);
  expect(await dropOn('2027-06-01')).toEqual(['book', 'applied']);
  expect(await plant.read('orders', orderId)).toMatchObject({
    scheduledStart: june(1, '08:00'),
  });
});

test.each([
  ['pending', 'stay', 'askWho'],
  ['scheduled', 'unschedule', 'book'],
  ['inProgress', 'started', 'book'],
  ['paused', 'started', 'book'],
])(
  'a %s order dropped on the tray means %s, and on a bare date %s',
  async (status, onTray, onDate) => {
    const plant = await memoryPlant();
    const order = await plant.read('orders', await plant.order(status));
    expect(meaningOf(order, { kind: 'tray' }, onFirstOfJune).kind).toBe(onTray);
    expect(
      meaningOf(order, { kind: 'day', day: '2027-06-03' }, onFirstOfJune).kind,
    ).toBe(onDate);
  },
);

test('a drop keeps the time of day across a change of the clocks', () => {
  const scheduledStart = instantAt('2027-11-06', '13:30', ZONE);
  expect(timeOfDay(startOn({ scheduledStart }, '2027-11-08', ZONE), ZONE)).toBe(
    '13:30',
  );
});

test('every order of the week is in the column of its local day, and no other is on the board', () =>
  fc.assert(
    fc.property(
      fc.constantFrom(
        ZONE,
        'Pacific/Kiritimati',
        'Asia/Kathmandu',
        'America/Santiago',
      ),
      fc.constantFrom('2027-03-14', '2027-09-05', '2027-11-07', '2027-12-31'),
      fc.array(fc.integer({ min: -2 * DAY, max: 9 * DAY }), { minLength: 10 }),
      (zone, around, offsets) => {
        const monday = mondayOf(around);
        const starts = offsets
          .map(offset => Date.parse(monday) + offset)
          .sort((a, b) => a - b);
        const orders = starts
          .map(scheduledStart => ({ assigneeId: 'one', scheduledStart }))
          .reverse();
        const week = weekByPerson(orders, monday, zone).get('one') ?? [];
        expect(week.length).toBeLessThanOrEqual(7);
        daysFrom(monday).forEach((day, index) =>
          expect(week[index]?.map(order => order.scheduledStart) ?? []).toEqual(
            starts.filter(at => dayOf(at, zone) === day),
          ),
        );
      },
    ),
    { seed: 5, numRuns: 60 },
  ));

test('a week runs from Monday to Sunday', () => {
  expect(
    [-1, 0, 6, 7].map(offset => mondayOf(addDays('2027-05-31', offset))),
  ).toEqual(['2027-05-24', '2027-05-31', '2027-05-31', '2027-06-07']);
});

test('planners get a row only with work or with nobody else, and a leaver’s work stays in sight', () => {
  const [ravi, lena, omar] = ['Ravi', 'Lena', 'Omar'].map(name => ({
    id: name,
    name,
    plans: name !== 'Ravi',
  }));
  const rows = (people, busy) =>
    personLanes(
      people,
      new Map(busy.map(name => [name, [[{ assigneeName: name }]]])),
      [],
    ).map(lane => lane.person.name);
  expect(rows([ravi, lena, omar], ['Omar', 'Gone'])).toEqual([
    'Ravi',
    'Omar',
    'Gone',
  ]);
  expect(rows([lena, omar], [])).toEqual(['Lena', 'Omar']);
});

test('the tray holds pending orders, by priority and then by deadline', () => {
  const orders = [
    { number: 1, status: 'pending', priority: 'low', deadline: 1 },
    { number: 2, status: 'pending', priority: 'high', deadline: 3 },
    { number: 3, status: 'scheduled', priority: 'critical', deadline: 1 },
    { number: 4, status: 'pending', priority: 'high', deadline: 2 },
  ];
  expect(trayOf(orders).map(order => order.number)).toEqual([4, 2, 1]);
});
