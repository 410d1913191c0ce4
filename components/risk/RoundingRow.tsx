import { decimal, sumDecimals } from '@/domain/decimal';
import { isPresent } from '@/domain/lists';
import { amountText } from '@/domain/money';
import { t } from '@/i18n';
import { EntryRow } from '../ui/EntryRow';

interface Props {
  /** The figure's name. */
  of: string;
  total: string | null;
  printed: (string | null)[];
  currency: string;
}

/** What a total holds beyond the sum of its printed rows, if anything. */
export function RoundingRow({ of, total, printed, currency }: Props) {
  const gap = decimal(total ?? 0).minus(sumDecimals(printed.filter(isPresent)));
  if (gap.eq(0)) return null;
  return (
    <EntryRow
      title={t('status.breakdown.rounding')}
      lines={[of]}
      figure={{ value: amountText(gap, currency), unit: currency }}
    />
  );
}
