import { NEAR_CALL_FACTOR } from '@/domain/valuation/account';
import { useMarginWatch } from '@/hooks/queries/risk';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { Caveats } from '../common/Caveats';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { StateCounts } from './StateCounts';
import { WatchCard } from './WatchCard';

export function MarginWatchView() {
  const { timeLabel } = useTimeLabels();
  const reading = useMarginWatch();
  const { head } = reading;
  const header = (
    <>
      <StatusFilters />
      {head && (
        <>
          <Caveats missing={[]} stale={head.stale} />
          <Card shape="row">
            <StateCounts counts={head.counts} />
            <Text variant="small" tone="muted">
              {t('status.asOf', { time: timeLabel(head.asOf) })}
            </Text>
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
        empty={{
          icon: 'shield',
          title: t('risk.watch.empty'),
          body: t('risk.watch.emptyHint', { factor: NEAR_CALL_FACTOR }),
        }}
      />
    </PushedScreen>
  );
}
