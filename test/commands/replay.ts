import path from 'node:path';
import { LONGEST_MESSAGE } from '@models/assistant/calls';
import { newId } from '@services/device/ids';
import { main } from '../../scripts/shell';
import { loadRegister } from '../assistant/loadRegister';
import { readReplaySet } from '../assistant/replaySet';
import { scoreLines, verdictOf } from '../assistant/scores';
import { withStack } from '../emulators/stack';
import { memoryDatabase } from '../kit/memoryDatabase';
import { foundPlant } from '../kit/plant';

const USAGE =
  'Usage: npm run -s assistant:replay -- DIR [--score] [--no-history] [--attach]';

main(async words => {
  const [folder, ...extra] = words.filter(word => !USAGE.includes(`[${word}]`));
  if (!folder || extra.length > 0) throw new Error(USAGE);
  const set = readReplaySet(path.resolve(process.env.INIT_CWD ?? '.', folder));

  const memory = memoryDatabase();
  const plant = await foundPlant(memory.transact);
  const history = words.includes('--no-history') ? [] : set.history;
  await loadRegister(plant, set.assets, history);

  await withStack(words, { browser: false }, async () => {
    // These take the emulators' ports as they load, and the ports are settled only now.
    const { withAccount } = await import('../kit/accounts');
    const { upload } = await import('../kit/upload');
    await upload(memory.everything());
    const admin = await withAccount(plant.admin);

    const cases = [];
    for (const row of set.messages) {
      const result = await admin.call('assistant.say', {
        messageId: newId(),
        text: row.text.trim().slice(0, LONGEST_MESSAGE) || '.',
        fresh: true,
      });
      if (!result.ok)
        throw new Error(`${row.id} was refused: ${result.refusal.code}`);
      const got = verdictOf(row, result.value);
      cases.push({ row, got });
      console.log(JSON.stringify(got));
    }
    if (words.includes('--score')) console.error(scoreLines(cases).join('\n'));
  });
});
