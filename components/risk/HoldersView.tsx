import { router } from 'expo-router';
import type { ExposureFigures } from '@/domain/risk/netExposure';
import { useSymbolHolders } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { accountLine } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { RoundingRow } from '../common/RoundingRow';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Badge } from '../ui/Badge';
import { Figure } from '../ui/Figure';
import { Hero } from '../ui/Hero';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { LEAN_TONES, leanLabel, leanOf, sideLabel } from './lean';
import { Line } from './Line';
import { NetRow } from './NetRow';

const SIDES = ['bought', 'sold'] as const;

/** A hedged account has a mean price for each side. */
function openPricesOf(exposure: ExposureFigures): string {
  const prices = SIDES.flatMap((side) => exposure[side].meanOpenPrice ?? []);
  if (prices.length < SIDES.length) return dotted(...prices);
  return dotted(
    ...SIDES.map((side) => `${t(`risk.exposure.${side}`)} ${sideLabel(exposure[side])}`),
  );
}

function Sides({ exposure, currency }: { exposure: ExposureFigures; currency: string }) {
  const { floatingPl, partial } = exposure;
  const isPartial = partial && floatingPl !== null;
  return (
    <Column gap="xs">
      {SIDES.map((side) => (
        <Line key={side} label={t(`risk.exposure.${side}`)}>
          <Text variant="chip" align="right">
            {sideLabel(exposure[side])}
          </Text>
        </Line>
      ))}
      <Line label={dotted(t('risk.exposure.clientsPl'), isPartial && t('common.partial'))}>
        <Figure variant="chip" signed value={floatingPl} unit={currency} />
      </Line>
    </Column>
  );
}

export function HoldersView({ symbol }: { symbol: string }) {
  const reading = useSymbolHolders(symbol);
  const { head, data: rows = [] } = reading;
  const header = (
    <>
      <StatusFilters />
      {head?.exposure && (
        <Hero
          label={t('risk.exposure.netValue')}
          figure={{ value: head.exposure.netValue, unit: head.currency }}
          badge={
            <Badge
              tone={LEAN_TONES[leanOf(head.exposure)]}
              label={t(`risk.exposure.clients.${leanOf(head.exposure)}`)}
            />
          }
          caption={dotted(leanLabel(head.exposure), t('status.accounts', { count: head.holders }))}
        >
          <Sides exposure={head.exposure} currency={head.currency} />
        </Hero>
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
        dense
        reading={reading}
        header={header}
        footer={footer}
        keyOf={(row) => row.accountId}
        renderRow={(row) => (
          <NetRow
            title={accountLine(row)}
            owner={row.clientName}
            line={openPricesOf(row)}
            exposure={row}
            head={head}
            onPress={() => router.navigate(`/accounts/${row.accountId}`)}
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
