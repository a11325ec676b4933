import { memberOf } from '@models/access/membership';
import { calls, type CallInput } from '@models/calls/catalogue';
import { answer, sortOrder } from '@models/queries/query';
import type { AnyRecord } from '@models/records';
import { say } from '@server/assistant/chat';
import type { CompanyData } from '@server/assistant/companyData';
import { registerCache } from '@server/assistant/register/registerCache';
import type { Visit } from '@server/assistant/visit';
import { newId } from '@services/device/ids';
import type { memoryDatabase } from '../kit/memoryDatabase';
import type { Person, Plant } from '../kit/plant';

type MemoryPlant = Plant & Pick<ReturnType<typeof memoryDatabase>, 'all'>;

/** A plant in memory as the assistant reads it, counting reads as Firestore bills them. */
export function memoryData(plant: MemoryPlant) {
  const commitTimes = new WeakMap<AnyRecord, number>();
  let commits = 0;
  const stamped = <Stored extends AnyRecord>(record: Stored) => {
    if (!commitTimes.has(record)) commitTimes.set(record, ++commits);
    return { ...record, syncedAt: commitTimes.get(record) };
  };
  const data: CompanyData & { reads: number } = {
    reads: 0,
    companyId: plant.companyId,
    commit: plant.decide,
    read(collection, ids) {
      data.reads += ids.length;
      return plant.decide(draft =>
        ids.map(id => draft.find(collection, id) ?? null),
      );
    },
    async ask(query, after) {
      const records = plant
        .all(query.collection)
        .filter(({ companyId }) => companyId === plant.companyId)
        .map(stamped)
        .filter(record => !after || sortOrder(query)(record, after) > 0);
      const found = answer(query, records);
      data.reads += Math.max(1, found.length);
      return found;
    },
  };
  return data;
}

/** One person's chat with the real agent, with no callable in between. */
export function chatOf(
  plant: Plant,
  person: Person,
  data: CompanyData,
  registers = registerCache(),
) {
  const visit = async (): Promise<Visit> => {
    const user = await plant.read('users', person.id);
    const member = memberOf(
      user,
      await plant.read('profiles', user.profileId),
      await plant.read('companies', plant.companyId),
    );
    return { ...member, now: plant.now(), data, registers };
  };
  return {
    visit,
    async say(text: string, rest: Partial<CallInput<'assistant.say'>> = {}) {
      const input = { messageId: newId(), text, ...rest };
      return say(calls['assistant.say'].input.parse(input), await visit());
    },
  };
}
