import { z } from 'zod';
import { amountProblem } from '../ledger/orders';
import { LIMITS } from '../limits';
import { POSTING_TYPES, type PostingType } from '../records/history';
import { acknowledgementSchema } from '../refusal';
import { visibleText } from '../visibleText';
import * as field from './fields';

export const idempotencyKey = field.line(128);

const amount = z
  .union([z.string(), z.number().transform(String)], field.problem('not-a-number'))
  .pipe(field.plainDecimal);

/** A blank one is none. */
const reference = z
  .string()
  .nullish()
  .transform((text) => visibleText(text ?? '').replace(/\s+/g, ' ') || undefined)
  .pipe(field.line(LIMITS.referenceLength).optional());

/** Money that really came or went is never book only. */
export const canBeBookOnly = (type: PostingType): boolean =>
  type !== 'deposit' && type !== 'withdrawal';

/** The part of a posting that a dealer types. */
export const postingEntrySchema = z
  .object({
    type: z.enum(POSTING_TYPES),
    amount,
    comment: field.comment,
    reference,
    bookOnly: field.flag,
    settles: field.flag,
  })
  .superRefine(({ type, amount, comment, bookOnly, settles }, context) => {
    const problems = {
      amount: amountProblem(type, amount, bookOnly),
      comment: type === 'adjustment' && comment === '' ? 'comment-required' : null,
      bookOnly: (bookOnly ? !canBeBookOnly(type) : settles) ? 'invalid' : null,
    };
    for (const [name, message] of Object.entries(problems)) {
      if (message) context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export const transferEntrySchema = z
  .object({ toAccountId: field.id, amount, comment: field.comment })
  .superRefine((entry, context) => {
    const problem = amountProblem('transfer', entry.amount);
    if (problem) field.reject(context, 'amount', problem);
  });

const keyed = { idempotencyKey, acknowledgeRisk: acknowledgementSchema };

export const postingSchema = postingEntrySchema.safeExtend({ accountId: field.id, ...keyed });

export const transferSchema = transferEntrySchema.safeExtend({ fromAccountId: field.id, ...keyed });
