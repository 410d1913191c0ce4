import { roundingOf } from '@/domain/reports/figures';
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
  const gap = roundingOf(total, printed, currency);
  if (gap === undefined) return null;
  return (
    <EntryRow
      title={t('status.breakdown.rounding')}
      lines={[of]}
      figure={{ value: gap, unit: currency }}
    />
  );
}
