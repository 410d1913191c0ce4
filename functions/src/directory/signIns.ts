import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Server } from '../server';
import { Commit } from '../database/Commit';
import { Reader } from '../database/Reader';

export const findUser = async ({ auth }: Server, uid: string) =>
  (await auth.getUsers([{ uid }])).users[0];

/** A stranger may have signed up under an invited address, so such a user is never adopted. */
export async function requireFreeEmail(
  { auth }: Server,
  { id, email }: Pick<Dealer, 'id' | 'email'>,
): Promise<void> {
  const { users } = await auth.getUsers([{ email }]);
  if (users.some(({ uid }) => uid !== id))
    throw new Refusal('email-taken', { fields: { email: 'taken' } });
}

/** Brings Firebase Authentication in line with the dealer document. Safe to repeat. */
export async function syncSignIn(server: Server, uid: string): Promise<void> {
  const { auth } = server;
  const { email, active, role, officeIds, sessionsEndedAtSec } = await new Reader(server).require(
    'dealers',
    uid,
  );

  // Nobody learns this password: the dealer sets their own from the invitation.
  const uninvited = { email, password: `${randomBytes(32).toString('base64')}aA1!` };
  const disabled = !active;
  const user = await findUser(server, uid);
  const isReaddressed = user !== undefined && user.email !== email;
  if (user) await auth.updateUser(uid, { disabled, ...(isReaddressed && uninvited) });
  else await auth.createUser({ uid, disabled, ...uninvited });

  await auth.setCustomUserClaims(uid, active ? { role, officeIds } : null);
  if (disabled || isReaddressed) await auth.revokeRefreshTokens(uid);
  // Tokens tell time in seconds: a sign-in within the second that sessions ended would count as ended.
  if (active)
    await sleep(Math.min(1000, Math.max(0, (sessionsEndedAtSec + 1) * 1000 - server.nowMs())));
}

/**
 * A password is reset in Authentication alone, and a token outlives that by up to an hour. Once
 * it is noticed, the dealer document ends the older sessions for the rules too.
 */
export async function requireUnrevokedSignIn(server: Server, uid: string, signedInAtSec: number) {
  const user = await findUser(server, uid);
  if (!user) throw new Refusal('not-allowed');
  const validFromSec = user.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) / 1000 : 0;
  if (signedInAtSec >= validFromSec) return;

  await Commit.run(server, async (commit) => {
    const dealer = await commit.get('dealers', uid);
    if (dealer && dealer.sessionsEndedAtSec < validFromSec - 1)
      commit.patch('dealers', uid, { sessionsEndedAtSec: validFromSec - 1 });
  });
  throw new Refusal('not-allowed');
}
