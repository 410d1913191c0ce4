import { router } from 'expo-router';
import { givingBackIdOf, isReversible } from '@/domain/ledger/orders';
import type { MoneyTransaction } from '@/domain/records/history';
import { useWaitingRequests } from '@/hooks/approvals/waitingMoney';
import { useLiveList, useLiveRecord } from '@/hooks/live/useLive';
import { useMay } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { DetailScreen } from '../common/DetailScreen';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { Corrections } from '../log/Corrections';
import { AmountCard } from '../ui/AmountCard';
import { Notice } from '../ui/Notice';
import { DeliveryPanel } from './DeliveryPanel';
import { changeFigure } from './MoneyRow';
import { ReversalPanel } from './ReversalPanel';
import { TransactionFacts } from './TransactionFacts';

function Transaction({ transaction }: { transaction: MoneyTransaction }) {
  const { instantLabel } = useTimeLabels();
  const { id, type, officeId, dealerId, bookOnly, counterpart } = transaction;
  const mayReverse = useMay('reverse');
  const delivery = useLiveRecord('deliveries', dealerId && !bookOnly ? id : null).data;
  const otherSide = useLiveRecord('moneyTransactions', counterpart?.transactionId).data;
  const reversal = useLiveList(
    { from: 'moneyTransactions', where: { officeId, reversesId: id } },
    { enabled: isReversible(transaction) },
  ).data?.[0];
  const givingBack = givingBackIdOf(transaction) === id ? transaction : otherSide;
  const asked = useWaitingRequests(officeId, (givingBack ?? transaction).accountId).find(
    ({ request }) => request.kind === 'money' && request.order.reversesId === givingBack?.id,
  );

  return (
    <>
      <AmountCard
        badge={{
          label: dotted(t(`terms.entry.${type}`), reversal && t('posting.reversed')),
          tone: reversal ? 'muted' : ENTRY_LOOKS[type].tone,
        }}
        isDemo={transaction.accountType === 'demo'}
        figure={changeFigure(transaction.change, transaction.currency)}
        caption={instantLabel(transaction.createdAt)}
      />
      {asked && (
        <Notice
          icon="user-check"
          text={t('posting.detail.reversalWaits')}
          onPress={() => router.navigate(`/approvals/${asked.id}`)}
        />
      )}
      <TransactionFacts transaction={transaction} otherSide={otherSide} reversal={reversal} />
      <Corrections of={transaction} />
      {delivery && <DeliveryPanel delivery={delivery} />}
      {mayReverse && isReversible(transaction) && givingBack && (
        <ReversalPanel original={givingBack} reversal={reversal} request={asked} />
      )}
    </>
  );
}

export function TransactionView({ id }: { id: string }) {
  const reading = useLiveRecord('moneyTransactions', id);
  const receipt = reading.data?.receipt;
  return (
    <DetailScreen
      title={receipt ? t('posting.receiptNumber', { receipt }) : t('posting.detail.title')}
      reading={reading}
    >
      {(transaction) => <Transaction transaction={transaction} />}
    </DetailScreen>
  );
}
