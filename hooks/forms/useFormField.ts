import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { fieldMessage } from '@/lib/labels/failures';

export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** One field of a form, with its problem put into words. */
export function useFormField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  const { field, fieldState } = useController(bound);
  const { value, onChange, onBlur, ref: attach } = field;
  return {
    value,
    onChange,
    onBlur,
    attach,
    error: fieldState.error && fieldMessage(fieldState.error.message),
  };
}
