import { useController, useWatch, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { AccountState } from '@/domain/ledger/decide';
import { changeOf } from '@/domain/ledger/funds';
import { postingTerms } from '@/domain/ledger/orders';
import { POSTING_TYPES } from '@/domain/records/history';
import { attempt, Refusal } from '@/domain/refusal';
import { figuresOf } from '@/domain/valuation/account';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { moneyLabel } from '@/lib/labels/format';
import { postingFormSchema, type PostingFormValues } from '@/lib/forms/posting';
import { FormSegments } from '../forms/FormSegments';
import { FormText } from '../forms/FormText';
import { CheckRow } from '../ui/CheckRow';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { BeforeAfter } from './BeforeAfter';

interface Props {
  control: Control<PostingFormValues, unknown, z.output<typeof postingFormSchema>>;
  accountState: AccountState;
}

function previewOf(values: Partial<PostingFormValues>, currency: string) {
  // The preview does not wait for the comment.
  const entry = postingFormSchema.safeParse({ ...values, comment: values.type }).data;
  const terms = entry && attempt(() => postingTerms(entry, currency));
  return !terms || terms instanceof Refusal ? null : terms.change;
}

export function PostingFields({ control, accountState }: Props) {
  const mayReconcile = useMay('reconcile');
  const values = useWatch({ control });
  const { value: type, onChange: setType } = useController({
    control,
    name: 'type',
    rules: { deps: ['amount', 'comment'] },
  }).field;
  const { value: bookOnly, onChange: setBookOnly } = useController({
    control,
    name: 'bookOnly',
  }).field;
  const { currency } = accountState;
  const isAdjustment = type === 'adjustment';

  return (
    <>
      <Field label={t('terms.type')}>
        <Row wrap role="radiogroup" aria-label={t('terms.type')}>
          {POSTING_TYPES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`terms.entry.${name}`)}
              selected={name === type}
              onPress={() => setType(name)}
            />
          ))}
        </Row>
      </Field>
      {isAdjustment && (
        <FormSegments
          control={control}
          name="subtracts"
          label={t('posting.direction')}
          options={[
            { value: false, label: t('posting.add') },
            { value: true, label: t('posting.subtract') },
          ]}
        />
      )}
      <FormText
        control={control}
        name="amount"
        label={t('terms.amount')}
        inputMode="decimal"
        hint={
          type === 'withdrawal'
            ? t('posting.freeFunds', {
                amount: moneyLabel(figuresOf(accountState).freeFunds, currency),
              })
            : undefined
        }
        trailing={
          <Text variant="value" tone="muted">
            {currency}
          </Text>
        }
      />
      <FormText
        control={control}
        name="comment"
        label={t('terms.comment')}
        multiline
        placeholder={t(isAdjustment ? 'posting.commentNeeded' : 'posting.optional')}
      />
      {isAdjustment && mayReconcile && (
        <CheckRow
          label={t('posting.bookOnly')}
          detail={t('posting.bookOnlyHint')}
          checked={bookOnly}
          onPress={() => setBookOnly(!bookOnly)}
        />
      )}
      <BeforeAfter
        before={accountState}
        change={previewOf(values, currency)}
        names={[changeOf(type, 1).creditMinor === 0 ? 'balance' : 'credit']}
      />
    </>
  );
}
