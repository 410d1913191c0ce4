import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import { mergeEdits } from '@/lib/forms/merge';
import { isRefused } from '@/lib/labels/failures';
import { useAttempt } from '../mutations/useAttempt';
import { useHaptics } from '../session/useServices';
import { useDraft } from './useDraft';
import { REPLACED } from './useFormField';
import { useOutcome } from './useOutcome';

interface Options<Values extends FieldValues, Output> {
  /** From what is typed to what is sent. Its messages are field problems. */
  schema: z.ZodType<Output, Values>;
  /** Read once. Put `id` and `updatedAt` here too, so that a draft keeps them. */
  initial: Values;
}

/** The one form hook: validation, the draft, a single submit at a time, and refusals at their fields. */
export function useDeskForm<Values extends FieldValues, Output>({
  schema,
  initial,
}: Options<Values, Output>) {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { isDirty, defaultValues: opened } = useFormState({ control: form.control });
  const { run, isBusy } = useAttempt();
  const feel = useHaptics();
  const { outcome: failure, show, clear } = useOutcome<Error, Values>(form);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  useDraft(form);

  // After the render in which the guard against leaving has been lifted.
  useEffect(() => exit?.go(), [exit]);

  function fail(error: Error) {
    feel?.('error');
    const problems = error instanceof Refusal ? Object.entries(error.details.fields ?? {}) : [];
    const placed = problems.filter(([name]) => name in initial);
    for (const [name, message] of placed)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    // No typing settles a conflict, or a call that got no answer.
    const isCorrectable = error instanceof Refusal && !isRefused(error, 'changed-by-someone-else');
    const named = placed.length > 0 ? placed.map(([name]) => name) : Object.keys(initial);
    show(error, isCorrectable ? named : []);
  }

  return {
    control: form.control,
    setValue: form.setValue,
    isBusy,
    failure,
    fail,
    hasUnsavedChanges: isDirty && exit === null,
    /** Validates, then hands the output to `send`. What that throws is shown, and nothing typed is lost. */
    submit: (send: (output: Output) => unknown) =>
      run(async () => {
        if (exit) return;
        clear();
        await form
          .handleSubmit((output) => send(output))()
          .catch(fail);
      }),
    /** Takes in what someone else saved, marks those fields, and keeps the rest as it was typed. */
    reload(saved: Values) {
      const { values, replaced } = mergeEdits(opened as Values, form.getValues(), saved);
      clear();
      form.reset(saved, { keepIsSubmitted: true });
      form.reset(values, { keepIsSubmitted: true, keepDefaultValues: true });
      for (const { name, lostText } of replaced)
        form.setError(name as Path<Values>, { type: REPLACED, message: lostText });
    },
    /** Navigates away with no question about unsaved changes. */
    leave: (go: () => void) => setExit((earlier) => earlier ?? { go }),
  };
}
