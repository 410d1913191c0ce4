import type { Dealer } from './records/people';
import { Refusal } from './refusal';

type Rights = Pick<Dealer, 'role' | 'officeIds'>;

export const isAdmin = (dealer: Pick<Dealer, 'role'>): boolean => dealer.role === 'admin';

export const seesOffice = (dealer: Rights, officeId: string): boolean =>
  isAdmin(dealer) || dealer.officeIds.includes(officeId);

export function requireAdmin(dealer: Rights): void {
  if (!isAdmin(dealer)) throw new Refusal('not-allowed');
}

export function requireOffice(dealer: Rights, officeId: string): void {
  if (!seesOffice(dealer, officeId)) throw new Refusal('not-allowed');
}

/** A sign-in from before a suspension stays dead, also once the dealer is active again. */
export const hasLiveSession = (dealer: Dealer, signedInAtSec: number): boolean =>
  dealer.active && signedInAtSec > dealer.sessionsEndedAtSec;
