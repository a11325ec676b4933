import { memberOf } from '@models/access/membership';
import { mayRead } from '@models/access/reads';
import { accepted } from '@models/changes/refusal';
import { applyBatch } from '@server/changes/applyBatch';
import {
  deviceCollections,
  recordsChanged,
  tablesCleared,
} from '@store/records';
import { simulatedDevice } from './simulatedDevice';

export { memoryStorage } from './simulatedDevice';

/** A simulated device of a plant in memory. */
export function memoryDevice(plant, person, options = {}) {
  const { claims } = person;
  const outage = new Error('Unavailable');
  const transact = work =>
    options.fault?.('serverError')
      ? Promise.reject(outage)
      : plant.transact(work);
  function report(cause) {
    if (cause !== outage) throw cause;
  }

  const server = {
    now: plant.now,
    send: async batch =>
      accepted(
        await applyBatch(
          { transact, claims, now: plant.now(), report },
          JSON.parse(JSON.stringify(batch)),
        ),
      ),
    async hear(store) {
      const { actor } = memberOf(
        await plant.read('users', claims.userId),
        await plant.read('profiles', claims.profileId),
        await plant.read('companies', claims.companyId),
      );
      const records = plant
        .everything()
        .filter(
          ({ collection, record }) =>
            record.id === claims.profileId ||
            mayRead(actor, collection, record),
        );
      store.dispatch(tablesCleared(deviceCollections));
      store.dispatch(recordsChanged({ records }));
    },
  };
  return simulatedDevice(person, server, options);
}
