import { main, run } from '../../scripts/shell';
import { withStack } from '../emulators/stack';

main(words =>
  withStack(words, { browser: false }, rest =>
    run('jest', [
      ...rest,
      '--maxWorkers=2',
      '--forceExit',
      '--selectProjects',
      'server',
    ]),
  ),
);
