import type { AuditAction } from '@/domain/records/controls';
import { isCommand, type Delivery } from '@/domain/records/outbox';
import { Refusal } from '@/domain/refusal';
import { audit } from '../audit';
import type { CallContext, Handler } from '../calls/context';
import { Commit } from '../database/Commit';
import { acceptDelivery } from './answers';
import { refreshCommand } from './commands';
import { moveDelivery } from './queue';

function review(
  context: CallContext,
  { id, comment }: { id: string; comment?: string },
  action: AuditAction,
  act: (commit: Commit, delivery: Delivery) => Promise<void>,
) {
  return Commit.run(context, async (commit) => {
    const before = await commit.require('deliveries', id);
    if (before.state !== 'waiting' && before.state !== 'rejected')
      throw new Refusal('already-decided');
    await act(commit, before);
    const after = await commit.require('deliveries', id);
    audit(commit, context.dealer, {
      subject: isCommand(before) ? 'command' : 'delivery',
      subjectId: id,
      label: String(before.accountNumber),
      officeId: before.officeId,
      action,
      before: { state: before.state, rejection: before.rejection },
      after: { state: after.state, rejection: after.rejection },
      comment,
    });
    return { id };
  });
}

export const resendPosting: Handler<'resendPosting'> = (context, input) =>
  review(context, input, 'resend', async (commit, delivery) => {
    // One that may have been applied is known there by its id, so its content must stand.
    if (isCommand(delivery) && delivery.state === 'rejected')
      await refreshCommand(commit, delivery);
    await moveDelivery(commit, delivery.id, 'waiting', { rejection: null });
  });

export const markPostingEntered: Handler<'markPostingEntered'> = (context, input) =>
  review(context, input, 'enter-by-hand', (commit, delivery) =>
    acceptDelivery(commit, delivery, null),
  );
