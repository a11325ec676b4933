import { isEqual } from 'es-toolkit';
import { emulatedPlant, eventually } from '../kit/emulatedPlant';
import { HOUR } from '@models/core/time';
import { answer, query } from '@models/queries/query';
import { ask } from '@server/data/database';
import { fileStamp } from '@server/orders/fileStamp';
import { tableOf } from '@store/records';
import { selectView } from '@store/view';
import { collectionOf, covers } from '@sync/feeds/feed';
import { withAccount } from '../kit/accounts';
import { dice } from '../kit/dice';
import { emulatedDevice } from '../kit/emulatedDevice';
import { audit, AUDITED } from './audit';
import { furnish } from './moves';
import { calmDown, openLedger, takeTurn } from './shift';

const everyRecord = (plant, collection) =>
  ask(plant.companyId, query(collection, { where: [], limit: 100_000 }));

/** The feeds on which a device's view differs from the server's. */
async function differences(plant, device) {
  const found = [];
  for (const feed of await device.hear()) {
    const collection = collectionOf(feed);
    const within = records =>
      ('query' in feed
        ? answer(feed.query, records)
        : records.filter(record => covers(feed, record))
      )
        .map(({ id, rev }) => `${id}@${rev}`)
        .sort();
    const shown = Object.values(
      tableOf(selectView(device.store.getState()).tables, collection),
    );
    if (!isEqual(within(shown), within(await everyRecord(plant, collection))))
      found.push(
        `${device.person.name} sees other ${collection} than the server`,
      );
  }
  return found;
}

async function readServer(plant) {
  const server = Object.fromEntries(
    await Promise.all(
      AUDITED.map(async collection => [
        collection,
        await everyRecord(plant, collection),
      ]),
    ),
  );
  const triggersDone = Date.now() + 300_000;
  server.events = [];
  for (const order of server.orders) {
    const allFiled = async () => {
      if ((await plant.eventsOf(order.id)).length < order.eventCount)
        throw new Error('Not yet');
    };
    // Events that never come are the audit's to report.
    await eventually(allFiled, triggersDone).catch(() => {});
    server.events.push(...(await plant.eventsOf(order.id)));
  }
  return server;
}

export async function soak(seed, commands) {
  const [ledger, plant] = [openLedger(), await emulatedPlant()];
  await furnish(plant, 30);
  const hired = await Promise.all(
    ['Jon', 'Mei', 'Kit'].map(async name =>
      withAccount(await plant.hire(name, 'technician')),
    ),
  );
  const technicians = [plant.t1, plant.t2, ...hired];
  const people = [
    plant.planner,
    plant.planner2,
    plant.requester,
    plant.storekeeper,
    plant.t1,
    ...technicians,
  ];

  async function work(person, index) {
    const roll = dice(seed * 100 + index);
    const fault = ledger.faultsFrom(roll);
    const pastWrites = [];
    const clockError = index % 2 ? roll.between(-30, 30) * HOUR : 0;
    ledger.faults += Number(clockError !== 0);
    const device = await emulatedDevice(person, {
      fault,
      clockError,
      async onReply(reply) {
        const records = (reply.value ?? []).flatMap(
          outcome => outcome.records ?? [],
        );
        pastWrites.push(
          ...records
            .filter(({ collection }) => collection === 'orders')
            .map(({ record }) => record),
        );
        // The latest may overtake the real trigger; the others repeat it, newest first.
        if (fault('repeatedTrigger'))
          for (const order of pastWrites.splice(0).slice(-3).reverse())
            await fileStamp(order);
        return reply;
      },
    });
    const world = {
      roll,
      technicians: technicians.map(({ id }) => id),
      listening: 0.06,
    };
    const share = person === plant.requester ? commands / 50 : Infinity;
    for (
      let turn = 0;
      turn < Math.min(share, commands * 5) && ledger.accepted.length < commands;
      turn++
    ) {
      await takeTurn(device, { ...world, now: Date.now() }, ledger);
    }
    return device;
  }

  const devices = await Promise.all(people.map(work));
  await calmDown(devices, ledger);
  const findings = audit(await readServer(plant), ledger);
  for (const device of devices)
    findings.broken.push(...(await differences(plant, device)));
  return {
    commands: ledger.accepted.length,
    faults: ledger.faults,
    ...findings,
  };
}
