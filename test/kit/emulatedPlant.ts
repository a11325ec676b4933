import '../emulators/connect';
import { setTimeout as pause } from 'node:timers/promises';
import { orderQueries } from '@models/orders/queries';
import { query } from '@models/queries/query';
import { ask, transact } from '@server/data/database';
import { withAccount } from './accounts';
import { foundPlant } from './plant';
import { staff } from './staffedPlant';

const PEOPLE = [
  'admin',
  'planner',
  'planner2',
  't1',
  't2',
  'requester',
  'storekeeper',
  'manager',
];

/** A staffed plant on the emulators, with triggers running and an account for each person. */
export async function emulatedPlant(options = {}) {
  const plant = await staff(await foundPlant(transact, options));
  const people = await Promise.all(
    PEOPLE.map(async key => [key, await withAccount(plant[key])]),
  );
  return {
    ...plant,
    ...Object.fromEntries(people),
    all: collection =>
      ask(plant.companyId, query(collection, { where: [], limit: 5000 })),
    eventsOf: async orderId =>
      (await ask(plant.companyId, orderQueries.events(orderId))).reverse(),
  };
}

/** Repeats an assertion until it holds, for what a trigger does in its own time. */
export async function eventually(assertion, deadline = Date.now() + 40_000) {
  try {
    return await assertion();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await pause(150);
    return eventually(assertion, deadline);
  }
}
