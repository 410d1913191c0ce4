import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { decideOrder } from '@/domain/ledger/decide';
import { postingTerms, type PostingEntry } from '@/domain/ledger/orders';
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
import { postingFormSchema, type PostingFormValues } from '@/lib/forms/posting';
import { hasGoneThrough } from '@/stores/sentPostings';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { TrustLine } from '../trust/TrustLine';
import { RecordRow } from '../ui/RecordRow';
import { OrderSheet } from './OrderSheet';
import { PostingFields } from './PostingFields';
import { UnknownNotices } from './UnknownNotices';

type Start = Partial<Pick<PostingFormValues, 'type' | 'amount' | 'bookOnly'>>;

function initialValues({
  type = 'deposit',
  amount = '',
  bookOnly = false,
}: Start): PostingFormValues {
  const subtracts = type === 'adjustment' && amount.startsWith('-');
  return { type, subtracts, amount: subtracts ? amount.slice(1) : amount, comment: '', bookOnly };
}

function PostingForm({
  valued,
  start,
  reading,
}: {
  valued: ValuedAccount;
  start: Start;
  reading: Reading<unknown>;
}) {
  const { account, accountState } = valued;
  const form = useDeskForm({ schema: postingFormSchema, initial: initialValues(start) });
  const [entry, setEntry] = useState<PostingEntry | null>(null);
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

  function review(typed: PostingEntry) {
    void reading.refresh?.();
    decideOrder(accountState, postingTerms(typed, account.currency));
    setEntry(typed);
  }

  async function post(confirmed: PostingEntry, acknowledgeRisk: boolean) {
    const result = await send(confirmed, acknowledgeRisk).catch((error: Error) =>
      isRefused(error, 'risk-not-acknowledged') ? Promise.reject(error) : form.fail(error),
    );
    setEntry(null);
    if (!result || result === 'unknown') return;
    tellOutcome(result, postingTerms(confirmed, account.currency), account);
    returnToAccount();
  }

  return (
    <FormScreen
      title={t('posting.title')}
      form={form}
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
      <PostingFields control={form.control} accountState={accountState} />
      <TrustLine reading={reading} />
      <UnknownNotices accountId={account.id} />
      {entry && (
        <OrderSheet
          valued={valued}
          terms={postingTerms(entry, account.currency)}
          onConfirm={(acknowledgeRisk) => post(entry, acknowledgeRisk)}
          onClose={() => setEntry(null)}
        />
      )}
    </FormScreen>
  );
}

export function PostingView({ accountId, start }: { accountId: string; start: Start }) {
  const reading = useValuedAccount(accountId);
  return (
    <FormLoader title={t('posting.title')} reading={reading}>
      {(valued) => <PostingForm valued={valued} start={start} reading={reading} />}
    </FormLoader>
  );
}
