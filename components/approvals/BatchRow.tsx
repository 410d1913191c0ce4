import { router } from 'expo-router';
import type { Approval } from '@/domain/records/approvals';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { countLabel, dotted } from '@/lib/labels/format';
import { EntryRow } from '../ui/EntryRow';
import { APPROVAL_LOOKS } from './requestLooks';

/** Stands for all the waiting postings of one job. */
export function BatchRow({ requests }: { requests: [Approval, ...Approval[]] }) {
  const [{ jobId, makerEmail, createdAt }] = requests;
  const { timeLabel } = useTimeLabels();
  const staffName = useStaffName();
  return (
    <EntryRow
      {...APPROVAL_LOOKS.pending}
      title={t('imports.together.waiting', { howMany: countLabel(requests.length) })}
      lines={[dotted(staffName(makerEmail), timeLabel(createdAt))]}
      note={t('approvals.state.pending')}
      onPress={() => router.navigate(`/jobs/${jobId}/approvals`)}
    />
  );
}
