import { router } from 'expo-router';
import type { Tone } from '@/constants/palette';
import type { Status } from '@/domain/calls/status';
import { keysOf } from '@/domain/lists';
import type { FigureName } from '@/domain/status/totals';
import type { Reading } from '@/hooks/queries/reading';
import { useStatusScope } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { TrustBadge } from '../trust/TrustBadge';
import { Hero } from '../ui/Hero';
import { Tiles } from '../ui/Tiles';
import { isGainOrLoss, isPartialTotal, totalFigure } from './totalFigure';

const TILE_TONES = {
  balance: 'accent',
  credit: 'second',
  floatingPl: 'warning',
  settledPl: 'up',
  openPositions: 'muted',
} as const satisfies Partial<Record<FigureName, Tone>>;

const openBreakdown = (figure: FigureName) => router.navigate(`/breakdown/${figure}`);

export function StatusTotals({ status, reading }: { status: Status; reading: Reading<Status> }) {
  const { accountType, period } = useStatusScope();
  const [office, otherOffice] = status.offices;
  const place = otherOffice
    ? t('status.allOfficesIn', { currency: status.currency })
    : office?.name;
  return (
    <>
      <Hero
        dense
        label={t('terms.figure.equity')}
        figure={totalFigure(status, 'equity')}
        badge={<TrustBadge reading={reading} />}
        caption={dotted(
          accountType !== 'live' && t(`status.withDemo.${accountType}`),
          place,
          t('status.accounts', { count: status.accounts }),
        )}
        onPress={() => openBreakdown('equity')}
      />
      <Tiles
        dense
        tiles={[
          ...keysOf(TILE_TONES).map((name) => ({
            label: t(`terms.figure.${name}`),
            tone: TILE_TONES[name],
            figure: totalFigure(status, name),
            note: dotted(
              isGainOrLoss(name) && t('status.clients'),
              name === 'settledPl' && t(`terms.period.${period}`),
              isPartialTotal(status, name) && t('common.partial'),
            ),
            onPress: () => openBreakdown(name),
          })),
          {
            label: t('status.netDeposits'),
            figure: { value: status.netDeposits ?? null, unit: status.currency, signed: true },
            note: t('terms.period.today'),
          },
        ]}
      />
    </>
  );
}
