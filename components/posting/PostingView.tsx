import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { decideOrder } from '@/domain/ledger/decide';
import { enteredTerms } from '@/domain/ledger/transfer';
import { attempt, Refusal, type Risk } from '@/domain/refusal';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useValuedAccount, type ValuedAccount } from '@/hooks/live/account';
import { useOutcomeToast } from '@/hooks/postings/useOutcomeToast';
import { useSendPosting } from '@/hooks/postings/useSendPosting';
import { useSentPostings } from '@/hooks/postings/useUnknownOutcomes';
import type { Reading } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { isRefused } from '@/lib/labels/failures';
import { dotted } from '@/lib/labels/format';
import {
  initialPosting,
  postingFormSchema,
  type EnteredOrder,
  type PostingStart,
} from '@/lib/forms/posting';
import { hasGoneThrough } from '@/stores/sentPostings';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { TrustLine } from '../trust/TrustLine';
import { RecordRow } from '../ui/RecordRow';
import { OrderSheet } from './OrderSheet';
import { PostingFields } from './PostingFields';
import { UnknownNotices } from './UnknownNotices';

function PostingForm({
  valued,
  start,
  reading,
}: {
  valued: ValuedAccount;
  start: PostingStart;
  reading: Reading<unknown>;
}) {
  const { account, accountState } = valued;
  const form = useDeskForm({
    schema: postingFormSchema(account.currency),
    initial: initialPosting(start),
  });
  const [entry, setEntry] = useState<EnteredOrder | null>(null);
  const [refused, setRefused] = useState<{ typed: EnteredOrder; refusal: Refusal }>();
  const send = useSendPosting(account);
  const tellOutcome = useOutcomeToast();
  const sentPostings = useSentPostings();
  const earlier = sentPostings?.find(({ accountId }) => accountId === account.id);

  const returnToAccount = () => form.leave(() => router.dismissTo(`/accounts/${account.id}`));
  // What is typed here has gone through after all, and must not be left one tap from going again.
  const hasArrived = hasGoneThrough(earlier);
  const onArrived = useLatestCallback(returnToAccount);
  useEffect(() => {
    if (hasArrived) onArrived();
  }, [hasArrived, onArrived]);

  function refusalOf(typed: EnteredOrder): Refusal | null {
    const decision = attempt(() =>
      decideOrder(accountState, enteredTerms(typed, account.currency)),
    );
    return decision instanceof Refusal ? decision : null;
  }
  // A refusal by the account's state follows that state, and so goes with its cause.
  const failure =
    refused && form.failure === refused.refusal ? refusalOf(refused.typed) : form.failure;

  function review(typed: EnteredOrder) {
    void reading.refresh?.();
    const refusal = refusalOf(typed);
    // The sheet asks the server, which can name the held events.
    if (!refusal || isRefused(refusal, 'events-held')) return setEntry(typed);
    setRefused({ typed, refusal });
    throw refusal;
  }

  async function post(confirmed: EnteredOrder, acknowledgeRisk: Risk[]) {
    const result = await send(confirmed, acknowledgeRisk).catch((error: Error) =>
      isRefused(error, 'risk-not-acknowledged', 'duplicate-reference')
        ? Promise.reject(error)
        : form.fail(error),
    );
    setEntry(null);
    if (!result || result === 'unknown') return;
    tellOutcome(result, enteredTerms(confirmed, account.currency), account);
    returnToAccount();
  }

  return (
    <FormScreen
      title={t('posting.title')}
      form={{ ...form, failure }}
      submit={{
        label: t('posting.review'),
        disabled: !sentPostings || Boolean(earlier),
        onPress: () => form.submit(review),
      }}
    >
      <RecordRow
        title={account.clientName}
        subtitle={dotted(
          accountLabel(account),
          t(`terms.accountType.${account.type}`),
          account.currency,
        )}
      />
      <PostingFields control={form.control} valued={valued} awaitsOutcome={Boolean(earlier)} />
      <TrustLine reading={reading} />
      <UnknownNotices accountId={account.id} />
      {entry && (
        <OrderSheet
          valued={valued}
          terms={enteredTerms(entry, account.currency)}
          toAccountId={'toAccountId' in entry ? entry.toAccountId : undefined}
          onConfirm={(acknowledgeRisk) => post(entry, acknowledgeRisk)}
          onClose={() => setEntry(null)}
        />
      )}
    </FormScreen>
  );
}

export function PostingView({ accountId, start }: { accountId: string; start: PostingStart }) {
  const reading = useValuedAccount(accountId);
  return (
    <FormLoader title={t('posting.title')} reading={reading}>
      {(valued) => <PostingForm valued={valued} start={start} reading={reading} />}
    </FormLoader>
  );
}
