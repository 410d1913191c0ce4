import type { Tone } from '@/constants/palette';
import { decimal } from '@/domain/decimal';
import type { ExposureFigures, SideFigures } from '@/domain/risk/netExposure';
import { t } from '@/i18n';
import { numberLabel } from '@/lib/labels/format';

/** Not green and red, which mean gain and loss. */
export const LEAN_TONES = {
  long: 'accent',
  short: 'second',
  flat: 'muted',
} as const satisfies Record<string, Tone>;

export function leanOf({ netLots }: ExposureFigures): keyof typeof LEAN_TONES {
  const net = decimal(netLots);
  return net.eq(0) ? 'flat' : net.gt(0) ? 'long' : 'short';
}

const lotsLabel = (lots: string) =>
  t('risk.exposure.lots', { count: Number(lots), lots: numberLabel(lots) });

export const leanLabel = (exposure: ExposureFigures): string =>
  t(`risk.exposure.lean.${leanOf(exposure)}`, {
    lots: lotsLabel(decimal(exposure.netLots).abs().toFixed()),
  });

export const sideLabel = ({ lots, meanOpenPrice }: SideFigures): string =>
  meanOpenPrice === null
    ? lotsLabel(lots)
    : t('risk.exposure.atPrice', { lots: lotsLabel(lots), price: meanOpenPrice });
