import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { useFormField, type Bound } from './useFormField';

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
