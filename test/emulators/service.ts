import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { HOST } from './addresses';

export async function requireFreePort(port: number) {
  const probe = createServer().listen(port, HOST);
  try {
    await once(probe, 'listening');
  } catch {
    throw new Error(
      `Port ${port} is busy: stop what is using it, or set PORT_SHIFT to a number from 1 to 24.`,
    );
  }
  await once(probe.close(), 'close');
}

interface Service {
  command: [string, ...string[]];
  log: string;
  /** What it prints once it is up. */
  ready: string;
  cwd?: string;
  env?: Record<string, string>;
}

/** Starts a server, waits until it is up, and gives the function that stops it. */
export async function startService({
  command: [program, ...words],
  log,
  ready,
  cwd,
  env,
}: Service) {
  mkdirSync(path.dirname(log), { recursive: true });
  const output = openSync(log, 'w');
  // In its own process group it gets exactly one interrupt; a second would cut its clean-up short.
  const child = spawn(program, words, {
    cwd,
    detached: true,
    stdio: ['pipe', output, output],
    env: { ...process.env, ...env },
  });
  const ended = once(child, 'exit');
  const running = () => child.exitCode === null && child.signalCode === null;
  const interrupt = () =>
    running() && child.pid && process.kill(-child.pid, 'SIGINT');
  process.once('exit', interrupt);

  while (!readFileSync(log, 'utf8').includes(ready)) {
    if (!running())
      throw new Error(
        `${program} did not start:\n${readFileSync(log, 'utf8').slice(-2000)}`,
      );
    await pause(200);
  }
  return async () => {
    process.off('exit', interrupt);
    interrupt();
    await ended;
  };
}
