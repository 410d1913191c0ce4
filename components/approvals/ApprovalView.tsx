import { useEffect } from 'react';
import type { Approval } from '@/domain/records/approvals';
import { useMarkRead } from '@/hooks/approvals/useMarkRead';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { DetailScreen } from '../common/DetailScreen';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { ApprovalActions } from './ApprovalActions';
import { RecentMoney } from './RecentMoney';
import { nothingDoneLabel } from './requestLooks';
import { RequestSubject } from './RequestSubject';

function StateNotice({ approval }: { approval: Approval }) {
  const { state, cause } = approval;
  if (state === 'approved') return null;
  if (state === 'pending') return <Notice icon="user-check" text={t(`approvals.cause.${cause}`)} />;
  return (
    <Notice
      tone="muted"
      text={state === 'lapsed' ? t('approvals.lapsed') : nothingDoneLabel(approval)}
    />
  );
}

function ApprovalDetails({ approval }: { approval: Approval }) {
  const { id, request, decision, otherPayer } = approval;
  const { instantLabel } = useTimeLabels();
  const staffName = useStaffName();
  const isMaker = useDealer().id === approval.makerId;
  const decides = useMay('approve') && !isMaker && approval.state === 'pending';

  const markRead = useMarkRead();
  const isUnread = useMay('post') && isMaker && approval.isUnread;
  useEffect(() => {
    if (isUnread) markRead([id]);
  }, [isUnread, id, markRead]);

  return (
    <>
      <RequestSubject approval={approval} />
      <StateNotice approval={approval} />
      {otherPayer && <Notice text={t('approvals.otherPayer', { payer: otherPayer })} />}
      <Facts
        facts={[
          { label: t('approvals.askedBy'), value: staffName(approval.makerEmail) },
          { label: t('terms.time'), value: instantLabel(approval.createdAt) },
          { label: t('approvals.decidedBy'), value: staffName(decision?.byEmail) },
          { label: t('approvals.decidedAt'), value: decision && instantLabel(decision.at) },
          { label: t('approvals.note'), value: decision?.comment },
        ]}
      />
      {decides && request.kind === 'money' && <RecentMoney id={id} request={request} />}
      <ApprovalActions approval={approval} />
    </>
  );
}

export function ApprovalView({ id }: { id: string }) {
  return (
    <DetailScreen title={t('approvals.title')} reading={useLiveRecord('approvals', id)}>
      {(approval) => <ApprovalDetails approval={approval} />}
    </DetailScreen>
  );
}
