import { z } from 'zod';
import { amountProblem } from '../ledger/orders';
import { POSTING_TYPES } from '../records/history';
import * as field from './fields';

export const idempotencyKey = field.line(128);

const amount = z
  .union([z.string(), z.number().transform(String)], field.problem('not-a-number'))
  .pipe(field.plainDecimal);

/** The part of a posting that a dealer types. */
export const postingEntrySchema = z
  .object({ type: z.enum(POSTING_TYPES), amount, comment: field.comment, bookOnly: field.flag })
  .superRefine((entry, context) => {
    const isAdjustment = entry.type === 'adjustment';
    const problems = {
      amount: amountProblem(entry.type, entry.amount),
      comment: isAdjustment && entry.comment === '' ? 'comment-required' : null,
      bookOnly: entry.bookOnly && !isAdjustment ? 'invalid' : null,
    };
    for (const [name, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export const postingSchema = postingEntrySchema.safeExtend({
  accountId: field.id,
  idempotencyKey,
  acknowledgeRisk: field.flag,
});
