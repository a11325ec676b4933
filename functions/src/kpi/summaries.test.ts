import { randomBytes } from 'node:crypto';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { staysOf } from '@models/assets/stays';
import { DAY, dayOf, HOUR, MINUTE, startOfDay } from '@models/core/time';
import { addTo, isBalance, measures, noTotals } from '@models/kpi/figures';
import { presetSpan } from '@models/kpi/periods';
import { memoryFigures } from '../../../test/kit/memoryFigures';
import { june, memoryPlant } from '../../../test/kit/staffedPlant';
import { PAGE_CHARACTERS } from './store';

/** The definitions, applied straight to the records with none of the code under test. */
function plainScan(plant, { from, to, departmentId }) {
  const now = plant.now();
  const [{ timeZone }] = plant.all('companies');
  const stays = assetId =>
    staysOf(plant.all('transfers').filter(entry => entry.assetId === assetId))
      .map((stay, index) => ({ ...stay, start: index ? stay.start : 0 }))
      .filter(stay => !departmentId || stay.departmentId === departmentId);
  const service = assetId => {
    const { installDate } = plant
      .all('assets')
      .find(({ id }) => id === assetId);
    const installed = installDate ? startOfDay(installDate, timeZone) : 0;
    return stays(assetId)
      .filter(stay => !stay.retired)
      .map(stay => ({ ...stay, start: Math.max(stay.start, installed) }));
  };
  const shared = (spans, { start, end }) =>
    sumBy(spans, span =>
      Math.max(
        0,
        Math.min(to, span.end ?? now, end ?? now) -
          Math.max(from, span.start, start),
      ),
    );
  const here = ({ assetId }, at) =>
    stays(assetId).some(
      ({ start, end }) => start <= at && at < (end ?? Infinity),
    );
  const within = at => at !== null && from <= at && at < to;
  const open = (collection, end) =>
    plant
      .all(collection)
      .filter(
        work =>
          work.createdAt < to && (work[end] ?? to) >= to && here(work, to - 1),
      ).length;

  const stops = plant.all('downtimes').filter(stop => !stop.voided);
  const down = stop => shared(service(stop.assetId), stop);
  const breakdowns = stops.filter(
    stop => stop.kind === 'breakdown' && here(stop, stop.start),
  );
  const repairs = breakdowns.filter(stop => within(stop.end));
  const closed = plant
    .all('orders')
    .filter(order => within(order.closedAt) && here(order, order.closedAt));
  return {
    serviceMs: sumBy(plant.all('assets'), ({ id }) =>
      shared(service(id), { start: 0, end: null }),
    ),
    downMs: sumBy(stops, down),
    downtimeCost: sumBy(stops, stop => (down(stop) * stop.costPerHour) / HOUR),
    failures: breakdowns.filter(stop => within(stop.start)).length,
    repairs: repairs.length,
    repairMs: sumBy(repairs, stop => stop.end - stop.start),
    laborCost: sumBy(plant.all('orders'), ({ assetId, labor }) =>
      sumBy(
        labor,
        entry => (shared(stays(assetId), entry) * entry.rate) / HOUR,
      ),
    ),
    partsCost: sumBy(plant.all('consumptions'), part =>
      within(part.at) && here(part, part.at) ? part.cost : 0,
    ),
    openOrders: open('orders', 'endedAt'),
    openRequests: open('requests', 'decidedAt'),
    closed: closed.length,
    closedLate: closed.filter(order => order.closedAt > order.deadlineAtClose)
      .length,
  };
}

// Times move in quarters of an hour, on which every rate here comes to whole cents.
const QUARTER = 15 * MINUTE;
const ZONES = ['Asia/Kathmandu', 'America/Santiago', 'Pacific/Kiritimati'];

/** Each takes two random numbers. Many are refused, which is as good a test as any. */
function movesOn(plant) {
  const { planner, storekeeper } = plant;
  let made = 0;
  const newId = () => `made-${made++}`;
  const ago = n => plant.now() - n * QUARTER;
  const any = (collection, n) =>
    plant.all(collection).at(n % plant.all(collection).length);
  const onAsset = (command, n, fields = {}) => {
    const { id, logSeq, openDowntime } = any('assets', n);
    return planner.tries(command, {
      assetId: id,
      seenSeq: logSeq,
      downtimeId: openDowntime?.id ?? newId(),
      cause: 'Seized',
      reason: 'Why not',
      ...fields,
    });
  };
  const onStop = (command, n, fields = {}) => {
    const stop = any('downtimes', n);
    return planner.tries(command, {
      assetId: stop?.assetId,
      downtimeId: stop?.id,
      reason: 'Typo',
      ...fields,
    });
  };
  const onOrder = (command, n, fields = {}) =>
    planner.tries(command, {
      orderId: any('orders', n)?.id,
      reason: 'Why not',
      notes: 'Done',
      ...fields,
    });
  const interval = (a, b) => ({ start: ago(a + 1 + (b % 300)), end: ago(a) });
  const rewrite = (collection, n, fields) =>
    plant.decide(draft =>
      draft.patch(collection, any(collection, n).id, fields),
    );

  return [
    (a, b) =>
      onAsset('downtime.record', b, {
        ...interval(a, b),
        downtimeId: newId(),
        kind: a % 4 ? 'breakdown' : 'planned',
      }),
    a => onAsset('downtime.start', a),
    a => onAsset('downtime.end', a),
    (a, b) => onStop('downtime.correct', b, interval(a, b)),
    a => onStop('downtime.void', a),
    (a, b) =>
      onAsset('asset.transfer', b, {
        toDeptId: any('departments', a).id,
        at: ago(a % 500),
      }),
    a => onAsset('asset.undoMove', a),
    (a, b) => onAsset(b % 3 ? 'asset.reinstate' : 'asset.retire', a),
    (a, b) =>
      rewrite('assets', b, {
        installDate: a % 3 ? dayOf(ago(a), 'UTC') : null,
      }),
    a => rewrite('companies', 0, { timeZone: ZONES[a % 3] }),
    () => addAsset(plant, newId()),
    a =>
      onAsset('request.create', a, {
        requestId: newId(),
        title: 'Noisy',
        priority: 'low',
      }),
    a =>
      planner.tries('request.reject', {
        requestId: any('requests', a)?.id,
        reason: 'No fault',
      }),
    async a => {
      const orderId = newId();
      await onAsset('order.create', a, {
        orderId,
        requestId: newId(),
        title: 'Leak',
        priority: 'low',
        assigneeId: plant.t1.id,
        scheduledStart: plant.now(),
      });
      await planner.tries('order.start', { orderId });
    },
    (a, b) =>
      onOrder(`order.${['close', 'pause', 'resume', 'cancel'][b % 4]}`, a),
    a => onOrder('order.close', a),
    (a, b) =>
      onOrder('order.labor', b, {
        labor: [{ id: 'extra', userId: plant.t2.id, ...interval(a, b) }],
      }),
    async a => {
      const part = { partRequestId: newId(), itemId: 'seal', qty: 2000 };
      await onOrder('part.request', a, part);
      await storekeeper.tries('part.issue', part);
    },
    a =>
      storekeeper.tries('part.return', {
        partRequestId: any('consumptions', a)?.id,
        qty: 1000,
      }),
  ];
}

const addAsset = ({ admin, departmentId, locationId }, tag) =>
  admin.does('asset.create', {
    assetId: tag,
    tag,
    name: 'Fan',
    departmentId,
    locationId,
    downtimeCostPerHour: 12_00,
  });

const sumOfTotals = rows =>
  rows.reduce((sum, { totals }) => addTo(sum, totals), noTotals());

test('whatever changes the past, summaries equal a plain scan, and departments, trend and records add up to the company', async () => {
  const number = fc.noBias(fc.nat(8000));
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(number, number, number), {
        minLength: 50,
        maxLength: 70,
      }),
      async script => {
        const plant = await memoryPlant();
        await plant.admin.does('department.create', {
          departmentId: 'B',
          name: 'B',
        });
        await plant.storekeeper.does('stock.create', {
          itemId: 'seal',
          sku: 'S',
          name: 'Seal',
          unit: 'pcs',
          unitCost: 7_00,
          onHand: 900_000,
        });
        await plant.order('inProgress');
        const server = memoryFigures(plant);
        const moves = movesOn(plant);

        for (const [move, a, b] of script) {
          plant.setClock(plant.now() + (1 + (b % 400)) * QUARTER);
          await moves[move % moves.length](a, b);

          const [{ timeZone }] = plant.all('companies');
          const from = plant.now() - a * QUARTER;
          const span =
            a % 2
              ? presetSpan('last6Months', timeZone, plant.now())
              : { from, to: from + (b + 1) * QUARTER };
          const { totals, departments, trend } = await server.dashboard(span);
          expect(totals).toEqual(plainScan(plant, span));
          expect(sumOfTotals(departments)).toEqual(totals);
          for (const { departmentId, totals: share } of departments)
            expect(share).toEqual(plainScan(plant, { ...span, departmentId }));

          const measure = measures[b % measures.length];
          const { total } = await server.records({
            ...span,
            measure,
            limit: 1,
          });
          const steps = isBalance(measure) ? trend.slice(-1) : trend;
          expect([total, sumOfTotals(steps)[measure]]).toEqual([
            totals[measure],
            totals[measure],
          ]);
          if (total > 0) seen.add(measure);
        }
      },
    ),
    { seed: 6, numRuns: 10, endOnFailure: true },
  );
  expect(seen).toEqual(new Set(measures));
});

test('correcting a stop that spanned years replaces its pages within the size of a transaction', async () => {
  const plant = await memoryPlant();
  plant.setClock(june(10));
  const sizes = [];
  const server = memoryFigures({
    ...plant,
    transact: work =>
      plant.transact(({ read, write }) =>
        work({
          read,
          write(companyId, writes) {
            sizes.push(writes.length);
            write(companyId, writes);
          },
        }),
      ),
  });
  const stop = {
    assetId: plant.assetId,
    downtimeId: 'stop',
    end: june(3),
    cause: 'Seized',
  };
  const downMs = async () =>
    (await server.dashboard({ from: june(1), to: june(5) })).totals.downMs;

  await plant.planner.does('downtime.record', {
    ...stop,
    start: june(2) - 730 * DAY,
  });
  expect(await downMs()).toBe(2 * DAY);
  await plant.planner.does('downtime.correct', {
    ...stop,
    start: june(2),
    reason: 'Wrong year',
  });
  expect(await downMs()).toBe(DAY);

  expect(Math.max(...sizes) * PAGE_CHARACTERS).toBeLessThan(10 * 2 ** 20);
  const [{ books }] = plant.all('kpiDigests');
  expect(plant.all('kpiPages')).toHaveLength(
    Object.values(books).flat().length,
  );
});

test('a stop that commits minutes after a later one is still counted', async () => {
  const plant = await memoryPlant();
  const server = memoryFigures(plant);
  const record = (downtimeId, start) =>
    plant.planner.does('downtime.record', {
      assetId: plant.assetId,
      downtimeId,
      start,
      end: start + HOUR,
      cause: 'Seized',
    });
  async function failuresAfter(minutes) {
    plant.setClock(june(10) + minutes * MINUTE);
    return (await server.dashboard({ from: june(1), to: june(5) })).totals
      .failures;
  }

  expect(await failuresAfter(0)).toBe(0);
  await record('quick', june(2));
  server.stampAll();
  expect(await failuresAfter(4)).toBe(1);

  await record('slow', june(3));
  server.stampEarlier(await plant.read('downtimes', 'slow'), june(10) - 1000);
  expect(await failuresAfter(5)).toBe(2);
});

describe('with more records than a round or a page holds', () => {
  const COUNT = 7000;
  const YEAR = { from: june(10, '09:30') - 365 * DAY, to: june(10, '09:30') };
  let plant, server;
  beforeAll(async () => {
    plant = await memoryPlant();
    server = memoryFigures(plant);
    const request = await plant.read('requests', await plant.request());
    await plant.decide(draft => {
      for (const copy of range(1, COUNT))
        draft.save('requests', {
          ...request,
          id: `copy-${copy}`,
          title: randomBytes(150).toString('base64'),
        });
    });
    server.stampAll();
    plant.setClock(june(11));
  });

  test('dashboards that race to build the digest agree, and leave no stray pages', async () => {
    const answers = await Promise.all(
      range(3).map(() => server.dashboard(YEAR)),
    );
    expect(answers.map(({ totals }) => totals.openRequests)).toEqual([
      COUNT,
      COUNT,
      COUNT,
    ]);
    const [{ books }] = plant.all('kpiDigests');
    expect(books.open.length).toBeGreaterThan(1);
    expect(plant.all('kpiPages')).toHaveLength(
      Object.values(books).flat().length,
    );
  });

  test('the next dashboard reads only what changed', async () => {
    await server.dashboard(YEAR);
    await plant.order('closed');
    server.usage.reads = 0;
    await server.dashboard(YEAR);
    expect(server.usage.reads).toBeLessThan(20);
  });
});
