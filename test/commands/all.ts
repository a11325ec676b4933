import { main, run } from '../../scripts/shell';
import { withStack } from '../emulators/stack';
import { checkIndexes } from '../server/indexes';

async function step(name: string, work: () => Promise<unknown>) {
  const started = Date.now();
  await work();
  console.log(`✓ ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
}

main(async () => {
  await Promise.all([
    step('Format, lint and import rules', async () => {
      await run('prettier', ['--check', '.']);
      await run('eslint', ['--max-warnings', '0', '.']);
      await run('depcruise', [
        'App.tsx',
        'index.js',
        'src',
        'functions',
        'web',
      ]);
    }),
    step('Types', async () => {
      await run('tsc', ['-p', 'tsconfig.phones.json']);
      await run('tsc', ['-p', 'tsconfig.web.json']);
    }),
  ]);
  await step('Unit and native tests', () =>
    run('jest', ['--selectProjects', 'unit', 'native']),
  );
  await step('Phone bundles and the release', () =>
    run('tsx', ['test/commands/release.ts']),
  );

  await withStack([], { browser: false }, async () => {
    await step('Rules and server tests', () =>
      run('jest', [
        '--maxWorkers=2',
        '--forceExit',
        '--selectProjects',
        'server',
      ]),
    );
    await step('The phone app under Jest', () =>
      run('jest', ['--forceExit', '--selectProjects', 'phone']),
    );
    await step('Indexes of the query catalogue', checkIndexes);
  });
  // The emulator slows as it fills, so the flows get a fresh one.
  await withStack([], { browser: true }, async () => {
    await step('Flows in the browser', () =>
      run('playwright', ['test', '--project=flows*']),
    );
    await step('Indexes of the flows', checkIndexes);
  });
});
