import { router, useLocalSearchParams, usePathname, type Href } from 'expo-router';
import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { dropDraft, useDraftStore } from '@/stores/draft';
import { useSessionStore } from '@/stores/session';
import { useDealer } from '../session/useDealer';

/** Keeps a form's values through an expired session, and puts them back when it opens again. */
export function useDraft<Values extends FieldValues>({
  reset,
  subscribe,
}: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>): void {
  const ownerId = useDealer().id;
  // The address at opening: the hooks go on to tell that of whatever is pushed on top.
  const [{ pathname, params }] = useState({
    pathname: usePathname(),
    params: useLocalSearchParams(),
  });

  useEffect(() => {
    const ownDraft = () => {
      const { draft } = useDraftStore.getState();
      return draft?.pathname === pathname && draft.ownerId === ownerId ? draft : null;
    };
    const kept = ownDraft();
    if (kept) {
      reset(kept.opened as Values);
      reset(kept.values as Values, { keepDefaultValues: true });
    }

    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues: opened }) =>
        useDraftStore.setState({
          draft: { ownerId, pathname, params, values: { ...values }, opened },
        }),
    });
    return () => {
      unsubscribe();
      const wasLeftOnPurpose = useSessionStore.getState().phase === 'signed-in';
      if (wasLeftOnPurpose && ownDraft()) dropDraft();
    };
  }, [ownerId, pathname, params, reset, subscribe]);
}

/** Takes a dealer who has signed in again back to the form that they were filling. */
export function useResumeDraft(): void {
  useEffect(() => {
    const { draft } = useDraftStore.getState();
    if (draft) router.navigate({ pathname: draft.pathname, params: draft.params } as Href);
  }, []);
}
