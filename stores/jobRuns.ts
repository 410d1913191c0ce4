import { create } from 'zustand';

/** By job: that this app is carrying it on, or what stopped it. */
export const useJobRunStore = create<Record<string, 'busy' | Error | undefined>>(() => ({}));
