import { router } from 'expo-router';
import { PAGE_SIZE } from '@/domain/limits';
import { groupBy } from '@/domain/lists';
import { useMarkRead } from '@/hooks/approvals/useMarkRead';
import { useInbox } from '@/hooks/live/inbox';
import { useLiveList } from '@/hooks/live/useLive';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { DetailScreen } from '../common/DetailScreen';
import { DeliveryRow } from '../transaction/MoneyRow';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { ApprovalRow } from './ApprovalRow';
import { BatchRow } from './BatchRow';

export function InboxView() {
  const mayReconcile = useMay('reconcile');
  const { toDecide, unread, troubled } = useInbox();
  const markRead = useMarkRead();
  const own = useLiveList({
    from: 'approvals',
    where: { makerId: useDealer().id },
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  const mine = own.data?.filter(({ id }) => !unread.some((answer) => answer.id === id)) ?? [];
  const markAllRead = {
    label: t('approvals.inbox.markRead'),
    writes: true,
    onPress: () => markRead(unread.map(({ id }) => id)),
  };
  const toHealth = { label: t('controls.health.title'), onPress: () => router.navigate('/health') };

  return (
    <DetailScreen title={t('approvals.inbox.title')} reading={own}>
      {() => (
        <>
          {toDecide.length + unread.length + troubled.length + mine.length === 0 && (
            <EmptyState
              icon="inbox"
              title={t('approvals.inbox.empty')}
              body={t('approvals.inbox.emptyHint')}
            />
          )}
          {toDecide.length > 0 && (
            <Section title={t('approvals.inbox.toDecide')}>
              {[...groupBy(toDecide, ({ id, jobId }) => jobId ?? id)].map(([id, together]) =>
                together.length > 1 ? (
                  <BatchRow key={id} requests={together} />
                ) : (
                  <ApprovalRow key={id} approval={together[0]} />
                ),
              )}
            </Section>
          )}
          {unread.length > 0 && (
            <Section title={t('approvals.inbox.unread')} action={markAllRead}>
              {unread.map((approval) => (
                <ApprovalRow key={approval.id} approval={approval} />
              ))}
            </Section>
          )}
          {troubled.length > 0 && (
            <Section
              title={t('approvals.inbox.troubled')}
              action={mayReconcile ? toHealth : undefined}
            >
              {troubled.map((delivery) => (
                <DeliveryRow key={delivery.id} delivery={delivery} />
              ))}
            </Section>
          )}
          {mine.length > 0 && (
            <Section title={t('approvals.inbox.mine')}>
              {mine.map((approval) => (
                <ApprovalRow key={approval.id} approval={approval} />
              ))}
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}
