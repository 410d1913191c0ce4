import { decimal } from '@/domain/decimal';
import { amountText } from '@/domain/money';
import type { Mismatch } from '@/domain/records/directory';
import type { HeldEvent } from '@/domain/records/market';
import { t } from '@/i18n';
import { dotted, moneyLabel } from './format';
import { differenceLabel } from './outbox';

export const holdLabel = ({ reason, accountId }: HeldEvent): string =>
  reason === 'unknown-account' && accountId
    ? t('controls.held.accountCame')
    : t(`controls.held.reason.${reason}`);

export function mismatchLabel(mismatch: Mismatch, currency: string): string {
  const { margin, positions } = mismatch;
  const gap = margin && amountText(decimal(margin.theirs).minus(margin.ours), currency);
  return dotted(
    differenceLabel(mismatch, currency),
    gap && `${t('terms.figure.usedMargin')} ${moneyLabel(gap, currency, { signed: true })}`,
    positions && t('controls.health.positionsDiffer', { count: positions.count }),
  );
}
