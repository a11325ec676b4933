import path from 'node:path';
import { build, context, type BuildOptions } from 'esbuild';
import project from '../package.json';
import { root } from './deployment';
import { writeJson } from './shell';

const INSTALLED_BY_FIREBASE = ['firebase-admin', 'firebase-functions'] as const;

/** Writes a folder that Firebase can run or deploy. */
export async function bundleFunctions(
  folder: string,
  region: string,
  { watch = false, entry = 'functions/src/index.ts' } = {},
) {
  writeJson(path.join(folder, 'package.json'), {
    name: 'wrenchwell-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(
      INSTALLED_BY_FIREBASE.map(name => [name, project.dependencies[name]]),
    ),
  });
  const options: BuildOptions = {
    entryPoints: [path.join(root, entry)],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...INSTALLED_BY_FIREBASE],
    define: { FUNCTIONS_REGION: JSON.stringify(region) },
  };
  await build(options);
  if (watch) await (await context(options)).watch();
}
