import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './deployment';

export const outPath = (...parts: string[]) =>
  path.join(root, '.out', ...parts);

export function writeJson(file: string, value: unknown) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);
  return file;
}

/** Runs a program to its end, and throws if it fails. */
export async function run(
  program: string,
  words: string[],
  env: Record<string, string> = {},
) {
  const child = spawn(program, words, {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = (await once(child, 'exit')) as [number | null];
  if (code !== 0) throw new Error(`${program} ${words.join(' ')} failed.`);
}

/** Runs a command's body. A failure ends it with one sentence, not a stack. */
export function main(body: (words: string[]) => Promise<unknown>) {
  body(process.argv.slice(2)).then(
    () => process.stdout.write('', () => process.exit(0)),
    (error: unknown) => {
      console.error(
        error instanceof Error && error.constructor === Error
          ? error.message
          : error,
      );
      process.exit(1);
    },
  );
}
