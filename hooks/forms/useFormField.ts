import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { t } from '@/i18n';
import { fieldMessage } from '@/lib/labels/failures';

export interface Bound<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Marks a field that a reload filled. The message is what had been typed there, if anything. */
export const REPLACED = 'replaced';

/** One field of a form, with its problem put into words. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  bound: Bound<Values, Output, Name>,
) {
  const { field, fieldState } = useController(bound);
  const { value, onChange, onBlur, ref: attach } = field;
  const { error } = fieldState;
  const isReplaced = error?.type === REPLACED;
  return {
    value,
    onChange,
    onBlur,
    attach,
    error: isReplaced ? t('problems.replaced') : error && fieldMessage(error.message),
    lostText: isReplaced ? error.message : undefined,
  };
}
