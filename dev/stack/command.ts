import { stopChildren } from './children';

/** Something that the person at the terminal can put right. It is printed as one line. */
export class PlainError extends Error {}

/** Runs a command's body, and ends what it started when it finishes, fails or is interrupted. */
export function runCommand(main: () => Promise<number | void>): void {
  let isEnding = false;
  const end = async (code: number) => {
    if (isEnding) return;
    isEnding = true;
    await stopChildren();
    process.exit(code);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void end(130));

  main().then(
    (code) => end(code ?? 0),
    (error: unknown) => {
      if (!isEnding) console.error(error instanceof PlainError ? error.message : error);
      return end(1);
    },
  );
}
