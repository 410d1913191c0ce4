import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT = path.resolve(__dirname, '../..');

const GRACE_MS = 20_000;
const running = new Set<ChildProcess>();
let isStopping = false;

/** In a group of its own, so that Ctrl-C reaches it once: at a second, Firebase abandons Java. */
export function startChild(command: string, args: string[], options: SpawnOptions = {}) {
  if (isStopping) throw new Error(`Too late to start ${command}.`);
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  running.add(child);
  const exitCode = once(child, 'exit')
    .then(() => child.exitCode ?? 1)
    .finally(() => running.delete(child));
  return { child, exitCode };
}

async function stop(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || !running.has(child)) return;
  process.kill(-child.pid, 'SIGINT');
  const exited = await Promise.race([once(child, 'exit'), sleep(GRACE_MS, null, { ref: false })]);
  if (!exited) process.kill(-child.pid, 'SIGKILL');
}

export async function stopChildren(): Promise<void> {
  isStopping = true;
  await Promise.all([...running].map(stop));
}
