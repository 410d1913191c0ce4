import type { FieldValues } from 'react-hook-form';
import { useFormField, type Bound } from '@/hooks/forms/useFormField';
import { Field, type FieldProps } from '../ui/Field';
import { Segments, type Option } from '../ui/Segments';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> &
  FieldProps & { options: readonly Option<unknown>[] };

export function FormSegments<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...field
}: Props<Values, Output>) {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <Field error={error} {...field}>
      <Segments<unknown>
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
        disabled={field.lockedBecause !== undefined}
      />
    </Field>
  );
}
