import type { Approval, MoneyRequest } from '@/domain/records/approvals';
import { useWaitingMoney } from '@/hooks/approvals/waitingMoney';
import { useLiveList, useLiveRecord } from '@/hooks/live/useLive';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Unloaded } from '../common/Loaded';
import { MoneyRow } from '../transaction/MoneyRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ApprovalRow } from './ApprovalRow';

const RECENT = 10;

/** For the approver: what else waits, and what has moved, on all of the client's accounts. */
export function RecentMoney({ id, request }: Pick<Approval<MoneyRequest>, 'id' | 'request'>) {
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  const { clientId, accountType } = request;
  const accounts = useLiveRecord('clients', clientId).data?.accounts;
  const waiting = useWaitingMoney(clientId);
  const booked = useLiveList(
    {
      from: 'moneyTransactions',
      where: { accountType },
      anyOf: { accountId: accounts?.map((account) => account.id) },
      orderBy: [['createdAt', 'desc']],
      limit: RECENT,
    },
    { enabled: accounts !== undefined },
  );

  return (
    <Section title={t('approvals.recentMoney')}>
      {waiting.map((other) => other.id !== id && <ApprovalRow key={other.id} approval={other} />)}
      {!booked.data && <Unloaded reading={booked} shape="row" />}
      {booked.data?.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('approvals.noRecentMoney')}
        </Text>
      )}
      {booked.data?.map((money) => (
        <MoneyRow
          key={money.id}
          money={money}
          lines={[
            dotted(money.accountNumber, timeLabel(money.createdAt)),
            staffName(money.dealerEmail) ?? t('terms.tradingSystem'),
          ]}
        />
      ))}
    </Section>
  );
}
