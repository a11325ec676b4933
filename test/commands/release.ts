import { main, run } from '../../scripts/shell';
import { bundlePhones, RELEASE_SETTINGS } from '../release/bundlePhones';

main(async () => {
  await Promise.all([
    bundlePhones(),
    run('tsx', ['scripts/build.ts'], RELEASE_SETTINGS),
  ]);
  await run('jest', ['--selectProjects', 'release']);
});
