import { create } from 'zustand';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import type { Period } from '@/domain/time';

export interface StatusFilters {
  /** Null is all offices. Undefined follows the dealer's default office. */
  officeId: string | null | undefined;
  groupId: string | null;
  accountType: AccountTypeChoice;
  period: Period;
}

export const useFiltersStore = create<StatusFilters>(() => ({
  officeId: undefined,
  groupId: null,
  accountType: 'live',
  period: 'today',
}));

export const resetFilters = (): void => useFiltersStore.setState(useFiltersStore.getInitialState());

export const setFilters = (changes: Partial<StatusFilters>): void =>
  useFiltersStore.setState(changes);
