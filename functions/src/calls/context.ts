import type { Timestamp } from 'firebase-admin/firestore';
import type { CallName, CallResult, ParsedInput } from '@/domain/calls';
import type { Dealer } from '@/domain/records/people';
import type { Server } from '../server';

export interface CallContext extends Server {
  dealer: Dealer;
  /** The database's own time when the dealer was read. */
  readTime: Timestamp;
}

export type Handler<Name extends CallName> = (
  context: CallContext,
  input: ParsedInput<Name>,
) => Promise<CallResult<Name>>;
