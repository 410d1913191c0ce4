import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Approval, SaveRequest } from '@/domain/records/approvals';
import type { Account } from '@/domain/records/directory';
import type { Dealer } from '@/domain/records/people';
import type { Acknowledgement } from '@/domain/refusal';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useInvitation } from '@/hooks/directory/useInvitation';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useOutcomeToast } from '@/hooks/postings/useOutcomeToast';
import { useDealer } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { stopAwaiting } from '@/stores/awaited';
import { endingOf } from './requestLooks';

const END_STATES = { approve: 'approved', decline: 'declined', withdraw: 'withdrawn' } as const;
export type RequestAction = keyof typeof END_STATES;

/** A changed address has no password yet, and neither has someone who was added by this request. */
function addressToInvite({ fields, updatedAt }: SaveRequest, dealer: Dealer): string | null {
  if (typeof fields.email === 'string') return fields.email;
  return fields.active && updatedAt === dealer.createdAt ? dealer.email : null;
}

/** Ends a request. Its own record tells the outcome where the reply is lost, or someone else was first. */
export function useRequestAction(approval: Approval, account: Account | undefined) {
  const { id, request } = approval;
  const { email } = useDealer();
  const decide = useCommand('decideApproval');
  const withdraw = useCommand('withdrawApproval');
  const announce = useAnnounce();
  const tellOutcome = useOutcomeToast();
  const invite = useInvitation();
  const dealerSave = request.kind === 'save' && request.collection === 'dealers' ? request : null;
  const dealer = useLiveRecord('dealers', dealerSave?.recordId).data;
  const [asked, ask] = useState<RequestAction | null>(null);
  const [isSending, setSending] = useState(false);

  function finish(state: Approval['state']) {
    ask(null);
    const address = dealerSave && dealer && addressToInvite(dealerSave, dealer);
    if (address && state === 'approved') void invite(address);
  }

  async function send(action: RequestAction, comment: string, acknowledgeRisk: Acknowledgement) {
    const approve = action === 'approve';
    if (action === 'withdraw') stopAwaiting({ from: 'approvals', id });
    const result = await (action === 'withdraw'
      ? withdraw({ id }).then(() => null)
      : decide({ id, approve, comment, acknowledgeRisk }));
    const state = END_STATES[action];
    if (result && approve && request.kind === 'money' && account)
      tellOutcome(result, request.order, account);
    else announce(...endingOf({ ...approval, state }));
    finish(state);
  }

  const tellEnding = useLatestCallback(() => {
    const [kind, title, detail] = endingOf(approval);
    if (approval.decision?.byEmail !== email) {
      announce('neutral', t('problems.refusal.already-decided'), dotted(title, detail));
      return ask(null);
    }
    announce(kind, t('approvals.wentThrough'), dotted(title, detail));
    finish(approval.state);
  });
  const hasEndedUntold = asked !== null && !isSending && approval.state !== 'pending';
  useEffect(() => {
    if (hasEndedUntold) tellEnding();
  }, [hasEndedUntold, tellEnding]);

  return {
    asked,
    ask,
    carryOut(...order: Parameters<typeof send>) {
      setSending(true);
      return send(...order).finally(() => setSending(false));
    },
  };
}
