import { router } from 'expo-router';
import type { Job } from '@/domain/records/jobs';
import { Refusal } from '@/domain/refusal';
import { useResumedJob } from '@/hooks/imports/useJobRun';
import { useLiveList } from '@/hooks/live/useLive';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { jobRowsLabel } from '@/lib/imports/labels';
import { refusalMessage } from '@/lib/labels/failures';
import { numberLabel } from '@/lib/labels/format';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

const countsOf = ({ done, total }: Job) => ({ done: numberLabel(done), total: numberLabel(total) });

/** How far a job is, and what became of its rows. */
export function JobProgress({ job }: { job: Job }) {
  const { id, kind, state, done, total, held, refused } = job;
  const { start, isBusy, error } = useResumedJob(job);
  const [dealer, managesOffices] = [useDealer(), useMay('manage-offices')];
  const mayRun = kind === 'accounts' ? managesOffices : job.makerId === dealer.id;
  const booked = done - held - refused;

  if (state === 'declined') return <Notice tone="down" text={t('imports.job.declined')} />;
  if (state === 'awaiting-approval')
    return (
      <Notice
        icon="clock"
        text={t('imports.job.waits')}
        onPress={() => router.navigate(`/approvals/${job.approvalId}`)}
      />
    );
  return (
    <>
      {state !== 'done' && (
        <>
          <ProgressBar label={t('imports.job.progress', countsOf(job))} done={done} total={total} />
          {error && (
            <Notice
              tone="down"
              text={
                error instanceof Refusal ? refusalMessage(error.details) : t('imports.job.stopped')
              }
            />
          )}
          {mayRun && !isBusy && <Button writes label={t('imports.job.continue')} onPress={start} />}
        </>
      )}
      {state === 'done' && booked > 0 && (
        <Notice tone="up" text={t(`imports.${kind}.done`, { rows: jobRowsLabel(kind, booked) })} />
      )}
      {held > 0 && (
        <Notice
          icon="clock"
          text={t('imports.job.held', { count: held })}
          onPress={() => router.navigate(`/jobs/${id}/approvals`)}
        />
      )}
      {refused > 0 && <Notice text={t('imports.job.left', { count: refused })} />}
    </>
  );
}

function Unfinished({ job }: { job: Job }) {
  const { isBusy } = useResumedJob(job);
  return (
    <Notice
      icon="upload"
      tone={isBusy ? 'accent' : 'warning'}
      text={t('imports.job.unfinished', {
        title: t(`imports.${job.kind}.title`),
        ...countsOf(job),
      })}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}

/** The dealer's own jobs that were confirmed and have not ended. */
export function UnfinishedJobs() {
  const where = { makerId: useDealer().id, state: 'running' };
  const jobs = useLiveList({ from: 'jobs', where }, { enabled: useMay('post') }).data;
  return jobs?.map((job) => <Unfinished key={job.id} job={job} />);
}
