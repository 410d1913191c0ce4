import { router } from 'expo-router';
import { useState } from 'react';
import { reversalTerms } from '@/domain/ledger/orders';
import { minorText } from '@/domain/money';
import type { Approval } from '@/domain/records/approvals';
import type { Account } from '@/domain/records/directory';
import type { MoneyTransaction } from '@/domain/records/history';
import { Refusal, type Risk } from '@/domain/refusal';
import { useDraftedComment } from '@/hooks/forms/useDraftedComment';
import { useValuedAccount } from '@/hooks/live/account';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useOutcomeToast } from '@/hooks/postings/useOutcomeToast';
import { t } from '@/i18n';
import { OptionalComment } from '../forms/OptionalComment';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { OrderSheet } from '../posting/OrderSheet';
import { OutcomeSheet } from '../posting/OutcomeSheet';
import { sentLabel } from '../posting/UnknownNotices';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';

interface Props {
  /** Of a transfer, the side that received. */
  original: MoneyTransaction;
  reversal: MoneyTransaction | undefined;
  /** The request to reverse it, while that awaits approval. */
  request: Approval | undefined;
}

export function ReversalPanel({ original, reversal, request }: Props) {
  const valued = useValuedAccount(original.accountId).data;
  const reverse = useCommand('reverseTransaction');
  const tellOutcome = useOutcomeToast();
  const [comment, setComment] = useDraftedComment();
  const [isAsking, setAsking] = useState(false);
  const [isUnanswered, setUnanswered] = useState(false);
  const terms = reversalTerms(original, comment.trim());
  const isOpen = !reversal && !request;
  // A reversal needs no key: what became of one that got no answer is there to be seen.
  const hasArrived = isUnanswered && !isOpen;

  function finish() {
    setComment('');
    setAsking(false);
    setUnanswered(false);
  }

  async function send(account: Account, acknowledgeRisk: Risk[]) {
    const result = await reverse({ id: original.id, comment, acknowledgeRisk }).catch(
      (error: unknown) => {
        if (!(error instanceof Refusal)) setUnanswered(true);
        throw error;
      },
    );
    tellOutcome(result, terms, account);
    finish();
  }

  return (
    <>
      {reversal && (
        <Notice
          tone="muted"
          icon="rotate-ccw"
          text={t('problems.refusal.already-reversed')}
          onPress={() => router.navigate(`/transactions/${reversal.id}`)}
        />
      )}
      {isOpen && valued !== null && (
        <Section title={t('terms.entry.reversal')}>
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
        </Section>
      )}
      <LeaveGuard active={comment !== '' && isOpen} />
      {hasArrived && (
        <OutcomeSheet
          outcome={reversal ? 'posted' : 'awaiting-approval'}
          what={sentLabel({
            ...original,
            type: 'reversal',
            amount: minorText(original.amountMinor, original.currency),
          })}
          onClose={finish}
        />
      )}
      {isAsking && !hasArrived && valued && (
        <OrderSheet
          valued={valued}
          terms={terms}
          toAccountId={original.counterpart?.accountId}
          onClose={() => setAsking(false)}
          onConfirm={(acknowledgeRisk) => send(valued.account, acknowledgeRisk)}
        />
      )}
    </>
  );
}
