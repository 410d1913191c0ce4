import type { Approval } from '@/domain/records/approvals';
import { useDraftedComment } from '@/hooks/forms/useDraftedComment';
import { useValuedAccount } from '@/hooks/live/account';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OptionalComment } from '../forms/OptionalComment';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { OrderSheet } from '../posting/OrderSheet';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { changeFacts } from './RequestSubject';
import { useRequestAction, type RequestAction } from './useRequestAction';

/** Its maker may cancel a pending request. Any other administrator may decide it. */
export function ApprovalActions({ approval }: { approval: Approval }) {
  const { request } = approval;
  const isPending = approval.state === 'pending';
  const isMaker = useDealer().id === approval.makerId;
  const canDecide = useMay('approve') && !isMaker;
  const valued = useValuedAccount(canDecide ? approval.accountId : null).data;
  const [comment, setComment] = useDraftedComment();
  const { asked, ask, carryOut } = useRequestAction(approval, valued?.account);
  const close = () => ask(null);

  function sheetFor(action: RequestAction) {
    if (action === 'approve' && request.kind === 'money') {
      return (
        valued && (
          <OrderSheet
            valued={valued}
            terms={request.order}
            approvalId={approval.id}
            onConfirm={(risks) => carryOut(action, comment, risks)}
            onClose={close}
          />
        )
      );
    }
    return (
      <ConfirmSheet
        title={t(`approvals.${action}Title`)}
        body={t(
          action === 'approve' ? `approvals.cause.${approval.cause}` : 'approvals.nothingChanges',
        )}
        confirm={{ label: t('posting.confirm'), onPress: () => carryOut(action, comment, false) }}
        cancelLabel={action === 'withdraw' ? t('approvals.keep') : undefined}
        onClose={close}
      >
        {request.kind === 'save' && action === 'approve' && <Facts facts={changeFacts(request)} />}
      </ConfirmSheet>
    );
  }

  return (
    <>
      {isPending && isMaker && (
        <Button
          writes
          needs="post"
          kind="outline"
          label={t('approvals.withdraw')}
          onPress={() => ask('withdraw')}
        />
      )}
      {isPending && canDecide && (
        <>
          <OptionalComment label={t('approvals.note')} value={comment} onChangeText={setComment} />
          <Button
            writes
            label={t('approvals.approve')}
            disabled={request.kind === 'money' && !valued}
            onPress={() => ask('approve')}
          />
          <Button
            writes
            kind="danger"
            label={t('approvals.decline')}
            onPress={() => ask('decline')}
          />
        </>
      )}
      <LeaveGuard active={isPending && comment !== ''} />
      {asked && sheetFor(asked)}
    </>
  );
}
