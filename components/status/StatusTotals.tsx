import { router } from 'expo-router';
import type { Tone } from '@/constants/palette';
import type { Status } from '@/domain/calls/status';
import { keysOf } from '@/domain/lists';
import type { FigureName } from '@/domain/status/totals';
import { useStatusScope } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { Tiles } from '../ui/Tiles';
import { isPartialTotal, totalFigure } from './totalFigure';

const TILE_TONES = {
  balance: 'accent',
  credit: 'second',
  floatingPl: 'warning',
  settledPl: 'up',
  openPositions: 'muted',
} as const satisfies Partial<Record<FigureName, Tone>>;

const openBreakdown = (figure: FigureName) => router.push(`/breakdown/${figure}`);

function freshnessOf(status: Status, isCopy: boolean) {
  if (isCopy) return 'copy';
  if (isPartialTotal(status, 'equity')) return 'partial';
  return status.stale.length > 0 ? 'stale' : 'current';
}

export function StatusTotals({ status, isCopy }: { status: Status; isCopy: boolean }) {
  const { period } = useStatusScope();
  const freshness = freshnessOf(status, isCopy);
  const [office, otherOffice] = status.offices;
  const place = otherOffice
    ? t('status.allOfficesIn', { currency: status.currency })
    : office?.name;
  return (
    <>
      <Hero
        label={t('terms.figure.equity')}
        figure={totalFigure(status, 'equity')}
        badge={
          <Badge
            label={t(`status.freshness.${freshness}`)}
            tone={freshness === 'current' ? 'up' : 'warning'}
          />
        }
        caption={dotted(place, t('status.accounts', { count: status.accounts }))}
      >
        <Button
          compact
          kind="outline"
          label={t('status.byAccount')}
          onPress={() => openBreakdown('equity')}
        />
      </Hero>
      <Tiles
        tiles={keysOf(TILE_TONES).map((name) => ({
          label: t(`terms.figure.${name}`),
          tone: TILE_TONES[name],
          figure: totalFigure(status, name),
          note: dotted(
            name === 'settledPl' && t(`terms.period.${period}`),
            isPartialTotal(status, name) && t('common.partial'),
          ),
          onPress: () => openBreakdown(name),
        }))}
      />
    </>
  );
}
