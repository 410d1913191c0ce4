import { canTransferBetween } from '@/domain/ledger/transfer';
import type { Account } from '@/domain/records/directory';
import { useFormField } from '@/hooks/forms/useFormField';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { dotted, minorLabel } from '@/lib/labels/format';
import { accountsOfClient } from '@/lib/lists/directory';
import { Unloaded } from '../common/Loaded';
import { CheckRow } from '../ui/CheckRow';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import type { PostingControl } from './AmountField';

/** The client's other accounts, of which a transfer goes to one. */
export function ReceivingField({ control, from }: { control: PostingControl; from: Account }) {
  const { value, onChange, error } = useFormField({ control, name: 'toAccountId' });
  const { officeId, clientId } = from;
  const reading = useLiveList(accountsOfClient({ id: clientId, officeId }));
  const others = reading.data
    ?.filter((account) => canTransferBetween(from, account))
    .sort((a, b) => a.number - b.number);

  if (!others) return <Unloaded reading={reading} shape="row" />;
  if (others.length === 0) return <Notice text={t(`posting.transfer.none.${from.type}`)} />;
  return (
    <Field label={t('posting.transfer.to')} error={error}>
      <Column gap="none" role="radiogroup" aria-label={t('posting.transfer.to')}>
        {others.map((account) => (
          <CheckRow
            key={account.id}
            role="radio"
            label={accountLabel(account)}
            detail={dotted(
              minorLabel(account.balanceMinor, account.currency),
              account.source,
              account.login,
              account.status === 'disabled' && t('terms.accountStatus.disabled'),
            )}
            checked={account.id === value}
            disabled={account.status === 'disabled'}
            onPress={() => onChange(account.id)}
          />
        ))}
      </Column>
    </Field>
  );
}
