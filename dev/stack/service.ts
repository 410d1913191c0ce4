import type { SpawnOptions } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { ROOT, startChild } from './children';
import { PlainError } from './command';

/** A child that should run until it is told to end, with its output in a log. `stopped` only rejects. */
export function startService(
  { name, log }: { name: string; log: string },
  command: string,
  args: string[],
  options: SpawnOptions,
) {
  const { child, exitCode } = startChild(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const file = createWriteStream(path.join(ROOT, log));
  child.stdout?.pipe(file, { end: false });
  child.stderr?.pipe(file, { end: false });
  const stopped = exitCode.then(() => {
    throw new PlainError(`${name} stopped: see ${log}.`);
  });
  return { child, stopped };
}
