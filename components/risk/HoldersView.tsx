import { router } from 'expo-router';
import { useSymbolHolders } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { accountLine } from '@/lib/labels/directory';
import { ListBody } from '../common/ListBody';
import { RoundingRow } from '../common/RoundingRow';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Badge } from '../ui/Badge';
import { Hero } from '../ui/Hero';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { LEAN_TONES, leanOf } from './lean';
import { NetFacts } from './NetFacts';
import { NetRow } from './NetRow';

export function HoldersView({ symbol }: { symbol: string }) {
  const reading = useSymbolHolders(symbol);
  const { head, data: rows = [] } = reading;
  const header = (
    <>
      <StatusFilters />
      {head?.exposure && (
        <>
          <Hero
            label={t('risk.exposure.netValue')}
            figure={{ value: head.exposure.netValue, unit: head.currency }}
            badge={
              <Badge
                tone={LEAN_TONES[leanOf(head.exposure)]}
                label={t(`risk.exposure.clients.${leanOf(head.exposure)}`)}
              />
            }
            caption={t('status.accounts', { count: head.holders })}
          />
          <NetFacts exposure={head.exposure} currency={head.currency} />
          <Section title={t('risk.exposure.holders')} />
        </>
      )}
    </>
  );
  const footer = head?.exposure && (
    <Column>
      <RoundingRow
        of={t('risk.exposure.netValue')}
        total={head.exposure.netValue}
        printed={rows.map(({ netValue }) => netValue)}
        currency={head.currency}
      />
      <RoundingRow
        of={t('risk.exposure.clientsPl')}
        total={head.exposure.floatingPl}
        printed={rows.map(({ floatingPl }) => floatingPl)}
        currency={head.currency}
      />
    </Column>
  );
  return (
    <PushedScreen title={t('risk.exposure.titleOf', { symbol })}>
      <ListBody
        reading={reading}
        header={header}
        footer={footer}
        keyOf={(row) => row.accountId}
        renderRow={(row) => (
          <NetRow
            title={row.clientName}
            line={accountLine(row)}
            exposure={row}
            head={head}
            onPress={() => router.push(`/accounts/${row.accountId}`)}
          />
        )}
        empty={{
          icon: 'bar-chart-2',
          title: t('risk.exposure.notHeld', { symbol }),
          body: t('risk.exposure.notHeldHint'),
        }}
      />
    </PushedScreen>
  );
}
