import { main, run } from '../../scripts/shell';
import { withStack } from '../emulators/stack';

/** With --attach, pictures the companies of the last run again. */
const AGAIN = '--again';

main(words =>
  withStack(words, { browser: true }, async rest => {
    if (!rest.includes(AGAIN)) await run('tsx', ['test/screens/companies.ts']);
    await run('playwright', [
      'test',
      '--project=screens',
      ...rest.filter(word => word !== AGAIN),
    ]);
    console.log('The pictures are in .out/screens');
  }),
);
