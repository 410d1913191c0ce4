import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import type { CallContext } from '../calls/context';
import type { Server } from '../server';
import { Reader } from '../database/Reader';
import { decodeCursor, encodeCursor } from './cursor';

/** Firestore keeps old versions for an hour. */
const CURSOR_LIFE_MICROS = 55 * 60 * 1e6;

const microsOf = (time: Timestamp) => time.seconds * 1e6 + Math.floor(time.nanoseconds / 1000);

/** Reads the whole database as it stood at one instant, taking no locks. */
export function readSnapshot<Result>(
  context: Server & Pick<CallContext, 'readTime'>,
  read: (reader: Reader) => Promise<Result>,
): Promise<Result> {
  const { readTime } = context;
  return context.db.runTransaction(
    (transaction) => read(new Reader(context, transaction, readTime.toMillis())),
    { readOnly: true, readTime },
  );
}

export interface Paging<Place> {
  /** Where the previous page stopped; null on the first. */
  place: Place | null;
  cursorAt: (place: Place) => string;
}

/**
 * Reads one page at the instant of the first. A cursor holds only that instant and a place:
 * rights and scope come from each request, so altering one opens nothing.
 */
export async function readPage<Place, Result>(
  context: CallContext,
  cursor: string | null,
  placeSchema: z.ZodType<Place>,
  read: (reader: Reader, paging: Paging<Place>) => Promise<Result>,
): Promise<Result> {
  const nowMicros = microsOf(context.readTime);
  const [micros, place] =
    cursor === null
      ? [nowMicros, null]
      : decodeCursor(cursor, z.tuple([z.int().max(nowMicros), placeSchema]));
  if (nowMicros - micros > CURSOR_LIFE_MICROS) throw new Refusal('cursor-expired');

  const readTime = new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);
  const cursorAt = (next: Place) => encodeCursor([micros, next]);
  return readSnapshot({ ...context, readTime }, (reader) => read(reader, { place, cursorAt }));
}
