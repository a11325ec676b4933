import { main, run } from '../../scripts/shell';
import { withStack } from '../emulators/stack';

main(words =>
  withStack(words, { browser: true }, rest =>
    run('playwright', ['test', '--project=flows*', ...rest]),
  ),
);
