import { z } from 'zod';
import type { TransactionType } from '../records/history';
import type { FeedCursor, HoldReason } from '../records/market';
import type { Command } from '../records/outbox';
import type { Dropped } from '../records/prices';
import { eventSchema } from './events';
import * as field from './fields';
import { symbolSchema, tickSchema } from './symbols';

const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

export const batchSchema = z.object({
  source: field.sourceName,
  demo: field.flag,
  wantPostings: field.flag,
  wantCommands: field.flag,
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

export interface OfferedCommand {
  id: string;
  kind: Command['type'];
  account: number;
  login?: string;
  group?: string;
  leverage: number;
  tradingBlocked: boolean;
  name: string;
  email?: string;
}

export interface Hold {
  seq: number;
  reason: HoldReason;
}

export type FeedReply =
  | {
      status: 200;
      body: FeedCursor & {
        held: Hold[];
        postings?: OfferedPosting[];
        commands?: OfferedCommand[];
        dropped?: Dropped[];
      };
    }
  | { status: 409 | 422; body: FeedCursor & { held?: Hold[]; dropped?: Dropped[] } }
  | { status: 400 | 401 | 405 | 413; body: { error: string; field?: string } };
