import { parseArgs } from 'node:util';
import { main, outPath, writeJson } from '../../scripts/shell';
import { withStack } from '../emulators/stack';

main(words =>
  withStack(words, { browser: false }, async args => {
    const { values } = parseArgs({
      args,
      options: {
        seed: { type: 'string', default: '1' },
        commands: { type: 'string', default: '5000' },
      },
    });
    // Loaded only now, when the emulators' ports are settled.
    const { soak } = await import('../soak/run');
    const { commands, faults, lost, doubled, broken } = await soak(
      Number(values.seed),
      Number(values.commands),
    );

    const totals = {
      commands,
      faults,
      lost: lost.length,
      doubled: doubled.length,
      broken: broken.length,
    };
    writeJson(outPath('soak.json'), totals);
    console.table([totals]);
    if (totals.lost + totals.doubled + totals.broken > 0)
      throw new Error(JSON.stringify({ lost, doubled, broken }, null, 2));
  }),
);
