import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { changedFields } from '@/lib/forms/merge';

/** How a form's last submit ended. It stands until one of the fields that it is about changes. */
export function useOutcome<Outcome, Values extends FieldValues>({
  getValues,
  subscribe,
}: Pick<UseFormReturn<Values>, 'getValues' | 'subscribe'>) {
  const [shown, setShown] = useState<{ outcome: Outcome; about: string[]; sent: Values }>();

  useEffect(() => {
    if (!shown) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (changedFields(shown.sent, values).some((name) => shown.about.includes(name)))
          setShown(undefined);
      },
    });
  }, [shown, subscribe]);

  return {
    outcome: shown?.outcome ?? null,
    show: (outcome: Outcome, about: string[]) =>
      setShown({ outcome, about, sent: { ...getValues() } }),
    clear: () => setShown(undefined),
  };
}
