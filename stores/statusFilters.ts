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

export const useStatusFiltersStore = create<StatusFilters>(() => ({
  officeId: undefined,
  groupId: null,
  accountType: 'live',
  period: 'today',
}));

export const resetStatusFilters = (): void =>
  useStatusFiltersStore.setState(useStatusFiltersStore.getInitialState());

export const setStatusFilters = (changes: Partial<StatusFilters>): void =>
  useStatusFiltersStore.setState(changes);
