import { router } from 'expo-router';
import { useState } from 'react';
import type { BreakdownRow } from '@/domain/calls/status';
import type { FigureName } from '@/domain/status/totals';
import { useBreakdown, useStatusScope } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { accountLine } from '@/lib/labels/directory';
import { dotted, moneyLabel } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { RoundingRow } from '../common/RoundingRow';
import { PushedScreen } from '../common/Screen';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { EntryRow } from '../ui/EntryRow';
import { Hero } from '../ui/Hero';
import { StatusFilters } from './StatusFilters';
import { isGainOrLoss, isPartialTotal, totalFigure } from './totalFigure';

interface Props {
  figure: FigureName;
}

function AccountShare({
  row,
  figure,
  currency,
}: Props & { row: BreakdownRow; currency: string | undefined }) {
  const signed = isGainOrLoss(figure);
  const isMoney = figure !== 'openPositions';
  const own =
    isMoney &&
    row.currency !== currency &&
    row[figure] !== null &&
    moneyLabel(row[figure], row.currency, { signed });
  // The account's own screen says n/a, so this does too, and names what the total took of it.
  const isUnknown = row[figure] === null;
  const counted =
    isUnknown &&
    row.value !== null &&
    t('status.breakdown.counted', {
      amount: moneyLabel(String(row.value), currency ?? '', { signed }),
    });
  return (
    <EntryRow
      dense
      title={row.clientName}
      lines={[accountLine(row), dotted(counted)]}
      figure={{ value: isUnknown ? null : row.value, unit: isMoney ? currency : undefined, signed }}
      note={dotted(own)}
      onPress={() => router.navigate(`/accounts/${row.accountId}`)}
    />
  );
}

export function BreakdownView({ figure }: Props) {
  const [smallestFirst, setSmallestFirst] = useState(false);
  const reading = useBreakdown(figure, smallestFirst);
  const { head, data: rows = [] } = reading;
  const { period } = useStatusScope();
  const withPeriod = figure === 'settledPl';
  const caption = dotted(withPeriod && t(`terms.period.${period}`), t('status.clientsResult'));
  const header = (
    <>
      <StatusFilters withPeriod={withPeriod}>
        <Chip
          label={t('status.breakdown.smallestFirst')}
          selected={smallestFirst}
          onPress={() => setSmallestFirst(!smallestFirst)}
        />
      </StatusFilters>
      {head && (
        <Hero
          label={t('status.breakdown.total')}
          figure={totalFigure(head.totals, figure)}
          badge={
            isPartialTotal(head.totals, figure) && (
              <Badge tone="warning" label={t('common.partial')} />
            )
          }
          caption={isGainOrLoss(figure) ? caption : undefined}
        />
      )}
    </>
  );
  return (
    <PushedScreen title={t('status.breakdown.title', { figure: t(`terms.figure.${figure}`) })}>
      <ListBody
        dense
        reading={reading}
        header={header}
        keyOf={(row) => row.accountId}
        renderRow={(row) => <AccountShare row={row} figure={figure} currency={head?.currency} />}
        footer={
          head && (
            <RoundingRow
              of={t(`terms.figure.${figure}`)}
              total={String(head.totals[figure])}
              printed={rows.map(({ value }) => String(value ?? 0))}
              currency={head.currency}
            />
          )
        }
        empty={{
          icon: 'credit-card',
          title: t('status.breakdown.empty'),
          body: t('status.breakdown.emptyHint'),
          action: {
            writes: true,
            needs: 'edit-records',
            label: t('status.breakdown.addAccount'),
            onPress: () => router.navigate('/accounts/new'),
          },
        }}
      />
    </PushedScreen>
  );
}
