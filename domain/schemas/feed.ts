import { z } from 'zod';
import type { TransactionType } from '../records/history';
import type { HoldReason } from '../records/market';
import type { DropProblem } from '../records/prices';
import { eventSchema } from './events';
import * as field from './fields';
import { symbolSchema, tickSchema } from './symbols';

const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

export const batchSchema = z
  .object({
    source: field.sourceName,
    demo: field.flag,
    wantPostings: field.flag,
    wantCommands: field.flag,
    symbols: listOf(symbolSchema),
    quotes: listOf(tickSchema),
    events: listOf(eventSchema),
  })
  .meta({ title: "A batch of Offdesk's trading feed" });
export type Batch = z.output<typeof batchSchema>;
/** A batch as a connector writes it. */
export type BatchInput = z.input<typeof batchSchema>;

/** From a list that later releases add to, so the published schema takes any text. */
const openWord = <Word extends string>() => z.string().pipe(z.custom<Word>());

const addressed = { id: z.string(), account: z.int(), login: z.string().optional() };

const offeredPosting = z.object({
  ...addressed,
  type: openWord<TransactionType>(),
  balanceChange: field.plainDecimal,
  creditChange: field.plainDecimal,
  currency: z.string(),
  comment: z.string(),
  receipt: z.string(),
  reference: z.string().optional(),
});
export type OfferedPosting = z.output<typeof offeredPosting>;

const offeredCommand = z.object({
  ...addressed,
  kind: z.enum(['create-account', 'update-account']),
  group: z.string().optional(),
  leverage: z.int(),
  tradingBlocked: z.boolean(),
  name: z.string(),
  email: z.string().optional(),
});
export type OfferedCommand = z.output<typeof offeredCommand>;

const hold = z.object({ seq: z.int(), reason: openWord<HoldReason>() });
export type Hold = z.output<typeof hold>;

const dropped = z.object({
  symbol: z.string(),
  problem: openWord<DropProblem>(),
  field: z.string().optional(),
});

export const replySchema = z
  .object({
    nextSeq: z.int(),
    checkpoint: z.string().optional(),
    checkpointSeq: z.int().optional(),
    held: z.array(hold).optional(),
    postings: z.array(offeredPosting).optional(),
    commands: z.array(offeredCommand).optional(),
    dropped: z.array(dropped).optional(),
  })
  .meta({ title: "Offdesk's reply to a batch, with status 200, 409 or 422" });
type ReplyBody = z.output<typeof replySchema>;

export type FeedReply =
  | { status: 200; body: ReplyBody & { held: Hold[] } }
  | { status: 409 | 422; body: ReplyBody }
  | { status: 400 | 401 | 405 | 413; body: { error: string; field?: string } };
