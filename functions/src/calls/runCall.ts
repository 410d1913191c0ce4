import { hasLiveSession, requireAdmin } from '@/domain/access';
import { CALLS, type CallName, type CallResult, type ParsedInput } from '@/domain/calls';
import { LIMITS } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/schemas/parse';
import type { Server } from '../server';
import { Reader } from '../store/Reader';
import { HANDLERS } from './handlers';

export interface Caller {
  uid: string;
  signedInAtSec: number;
}

/** The way into every callable: who is asking, then the input's shape, then the handler. */
export async function runCall<Name extends CallName>(
  server: Server,
  name: Name,
  caller: Caller | undefined,
  input: unknown,
): Promise<CallResult<Name>> {
  if (!caller) throw new Refusal('not-allowed');
  const snapshot = await new Reader(server).collection('dealers').doc(caller.uid).get();
  const dealer = snapshot.data();
  if (!dealer || !hasLiveSession(dealer, caller.signedInAtSec)) throw new Refusal('not-allowed');
  if (CALLS[name].role === 'admin') requireAdmin(dealer);

  if (JSON.stringify(input ?? {}).length > LIMITS.requestCharacters) throw new Refusal('too-large');
  const parsed = parseOrRefuse(CALLS[name].input, input ?? {}) as ParsedInput<Name>;
  return HANDLERS[name]({ ...server, dealer, readTime: snapshot.readTime }, parsed);
}
