import { DAY, HOUR } from '@models/core/time';

/** Gives a plant a record in each state, and gives an input that its admin can apply for each command. */
export async function everyCommand(plant) {
  const { admin, planner, t1, t2, id, assetId, departmentId, locationId } =
    plant;
  const now = plant.now();
  const [reason, text, name] = ['A reason', 'Some words', 'A name'];
  const make = (command, input) => admin.does(command, input).then(() => input);
  const order = async (status, approval) => ({
    orderId: await plant.order(status, approval),
  });

  const ward = await make('department.create', {
    departmentId: id('ward'),
    name: 'Ward',
  });
  const bay = await make('location.create', {
    locationId: id('bay'),
    name: 'Bay',
  });
  const asset = tag => ({
    assetId: id(tag),
    tag,
    name,
    departmentId,
    locationId,
  });
  const [moved, retired, down] = await Promise.all(
    ['moved', 'retired', 'down'].map(tag => make('asset.create', asset(tag))),
  );
  const move = {
    seenSeq: 1,
    toDeptId: ward.departmentId,
    toLocationId: bay.locationId,
  };
  await make('asset.transfer', { ...moved, ...move });
  await make('asset.retire', { ...retired, reason });
  const hour = ago => ({
    start: now - ago * HOUR,
    end: now - (ago - 1) * HOUR,
  });
  const newStop = { assetId, downtimeId: id('new'), cause: reason };
  const openStop = await make('downtime.start', {
    ...newStop,
    ...down,
    downtimeId: id('open'),
    start: now - HOUR,
  });
  const pastStop = await make('downtime.record', {
    ...newStop,
    ...hour(9),
    downtimeId: id('past'),
  });

  const request = { requestId: await plant.request() };
  const report = {
    requestId: id('new'),
    assetId,
    title: name,
    priority: 'low',
  };
  const ownRequest = await make('request.create', {
    ...report,
    requestId: id('own'),
  });
  const [scheduled, paused] = [await order('scheduled'), await order('paused')];
  const running = await order('inProgress', { steps: [text] });
  const [step] = (await plant.read('orders', running.orderId)).checklist;
  const slot = { assigneeId: t2.id, scheduledStart: now + DAY };
  const labor = [{ id: 'extra', userId: t2.id, ...hour(3) }];
  const orderIds = [running.orderId];

  const files = {};
  for (const [owner, ownerId] of Object.entries({
    order: running.orderId,
    request: request.requestId,
    asset: assetId,
  })) {
    const file = { ownerId, name: 'a.jpg', mime: 'image/jpeg', size: 9 };
    files[`${owner}.attach`] = { ...file, attachmentId: id('new') };
    files[`${owner}.detach`] = await make(`${owner}.attach`, {
      ...file,
      attachmentId: id(`${owner} file`),
    });
  }

  const newPlan = {
    planId: id('new'),
    title: name,
    intervalDays: 7,
    assetIds: [assetId],
    ownerId: planner.id,
    nextDue: '2027-01-01',
  };
  const plan = await make('plan.create', { ...newPlan, planId: id('plan') });

  const stocked = sku => ({ itemId: id(sku), sku, name, unit: 'pcs' });
  const item = await make('stock.create', { ...stocked('seal'), onHand: 9000 });
  const unused = await make('stock.create', stocked('belt'));
  const part = key => ({
    ...running,
    partRequestId: id(key),
    itemId: item.itemId,
    qty: 1000,
  });
  const asked = await make('part.request', part('asked'));
  const issued = await make(
    'part.issue',
    await make('part.request', part('issued')),
  );

  const message = { messageId: id('new'), threadId: t1.id, text };
  await t1.does('support.ask', { messageId: id('question'), text });

  return {
    ...files,
    'department.create': { departmentId: id('new'), name },
    'department.rename': { departmentId, name, orderIds },
    'department.archive': { ...ward, archived: true },
    'location.create': { locationId: id('new'), name, parentId: locationId },
    'location.edit': { locationId, name, parentId: bay.locationId, orderIds },
    'location.archive': { ...bay, archived: true },
    'asset.create': asset('new'),
    'asset.edit': { assetId, tag: 'P-8' },
    'asset.sticker': { assetId, code: 'sticker' },
    'asset.transfer': { assetId, ...move },
    'asset.move': { assetId, ...move },
    'asset.undoMove': { ...moved, seenSeq: 2, reason },
    'asset.retire': { ...moved, reason },
    'asset.reinstate': { ...retired, reason },
    'asset.repair': { ...down, inRepair: true },
    'downtime.start': { ...newStop, ...running },
    'downtime.end': openStop,
    'downtime.record': { ...newStop, ...running, ...hour(5) },
    'downtime.correct': { ...pastStop, ...hour(8), reason },
    'downtime.void': { ...pastStop, reason },
    'request.create': report,
    'request.edit': { ...ownRequest, title: text },
    'request.withdraw': ownRequest,
    'request.approve': { ...request, ...slot, orderId: id('new') },
    'request.reject': { ...request, reason },
    'request.handBack': {
      ...paused,
      requestId: id('new'),
      description: text,
      labor,
      tickedStepIds: [step.id],
    },
    'order.create': { ...report, ...slot, orderId: id('new') },
    'order.schedule': { ...scheduled, ...slot },
    'order.unschedule': scheduled,
    'order.start': scheduled,
    'order.pause': { ...running, reason },
    'order.resume': paused,
    'order.tick': { ...running, stepId: step.id, done: true },
    'order.labor': { ...running, labor },
    'order.comment': { ...running, text },
    'order.close': { ...paused, labor, notes: text },
    'order.cancel': { ...paused, labor, reason },
    'order.edit': { ...running, steps: [{ id: 'extra', text: name }] },
    'order.deadline': { ...running, deadline: now + 9 * DAY, reason },
    'plan.create': newPlan,
    'plan.edit': { ...plan, intervalDays: 30 },
    'plan.switch': { ...plan, active: false },
    'plan.skipMissed': plan,
    'stock.create': stocked('new'),
    'stock.edit': { ...item, name: text },
    'stock.count': { ...item, counted: 5000 },
    'stock.receive': { ...item, qty: 1000, unitCost: 100 },
    'stock.archive': { ...unused, archived: true },
    'part.request': part('new'),
    'part.withdraw': asked,
    'part.approve': asked,
    'part.reject': { ...asked, reason },
    'part.issue': asked,
    'part.return': issued,
    'support.ask': message,
    'support.answer': message,
    'support.markRead': { ...message, count: 1 },
  };
}
