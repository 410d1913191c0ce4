import type { EarlierPosting } from '@/domain/refusal';
import { t } from '@/i18n';
import { useStaffName } from '../session/useStaff';
import { useTimeLabels } from '../time/useTimeLabels';

/** Adds to a message who entered the posting that is being repeated, and when. */
export function useEarlierLabel() {
  const { instantLabel } = useTimeLabels();
  const staffName = useStaffName();
  return (message: string, earlier: EarlierPosting | null | undefined): string => {
    if (!earlier) return message;
    const facts = {
      who: staffName(earlier.dealerEmail) ?? t('terms.tradingSystem'),
      number: String(earlier.accountNumber),
      time: instantLabel(earlier.createdAt),
      receipt: earlier.receipt ?? '',
    };
    return `${message} ${t(earlier.receipt ? 'posting.earlier.posted' : 'posting.earlier.waiting', facts)}`;
  };
}
