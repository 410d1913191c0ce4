import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Approval } from '@/domain/records/approvals';
import { isCommand, type Delivery } from '@/domain/records/outbox';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useAnnounce, type Announcement } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { deliveryLabel } from '@/lib/labels/outbox';
import { stopAwaiting, useAwaitedStore, type Awaited } from '@/stores/awaited';
import { endingOf } from '../approvals/requestLooks';

function answerOf(record: Approval | Delivery): [Announcement, string, string] | null {
  if ('request' in record) return record.state === 'pending' ? null : endingOf(record);
  if (isCommand(record) || record.state === 'waiting' || record.state === 'blocked') return null;
  return [
    record.state === 'rejected' ? 'error' : 'success',
    dotted(t(`terms.entry.${record.type}`), record.accountNumber),
    deliveryLabel(record),
  ];
}

function AnswerToast({ awaited }: { awaited: Awaited }) {
  const announce = useAnnounce();
  const { data } = useLiveRecord(awaited.from, awaited.id);
  const answer = data && answerOf(data);
  const isOver = data === null || Boolean(answer);

  const finish = useLatestCallback(() => {
    if (answer) announce(...answer);
    stopAwaiting(awaited);
  });
  useEffect(() => {
    if (isOver) finish();
  }, [isOver, finish]);
  return null;
}

/** Tells a dealer, on whatever screen, what the trading system or the approver said to their posting. */
export function AnswerToasts() {
  return useAwaitedStore((state) => state.awaited).map((awaited) => (
    <AnswerToast key={awaited.from + awaited.id} awaited={awaited} />
  ));
}
