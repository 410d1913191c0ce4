import { create } from 'zustand';
import type { LogType } from '@/domain/records/journal';

/** An empty list filters nothing. */
export interface LogFilters {
  types: LogType[];
  officeIds: string[];
}

export const useLogFiltersStore = create<LogFilters>(() => ({ types: [], officeIds: [] }));

export const setLogFilters = (changes: Partial<LogFilters>): void =>
  useLogFiltersStore.setState(changes);

export const resetLogFilters = (): void => setLogFilters(useLogFiltersStore.getInitialState());
