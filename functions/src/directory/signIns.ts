import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import type { Server } from '../server';
import { Reader } from '../database/Reader';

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

  // Tokens tell time in seconds: a sign-in within the second of a suspension would count as ended.
  if (active)
    await sleep(Math.min(1000, Math.max(0, (sessionsEndedAtSec + 1) * 1000 - server.nowMs())));

  const { users } = await auth.getUsers([{ uid }]);
  if (users.length > 0) await auth.updateUser(uid, { email, disabled: !active });
  // Nobody learns this password: the dealer sets their own from the invitation.
  else
    await auth.createUser({
      uid,
      email,
      disabled: !active,
      password: `${randomBytes(32).toString('base64')}aA1!`,
    });

  await auth.setCustomUserClaims(uid, active ? { role, officeIds } : null);
  if (!active) await auth.revokeRefreshTokens(uid);
}
