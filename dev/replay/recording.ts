import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { batchSchema, type Batch } from '@/domain/schemas/feed';
import { instant } from '@/domain/schemas/fields';
import { tickSchema } from '@/domain/schemas/symbols';
import { PlainError } from '../stack/command';
import { exceededLimit, sizeOf } from './batches';

export interface Line {
  number: number;
  batch: Batch;
}

const READ_PROBLEMS: Record<string, string> = {
  ENOENT: 'does not exist',
  EISDIR: 'is a folder',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'is not UTF-8 text',
};

export const lineError = (number: number, problem: string) =>
  new PlainError(`Line ${number}: ${problem}. Nothing was sent.`);

function parseJson(text: string, number: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw lineError(number, 'not JSON. A recording holds one whole batch a line');
  }
}

/** The feed would drop a tick with a bad time, but a replay must shift every time. */
const lineSchema = batchSchema.extend({
  quotes: z
    .array(tickSchema.extend({ time: instant }))
    .nullish()
    .transform((ticks) => ticks ?? []),
});

function parseLine(text: string, number: number): Line {
  const { data: batch, error } = lineSchema.safeParse(parseJson(text, number), {
    error: (issue) =>
      issue.format === 'datetime' ? 'expected a time such as 2027-01-07T09:30:00Z' : undefined,
  });
  if (!batch) {
    const [issue] = error.issues;
    throw lineError(number, `${issue?.path.join('.') || 'batch'}: ${issue?.message}`);
  }
  const limit = exceededLimit(sizeOf(batch));
  if (limit) throw lineError(number, `a batch holds at most ${limit}`);
  return { number, batch };
}

export function parseRecording(text: string): Line[] {
  const lines = text
    .split(/\r\n?|\n/)
    .flatMap((line, index) => (line.trim() ? parseLine(line.trim(), index + 1) : []));
  if (lines.length === 0) throw new PlainError('The recording is empty.');
  return lines;
}

export function readText(file: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(file));
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new PlainError(`${file} ${READ_PROBLEMS[code] ?? `cannot be read: ${message}`}.`);
  }
}
