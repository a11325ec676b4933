import { copyFileSync, rmSync } from 'node:fs';
import { bundleFunctions } from './bundleFunctions';
import { bundleWeb } from './bundleWeb';
import { readDeployment } from './deployment';
import { main, outPath } from './shell';

main(async () => {
  const { region } = readDeployment();
  rmSync(outPath('release'), { recursive: true, force: true });
  await Promise.all([
    bundleWeb(outPath('release/web')),
    bundleFunctions(outPath('release/functions'), region),
  ]);
  for (const file of ['firestore.rules', 'firestore.indexes.json'])
    copyFileSync(file, outPath('release', file));
  console.log('The release is in .out/release');
});
