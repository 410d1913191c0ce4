import { router } from 'expo-router';
import type { Approval } from '@/domain/records/approvals';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { moneyLabel } from '@/lib/labels/format';
import type { TimeLabels } from '@/lib/labels/times';
import { DetailScreen } from '../common/DetailScreen';
import { AmountCard } from '../ui/AmountCard';
import { Facts, type Fact } from '../ui/Facts';
import { Section } from '../ui/Section';
import { ApprovalActions } from './ApprovalActions';
import { APPROVAL_LOOKS, requestFigure, requestTitle } from './ApprovalRow';

function subjectFacts({ request, accountId, officeId, state }: Approval): Fact[] {
  if (request.kind === 'limit') {
    return [
      {
        label: t('terms.office'),
        value: request.officeCode,
        onPress: () => router.push(`/offices/${officeId}`),
      },
      { label: t('controls.approval.limitNow'), value: moneyLabel(request.from, request.currency) },
    ];
  }
  const { order } = request;
  return [
    {
      label: t('terms.account'),
      value: String(request.accountNumber),
      onPress: () => router.push(`/accounts/${accountId}`),
    },
    { label: t('terms.client'), value: request.clientName },
    { label: t('terms.comment'), value: order.comment },
    { label: t('terms.tradingSystem'), value: order.bookOnly && t('posting.delivery.bookOnly') },
    {
      label: t('posting.detail.reverses'),
      value: order.reversesId && t('posting.detail.original'),
      onPress: () => router.push(`/transactions/${order.reversesId}`),
    },
    {
      label: t('posting.detail.title'),
      value: state === 'approved' && t(`terms.entry.${order.type}`),
      onPress: () => router.push(`/transactions/${order.transactionId}`),
    },
  ];
}

const peopleFacts = (
  { makerEmail, createdAt, decision }: Approval,
  { instantLabel }: TimeLabels,
): Fact[] => [
  { label: t('controls.approval.askedBy'), value: makerEmail },
  { label: t('terms.time'), value: instantLabel(createdAt) },
  { label: t('controls.approval.decidedBy'), value: decision?.byEmail },
  { label: t('controls.approval.decidedAt'), value: decision && instantLabel(decision.at) },
  { label: t('controls.approval.note'), value: decision?.comment },
];

export function ApprovalView({ id }: { id: string }) {
  const times = useTimeLabels();
  return (
    <DetailScreen title={t('controls.approval.title')} reading={useLiveRecord('approvals', id)}>
      {(approval) => (
        <>
          <AmountCard
            badge={{
              label: t(`controls.approval.state.${approval.state}`),
              tone: APPROVAL_LOOKS[approval.state].tone,
            }}
            figure={requestFigure(approval.request)}
            caption={requestTitle(approval.request)}
          />
          <Section title={t('account.details')}>
            <Facts facts={[...subjectFacts(approval), ...peopleFacts(approval, times)]} />
          </Section>
          <ApprovalActions approval={approval} />
        </>
      )}
    </DetailScreen>
  );
}
