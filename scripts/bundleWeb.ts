import { run } from './shell';

export const bundleWeb = (
  folder: string,
  env: Record<string, string> = {},
  ...options: string[]
) =>
  run(
    'vite',
    [
      'build',
      'web',
      '--outDir',
      folder,
      '--emptyOutDir',
      '--logLevel',
      'warn',
      ...options,
    ],
    env,
  );
