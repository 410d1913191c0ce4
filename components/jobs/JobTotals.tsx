import type { JobTotal } from '@/domain/records/jobs';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';

function factOf({ figure, accountType, currency, amount }: JobTotal) {
  const name =
    figure === 'balance' || figure === 'credit'
      ? t(`terms.figure.${figure}`)
      : t(`terms.entry.${figure}`);
  return {
    label: dotted(name, currency, accountType === 'demo' && t('terms.accountType.demo')),
    value: <Figure value={amount} unit={currency} />,
  };
}

export function JobTotals({ totals }: { totals: JobTotal[] }) {
  return totals.length > 0 ? <Facts facts={totals.map(factOf)} /> : null;
}
