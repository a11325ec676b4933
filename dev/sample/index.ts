import '../../test/emulators/connect';
import { transact as firestore } from '@server/data/database';
import type { Transact } from '@server/data/decideOn';
import { HOUR } from '@models/core/time';
import { withAccount } from '../../test/kit/accounts';
import { memoryDatabase } from '../../test/kit/memoryDatabase';
import type { PlantOptions } from '../../test/kit/plant';
import { upload } from '../../test/kit/upload';
import { addAssets } from './assets';
import { addAssistant } from './assistant';
import { addHistory } from './history';
import { addMedia } from './media';
import { addOrders } from './orders';
import { addPlans } from './plans';
import { addStock } from './stock';
import { beginStory, type Login } from './story';
import { addSupport } from './support';

/** Older scenes are played in memory, which is quick. Later ones run the triggers, and so notify people. */
const LIVE_HOURS = 3;

/** Builds Riverside Dairy through the real commands, dated from today, and gives its company id. */
export async function buildSamplePlant(
  logins: Login[],
  options?: PlantOptions,
) {
  const memory = memoryDatabase();
  let transact: Transact = memory.transact;
  const story = await beginStory(work => transact(work), logins, options);
  for (const add of [
    addAssets,
    addStock,
    addHistory,
    addPlans,
    addOrders,
    addMedia,
    addAssistant,
    addSupport,
  ])
    add(story);

  await story.playUntil(story.now - LIVE_HOURS * HOUR);
  await upload(memory.everything());
  transact = firestore;
  await story.playUntil(Infinity);

  for (const { email, password } of logins) {
    const person = Object.values(story.people).find(
      candidate => candidate.email === email,
    );
    if (person) await withAccount(person, password);
  }
  return story.plant.companyId;
}
