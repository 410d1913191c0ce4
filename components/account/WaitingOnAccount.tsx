import { PAGE_SIZE } from '@/domain/limits';
import type { Account } from '@/domain/records/directory';
import { UNSENT_STATES } from '@/domain/records/outbox';
import { useWaitingMoneyOf, useWaitingRequests } from '@/hooks/approvals/waitingMoney';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { ApprovalRow } from '../approvals/ApprovalRow';
import { DeliveryRow } from '../transaction/MoneyRow';
import { Section } from '../ui/Section';

interface Props {
  account: Account;
}

/** Requests for approval, and postings that its trading server has not accepted. */
export function WaitingOnAccount({ account }: Props) {
  const { id: accountId, officeId, source } = account;
  const incoming = useWaitingMoneyOf(account).filter((asked) => asked.accountId !== accountId);
  const approvals = [...useWaitingRequests(officeId, accountId), ...incoming];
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
        <ApprovalRow key={approval.id} approval={approval} accountId={accountId} />
      ))}
      {deliveries.map((delivery) => (
        <DeliveryRow key={delivery.id} delivery={delivery} />
      ))}
    </Section>
  );
}
