import { router } from 'expo-router';
import { PAGE_SIZE } from '@/domain/limits';
import type { Account } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { useLiveList } from '@/hooks/live/useLive';
import { useWaitingRequests } from '@/hooks/live/waitingRequests';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { counterpartLabel } from '@/lib/labels/transfer';
import { ApprovalRow } from '../approvals/ApprovalRow';
import { Unloaded } from '../common/Loaded';
import { DeliveryRow, MoneyRow } from '../transaction/MoneyRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const RECENT = 10;

interface Props {
  account: Account;
}

/** Requests for approval, and postings that its trading server has not accepted. */
export function WaitingOnAccount({ account: { id: accountId, officeId, source } }: Props) {
  const approvals = useWaitingRequests(officeId, accountId);
  const deliveries =
    useLiveList(
      {
        from: 'deliveries',
        where: { officeId, accountId },
        anyOf: { state: UNSENT_STATES },
        limit: PAGE_SIZE,
      },
      { enabled: source !== null },
    ).data ?? [];
  if (approvals.length + deliveries.length === 0) return null;
  return (
    <Section title={t('account.waiting')}>
      {approvals.map((approval) => (
        <ApprovalRow key={approval.id} approval={approval} />
      ))}
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
    </Section>
  );
}

export function RecentTransactions({ account: { id: accountId, officeId } }: Props) {
  const { timeLabel } = useTimeLabels();
  const reading = useLiveList({
    from: 'moneyTransactions',
    where: { officeId, accountId },
    orderBy: [['accountSeq', 'desc']],
    limit: RECENT,
  });
  const openStatement = () => router.push(`/report/account-statement?accountId=${accountId}`);
  return (
    <Section
      title={t('account.recent')}
      action={{ label: t('account.statement'), onPress: openStatement }}
    >
      {!reading.data && <Unloaded reading={reading} shape="row" />}
      {reading.data?.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('account.noTransactions')}
        </Text>
      )}
      {reading.data?.map((transaction) => (
        <MoneyRow
          key={transaction.id}
          money={transaction}
          lines={[
            dotted(
              timeLabel(transaction.createdAt),
              counterpartLabel(transaction),
              transaction.reference,
              transaction.comment,
            ),
          ]}
          isReversed={reading.data?.some(({ reversesId }) => reversesId === transaction.id)}
        />
      ))}
    </Section>
  );
}
