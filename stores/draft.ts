import { create } from 'zustand';

interface Draft {
  ownerId: string;
  pathname: string;
  params: Record<string, string | string[]>;
  values: unknown;
  /** What the form opened with, which tells the dealer's changes from someone else's. */
  opened: unknown;
}

/** What is typed into the open form. In memory only, to outlive an expired session. */
export const useDraftStore = create<{ draft: Draft | null }>(() => ({ draft: null }));

export const dropDraft = (): void => useDraftStore.setState({ draft: null });
