import { refreshAllInView } from '@/hooks/queries/queryClient';
import { useStatus } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { InboxButton } from '../approvals/InboxButton';
import { Loaded } from '../common/Loaded';
import { NoOffices } from '../common/NoOffices';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { PostManyButton } from '../imports/waysIn';
import { UnfinishedJobs } from '../jobs/JobProgress';
import { UnknownNotices } from '../posting/UnknownNotices';
import { RiskSummary } from '../risk/RiskSummary';
import { Column } from '../ui/Stack';
import { NeedsYou } from './NeedsYou';
import { OfficeRows } from './OfficeRows';
import { StatusFilters } from './StatusFilters';
import { StatusTotals } from './StatusTotals';

export function StatusView() {
  const reading = useStatus();
  const hasNoOffice = reading.data?.offices.length === 0;
  return (
    <TabScreen
      title={t('common.tabs.index')}
      subtitle={t('status.subtitle')}
      actions={<InboxButton />}
    >
      <ScrollBody onRefresh={refreshAllInView}>
        <UnknownNotices />
        <UnfinishedJobs />
        {!hasNoOffice && <StatusFilters compact withPeriod />}
        <Loaded reading={reading}>
          {(status) =>
            hasNoOffice ? (
              <NoOffices />
            ) : (
              <>
                <Column>
                  <NeedsYou />
                  <StatusTotals status={status} reading={reading} />
                </Column>
                <RiskSummary />
                <OfficeRows status={status} />
                <PostManyButton />
              </>
            )
          }
        </Loaded>
      </ScrollBody>
    </TabScreen>
  );
}
