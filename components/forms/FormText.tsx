import type { FieldValues } from 'react-hook-form';
import { useFormField, type Bound } from '@/hooks/forms/useFormField';
import { t } from '@/i18n';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & TextFieldProps) {
  const { value, onChange, onBlur, attach, error, lostText } = useFormField({ control, name });
  return (
    <TextField
      ref={attach}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={lostText ? t('problems.replacedText', { text: lostText }) : error}
      {...rest}
    />
  );
}
