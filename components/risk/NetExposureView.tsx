import { useExposure } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { RoundingRow } from '../common/RoundingRow';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Hero } from '../ui/Hero';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { Line } from './Line';
import { NetRow } from './NetRow';
import { openHolders } from './openHolders';

export function NetExposureView() {
  const reading = useExposure();
  const { head, data: rows = [] } = reading;
  const header = (
    <>
      <StatusFilters />
      {head && rows.length > 0 && (
        <>
          <Hero
            label={t('risk.exposure.openValue')}
            figure={{ value: head.totals.openValue, unit: head.currency }}
            badge={
              head.totals.missing.length > 0 && <Badge tone="warning" label={t('common.partial')} />
            }
            caption={dotted(
              t('risk.exposure.symbols', { count: head.totals.symbols }),
              t('risk.exposure.unsigned'),
            )}
          >
            <Line label={t('risk.exposure.clientsPl')}>
              <Figure signed value={head.totals.floatingPl} unit={head.currency} />
            </Line>
          </Hero>
          <Section title={t('risk.exposure.order')} />
        </>
      )}
    </>
  );
  const footer = head && (
    <Column>
      <RoundingRow
        of={t('risk.exposure.openValue')}
        total={head.totals.openValue}
        printed={rows.map(({ netValue }) => netValue && netValue.replace('-', ''))}
        currency={head.currency}
      />
      <RoundingRow
        of={t('risk.exposure.clientsPl')}
        total={head.totals.floatingPl}
        printed={rows.map(({ floatingPl }) => floatingPl)}
        currency={head.currency}
      />
    </Column>
  );
  return (
    <PushedScreen title={t('risk.exposure.title')}>
      <ListBody
        dense
        reading={reading}
        header={header}
        footer={footer}
        keyOf={(row) => row.symbol}
        renderRow={(row) => (
          <NetRow
            title={row.symbol}
            line={t('status.positions', { count: row.openPositions })}
            exposure={row}
            head={head}
            onPress={() => openHolders(row.symbol)}
          />
        )}
        empty={{
          icon: 'bar-chart-2',
          title: t('risk.exposure.empty'),
          body: t('risk.exposure.emptyHint'),
        }}
      />
    </PushedScreen>
  );
}
