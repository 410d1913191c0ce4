import { router } from 'expo-router';
import type { Status } from '@/domain/calls/status';
import { refreshAllInView } from '@/hooks/queries/queryClient';
import { useStatus } from '@/hooks/queries/status';
import { useMay } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { InboxButton } from '../approvals/InboxButton';
import { Caveats } from '../common/Caveats';
import { Loaded } from '../common/Loaded';
import { NoOffices } from '../common/NoOffices';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { UnknownNotices } from '../posting/UnknownNotices';
import { MarginCallNotice } from '../risk/MarginCallNotice';
import { RiskSummary } from '../risk/RiskSummary';
import { Notice } from '../ui/Notice';
import { OfficeRows } from './OfficeRows';
import { StatusFilters } from './StatusFilters';
import { StatusTotals } from './StatusTotals';

function Book({ status, isCopy }: { status: Status; isCopy: boolean }) {
  const mayReconcile = useMay('reconcile');
  return (
    <>
      <MarginCallNotice />
      {status.heldEvents > 0 && (
        <Notice
          text={t('status.held', { count: status.heldEvents })}
          onPress={mayReconcile ? () => router.push('/health/held') : undefined}
        />
      )}
      <Caveats missing={status.missing} stale={status.stale} />
      <StatusTotals status={status} isCopy={isCopy} />
      <RiskSummary />
      <OfficeRows status={status} />
    </>
  );
}

export function StatusView() {
  const { timeLabel } = useTimeLabels();
  const reading = useStatus();
  const hasNoOffice = reading.data?.offices.length === 0;
  return (
    <TabScreen
      title={t('common.tabs.index')}
      subtitle={
        reading.data && !hasNoOffice
          ? t('status.asOf', { time: timeLabel(reading.data.asOf) })
          : t('status.subtitle')
      }
      actions={<InboxButton />}
    >
      <ScrollBody onRefresh={refreshAllInView}>
        <UnknownNotices />
        {!hasNoOffice && <StatusFilters withPeriod />}
        <Loaded reading={reading}>
          {(status) =>
            hasNoOffice ? (
              <NoOffices />
            ) : (
              <Book status={status} isCopy={reading.copyFromMs !== null} />
            )
          }
        </Loaded>
      </ScrollBody>
    </TabScreen>
  );
}
