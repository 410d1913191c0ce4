import type { Approval, ImportRequest } from '@/domain/records/approvals';
import { useOffice } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { officeFact } from '../directory/officeFact';
import { JobProgress } from '../jobs/JobProgress';
import { JobTotals } from '../jobs/JobTotals';
import { Facts } from '../ui/Facts';
import { RecordHead } from '../ui/RecordHead';
import { requestTitle, stateBadge } from './requestLooks';

/** Once it is approved, this also carries the import on. */
export function ImportSubject({
  approval,
  request,
}: {
  approval: Approval;
  request: ImportRequest;
}) {
  const office = useOffice(approval.officeId ?? undefined);
  const job = useLiveRecord('jobs', approval.state === 'approved' ? request.jobId : null).data;
  return (
    <>
      <RecordHead icon="upload" title={requestTitle(request)} badges={[stateBadge(approval)]} />
      {job && <JobProgress job={job} />}
      <JobTotals totals={request.totals} />
      <Facts
        facts={[
          officeFact(office),
          { label: t('terms.tradingServer'), value: request.source },
          { label: t('imports.job.file'), value: request.name },
        ]}
      />
    </>
  );
}
