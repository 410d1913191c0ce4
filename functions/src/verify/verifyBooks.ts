import { z } from 'zod';
import type { CallContext, Handler } from '../calls/context';
import { Reader } from '../store/Reader';
import { readPage } from '../store/snapshot';
import { findingsOf } from './describe';
import { PASSES } from './passes';
import { START, sweep, sweepPlaceSchema } from './sweep';

const placeSchema = sweepPlaceSchema.extend({ total: z.int().min(0) });

/** The rows that both passes will count. Firestore bills one read for each thousand. */
function countRows(context: CallContext): Promise<number> {
  const reader = new Reader(context);
  const queries = PASSES.flatMap(({ history }) => history.map(({ rows }) => rows(reader).count()));
  return context.db.runTransaction(
    async (transaction) => {
      const counts = await Promise.all(queries.map((query) => transaction.get(query)));
      return counts.reduce((sum, counted) => sum + counted.data().count, 0);
    },
    { readOnly: true, readTime: context.readTime },
  );
}

export const verifyBooks: Handler<'verifyBooks'> = (context, { cursor }) =>
  readPage(context, cursor, placeSchema, async (reader, { place, cursorAt }) => {
    const [total, { discrepancies, next }] = await Promise.all([
      place?.total ?? countRows(context),
      sweep(reader, place ?? START),
    ]);
    const rows = (await findingsOf(reader, discrepancies)).flatMap(({ listed }) => listed);
    return {
      asOf: reader.now,
      done: next?.done ?? total,
      total,
      rows,
      unlisted: discrepancies.length - rows.length,
      ...(next && { next: cursorAt({ ...next, total }) }),
    };
  });
