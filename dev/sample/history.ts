import { DAY, HOUR, MINUTE } from '@models/core/time';
import { UNIT } from '@models/stock/quantities';
import { dice } from '../../test/kit/dice';
import { breakdowns, chores, plannedStops, sealLeak, type Job } from './faults';
import { equipment } from './register';
import { stockItems } from './stock';
import type { Story } from './story';

const FIRST_DAY = -730;
const LAST_DAY = -6;
const SEAL_LEAK_DAYS = [-590, -431, -262, -148, -47];

/** Two years of finished work, so that a year's figures have a year before them. */
export function addHistory({ at, day, id, people }: Story) {
  const { planner, omar, storekeeper, technician, ana, jon, mei } = people;
  const { between, chance, oneOf } = dice(11);
  let jobs = 0;

  function work(
    [site, hours, title, parts, ...writeUps]: Job,
    reportedOn: number,
    stop: 'breakdown' | 'planned' | null,
  ) {
    const key = `past ${++jobs}`;
    const requestId = id(`request ${key}`);
    const orderId = id(`order ${key}`);
    const onAsset = equipment.some(({ tag }) => tag === site);
    const reporter = oneOf([people.requester, people.ines]);
    const approver = oneOf([planner, omar]);
    const worker = oneOf([technician, ana, jon, mei]);
    const notes = writeUps[jobs % writeUps.length] ?? writeUps[0];

    const urgent = stop === 'breakdown';
    const reported = day(reportedOn, '06:00') + between(0, 420) * MINUTE;
    const start = urgent
      ? reported + between(15, 60) * MINUTE
      : day(Math.min(reportedOn + between(4, 34), LAST_DAY), '19:00');
    const end = start + Math.round(hours * between(45, 80)) * MINUTE;

    at(reported, () =>
      reporter.does('request.create', {
        requestId,
        title,
        priority: urgent ? 'high' : stop ? 'medium' : 'low',
        source: 'qr',
        [onAsset ? 'assetId' : 'locationId']: id(site),
      }),
    );
    at(reported + 8 * MINUTE, () =>
      approver.does('request.approve', {
        requestId,
        orderId,
        assigneeId: worker.id,
        scheduledStart: start,
        estimatedHours: hours,
        deadline: reported + (urgent ? 6 * HOUR : 30 * DAY),
      }),
    );
    at(start, async () => {
      await worker.does('order.start', { orderId });
      if (!stop) return;
      await worker.does('downtime.start', {
        assetId: id(site),
        downtimeId: id(`stop ${key}`),
        orderId,
        kind: stop,
        cause: title,
        start: urgent ? reported : start,
      });
    });
    for (const { sku, unitCost } of stockItems) {
      const line = { itemId: id(sku), qty: (parts[sku] ?? 0) * UNIT };
      const partRequestId = id(`part ${key} ${sku}`);
      if (line.qty === 0) continue;
      at(start + 20 * MINUTE, async () => {
        await storekeeper.does('stock.receive', { ...line, unitCost });
        await worker.does('part.request', { ...line, partRequestId, orderId });
        await storekeeper.does('part.issue', { partRequestId, qty: line.qty });
      });
    }
    at(end, () =>
      worker.does('order.close', {
        orderId,
        notes,
        runningAgain: stop !== null,
      }),
    );
  }

  for (const offset of SEAL_LEAK_DAYS) work(sealLeak, offset, 'breakdown');
  for (let offset = FIRST_DAY; offset <= LAST_DAY; offset++) {
    // The plant slowly gets better.
    if (
      chance(0.15 + 0.06 * (offset / FIRST_DAY)) &&
      !SEAL_LEAK_DAYS.includes(offset)
    )
      work(oneOf(breakdowns), offset, 'breakdown');
    if (chance(0.1)) work(oneOf(chores), offset, null);
    if (offset % 45 === 0) work(oneOf(plannedStops), offset, 'planned');
  }
}
