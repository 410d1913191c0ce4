import { router } from 'expo-router';
import { useState } from 'react';
import type { MarginWatch } from '@/domain/calls/risk';
import { readingOf } from '@/hooks/queries/reading';
import { useWhatIf } from '@/hooks/queries/risk';
import { useDebounced } from '@/hooks/time/useDebounced';
import { t } from '@/i18n';
import { readShocks, type TypedShock } from '@/lib/forms/shocks';
import { namesLabel, numberLabel } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Figure } from '../ui/Figure';
import { Hero } from '../ui/Hero';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { Line } from './Line';
import { ShockFields } from './ShockFields';
import { StateCounts } from './StateCounts';
import { WatchCard } from './WatchCard';

function Outcome({ watch }: { watch: MarginWatch }) {
  return (
    <>
      <Hero
        tone="second"
        label={t('risk.whatIf.uncovered')}
        figure={{ value: watch.uncovered, unit: watch.currency }}
        caption={t('risk.whatIf.belowZero', { count: watch.belowZero })}
      >
        <Column gap="xs">
          {(['floatingPl', 'floatingPlChange'] as const).map((name) => (
            <Line key={name} label={t(`risk.whatIf.${name}`)}>
              <Figure signed value={watch[name] ?? null} unit={watch.currency} />
            </Line>
          ))}
        </Column>
        <StateCounts counts={watch.counts} />
      </Hero>
      {watch.rows.length > 0 && <Section title={t('risk.whatIf.order')} />}
    </>
  );
}

/** Its banner never scrolls away, and its rows have nothing to ring or post with. */
export function WhatIfView() {
  const [typed, setTyped] = useState<TypedShock[]>([]);
  const shocks = readShocks(useDebounced(typed));
  const reading = useWhatIf(shocks);
  const moves = shocks.map(
    ({ symbol, pct }) => `${symbol}\u00a0${numberLabel(pct, { signed: true })}%`,
  );
  const stage = shocks.length > 0 ? 'moved' : 'unmoved';
  return (
    <PushedScreen
      title={t('risk.whatIf.title')}
      toolbar={
        <Notice
          tone="second"
          icon="sliders"
          text={t(`risk.whatIf.${stage}.banner`, { moves: namesLabel(moves) })}
        />
      }
    >
      <ListBody
        reading={shocks.length > 0 ? reading : readingOf([])}
        header={
          <>
            <StatusFilters compact />
            <ShockFields shocks={typed} onChange={setTyped} />
            {reading.head && <Outcome watch={reading.head} />}
          </>
        }
        keyOf={(row) => row.accountId}
        renderRow={(row) => (
          <WatchCard
            supposed
            row={row}
            onPress={() => router.navigate(`/accounts/${row.accountId}`)}
          />
        )}
        empty={{
          icon: 'sliders',
          title: t(`risk.whatIf.${stage}.empty`),
          body: t(`risk.whatIf.${stage}.emptyHint`),
        }}
      />
    </PushedScreen>
  );
}
