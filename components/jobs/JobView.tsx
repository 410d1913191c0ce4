import { useState } from 'react';
import type { LeftRow, PostingRow } from '@/domain/records/jobs';
import { Refusal, type RefusalDetails } from '@/domain/refusal';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useDealer } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { jobRowsLabel } from '@/lib/imports/labels';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DetailScreen } from '../common/DetailScreen';
import { ListBody } from '../common/ListBody';
import { goBack, PushedScreen } from '../common/Screen';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { RecordHead } from '../ui/RecordHead';
import { Text } from '../ui/Text';
import { JobProgress } from './JobProgress';
import { JobTotals } from './JobTotals';
import { PostingCard } from './PostingCard';
import { RefusalLines } from './RefusalLines';

interface RiskProps {
  id: string;
  posting: PostingRow;
  refusal: RefusalDetails;
  onClose: () => void;
}

/** Acknowledges the risks that it shows. If the server has found others since, it shows those. */
function RiskSheet({ id, posting, refusal, onClose }: RiskProps) {
  const post = useCommand('postLeftRow');
  const [shown, setShown] = useState(refusal);
  const onPress = () =>
    post({ id, row: posting.row, acknowledgeRisk: shown.risks }).then(onClose, (error: unknown) => {
      if (error instanceof Refusal && error.details.risks) setShown(error.details);
      throw error;
    });
  return (
    <ConfirmSheet
      title={t('imports.job.postAnyway')}
      confirm={{ label: t('imports.confirm'), onPress }}
      onClose={onClose}
    >
      <PostingCard posting={posting}>
        <RefusalLines refusal={shown} />
      </PostingCard>
    </ConfirmSheet>
  );
}

export function JobView({ id }: { id: string }) {
  const reading = useLiveRecord('jobs', id);
  const dealer = useDealer();
  const [risky, setRisky] = useState<Pick<RiskProps, 'posting' | 'refusal'> | null>(null);
  const job = reading.data;
  if (!job)
    return (
      <DetailScreen title={t('imports.job.title')} reading={reading}>
        {() => null}
      </DetailScreen>
    );

  function leftRow({ row, refusal, posting }: LeftRow) {
    const why = <RefusalLines refusal={refusal} />;
    if (!posting) return <EntryRow title={t('imports.row', { row: String(row) })}>{why}</EntryRow>;
    return (
      <PostingCard posting={posting}>
        {why}
        {refusal.risks && job?.makerId === dealer.id && (
          <Button
            writes
            compact
            kind="outline"
            label={t('imports.job.postAnyway')}
            onPress={() => setRisky({ posting, refusal })}
          />
        )}
      </PostingCard>
    );
  }

  const size = jobRowsLabel(job.kind, job.total);
  return (
    <PushedScreen title={t(`imports.${job.kind}.title`)}>
      <ListBody
        reading={{ ...reading, data: job.left }}
        keyOf={({ row }) => String(row)}
        renderRow={leftRow}
        header={
          <>
            <RecordHead
              icon="upload"
              title={job.name || size}
              badges={job.name ? [{ label: size }] : []}
            />
            <JobTotals totals={job.totals} />
            <JobProgress job={job} />
            {job.refused > job.left.length && <Text tone="muted">{t('imports.job.unlisted')}</Text>}
          </>
        }
        footer={job.state === 'done' && <Button label={t('imports.job.finish')} onPress={goBack} />}
      />
      {risky && <RiskSheet id={id} {...risky} onClose={() => setRisky(null)} />}
    </PushedScreen>
  );
}
