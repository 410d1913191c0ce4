import { decimal } from '@/domain/decimal';
import { figuresOf, type AccountFigures, type Standing } from '@/domain/valuation/standing';
import { t } from '@/i18n';
import type { FigureProps } from '../ui/Figure';

export type AccountFigureName = Exclude<keyof AccountFigures, 'currency'>;

export function accountFigure(standing: Standing, name: AccountFigureName): FigureProps {
  const value = figuresOf(standing)[name];
  if (name !== 'marginLevelPct')
    return { value, unit: standing.currency, signed: name === 'floatingPl' };
  const usesNoMargin = standing.usedMargin !== null && decimal(standing.usedMargin).eq(0);
  return { value, unit: '%', blank: usesNoMargin ? t('common.dash') : undefined };
}
