import { PAGE_SIZE } from '@/domain/limits';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { Section } from '../ui/Section';
import { ApprovalRow } from './ApprovalRow';

/** The changes to one record that await approval. */
export function WaitingSaves({ recordId }: { recordId: string }) {
  const requests = useLiveList({
    from: 'approvals',
    where: { 'request.recordId': recordId, state: 'pending' },
    limit: PAGE_SIZE,
  }).data;
  if (!requests?.length) return null;
  return (
    <Section title={t('approvals.waiting')}>
      {requests.map((approval) => (
        <ApprovalRow key={approval.id} approval={approval} />
      ))}
    </Section>
  );
}
