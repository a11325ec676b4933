import type { Memory } from '@models/assistant/records';
import { HOUR } from '@models/core/time';
import { holding, movedTo } from './intake/pick';
import type { Register } from './register/register';
import { talkId, type Saying, type Visit } from './visit';

/** After this long, a message starts a new conversation. */
const MEMORY_LASTS = 4 * HOUR;

const blank: Memory = {
  intake: null,
  assetId: null,
  question: null,
  symptom: null,
  walk: null,
};

/** Where the conversation stood, less any draft that has since been sent. */
export async function recall(input: Saying, visit: Visit): Promise<Memory> {
  const { data, now } = visit;
  if (input.fresh) return blank;
  const [talk] = await data.read('assistantTalks', [talkId(visit)]);
  if (!talk || now - talk.at > MEMORY_LASTS) return blank;
  if (!talk.memory.intake) return talk.memory;
  const { requestId, symptom } = talk.memory.intake.draft;
  const sent =
    requestId === input.confirmedId ||
    (await data.read('requests', [requestId]))[0];
  return sent
    ? { ...talk.memory, intake: null, sentSymptom: symptom }
    : talk.memory;
}

export function withPick(
  memory: Memory,
  { picked }: Saying,
  register: Register,
): Memory {
  const { intake } = memory;
  if (!picked || picked.messageId !== intake?.cardId) return memory;
  const site = register.siteOf(
    register.byId.get(picked.assetId ?? ''),
    picked.locationId,
  );
  return holding(memory, movedTo(site, intake, register));
}
