import type { Dealer, Role } from './records/people';
import { Refusal } from './refusal';

/** These change nothing. Anyone reads one record's history; `read-audit` is the whole trail. */
const OF_VIEWERS = ['read', 'read-audit'] as const;
const OF_DEALERS = ['read', 'post', 'edit-records'] as const;
const OF_ADMINS = [
  ...OF_VIEWERS,
  ...OF_DEALERS,
  'see-all-offices',
  'reverse',
  'approve',
  'lift-blocks',
  'manage-offices',
  'manage-team',
  'sign-off',
  /** System health: held events, unsent postings, differences and Verify books. */
  'reconcile',
] as const;
export type Permission = (typeof OF_ADMINS)[number];

/** Who may do what. Each call names its permission, and the screens ask here too. */
const PERMISSIONS: Record<Role, readonly Permission[]> = {
  viewer: OF_VIEWERS,
  dealer: OF_DEALERS,
  admin: OF_ADMINS,
};

type Rights = Pick<Dealer, 'role' | 'officeIds'>;

export const may = (dealer: Pick<Dealer, 'role'>, permission: Permission): boolean =>
  PERMISSIONS[dealer.role].includes(permission);

export const changesData = (permission: Permission): boolean =>
  !may({ role: 'viewer' }, permission);

export const seesOffice = (dealer: Rights, officeId: string): boolean =>
  may(dealer, 'see-all-offices') || dealer.officeIds.includes(officeId);

/** Whether they may know of each other. */
export const areColleagues = (one: Rights, other: Rights): boolean =>
  [one, other].some((dealer) => may(dealer, 'see-all-offices')) ||
  one.officeIds.some((id) => other.officeIds.includes(id));

export function requirePermission(dealer: Rights, permission: Permission): void {
  if (!may(dealer, permission)) throw new Refusal('not-allowed');
}

export function requireOffice(dealer: Rights, officeId: string): void {
  if (!seesOffice(dealer, officeId)) throw new Refusal('not-allowed');
}

/** What a token says of its sign-in. */
export interface SignIn {
  signedInAtSec: number;
  email?: string;
}

/**
 * A sign-in from before a suspension stays dead, also once the dealer is active again. One under
 * another address never lives: Authentication lets an old address's owner undo its replacement.
 */
export const hasLiveSession = (dealer: Dealer, { signedInAtSec, email = dealer.email }: SignIn) =>
  dealer.active && signedInAtSec > dealer.sessionsEndedAtSec && email === dealer.email;
