import { z } from 'zod';
import { decimal } from '../decimal';
import { POSTING_TYPES, type TransactionType } from '../records/history';
import { SIDES } from '../records/legs';
import type { HoldReason } from '../records/market';
import type { Dropped } from '../records/prices';
import * as field from './fields';
import { symbolSchema, tickSchema } from './symbols';

const { optional, plainDecimal, symbolName } = field;

const ticket = field.line(64);
const positive = plainDecimal.refine((value) => decimal(value).gt(0), 'must be above zero');

const event = z.object({ seq: z.int().min(1), time: field.instant });

const accountEvent = event
  .extend({ account: optional(z.int()), login: optional(field.login) })
  .refine(({ account, login }) => (account === null) !== (login === null), {
    path: ['account'],
    error: 'send either account or login',
  });

const eventSchema = z.discriminatedUnion('kind', [
  accountEvent.safeExtend({
    kind: z.literal('open'),
    position: ticket,
    symbol: symbolName,
    side: z.enum(SIDES),
    volume: positive,
    price: positive,
  }),
  event.extend({
    kind: z.literal('close'),
    position: ticket,
    price: plainDecimal,
    settledPl: plainDecimal,
    volume: optional(positive),
  }),
  accountEvent
    .safeExtend({
      kind: z.literal('money'),
      type: z.enum(POSTING_TYPES),
      amount: plainDecimal,
      comment: field.comment,
    })
    .refine(({ type, amount }) => type === 'adjustment' || !amount.startsWith('-'), {
      path: ['amount'],
      error: 'only an adjustment may be negative',
    }),
  event.extend({
    kind: z.literal('ack'),
    posting: field.line(128),
    accepted: z.boolean(),
    reason: field.comment,
  }),
  accountEvent.safeExtend({
    kind: z.literal('balance'),
    balance: plainDecimal,
    credit: plainDecimal,
  }),
]);
export type FeedEvent = z.output<typeof eventSchema>;
export type FeedEventOf<Kind extends FeedEvent['kind']> = Extract<FeedEvent, { kind: Kind }>;

const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

export const batchSchema = z.object({
  source: field.sourceName,
  demo: field.flag,
  wantPostings: field.flag,
  symbols: listOf(symbolSchema),
  quotes: listOf(tickSchema),
  events: listOf(eventSchema),
});
export type Batch = z.output<typeof batchSchema>;
/** A batch as a connector writes it. */
export type BatchInput = z.input<typeof batchSchema>;

export interface OfferedPosting {
  id: string;
  account: number;
  login?: string;
  type: TransactionType;
  balanceChange: string;
  creditChange: string;
  currency: string;
  comment: string;
  receipt: string;
  reference?: string;
}

export interface Hold {
  seq: number;
  reason: HoldReason;
}

export type FeedReply =
  | {
      status: 200;
      body: { nextSeq: number; held: Hold[]; postings?: OfferedPosting[]; dropped?: Dropped[] };
    }
  | { status: 409 | 422; body: { nextSeq: number; dropped?: Dropped[] } }
  | { status: 400 | 401 | 405 | 413; body: { error: string; field?: string } };
