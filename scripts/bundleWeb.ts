import { run } from './shell';

export const bundleWeb = (folder: string, env: Record<string, string> = {}) =>
  run(
    'vite',
    ['build', 'web', '--outDir', folder, '--emptyOutDir', '--logLevel', 'warn'],
    env,
  );
