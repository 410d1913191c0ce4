import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { changeOf } from '@/domain/ledger/funds';
import { enteredTerms } from '@/domain/ledger/transfer';
import { attempt, Refusal } from '@/domain/refusal';
import { canBeBookOnly } from '@/domain/schemas/posting';
import { plainTextOf } from '@/domain/typedNumber';
import { figuresOf } from '@/domain/valuation/account';
import type { ValuedAccount } from '@/hooks/live/account';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { ENTERED_TYPES, postingFormSchema, type PostingFormValues } from '@/lib/forms/posting';
import { moneyLabel } from '@/lib/labels/format';
import { FormSegments } from '../forms/FormSegments';
import { FormText } from '../forms/FormText';
import { CheckRow } from '../ui/CheckRow';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';
import { AmountField, type PostingControl } from './AmountField';
import { BeforeAfter } from './BeforeAfter';
import { ReceivingField } from './ReceivingField';

interface Props {
  control: PostingControl;
  valued: ValuedAccount;
  /** What is typed may be in the balance already. */
  awaitsOutcome: boolean;
}

function previewOf(values: Partial<PostingFormValues>, { id, currency }: ValuedAccount['account']) {
  // It waits for nothing but the amount.
  const complete = { ...values, comment: values.type, reference: '', toAccountId: id };
  const entry = postingFormSchema(currency).safeParse(complete).data;
  const terms = entry && attempt(() => enteredTerms(entry, currency));
  return !terms || terms instanceof Refusal ? null : terms.change;
}

/** A sign that is typed into the amount moves here, so that the two never disagree. */
function Direction({ control }: Pick<Props, 'control'>) {
  const { value: amount, onChange: setAmount } = useController({ control, name: 'amount' }).field;
  const { onChange: setSubtracts } = useController({ control, name: 'subtracts' }).field;
  useEffect(() => {
    const [, sign, size] = /^([+-]) ?(.*)$/.exec(plainTextOf(amount)) ?? [];
    if (!sign) return;
    setSubtracts(sign === '-');
    setAmount(size);
  }, [amount, setAmount, setSubtracts]);

  return (
    <FormSegments
      control={control}
      name="subtracts"
      label={t('posting.direction')}
      options={[
        { value: false, label: t('posting.add') },
        { value: true, label: t('posting.subtract') },
      ]}
    />
  );
}

export function PostingFields({
  control,
  valued: { account, accountState },
  awaitsOutcome,
}: Props) {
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
  const { currency } = account;
  const isAdjustment = type === 'adjustment';
  const isTransfer = type === 'transfer';
  const freeFunds = moneyLabel(figuresOf(accountState).freeFunds, currency);

  return (
    <>
      <Field label={t('terms.type')}>
        <Row wrap role="radiogroup" aria-label={t('terms.type')}>
          {ENTERED_TYPES.map((name) => (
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
      {isAdjustment && <Direction control={control} />}
      {isTransfer && <ReceivingField control={control} from={account} />}
      <AmountField
        control={control}
        currency={currency}
        hint={
          isTransfer || type === 'withdrawal'
            ? t('posting.freeFunds', { amount: freeFunds })
            : undefined
        }
      />
      {!isTransfer && (
        <FormText
          control={control}
          name="reference"
          label={t('posting.detail.reference')}
          placeholder={t('posting.referenceHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormText
        control={control}
        name="comment"
        label={t('terms.comment')}
        multiline
        placeholder={t(isAdjustment ? 'posting.commentNeeded' : 'posting.commentHint')}
      />
      {mayReconcile && !isTransfer && canBeBookOnly(type) && (
        <CheckRow
          label={t('posting.bookOnly')}
          detail={t('posting.bookOnlyHint')}
          checked={bookOnly}
          onPress={() => setBookOnly(!bookOnly)}
        />
      )}
      <BeforeAfter
        before={accountState}
        change={awaitsOutcome ? null : previewOf(values, account)}
        names={[isTransfer || changeOf(type, 1).creditMinor === 0 ? 'balance' : 'credit']}
      />
    </>
  );
}
