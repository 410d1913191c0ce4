import type { FieldValues } from 'react-hook-form';
import { useFormField, type Bound } from '@/hooks/forms/useFormField';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & TextFieldProps) {
  const { value, onChange, onBlur, attach, error } = useFormField({ control, name });
  return (
    <TextField
      ref={attach}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...rest}
    />
  );
}
