import { createContext, use } from 'react';
import { may, type Permission } from '@/domain/access';
import type { Dealer } from '@/domain/records/people';
import { useSessionStore } from '@/stores/session';

export const DealerContext = createContext<Dealer | null>(null);

export function useDealer(): Dealer {
  const dealer = use(DealerContext);
  if (!dealer) throw new Error('This screen needs a signed-in dealer.');
  return dealer;
}

export const useMay = (permission: Permission): boolean => may(useDealer(), permission);

/** For a shared part that is sometimes given a permission, and may be drawn before sign-in. */
export function useLacks(permission: Permission | undefined): boolean {
  const dealer = use(DealerContext);
  return permission !== undefined && !(dealer && may(dealer, permission));
}

export const usePreferences = () => useSessionStore((session) => session.preferences);

/** How often the dealer wants figures read again. */
export const useRefreshMs = (): number => usePreferences().refreshSeconds * 1000;
