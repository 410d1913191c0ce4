import { NEAR_CALL_FACTOR } from '@/domain/valuation/account';
import type { Reading } from '@/hooks/queries/reading';
import { useMarginWatch } from '@/hooks/queries/risk';
import { useTrust } from '@/hooks/trust/useTrust';
import { t } from '@/i18n';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Card } from '../ui/Card';
import type { EmptyStateProps } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { StateCounts } from './StateCounts';
import { WatchCard } from './WatchCard';

/** An empty list is good news only where nothing is in doubt. */
function useEmptyState(reading: Reading<unknown>): EmptyStateProps | undefined {
  const { doubts, isCurrent } = useTrust(reading);
  if (doubts.length > 0)
    return { icon: 'help-circle', title: t('risk.watch.unsure'), body: t('risk.watch.unsureHint') };
  const body = t('risk.watch.emptyHint', { factor: NEAR_CALL_FACTOR });
  return isCurrent ? { icon: 'shield', title: t('risk.watch.empty'), body } : undefined;
}

export function MarginWatchView() {
  const reading = useMarginWatch();
  const { head } = reading;
  const empty = useEmptyState(reading);
  const header = (
    <>
      <StatusFilters />
      {head && (
        <>
          <Card shape="row">
            <StateCounts counts={head.counts} />
          </Card>
          {head.rows.length > 0 && <Section title={t('risk.watch.order')} />}
        </>
      )}
    </>
  );
  return (
    <PushedScreen title={t('risk.watch.title')}>
      <ListBody
        reading={reading}
        header={header}
        keyOf={(row) => row.accountId}
        renderRow={(row) => <WatchCard row={row} />}
        empty={empty}
      />
    </PushedScreen>
  );
}
