import type { Editable } from './directory';

export const ROLES = ['viewer', 'dealer', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export interface Dealer extends Editable {
  name: string | null;
  email: string;
  /** History names a dealer by the address that they had then. Newest first. */
  formerEmails: string[];
  role: Role;
  officeIds: string[];
  active: boolean;
  /** Sign-ins up to this second are void. */
  sessionsEndedAtSec: number;
}

export const dealerName = ({ name, email }: Pick<Dealer, 'name' | 'email'>): string =>
  name ?? email;

export const THEME_CHOICES = ['dark', 'light', 'system'] as const;
export const REFRESH_CHOICES_SEC = [5, 15, 30, 60] as const;

/** The one document that a dealer writes. firestore.rules checks the same fields. */
export interface Preferences {
  defaultOfficeId: string | null;
  refreshSeconds: number;
  theme: (typeof THEME_CHOICES)[number];
  favourites: string[];
}

export const DEFAULT_PREFERENCES: Preferences = {
  defaultOfficeId: null,
  refreshSeconds: 15,
  theme: 'dark',
  favourites: [],
};
