import { create } from 'zustand';
import type { LogType } from '@/domain/records/journal';
import type { AccountTypeChoice } from '@/domain/schemas/scope';

/** An empty list filters nothing. */
export interface LogFilters {
  types: LogType[];
  officeIds: string[];
  accountType: AccountTypeChoice;
}

export const useLogFiltersStore = create<LogFilters>(() => ({
  types: [],
  officeIds: [],
  accountType: 'live',
}));

export const setLogFilters = (changes: Partial<LogFilters>): void =>
  useLogFiltersStore.setState(changes);

export const resetLogFilters = (): void => setLogFilters(useLogFiltersStore.getInitialState());
