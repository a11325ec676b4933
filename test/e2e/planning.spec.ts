import { longDay, plainDay } from '@i18n/planningWords';
import { addDays, dayOf, instantAt, timeOfDay } from '@models/core/time';
import { runPlan } from '@models/planning/runPlan';
import { carried, centreOf, drag, pickUp, pressAt } from '../browser/dragging';
import { emulatedPlant } from '../kit/emulatedPlant';
import { button, choice, dialog, expect, field, test, text } from './fixtures';

const ZONES = Array.from(
  { length: 27 },
  (_, index) => `Etc/GMT${index < 14 ? '' : '+'}${index - 14}`,
);

/**
 * A company where it is neither close to midnight nor the weekday that would put the wanted day in
 * another week, and a zone for its devices in which the date is a different one.
 */
async function companyWhereItIsNot(weekday) {
  const now = Date.now();
  const timeZone = ZONES.find(
    zone =>
      plainDay(dayOf(now, zone), 'dddd') !== weekday &&
      timeOfDay(now, zone) < '23:00',
  );
  const today = dayOf(now, timeZone);
  const plant = await emulatedPlant({ timeZone });
  const day = offset => addDays(today, offset);
  const at = (offset, time) => instantAt(day(offset), time, timeZone);
  return {
    plant,
    day,
    at,
    device: {
      path: '/schedule',
      timezoneId: ZONES.find(zone => dayOf(now, zone) !== today),
    },
    order: (status, title, fields = {}) =>
      plant.order(status, { title, deadline: at(9, '17:00'), ...fields }),
    onServer: orderId => expect.poll(() => plant.read('orders', orderId)),
  };
}

const cell = (page, person, day) =>
  page.getByRole('group', { name: `${person.name}, ${longDay(day)}` });
const tray = page => page.getByRole('group', { name: 'Unscheduled' });
const toast = page => page.getByRole('status');

async function expectCardUnder(page, pointer) {
  await expect
    .poll(async () => {
      const { x, y } = await centreOf(carried(page));
      return Math.hypot(x - pointer.x, y - pointer.y);
    })
    .toBeLessThan(16);
}

const expectTold = (plant, person, orderId) =>
  expect
    .poll(() => plant.all('notifications'))
    .toContainEqual(
      expect.objectContaining({
        orderId,
        userId: person.id,
        text: '#1 was assigned to you',
        read: false,
      }),
    );

test('check 5: a mouse drags an order to another technician tomorrow, who is notified', async ({
  open,
}) => {
  const { plant, day, at, device, order, onServer } =
    await companyWhereItIsNot('Sunday');
  const orderId = await order('scheduled', 'Seal', {
    scheduledStart: at(0, '13:30'),
  });
  const [page, ana] = await Promise.all(
    [plant.planner, plant.t2].map(person =>
      open(person, { ...device, size: 'desk' }),
    ),
  );

  const hand = await pickUp(
    page,
    button(cell(page, plant.t1, day(0)), /Seal/),
    'mouse',
  );
  const target = cell(page, plant.t2, day(1));
  await expectCardUnder(page, await hand.to(target));
  await expect(target.getByTestId('target')).toBeVisible();
  await hand.letGo();

  await expect(toast(page)).toContainText(
    '#1 moved to Ana Mendes, tomorrow, 13:30',
  );
  const moved = { assigneeId: plant.t2.id, scheduledStart: at(1, '13:30') };
  await onServer(orderId).toMatchObject(moved);
  await expectTold(plant, plant.t2, orderId);

  await drag(page, button(target, /Seal/), tray(page), 'mouse');
  await expect(toast(page)).toContainText('#1 is back in the tray');
  await button(page, 'Undo').click();
  await onServer(orderId).toMatchObject({ ...moved, version: 4 });

  await expect(cell(ana, plant.t2, day(1))).toContainText('Seal');
  await expect(cell(ana, plant.t1, day(1)).or(tray(ana))).toHaveCount(0);
  await button(ana, /Seal/).click();
  await expect(ana).toHaveURL(`/orders/${orderId}`);
});

test('check 5: a finger drags an order to another technician tomorrow, on a board that scrolls', async ({
  open,
}) => {
  const { plant, day, at, device, order, onServer } =
    await companyWhereItIsNot('Sunday');
  const crew = await Promise.all(
    [...'ABCDEFGHIJKL'].map(letter =>
      plant.hire(`Zoe ${letter}`, 'technician'),
    ),
  );
  const orderId = await order('scheduled', 'Seal', {
    scheduledStart: at(0, '13:30'),
  });
  const waitingId = await order('pending', 'Belt');
  const page = await open(plant.planner, device);
  const rows = page.getByTestId('rows');

  let hand = await pickUp(
    page,
    button(cell(page, plant.t1, day(0)), /Seal/),
    'touch',
  );
  await hand.to(choice(page, longDay(day(1))));
  const target = cell(page, plant.t2, day(1));
  await expectCardUnder(page, await hand.to(target));
  await hand.letGo();

  await onServer(orderId).toMatchObject({
    assigneeId: plant.t2.id,
    scheduledStart: at(1, '13:30'),
  });
  await expectTold(plant, plant.t2, orderId);

  await expect(carried(page)).toBeHidden();
  const onCard = await centreOf(button(target, /Seal/));
  hand = await pressAt(page, onCard, 'touch');
  await hand.to({ x: onCard.x, y: onCard.y - 200 });
  await hand.letGo();
  await expect(target).not.toBeInViewport();

  await button(page, /^Unscheduled/).click();
  hand = await pickUp(page, button(tray(page), /Belt/), 'touch');
  await expect(button(tray(page), /Belt/)).not.toBeInViewport();
  const { y, height } = await rows.boundingBox();
  await hand.to({ x: 200, y: y + height - 6 });
  const last = cell(page, crew.at(-1), day(1));
  await expect(last).toBeInViewport({ ratio: 0.9 });
  await hand.to(last);
  await hand.letGo();
  await onServer(waitingId).toMatchObject({
    assigneeId: crew.at(-1).id,
    scheduledStart: at(1, '08:00'),
  });
});

test('a drop meets the conflict with a change made during the drag, and is finished from the keyboard', async ({
  open,
}) => {
  const { plant, day, device, order, onServer } =
    await companyWhereItIsNot('Sunday');
  const orderId = await order('scheduled', 'Seal');
  const page = await open(plant.planner, { ...device, size: 'desk' });

  const hand = await pickUp(page, button(page, /Seal/), 'mouse');
  await hand.to(cell(page, plant.t2, day(1)));
  await plant.t1.does('order.start', { orderId });
  await expect(button(page, /Seal · In progress/)).toBeVisible();
  await hand.letGo();

  await expect(dialog(page)).toContainText(
    /Order changed by someone else.*Ravi Kumar.*Started/,
  );
  expect(await plant.read('orders', orderId)).toMatchObject({
    assigneeId: plant.t1.id,
    version: 2,
  });

  await button(page, 'Review mine').press('Enter');
  await button(page, 'Move').press('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'Choose a reason, or type one',
  );
  await field(page, 'Details').fill('Called away');
  await button(page, 'Move').press('Enter');
  await onServer(orderId).toMatchObject({
    assigneeId: plant.t2.id,
    status: 'paused',
    reason: 'Called away',
  });

  await expect(carried(page)).toBeHidden();
  await button(cell(page, plant.t2, day(1)), /Seal · Paused/).press('Enter');
  await expect(dialog(page)).toContainText('Move #1');
});

test('drops follow the company’s day, and ask only when a day is already over 8 hours', async ({
  open,
}) => {
  const { plant, day, at, device, order, onServer } =
    await companyWhereItIsNot('Monday');
  await order('scheduled', 'Overhaul', {
    assigneeId: plant.t2.id,
    scheduledStart: at(1, '07:00'),
    estimatedHours: 8,
  });
  const beltId = await order('pending', 'Belt', { estimatedHours: 2 });
  const lampId = await order('pending', 'Lamp', { deadline: at(0, '23:59') });
  const page = await open(plant.planner, { ...device, size: 'desk' });
  const drop = (title, offset) =>
    drag(page, button(page, title), cell(page, plant.t2, day(offset)), 'mouse');

  await drop(/Belt/, -1);
  await expect(toast(page)).toContainText('That day has passed');
  await expect(button(tray(page), /Belt/)).toBeVisible();
  await drop(/Belt/, 0);
  await button(page, 'Undo').click();
  await onServer(beltId).toMatchObject({ status: 'pending', version: 3 });

  if (plainDay(day(0), 'dddd') === 'Sunday')
    await button(page, 'Next week').click();
  const tomorrow = cell(page, plant.t2, day(1));
  await drop(/Belt/, 1);
  await expect(tomorrow).toContainText('10/8 h');

  await drop(/Lamp/, 1);
  await expect(dialog(page)).toContainText(
    'Ana Mendes is already over 8 hours',
  );
  await button(page, 'Cancel').click();
  await expect(carried(page)).toBeHidden();
  await expect(tomorrow).toContainText('10/8 h');

  await drop(/Lamp/, 1);
  await button(page, 'Schedule anyway').click();
  await expect(toast(page)).toContainText('That is after its deadline');
  await expect(tomorrow).toContainText('11/8 h');
  await expect
    .poll(() => plant.all('notifications'))
    .toContainEqual(
      expect.objectContaining({ orderId: lampId, userId: plant.t2.id }),
    );
});

test('one form makes a plan for each asset, which shows on the board, makes its order and skips what it missed', async ({
  open,
}) => {
  const { plant, day, device } = await companyWhereItIsNot('Sunday');
  const { departmentId, locationId } = plant;
  await plant.admin.does('asset.create', {
    assetId: plant.id('P-8'),
    departmentId,
    locationId,
    tag: 'P-8',
    name: 'Spare pump',
  });
  const page = await open(plant.planner, {
    ...device,
    size: 'desk',
    path: '/plans/new',
  });

  await field(page, 'Title').fill('Check the seals');
  await button(page, /^Assets: /).click();
  await button(page, 'Choose all 2').click();
  await button(page, 'Done').click();
  await field(page, 'Next due').fill(day(-13));
  for (const [typed, complaint] of [
    ['', 'This is required'],
    ['0', 'Use 1 or more'],
    ['1.5', 'Enter a whole number'],
    ['-1', 'Use 1 or more'],
  ]) {
    await field(page, 'Repeat every').fill(typed);
    await button(page, 'Create 2 plans').click();
    await expect(page.getByRole('alert')).toHaveText(complaint);
  }
  await choice(page, '7 days').click();
  await button(page, 'Create 2 plans').click();

  await expect.poll(() => plant.all('plans')).toHaveLength(2);
  const [planId] = (await plant.read('assets', plant.assetId)).planIds;
  await plant.decide(draft => runPlan(draft, planId, Date.now()));
  await button(page, /P-7/).click();
  await expect(text(page, 'Behind by 1 order')).toBeVisible();
  await expect(button(page, /Pending.*Check the seals/)).toBeVisible();
  await button(page, 'Skip missed').click();
  await button(dialog(page), 'Skip missed').click();
  await expect(text(page, 'Skipped 1 missed order')).toBeVisible();
  await button(page, 'Turn off').click();
  await expect
    .poll(() => plant.read('plans', planId))
    .toMatchObject({ active: false, nextDue: day(1) });

  await page.getByRole('link', { name: 'Schedule' }).click();
  const coming = cell(page, { name: 'Coming from plans' }, day(1));
  await expect(coming.getByRole('button')).toHaveText([/P-8/]);
});
