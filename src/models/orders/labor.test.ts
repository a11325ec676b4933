import { administration } from '../../../test/kit/administration';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { saveCompany } from '../admin/company';
import { companyOf } from '../changes/command';

let plant, orderId;
beforeEach(async () => {
  plant = await memoryPlant();
  orderId = await plant.order('paused');
});

const order = () => plant.read('orders', orderId);
const enter = (id, start, end) =>
  plant.planner.does('order.labor', {
    orderId,
    labor: [{ id, userId: plant.t1.id, start, end }],
  });

test('hours entered late cost what their own day did', async () => {
  const admin = administration(plant);
  const setOwnRate = laborRate =>
    admin.editUser(plant.admin, plant.t1.id, { laborRate });
  const setCompanyRate = laborRate =>
    admin.as(plant.admin, 'member', scene =>
      saveCompany(
        scene,
        { ...companyOf(scene), laborRate },
        { holdAmounts: true, decimalsOf: () => 2 },
      ),
    );
  await setOwnRate(null);
  await setCompanyRate(4000);
  plant.setClock(june(3, '12:00'));
  await setCompanyRate(600_000);
  await setCompanyRate(6000);
  plant.setClock(june(4, '12:00'));
  await setOwnRate(7000);
  plant.setClock(june(5, '12:00'));
  await setOwnRate(8000);

  for (const day of [2, 3, 4, 5])
    await enter(`day${day}`, june(day, '09:00'), june(day, '10:00'));
  expect((await order()).labor.slice(1).map(({ rate }) => rate)).toEqual([
    4000, 6000, 7000, 8000,
  ]);
});

test.each([
  ['10:00', '12:00', 2],
  ['11:00', '11:30', 2],
  ['09:30', '10:30', 2.5],
])(
  'offline work from 10:00 to 12:00 and an entry from %s to %s make %d hours',
  async (from, to, hours) => {
    const before = (await order()).laborHours;
    const at = time => ({ at: june(2, time) });
    plant.setClock(june(2, '13:00'));
    await enter('byRadio', june(2, from), june(2, to));
    await plant.t1.does('order.resume', { orderId }, at('10:00'));
    await plant.t1.does('order.close', { orderId, notes: 'Done' }, at('12:00'));
    expect((await order()).laborHours - before).toBe(hours);
  },
);

test('a forgotten clock that is corrected at the close counts only as corrected', async () => {
  const before = (await order()).laborHours;
  plant.setClock(june(2, '17:00'));
  await enter('byRadio', june(2, '10:00'), june(2, '11:00'));
  await plant.t1.does('order.resume', { orderId }, { at: june(2, '08:00') });
  const clock = (await order()).labor.find(({ end }) => end === null);
  await plant.t1.does('order.close', {
    orderId,
    notes: 'Done',
    labor: [{ ...clock, end: june(2, '10:00') }],
  });
  expect((await order()).laborHours - before).toBe(3);
});
