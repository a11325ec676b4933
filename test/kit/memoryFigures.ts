import { pick } from 'es-toolkit';
import { dashboardOf } from '@models/kpi/dashboard';
import { evidenceOf } from '@models/kpi/evidence';
import { answer, sortOrder } from '@models/queries/query';
import { answerFrom } from '@server/kpi/answer';
import { newId } from '@services/device/ids';

/** The server's dashboards over a plant in memory, with the reads that Firestore would bill. */
export function memoryFigures(plant) {
  const usage = { reads: 0 };
  const stamped = new WeakMap();
  let lastStamp = 0;
  function stamp(record) {
    if (!stamped.has(record)) {
      lastStamp = Math.max(lastStamp + 1, plant.now() * 1000);
      stamped.set(record, { ...record, syncedAt: lastStamp });
    }
    return stamped.get(record);
  }

  const store = {
    companyId: plant.companyId,
    newServerId: newId,
    transact: work =>
      plant.transact(({ read, write }) =>
        work({
          write,
          read(refs) {
            usage.reads += refs.length;
            return read(refs);
          },
        }),
      ),
    readRecords: refs => store.transact(({ read }) => read(refs)),
    async ask(_companyId, query, after) {
      const order = sortOrder(query);
      const page = answer(
        query,
        plant
          .all(query.collection)
          .map(stamp)
          .filter(record => !after || order(record, after) > 0),
      );
      usage.reads += Math.max(1, page.length);
      return page.map(record => pick(record, ['syncedAt', ...query.fields]));
    },
  };

  const asking = question =>
    async function ask(scope) {
      const { timeZone } = await plant.read('companies', plant.companyId);
      const found = await answerFrom(
        store,
        { timeZone, now: plant.now() },
        accounts =>
          question(accounts, { departmentId: null, assetId: null, ...scope }),
      );
      return found ?? ask(scope);
    };

  return {
    usage,
    /** Records are otherwise stamped when they are first read. */
    stampAll: () => plant.everything().forEach(({ record }) => stamp(record)),
    /** As if its write had arrived then, and had only now committed. */
    stampEarlier: (record, at) =>
      stamped.set(record, { ...record, syncedAt: at * 1000 }),
    dashboard: asking(dashboardOf),
    records: asking(evidenceOf),
  };
}
