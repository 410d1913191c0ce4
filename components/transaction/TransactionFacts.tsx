import { router } from 'expo-router';
import { minorText } from '@/domain/money';
import type { MoneyTransaction } from '@/domain/records/history';
import { foundTransaction } from '@/domain/search/found';
import { useVisit } from '@/hooks/find/useVisit';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useStaffName } from '@/hooks/session/useStaff';
import { t } from '@/i18n';
import { dotted, moneyLabel } from '@/lib/labels/format';
import { Facts, type Fact } from '../ui/Facts';
import { Section } from '../ui/Section';

interface Props {
  transaction: MoneyTransaction;
  otherSide: MoneyTransaction | null | undefined;
  reversal: MoneyTransaction | undefined;
}

function transferFacts(own: MoneyTransaction, other: MoneyTransaction): Fact[] {
  const [paid, received] = own.amountMinor < 0 ? [own, other] : [other, own];
  const amount = minorText(other.amountMinor, other.currency);
  return [
    {
      label: t(own === paid ? 'posting.transfer.to' : 'posting.transfer.from'),
      value: dotted(other.accountNumber, moneyLabel(amount, other.currency, { signed: true })),
      onPress: () => router.navigate(`/transactions/${other.id}`),
    },
    {
      label: t('posting.transfer.rate'),
      value:
        received.rate &&
        `${moneyLabel('1', paid.currency)} = ${moneyLabel(received.rate, received.currency)}`,
    },
  ];
}

export function TransactionFacts({ transaction, otherSide, reversal }: Props) {
  const { accountId, reversesId, bookOnly } = transaction;
  const staffName = useStaffName();
  const account = useLiveRecord('accounts', accountId).data;
  const deleted = useLiveRecord('deletedAccounts', account === null ? accountId : null).data;
  const clientName = (account ?? deleted)?.clientName ?? '';
  const { id, createdAt: occurredAt } = transaction;
  useVisit(id, foundTransaction({ ...transaction, clientName, occurredAt }));
  return (
    <Section title={t('account.details')}>
      <Facts
        facts={[
          { label: t('posting.detail.receipt'), value: transaction.receipt },
          { label: t('posting.detail.reference'), value: transaction.reference },
          {
            label: t('terms.account'),
            value: dotted(transaction.accountNumber, deleted && t('account.deleted')),
            onPress: () => router.navigate(`/accounts/${accountId}`),
          },
          { label: t('terms.client'), value: clientName },
          ...(otherSide ? transferFacts(transaction, otherSide) : []),
          {
            label: t('terms.dealer'),
            value:
              staffName(transaction.dealerEmail) ??
              dotted(t('terms.tradingSystem'), transaction.source),
          },
          { label: t('posting.detail.approvedBy'), value: staffName(transaction.approverEmail) },
          { label: t('terms.comment'), value: transaction.comment },
          { label: t('terms.tradingSystem'), value: bookOnly && t('posting.delivery.bookOnly') },
          {
            label: t('posting.detail.reverses'),
            value: reversesId && t('posting.detail.original'),
            onPress: () => router.navigate(`/transactions/${reversesId}`),
          },
          {
            label: t('posting.detail.reversedBy'),
            value: reversal && t('posting.detail.theReversal'),
            onPress: () => router.navigate(`/transactions/${reversal?.id}`),
          },
        ]}
      />
    </Section>
  );
}
