import type { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { toMinor } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { HoldReason } from '@/domain/records/market';
import type { FeedEvent, FeedEventOf } from '@/domain/schemas/events';
import type { Actor } from '../audit';
import type { Commit } from '../database/Commit';
import type { Timing } from '../ledger/trades';
import type { SymbolTable } from '../market/read';
import type { Sender } from './lookup';

export interface EventContext extends Sender {
  symbols: SymbolTable;
}

/** Books one kind of event to an account that its source may touch. */
export type Applier<Kind extends FeedEvent['kind']> = (
  commit: Commit,
  context: EventContext,
  event: FeedEventOf<Kind>,
  account: Account,
) => Promise<void>;

/** Thrown to have an event held. Whatever it has written is taken back. */
export class CannotApply extends Error {
  constructor(readonly reason: HoldReason) {
    super(reason);
  }
}

export const timingOf = ({ time, seq }: FeedEvent): Timing => ({ occurredAt: time, ordinal: seq });

export const actorOf = ({ source }: Sender): Actor => ({ id: null, email: null, source });

export function inRange<Value>(schema: z.ZodType<Value>, sent: unknown): Value {
  const parsed = schema.safeParse(sent);
  if (!parsed.success) throw new CannotApply('invalid-value');
  return parsed.data;
}

export function minorOf(amount: string, { currency }: Pick<Account, 'currency'>): number {
  const minor = toMinor(amount, currency);
  if (Math.abs(minor) > LIMITS.feedAmountMinor) throw new CannotApply('invalid-amount');
  return minor;
}

export function oneOf<Word extends string>(words: readonly Word[], sent: string): Word {
  const word = words.find((known) => known === sent);
  if (word === undefined) throw new CannotApply('invalid-value');
  return word;
}
