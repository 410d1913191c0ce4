import { decimal } from '@/domain/decimal';
import { figuresOf, type AccountFigures, type Valuation } from '@/domain/valuation/account';
import { t } from '@/i18n';
import type { FigureProps } from '../ui/Figure';

export type AccountFigureName = Exclude<keyof AccountFigures, 'currency'>;

export function accountFigure(valuation: Valuation, name: AccountFigureName): FigureProps {
  const value = figuresOf(valuation)[name];
  if (name !== 'marginLevelPct')
    return { value, unit: valuation.currency, signed: name === 'floatingPl' };
  const usesNoMargin = valuation.usedMargin !== null && decimal(valuation.usedMargin).eq(0);
  return { value, unit: '%', blank: usesNoMargin ? t('common.dash') : undefined };
}
