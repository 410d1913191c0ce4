import { useRef, useState, type ReactNode } from 'react';
import { decideOrder } from '@/domain/ledger/decide';
import { addFunds } from '@/domain/ledger/funds';
import { unique } from '@/domain/lists';
import type { MoneyTerms } from '@/domain/records/history';
import { attempt, covers, Refusal, type RefusalDetails, type Risk } from '@/domain/refusal';
import { useValuedAccount, type ValuedAccount } from '@/hooks/live/account';
import { useEarlierLabel } from '@/hooks/postings/useEarlierLabel';
import { useOrderPreview } from '@/hooks/postings/useOrderPreview';
import { t } from '@/i18n';
import { refusalMessage } from '@/lib/labels/failures';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { CheckRow } from '../ui/CheckRow';
import { Notice } from '../ui/Notice';
import { OrderSummary, ReceivingSummary } from './OrderSummary';
import { WaitingRequests } from './WaitingRequests';

interface Props {
  valued: ValuedAccount;
  terms: MoneyTerms;
  /** The other account of a transfer. */
  toAccountId?: string;
  /** Given where confirming approves this request. */
  approvalId?: string;
  /** It gets the risks that the dealer has seen and accepted. */
  onConfirm: (acknowledgeRisk: Risk[]) => Promise<void>;
  onClose: () => void;
  children?: ReactNode;
}

const unlessRefused = <Answer,>(answer: Answer | Refusal) =>
  answer instanceof Refusal ? undefined : answer;

/** The last look before money moves: for a posting, a transfer, a reversal and an approval alike. */
export function OrderSheet(props: Props) {
  const { terms, toAccountId = terms.counterpart?.accountId, approvalId, onConfirm } = props;
  const live = { from: props.valued, to: useValuedAccount(toAccountId ?? null).data };
  // Once sent, the booking itself arrives by the listener, and must not be previewed a second time.
  const [sent, setSent] = useState<typeof live | null>(null);
  const { from, to } = sent ?? live;
  const [question, setQuestion] = useState<RefusalDetails | null>(null);
  const [accepted, setAccepted] = useState<Risk[]>([]);
  const isDone = useRef(false);
  const withEarlier = useEarlierLabel();

  const { account, accountState } = from;
  const decision = attempt(() => decideOrder(accountState, terms));
  const answer = useOrderPreview(
    {
      account,
      terms,
      to: to?.account ?? { id: toAccountId ?? '' },
      forApproval: Boolean(approvalId),
    },
    !sent,
  );
  const preview = unlessRefused(answer);
  const refusal = [answer, decision].find((one) => one instanceof Refusal)?.details;
  const risks = unique(
    [unlessRefused(decision), preview, question].flatMap((one) => one?.risks ?? []),
  );
  const isAcknowledged = covers(accepted, risks);
  const awaitsRate = Boolean(toAccountId) && !preview;

  async function confirm() {
    if (isDone.current) return;
    isDone.current = true;
    setSent({ from, to });
    await onConfirm(risks).catch((error: unknown) => {
      isDone.current = false;
      // With no answer it may have been booked, so the figures stay as they were.
      if (!(error instanceof Refusal)) throw error;
      setSent(null);
      if (error.details.reason !== 'risk-not-acknowledged') throw error;
      setQuestion(error.details);
    });
  }

  const riskText = (risk: Risk) =>
    withEarlier(
      t(`problems.risk.${risk}`),
      risk === 'possible-duplicate' ? (preview?.earlier ?? question?.earlier) : null,
    );
  const { change } = terms;
  return (
    <ConfirmSheet
      title={t('posting.confirmTitle', { type: t(`terms.entry.${terms.type}`) })}
      confirm={{
        label: t('posting.confirm'),
        disabled: !isAcknowledged || awaitsRate,
        onPress: confirm,
      }}
      refusal={refusal && withEarlier(refusalMessage(refusal), refusal.earlier)}
      onClose={props.onClose}
    >
      <OrderSummary valued={from} terms={terms} isRefused={Boolean(refusal)} />
      {to && (
        <ReceivingSummary
          valued={to}
          paidCurrency={account.currency}
          received={preview?.received}
        />
      )}
      {props.children}
      <WaitingRequests account={account} exceptId={approvalId} />
      {!refusal && (
        <>
          {awaitsRate && <Notice tone="muted" icon="clock" text={t('posting.transfer.checking')} />}
          {preview?.waits && <Notice icon="user-check" text={t('posting.willWait')} />}
          {change.balanceMinor < 0 && addFunds(accountState, change).balanceMinor < 0 && (
            <Notice text={t('posting.belowZero')} />
          )}
          {risks.map((risk) => (
            <Notice key={risk} tone="down" text={riskText(risk)} />
          ))}
          {risks.length > 0 && (
            <CheckRow
              label={t('posting.acknowledge')}
              checked={isAcknowledged}
              onPress={() => setAccepted(isAcknowledged ? [] : risks)}
            />
          )}
        </>
      )}
    </ConfirmSheet>
  );
}
