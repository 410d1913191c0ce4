import type { PostingResult } from '@/domain/calls/postings';
import { minorText } from '@/domain/money';
import type { Account } from '@/domain/records/directory';
import type { MoneyTerms } from '@/domain/records/history';
import { t } from '@/i18n';
import { dotted, moneyLabel } from '@/lib/labels/format';
import { awaitAnswer } from '@/stores/awaited';
import { useAnnounce } from '../device/useAnnounce';

/** Tells how far a posting or reversal got, and has its next step told too. */
export function useOutcomeToast() {
  const announce = useAnnounce();
  return (result: PostingResult, terms: MoneyTerms, { source, currency }: Account) => {
    const type = t(`terms.entry.${terms.type}`);
    if (result.outcome === 'awaiting-approval') {
      awaitAnswer({ from: 'approvals', id: result.id });
      return announce(
        'waiting',
        t('posting.awaitingApproval', { type }),
        t('posting.nothingBooked'),
      );
    }
    const next = terms.bookOnly ? 'bookOnly' : source === null ? 'none' : 'waiting';
    if (next === 'waiting') awaitAnswer({ from: 'deliveries', id: result.id });
    const amount = moneyLabel(minorText(terms.amountMinor, currency), currency);
    announce(
      'success',
      t('posting.posted', { type }),
      dotted(amount, t(`posting.delivery.${next}`, { source: source ?? '' })),
    );
  };
}
