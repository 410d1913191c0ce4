import { hasLiveSession, requirePermission, type Permission, type SignIn } from '@/domain/access';
import { CALLS, type CallName, type CallResult, type ParsedInput } from '@/domain/calls';
import { LIMITS } from '@/domain/limits';
import { attempt, Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/schemas/parse';
import { authoriseMalformedPosting } from '../postings/post';
import type { Server } from '../server';
import { Reader } from '../database/Reader';
import { finishCopies } from '../directory/copies';
import { HANDLERS } from './handlers';
import { SignedOut } from './SignedOut';

export interface Caller extends SignIn {
  uid: string;
}

const MAY_EDIT_RECORDS: Permission[] = ['edit-records', 'approve', 'reconcile'];

/** The way into every callable: who is asking, then the input's shape, then the handler. */
export async function runCall<Name extends CallName>(
  server: Server,
  name: Name,
  caller: Caller | undefined,
  input: unknown,
): Promise<CallResult<Name>> {
  if (!caller) throw new SignedOut();
  const snapshot = await new Reader(server).collection('dealers').doc(caller.uid).get();
  const dealer = snapshot.data();
  if (!dealer || !hasLiveSession(dealer, caller)) throw new Refusal('not-allowed');
  requirePermission(dealer, CALLS[name].permission);

  // A file has limits of its own.
  const counted = name === 'checkImport' ? Object.assign({}, input, { file: '' }) : input;
  if (JSON.stringify(counted ?? {}).length > LIMITS.requestCharacters)
    throw new Refusal('too-large');
  const context = { ...server, dealer, readTime: snapshot.readTime };
  const parsed = attempt(() => parseOrRefuse(CALLS[name].input, input ?? {}));
  if (parsed instanceof Refusal) {
    if (name === 'postMoneyTransaction' || name === 'transferMoney')
      await authoriseMalformedPosting(context, input);
    throw parsed;
  }
  const answer = HANDLERS[name](context, parsed as ParsedInput<Name>);
  return MAY_EDIT_RECORDS.includes(CALLS[name].permission)
    ? answer.finally(() => finishCopies(server))
    : answer;
}
