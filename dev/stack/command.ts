import { parseArgs, type ParseArgsConfig } from 'node:util';
import { stopChildren } from './children';

/** Something that the person at the terminal can put right. It is printed as one line. */
export class PlainError extends Error {}

export function readArguments<Config extends ParseArgsConfig>(usage: string, config: Config) {
  try {
    return parseArgs(config);
  } catch (error) {
    const [problem] = (error as Error).message.split(/\.\s/);
    throw new PlainError(`${problem}. Usage: ${usage}`);
  }
}

/** Runs a command's body, and ends what it started when it finishes, fails or is interrupted. */
export function runCommand(main: (ending: AbortSignal) => Promise<number | void>): void {
  const ending = new AbortController();
  const end = async (code: number) => {
    if (ending.signal.aborted) return;
    ending.abort();
    await stopChildren();
    process.exit(code);
  };
  const fail = (error: unknown) => {
    if (!ending.signal.aborted) console.error(error instanceof PlainError ? error.message : error);
    return end(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));
  process.on('uncaughtException', fail);

  main(ending.signal).then((code) => end(code ?? 0), fail);
}
