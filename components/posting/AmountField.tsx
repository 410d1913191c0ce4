import type { Control } from 'react-hook-form';
import { readTypedAmount } from '@/domain/typedAmount';
import { useFormField } from '@/hooks/forms/useFormField';
import { t } from '@/i18n';
import type { EnteredOrder, PostingFormValues } from '@/lib/forms/posting';
import { numberLabel } from '@/lib/labels/format';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export type PostingControl = Control<PostingFormValues, unknown, EnteredOrder>;

interface Props {
  control: PostingControl;
  currency: string;
  hint?: string;
}

export function AmountField({ control, currency, hint }: Props) {
  const { value, onChange, onBlur, attach, error } = useFormField({ control, name: 'amount' });
  const typed = String(value);
  const read = readTypedAmount(typed, currency);
  const { foreign, thousands } = error && 'problem' in read ? read : {};
  const meant = thousands && numberLabel(`${thousands}.00`);
  return (
    <>
      <TextField
        ref={attach}
        label={t('terms.amount')}
        inputMode="decimal"
        value={typed}
        onChangeText={onChange}
        onBlur={onBlur}
        hint={hint}
        error={foreign ? t('posting.foreign', { foreign, currency }) : error}
        trailing={
          <Text variant="value" tone="muted">
            {currency}
          </Text>
        }
      />
      {meant !== undefined && (
        <Row>
          <Chip selected role="button" label={`${meant}?`} onPress={() => onChange(meant)} />
        </Row>
      )}
    </>
  );
}
