import { allows } from '@models/changes/decide';
import { DAY } from '@models/core/time';
import { newId } from '@services/device/ids';
import { tableOf } from '@store/records';
import { selectMember, selectView } from '@store/view';

/** Places, assets and stock for the devices to fight over. */
export async function furnish(plant, assetCount) {
  const { admin, id, departmentId, locationId } = plant;
  for (const name of ['North', 'South']) {
    await admin.does('department.create', { departmentId: id(name), name });
    await admin.does('location.create', { locationId: id(name), name });
    await admin.does('stock.create', {
      itemId: id(name),
      sku: name,
      name,
      unit: 'pcs',
      minLevel: 2000,
      unitCost: 1000,
      onHand: 5000,
    });
  }
  for (let number = 1; number < assetCount; number++) {
    await admin.does('asset.create', {
      assetId: id(`A${number}`),
      tag: `A${number}`,
      name: 'Pump',
      departmentId,
      locationId,
    });
  }
}

// Each command: its weight, the collection that it acts on, and its input. `mark` is text that only this change has.
const onOrder = (weight, more = () => ({})) => [
  weight,
  'orders',
  (order, world) => ({
    orderId: order.id,
    reason: world.mark,
    ...more(order, world),
  }),
];
const onAsset = (weight, more) => [
  weight,
  'assets',
  (asset, world) => ({
    assetId: asset.id,
    seenSeq: asset.logSeq,
    ...more(asset, world),
  }),
];
const slot = ({ roll, technicians, now }) => ({
  assigneeId: roll.oneOf(technicians),
  scheduledStart: now + roll.between(3, 9) * DAY,
});

const moves = {
  'request.create': [
    5,
    'cards',
    ({ id }, { mark }) => ({
      requestId: newId(),
      assetId: id,
      title: mark,
      priority: 'high',
    }),
  ],
  'request.approve': [
    24,
    'requests',
    ({ id }, world) => ({
      requestId: id,
      orderId: newId(),
      steps: ['Check'],
      ...slot(world),
    }),
  ],
  'order.schedule': onOrder(3, (_, world) => slot(world)),
  'order.unschedule': onOrder(1),
  'order.start': onOrder(8),
  'order.pause': onOrder(4),
  'order.resume': onOrder(6),
  'order.tick': onOrder(10, (_, { roll }) => ({
    stepId: 'step-1',
    done: roll.chance(0.9),
  })),
  'order.close': onOrder(12, (_, { mark }) => ({
    notes: mark,
    runningAgain: true,
  })),
  'order.cancel': onOrder(2),
  'order.edit': onOrder(2, (_, { mark }) => ({ description: mark })),
  'order.deadline': onOrder(3, (_, { roll, now }) => ({
    deadline: now + roll.between(1, DAY),
  })),
  'order.comment': onOrder(3, (_, { mark }) => ({ text: mark })),
  'asset.transfer': onAsset(5, (_, { any, mark }) => ({
    toDeptId: any('departments'),
    note: mark,
  })),
  'asset.move': onAsset(3, (_, { any, mark }) => ({
    toLocationId: any('locations'),
    note: mark,
  })),
  'asset.undoMove': onAsset(2, (_, { mark }) => ({ reason: mark })),
  'downtime.start': onAsset(2, (_, { mark }) => ({
    downtimeId: newId(),
    cause: mark,
  })),
  'downtime.end': onAsset(3, asset => ({ downtimeId: asset.openDowntime?.id })),
  'part.request': onOrder(3, (_, { any, mark }) => ({
    partRequestId: newId(),
    itemId: any('stockItems'),
    qty: 3000,
    note: mark,
  })),
  'part.issue': [
    20,
    'partRequests',
    ({ id }, { roll }) => ({ partRequestId: id, qty: roll.between(1, 3000) }),
  ],
  'part.return': [
    5,
    'partRequests',
    ({ id }, { mark }) => ({ partRequestId: id, qty: 1, note: mark }),
  ],
  'stock.receive': [
    5,
    'stockItems',
    ({ id }, { roll, mark }) => ({
      itemId: id,
      qty: roll.between(1, 900),
      unitCost: 1200,
      note: mark,
    }),
  ],
  'stock.count': [
    4,
    'stockItems',
    ({ id }, { roll, mark }) => ({
      itemId: id,
      counted: roll.between(0, 6000),
      note: mark,
    }),
  ],
};

const weighted = Object.entries(moves).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

/** Something that this device's user could do next, going by what the device shows. */
export function nextMove(device, world) {
  const state = device.store.getState();
  const { actor } = selectMember(state);
  const shown = collection =>
    collection === 'cards'
      ? [...shown('assets'), ...shown('assetCards')]
      : Object.values(tableOf(selectView(state).tables, collection));

  const name = world.roll.oneOf(
    weighted.filter(candidate => allows(actor, candidate)),
  );
  const [, collection, inputFor] = moves[name];
  const subjects = shown(collection).filter(
    record => collection === 'cards' || allows(actor, name, record),
  );
  if (subjects.length === 0) return null;
  const mark = newId();
  return {
    name,
    mark,
    input: inputFor(world.roll.oneOf(subjects), {
      ...world,
      mark,
      any: of => world.roll.oneOf(shown(of)).id,
    }),
  };
}
