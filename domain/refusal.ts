import { z } from 'zod';

export const REFUSAL_REASONS = [
  'not-allowed',
  'invalid-input',
  'not-found',
  'changed-by-someone-else',
  'code-taken',
  'email-taken',
  'login-taken',
  'name-taken',
  'field-locked',
  'client-has-accounts',
  'account-not-empty',
  'last-admin',
  'too-many-offices',
  'invalid-amount',
  'comment-required',
  'key-reused',
  'key-voided',
  'duplicate-reference',
  'imported-before',
  'account-disabled',
  'withdrawals-blocked',
  'events-held',
  'already-settled',
  'debt-changed',
  'insufficient-funds',
  'insufficient-credit',
  'rate-unavailable',
  'risk-not-acknowledged',
  'already-reversed',
  'not-reversible',
  'own-request',
  'already-decided',
  'position-stays-open',
  'too-large',
  'cursor-expired',
  'maker-lost-rights',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** What can be wrong with one field. Schemas use these as their messages, and the app words them. */
export const FIELD_PROBLEMS = [
  'required',
  'invalid',
  'too-long',
  'taken',
  'locked',
  'not-a-number',
  'ambiguous-number',
  'too-many-decimals',
  'zero',
  'negative',
  'above-limit',
  'too-small',
  'foreign-currency',
  'other-owner',
  'comment-required',
  'office-code',
  'email',
  'phone',
  'leverage',
  'margin-call-level',
  'stop-out-level',
  'price-move',
  'no-price',
  'time-of-day',
  'other-office',
  'other-currency',
  'login-needs-source',
  'needs-two-admins',
  'too-many-offices',
  'too-many-accounts',
  'backwards-range',
  'in-the-future',
  'day-not-ended',
  'not-a-spreadsheet',
  'not-unicode',
  'broken-quotes',
  'no-rows',
  'file-too-large',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];

export const fieldProblemSchema = z.enum(FIELD_PROBLEMS).catch('invalid');

const RISKS = [
  'margin-call',
  'unvalued',
  'held-events',
  'source-silent',
  'server-differs',
  'old-prices',
  'rejected-postings',
  'possible-duplicate',
] as const;
export type Risk = (typeof RISKS)[number];

/** The risks that the caller has seen and accepts, or `true` for all. */
export const acknowledgementSchema = z
  .union([z.boolean(), z.array(z.enum(RISKS))])
  .nullish()
  .transform((value) => value ?? false);
export type Acknowledgement = z.output<typeof acknowledgementSchema>;

export const covers = (acknowledged: Acknowledgement, risks: readonly Risk[]): boolean =>
  risks.every((risk) => (Array.isArray(acknowledged) ? acknowledged.includes(risk) : acknowledged));

/** With no receipt it awaits approval, and with no dealer the trading system booked it. */
const earlierPostingSchema = z.object({
  id: z.string(),
  accountNumber: z.number(),
  receipt: z.string().nullable(),
  dealerEmail: z.string().nullable(),
  createdAt: z.string(),
});
export type EarlierPosting = z.infer<typeof earlierPostingSchema>;

export const refusalDetailsSchema = z.object({
  reason: z.enum(REFUSAL_REASONS),
  fields: z.record(z.string(), fieldProblemSchema).optional(),
  risks: z.array(z.enum(RISKS)).optional(),
  missing: z.array(z.string()).optional(),
  /** Where in a file. */
  row: z.int().optional(),
  /** The most that could have been taken. */
  available: z.object({ amount: z.string(), currency: z.string() }).optional(),
  /** The posting that this one repeats, or may. */
  earlier: earlierPostingSchema.optional(),
  heldEvents: z.array(z.object({ id: z.string(), source: z.string(), seq: z.number() })).optional(),
  /** What keeps an empty account from being deleted. */
  unfinished: z.array(z.enum(['held-events', 'requests', 'postings'])).optional(),
});
export type RefusalDetails = z.infer<typeof refusalDetailsSchema>;

/** A definite "no": nothing was booked or changed. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(reason: RefusalReason, facts: Omit<RefusalDetails, 'reason'> = {}) {
    super(reason);
    this.name = 'Refusal';
    this.details = { ...facts, reason };
  }
}

export const fieldRefusal = (field: string, problem: FieldProblem): Refusal =>
  new Refusal('invalid-input', { fields: { [field]: problem } });

/** Runs a decision, and gives its refusal as a value. */
export function attempt<T>(decide: () => T): T | Refusal {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function mustExist<T>(record: T | null | undefined): T {
  if (record === null || record === undefined) throw new Refusal('not-found');
  return record;
}
