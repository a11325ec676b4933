import path from 'node:path';
import { build, context, type BuildOptions, type Plugin } from 'esbuild';
import project from '../package.json';
import { root } from './deployment';
import { writeJson } from './shell';

const INSTALLED_BY_FIREBASE = ['firebase-admin', 'firebase-functions'] as const;

interface Options {
  entry?: string;
  /** With this, each edit is bundled again and then reported. */
  onEdit?(): unknown;
}

/** Writes a folder that Firebase can run or deploy. */
export async function bundleFunctions(
  folder: string,
  region: string,
  { entry = 'functions/src/index.ts', onEdit }: Options = {},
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
  if (!onEdit) return;
  let builds = 0;
  const reporter: Plugin = {
    name: 'report-edits',
    setup: ({ onEnd }) => onEnd(() => void (builds++ > 0 && onEdit())),
  };
  await (await context({ ...options, plugins: [reporter] })).watch();
}
