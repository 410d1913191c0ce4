import { useEarlierLabel } from '@/hooks/postings/useEarlierLabel';
import { useUnknownOutcomes } from '@/hooks/postings/useUnknownOutcomes';
import { refusalMessage } from '@/lib/labels/failures';
import { Notice } from '../ui/Notice';
import { OutcomeSheet } from './OutcomeSheet';
import { sentLabel } from './UnknownNotices';

export function UnknownOutcomes() {
  const { settled, acknowledge } = useUnknownOutcomes();
  const withEarlier = useEarlierLabel();
  if (!settled?.settlement) return null;

  const { settlement, idempotencyKey } = settled;
  const refusal = settlement.outcome === 'refused' && settlement.refusal;
  return (
    <OutcomeSheet
      key={idempotencyKey}
      outcome={settlement.outcome}
      what={sentLabel(settled.terms)}
      onClose={() => acknowledge(idempotencyKey)}
    >
      {refusal && (
        <Notice tone="down" text={withEarlier(refusalMessage(refusal), refusal.earlier)} />
      )}
    </OutcomeSheet>
  );
}
