import { router } from 'expo-router';
import { useState } from 'react';
import { reversalTerms } from '@/domain/ledger/orders';
import type { MoneyTransaction } from '@/domain/records/history';
import { useDraftedComment } from '@/hooks/forms/useDraftedComment';
import { useValuedAccount } from '@/hooks/live/account';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useOutcomeToast } from '@/hooks/postings/useOutcomeToast';
import { t } from '@/i18n';
import { OptionalComment } from '../forms/OptionalComment';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { OrderSheet } from '../posting/OrderSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

interface Props {
  original: MoneyTransaction;
  reversalId: string | undefined;
}

export function ReversalPanel({ original, reversalId }: Props) {
  const valued = useValuedAccount(original.accountId).data;
  const reverse = useCommand('reverseTransaction');
  const tellOutcome = useOutcomeToast();
  const [comment, setComment] = useDraftedComment();
  const [isAsking, setAsking] = useState(false);
  const terms = reversalTerms(original, comment.trim());

  return (
    <Section title={t('terms.entry.reversal')}>
      {reversalId ? (
        <Notice
          tone="muted"
          icon="rotate-ccw"
          text={t('problems.refusal.already-reversed')}
          onPress={() => router.push(`/transactions/${reversalId}`)}
        />
      ) : (
        <>
          <OptionalComment
            label={t('posting.detail.reason')}
            value={comment}
            onChangeText={setComment}
          />
          <Button
            writes
            kind="danger"
            label={t('posting.detail.reverse')}
            disabled={!valued}
            onPress={() => setAsking(true)}
          />
        </>
      )}
      <LeaveGuard active={comment !== '' && !reversalId} />
      {isAsking && valued && (
        <OrderSheet
          valued={valued}
          terms={terms}
          onClose={() => setAsking(false)}
          onConfirm={async (acknowledgeRisk) => {
            tellOutcome(
              await reverse({ id: original.id, comment, acknowledgeRisk }),
              terms,
              valued.account,
            );
            setComment('');
            setAsking(false);
          }}
        />
      )}
    </Section>
  );
}
