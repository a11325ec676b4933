import '../../test/emulators/connect';
import { choose } from '@server/assistant/choose';
import { firestoreData } from '@server/assistant/firestoreData';
import { chatOf } from '../../test/assistant/memoryChat';
import type { Story } from './story';

/** The technician's chat, answered by the real agent once the plant's history is on the server. */
export function addAssistant({ at, hoursAgo, id, people, plant }: Story) {
  at(hoursAgo(0.1), async () => {
    const chat = chatOf(
      plant,
      people.technician,
      firestoreData(plant.companyId),
    );
    const { reply } = await chat.say('pump dripping at the shaft, urgent');
    await choose(
      { messageId: reply.id, assetId: id('P-101'), locationId: null },
      await chat.visit(),
    );
    await chat.say('what fixed it last time?');
  });
}
