import { create } from 'zustand';

/** The record that a form last created at a picker's request, for that picker to choose. */
export const useCreatedStore = create<{ request?: string; id?: string }>(() => ({}));
