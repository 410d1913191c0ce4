import { netMinor } from '@/domain/ledger/funds';
import type { Account } from '@/domain/records/directory';
import { useWaitingMoneyOf } from '@/hooks/approvals/waitingMoney';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, minorLabel } from '@/lib/labels/format';
import { counterpartLabel } from '@/lib/labels/transfer';
import { askedOf } from '../approvals/requestLooks';
import { Notice } from '../ui/Notice';

/** Money that is asked for and not booked, and so is in none of the account's figures. */
export function WaitingRequests({ account, exceptId }: { account: Account; exceptId?: string }) {
  const { timeLabel } = useTimeLabels();
  const lines = useWaitingMoneyOf(account).flatMap(({ id, request, createdAt }) => {
    if (request.kind !== 'money' || id === exceptId) return [];
    const { order, currency } = request;
    const asked = askedOf(request, account.id);
    const amount = minorLabel(netMinor(asked.change), currency, { signed: true });
    return dotted(
      t(`terms.entry.${order.type}`),
      amount,
      counterpartLabel(asked),
      timeLabel(createdAt),
    );
  });
  if (lines.length === 0) return null;
  return (
    <Notice tone="muted" icon="clock" text={[t('posting.alsoWaiting'), ...lines].join('\n')} />
  );
}
