import { router } from 'expo-router';
import { PAGE_SIZE } from '@/domain/limits';
import { useInbox } from '@/hooks/live/inbox';
import { useLiveList } from '@/hooks/live/useLive';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { DetailScreen } from '../common/DetailScreen';
import { DeliveryRow } from '../transaction/MoneyRow';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { ApprovalRow } from './ApprovalRow';

export function InboxView() {
  const mayReconcile = useMay('reconcile');
  const { toDecide, troubled } = useInbox();
  const own = useLiveList({
    from: 'approvals',
    where: { makerId: useDealer().id },
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  const toHealth = { label: t('controls.health.title'), onPress: () => router.push('/health') };

  return (
    <DetailScreen title={t('controls.inbox.title')} reading={own}>
      {(mine) => (
        <>
          {toDecide.length + troubled.length + mine.length === 0 && (
            <EmptyState
              icon="inbox"
              title={t('controls.inbox.empty')}
              body={t('controls.inbox.emptyHint')}
            />
          )}
          {toDecide.length > 0 && (
            <Section title={t('controls.inbox.toDecide')}>
              {toDecide.map((approval) => (
                <ApprovalRow key={approval.id} approval={approval} />
              ))}
            </Section>
          )}
          {troubled.length > 0 && (
            <Section
              title={t('controls.inbox.troubled')}
              action={mayReconcile ? toHealth : undefined}
            >
              {troubled.map((delivery) => (
                <DeliveryRow key={delivery.id} delivery={delivery} />
              ))}
            </Section>
          )}
          {mine.length > 0 && (
            <Section title={t('controls.inbox.mine')}>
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
