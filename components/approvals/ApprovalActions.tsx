import { useState } from 'react';
import type { Approval } from '@/domain/records/approvals';
import { useDraftedComment } from '@/hooks/forms/useDraftedComment';
import { useValuedAccount } from '@/hooks/live/account';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useOutcomeToast } from '@/hooks/postings/useOutcomeToast';
import { useDealer, useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { OptionalComment } from '../forms/OptionalComment';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { OrderSheet } from '../posting/OrderSheet';
import { Button } from '../ui/Button';

type Action = 'approve' | 'decline' | 'withdraw';

/** Its maker may withdraw a pending request. Any other administrator may decide it. */
export function ApprovalActions({ approval }: { approval: Approval }) {
  const { id, request } = approval;
  const isPending = approval.state === 'pending';
  const isMaker = useDealer().id === approval.makerId;
  const canDecide = useMay('approve') && !isMaker;
  const valued = useValuedAccount(canDecide ? approval.accountId : null).data;
  const decide = useCommand('decideApproval');
  const withdraw = useCommand('withdrawApproval');
  const tellOutcome = useOutcomeToast();
  const [comment, setComment] = useDraftedComment();
  const [asked, setAsked] = useState<Action | null>(null);
  const close = () => setAsked(null);

  async function carryOut(acknowledgeRisk = false) {
    if (asked === 'withdraw') return withdraw({ id }).then(close);
    const result = await decide({ id, approve: asked === 'approve', comment, acknowledgeRisk });
    if (result.outcome === 'posted' && request.kind === 'money' && valued)
      tellOutcome(result, request.order, valued.account);
    close();
  }

  function sheetFor(action: Action) {
    if (action === 'approve' && request.kind === 'money') {
      return (
        valued && (
          <OrderSheet valued={valued} terms={request.order} onConfirm={carryOut} onClose={close} />
        )
      );
    }
    return (
      <ConfirmSheet
        title={t(`controls.approval.${action}Title`)}
        body={t(
          action === 'approve' ? 'controls.approval.limitBody' : 'controls.approval.nothingChanges',
        )}
        confirm={{ label: t('posting.confirm'), onPress: () => carryOut() }}
        onClose={close}
      />
    );
  }

  return (
    <>
      {isPending && isMaker && (
        <Button
          writes
          kind="outline"
          label={t('controls.approval.withdraw')}
          onPress={() => setAsked('withdraw')}
        />
      )}
      {isPending && canDecide && (
        <>
          <OptionalComment
            label={t('controls.approval.note')}
            value={comment}
            onChangeText={setComment}
          />
          <Button
            writes
            label={t('controls.approval.approve')}
            disabled={request.kind === 'money' && !valued}
            onPress={() => setAsked('approve')}
          />
          <Button
            writes
            kind="danger"
            label={t('controls.approval.decline')}
            onPress={() => setAsked('decline')}
          />
        </>
      )}
      <LeaveGuard active={isPending && comment !== ''} />
      {asked && sheetFor(asked)}
    </>
  );
}
