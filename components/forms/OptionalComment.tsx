import { LIMITS } from '@/domain/limits';
import { t } from '@/i18n';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function OptionalComment(props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>) {
  return (
    <TextField placeholder={t('posting.optional')} maxLength={LIMITS.commentLength} {...props} />
  );
}
