import { main, run, writeJson } from '../../scripts/shell';
import { withStack } from '../emulators/stack';
import { declaredIndexes, INDEX_FILE, neededIndexes } from '../server/indexes';

// Rewrites the indexes from what the query catalogue needs.
main(() =>
  withStack([], { browser: false }, async () => {
    await run('jest', [
      'test/server/queries.test.ts',
      '--forceExit',
      '--selectProjects',
      'server',
    ]);
    writeJson(INDEX_FILE, {
      ...declaredIndexes(),
      indexes: await neededIndexes(),
    });
    await run('prettier', ['--write', '--object-wrap=collapse', INDEX_FILE]);
  }),
);
