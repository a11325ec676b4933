import { instantAt } from '@models/core/time';
import { newId } from '@services/device/ids';
import { memoryDatabase } from './memoryDatabase';
import { foundPlant, ZONE } from './plant';

/** A moment of June 2027 in the plant's zone: `june(3, '14:00')`. */
export const june = (day, time = '00:00') =>
  instantAt(`2027-06-${String(day).padStart(2, '0')}`, time, ZONE);

const steps = {
  pending: [],
  scheduled: [],
  inProgress: ['start'],
  paused: ['start', 'pause'],
  closed: ['start', 'close'],
  cancelled: ['cancel'],
};

/** Gives a plant a person per profile, two technicians, and pump P-7 in ICU, Bay 3. */
export async function staff(plant) {
  const [planner, planner2, t1, t2, requester, storekeeper, manager] =
    await Promise.all([
      plant.hire('Lena Brandt', 'planner'),
      plant.hire('Omar Diaz', 'planner'),
      plant.hire('Ravi Kumar', 'technician', { laborRate: 4000 }),
      plant.hire('Ana Mendes', 'technician', { laborRate: 6000 }),
      plant.hire('Rita Quinn', 'requester'),
      plant.hire('Sam Tate', 'storekeeper'),
      plant.hire('Maya Gold', 'manager'),
    ]);
  const [departmentId, locationId, assetId] = ['ICU', 'Bay 3', 'P-7'].map(
    plant.id,
  );
  await plant.admin.does('department.create', { departmentId, name: 'ICU' });
  await plant.admin.does('location.create', { locationId, name: 'Bay 3' });
  await plant.admin.does('asset.create', {
    assetId,
    departmentId,
    locationId,
    tag: 'P-7',
    name: 'Infusion pump',
    category: 'Pump',
    downtimeCostPerHour: 5000,
  });

  async function request(fields = {}) {
    const requestId = newId();
    await requester.does('request.create', {
      requestId,
      assetId,
      title: 'Seal is leaking',
      priority: 'high',
      ...fields,
    });
    return requestId;
  }

  /** An order in the given state, assigned to t1 unless it is pending. */
  async function order(
    status = 'scheduled',
    { title = 'Seal is leaking', ...approval } = {},
  ) {
    const orderId = newId();
    const slot =
      status === 'pending'
        ? {}
        : { assigneeId: t1.id, scheduledStart: plant.now() };
    await planner.does('request.approve', {
      requestId: await request({ title }),
      orderId,
      ...slot,
      ...approval,
    });
    const worker =
      approval.assigneeId && approval.assigneeId !== t1.id ? planner : t1;
    for (const step of steps[status]) {
      await (step === 'cancel' ? planner : worker).does(`order.${step}`, {
        orderId,
        reason: 'Waiting for parts',
        notes: 'Seal replaced',
      });
    }
    return orderId;
  }

  return {
    ...plant,
    planner,
    planner2,
    t1,
    t2,
    requester,
    storekeeper,
    manager,
    departmentId,
    locationId,
    assetId,
    request,
    order,
  };
}

/** A staffed plant in memory, on 1 June 2027 at 08:00. */
export async function memoryPlant(database = memoryDatabase()) {
  const plant = await foundPlant(database.transact);
  plant.setClock(june(1, '08:00'));
  const eventsOf = orderId =>
    database.all('events').filter(event => event.orderId === orderId);
  return { ...(await staff(plant)), ...database, eventsOf };
}
