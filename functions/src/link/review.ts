import type { AuditAction, Delivery } from '@/domain/records/controls';
import { Refusal } from '@/domain/refusal';
import { audit } from '../audit';
import type { CallContext, Handler } from '../calls/context';
import { Work } from '../store/Work';
import { acceptDelivery, moveDelivery } from './queue';

function review(
  context: CallContext,
  { id, comment }: { id: string; comment?: string },
  action: AuditAction,
  act: (work: Work, delivery: Delivery) => Promise<void> | void,
) {
  return Work.run(context, async (work) => {
    const before = await work.require('deliveries', id);
    if (before.state !== 'waiting' && before.state !== 'rejected')
      throw new Refusal('already-decided');
    await act(work, before);
    const after = await work.require('deliveries', id);
    audit(work, context.dealer, {
      subject: 'delivery',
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
  review(context, input, 'resend', (work, { id }) =>
    moveDelivery(work, id, 'waiting', { rejection: null }),
  );

export const markPostingEntered: Handler<'markPostingEntered'> = (context, input) =>
  review(context, input, 'enter-by-hand', (work, delivery) => acceptDelivery(work, delivery, true));
