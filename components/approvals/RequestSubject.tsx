import { router } from 'expo-router';
import type { Approval, MoneyRequest, SaveRequest } from '@/domain/records/approvals';
import { useClientName } from '@/hooks/directory/useClientName';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { changeLabel, fieldLabel } from '@/lib/labels/changes';
import { changeFigure } from '../transaction/MoneyRow';
import { AmountCard } from '../ui/AmountCard';
import { Facts, type Fact } from '../ui/Facts';
import { RecordHead } from '../ui/RecordHead';
import { ImportSubject } from './ImportSubject';
import { RECORD_WORDS, requestTitle, stateBadge } from './requestLooks';

function MoneySubject({ approval, request }: { approval: Approval; request: MoneyRequest }) {
  const { order } = request;
  const isVoid = approval.state !== 'pending' && approval.state !== 'approved';
  const clientName = useClientName(approval.accountId) ?? request.clientName;
  return (
    <>
      <AmountCard
        badge={stateBadge(approval)}
        figure={{
          ...changeFigure(order.change, request.currency),
          ...(isVoid && { tone: 'muted' }),
        }}
        caption={requestTitle(request)}
        isDemo={request.accountType === 'demo'}
      />
      <Facts
        facts={[
          {
            label: t('terms.account'),
            value: String(request.accountNumber),
            onPress: () => router.navigate(`/accounts/${approval.accountId}`),
          },
          {
            label: t('terms.client'),
            value: clientName,
            onPress: () => router.navigate(`/clients/${request.clientId}`),
          },
          {
            label: t('posting.transfer.to'),
            value: order.counterpart && String(order.counterpart.accountNumber),
            onPress: () => router.navigate(`/accounts/${order.counterpart?.accountId}`),
          },
          { label: t('posting.detail.reference'), value: order.reference },
          { label: t('terms.comment'), value: order.comment },
          {
            label: t('terms.tradingSystem'),
            value: order.bookOnly && t('posting.delivery.bookOnly'),
          },
          {
            label: t('posting.detail.reverses'),
            value: order.reversesId && t('posting.detail.original'),
            onPress: () => router.navigate(`/transactions/${order.reversesId}`),
          },
          {
            label: t('posting.detail.title'),
            value: approval.state === 'approved' && t(`terms.entry.${order.type}`),
            onPress: () => router.navigate(`/transactions/${order.transactionId}`),
          },
        ]}
      />
    </>
  );
}

export const changeFacts = ({ changes }: SaveRequest): Fact[] =>
  changes.map((change) => ({ label: fieldLabel(change), value: changeLabel(change) }));

function SaveSubject({ approval, request }: { approval: Approval; request: SaveRequest }) {
  const { collection, recordId } = request;
  // A name can be anyone's. The address is who would get in.
  const dealer = useLiveRecord('dealers', collection === 'dealers' ? recordId : null).data;
  return (
    <>
      <RecordHead icon="edit-2" title={requestTitle(request)} badges={[stateBadge(approval)]} />
      <Facts
        facts={[
          {
            label: t('approvals.record', { record: RECORD_WORDS[collection] }),
            value: dealer?.email ?? request.label,
            onPress: () => router.navigate(`/${collection}/${recordId}`),
          },
          ...changeFacts(request),
        ]}
      />
    </>
  );
}

/** What a request asks for. */
export function RequestSubject({ approval }: { approval: Approval }) {
  const { request } = approval;
  switch (request.kind) {
    case 'money':
      return <MoneySubject approval={approval} request={request} />;
    case 'save':
      return <SaveSubject approval={approval} request={request} />;
    case 'import':
      return <ImportSubject approval={approval} request={request} />;
  }
}
