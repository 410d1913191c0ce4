import { decimal } from '@/domain/decimal';
import type { FigureName, Totals } from '@/domain/status/totals';
import type { FigureProps } from '../ui/Figure';

export const isGainOrLoss = (name: FigureName): boolean =>
  name === 'floatingPl' || name === 'settledPl';

export const isPartialTotal = (totals: Totals, name: FigureName): boolean =>
  name !== 'openPositions' && totals.partial.includes(name);

/** A total of which no part is known reads "n/a", never 0. */
export function totalFigure(totals: Totals, name: FigureName): FigureProps {
  if (name === 'openPositions') return { value: totals.openPositions };
  const isUnknown = isPartialTotal(totals, name) && decimal(totals[name]).eq(0);
  return {
    value: isUnknown ? null : totals[name],
    unit: totals.currency,
    signed: isGainOrLoss(name),
  };
}
