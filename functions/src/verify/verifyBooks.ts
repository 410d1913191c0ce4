import { z } from 'zod';
import type { CallContext, Handler } from '../calls/context';
import { compareRosters, FIRST_STRETCH, stretchAfter, stretchSchema } from '../rosters/compare';
import { Reader } from '../database/Reader';
import { readPage } from '../paging/snapshot';
import { findingsOf } from './describe';
import type { Discrepancy } from './figures';
import { PASSES } from './passes';
import { rosterDiscrepancies } from './rosters';
import { START, sweep, sweepPlaceSchema } from './sweep';

const stepSchema = z.union([
  sweepPlaceSchema.extend({ isClean: z.boolean() }),
  z.object({ stretch: stretchSchema, done: z.int().min(0) }),
]);
type Step = z.infer<typeof stepSchema>;

const placeSchema = z.object({ step: stepSchema, total: z.int().min(0) });

/** The rows that the steps will count. Firestore bills one read for each thousand. */
function countRows(context: CallContext): Promise<number> {
  const reader = new Reader(context);
  const queries = [
    ...PASSES.flatMap(({ history }) => history.map(({ rows }) => rows(reader))),
    reader.collection('accounts'),
    reader.collection('accountMonths'),
  ];
  return context.db.runTransaction(
    async (transaction) => {
      const counts = await Promise.all(queries.map((query) => transaction.get(query.count())));
      return counts.reduce((sum, counted) => sum + counted.data().count, 0);
    },
    { readOnly: true, readTime: context.readTime },
  );
}

/** The rosters copy the accounts, so they are held to those, once those have proved right. */
async function take(
  reader: Reader,
  step: Step,
): Promise<{ discrepancies: Discrepancy[]; next: Step | null }> {
  if ('stretch' in step) {
    const [comparison, stretch] = await Promise.all([
      compareRosters(reader, step.stretch),
      stretchAfter(reader, step.stretch),
    ]);
    const next = stretch && { stretch, done: step.done + comparison.sources };
    return { discrepancies: await rosterDiscrepancies(reader, comparison), next };
  }
  const { discrepancies, done, next } = await sweep(reader, step);
  const isClean = step.isClean && discrepancies.length === 0;
  if (next) return { discrepancies, next: { ...next, isClean } };
  return { discrepancies, next: isClean ? { stretch: FIRST_STRETCH, done } : null };
}

export const verifyBooks: Handler<'verifyBooks'> = (context, { cursor }) =>
  readPage(context, cursor, placeSchema, async (reader, { place, cursorAt }) => {
    const [total, { discrepancies, next }] = await Promise.all([
      place?.total ?? countRows(context),
      take(reader, place?.step ?? { ...START, isClean: true }),
    ]);
    const rows = (await findingsOf(reader, discrepancies)).flatMap(({ listed }) => listed);
    return {
      asOf: reader.now,
      done: next?.done ?? total,
      total,
      rows,
      unlisted: discrepancies.length - rows.length,
      ...(next && { next: cursorAt({ step: next, total }) }),
    };
  });
