import { router } from 'expo-router';
import { isReversible } from '@/domain/ledger/orders';
import type { MoneyTransaction } from '@/domain/records/history';
import { useLiveList, useLiveRecord } from '@/hooks/live/useLive';
import { useMay } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { DetailScreen } from '../common/DetailScreen';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { AmountCard } from '../ui/AmountCard';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { DeliveryPanel } from './DeliveryPanel';
import { changeFigure } from './MoneyRow';
import { ReversalPanel } from './ReversalPanel';

function Transaction({ transaction }: { transaction: MoneyTransaction }) {
  const { instantLabel } = useTimeLabels();
  const { id, type, officeId, accountId, reversesId, dealerId, bookOnly } = transaction;
  const mayReverse = useMay('reverse');
  const account = useLiveRecord('accounts', accountId).data;
  const delivery = useLiveRecord('deliveries', dealerId && !bookOnly ? id : null).data;
  const reversal = useLiveList(
    { from: 'moneyTransactions', where: { officeId, reversesId: id } },
    { enabled: isReversible(transaction) },
  ).data?.[0];

  return (
    <>
      <AmountCard
        badge={{ label: t(`terms.entry.${type}`), tone: ENTRY_LOOKS[type].tone }}
        isDemo={transaction.accountType === 'demo'}
        figure={changeFigure(transaction.change, transaction.currency)}
        caption={instantLabel(transaction.createdAt)}
      />
      <Section title={t('account.details')}>
        <Facts
          facts={[
            {
              label: t('terms.account'),
              value: String(transaction.accountNumber),
              onPress: () => router.push(`/accounts/${accountId}`),
            },
            { label: t('terms.client'), value: account?.clientName },
            {
              label: t('terms.dealer'),
              value:
                transaction.dealerEmail ?? dotted(t('terms.tradingSystem'), transaction.source),
            },
            { label: t('posting.detail.approvedBy'), value: transaction.approverEmail },
            { label: t('terms.comment'), value: transaction.comment },
            { label: t('terms.tradingSystem'), value: bookOnly && t('posting.delivery.bookOnly') },
            {
              label: t('posting.detail.reverses'),
              value: reversesId && t('posting.detail.original'),
              onPress: () => router.push(`/transactions/${reversesId}`),
            },
            {
              label: t('posting.detail.reversedBy'),
              value: reversal && t('posting.detail.theReversal'),
              onPress: () => router.push(`/transactions/${reversal?.id}`),
            },
            { label: t('posting.detail.reference'), value: id },
          ]}
        />
      </Section>
      {delivery && <DeliveryPanel delivery={delivery} />}
      {mayReverse && isReversible(transaction) && (
        <ReversalPanel original={transaction} reversalId={reversal?.id} />
      )}
    </>
  );
}

export function TransactionView({ id }: { id: string }) {
  return (
    <DetailScreen
      title={t('posting.detail.title')}
      reading={useLiveRecord('moneyTransactions', id)}
    >
      {(transaction) => <Transaction transaction={transaction} />}
    </DetailScreen>
  );
}
