import path from 'node:path';
import { z } from 'zod';
import { isListening } from '@/dev/stack/ports';
import { sourceIdOf } from '@/domain/records/market';
import type { BatchInput } from '@/domain/schemas/feed';
import { Reader } from '@/functions/src/database/Reader';
import { play } from '../replay/play';
import { parseRecording, readText } from '../replay/recording';
import { summaryOf } from '../replay/summary';
import { PORTS } from '../settings';
import { PlainError, readArguments, runCommand } from '../stack/command';
import { connectServer } from '../stack/server';
import { sendBatch } from '../stack/wire';

const USAGE = 'npm run replay -- FILE [--speed X] [--account N]';
const SPEED = '--speed takes a number from 0.01 up, such as 60.';
const ACCOUNT = '--account takes an account number, such as 100001.';

const optionsSchema = z.object({
  speed: z.coerce.number(SPEED).min(0.01, SPEED).optional(),
  account: z
    .string()
    .regex(/^[1-9]\d{0,14}$/, ACCOUNT)
    .transform(Number)
    .optional(),
});

const send = (batch: BatchInput) =>
  sendBatch(batch).catch(() => {
    throw new PlainError('The feed did not answer. Replaying again books no event twice.');
  });

runCommand(async () => {
  const { values, positionals } = readArguments(USAGE, {
    options: { speed: { type: 'string' }, account: { type: 'string' } },
    allowPositionals: true,
  });
  const [file, ...others] = positionals;
  if (!file || others.length > 0) throw new PlainError(`Name one recording. Usage: ${USAGE}`);
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new PlainError(error.issues[0]?.message);

  // npm runs scripts in the project's root, and tells where the command was typed.
  const lines = parseRecording(readText(path.resolve(process.env.INIT_CWD ?? '', file)));
  if (!(await isListening(PORTS.functions)))
    throw new PlainError('No stack is running: start one with npm run dev.');

  const { server } = connectServer();
  const readSources = (names: string[]) =>
    new Reader(server).getAll('sources', names.map(sourceIdOf));
  const readSourceOf = async (number: number) => {
    const reader = new Reader(server);
    const [account] = await reader.list(
      reader.collection('accounts').where('number', '==', number),
    );
    return account?.source ?? null;
  };
  if (options.speed) console.log(`Playing at ${options.speed} times real speed. Ctrl-C stops it.`);
  console.log(summaryOf(await play(lines, { send, readSources, readSourceOf }, options)));
});
