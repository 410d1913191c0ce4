import { useState } from 'react';
import { PAGE_SIZE } from '@/domain/limits';
import type { Delivery } from '@/domain/records/outbox';
import { useLiveList } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useMay } from '@/hooks/session/useDealer';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { DELIVERY_TONES, deliveryLabel } from '@/lib/labels/outbox';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ByHandSheet } from './ByHandSheet';

/** Who has sent it again, or marked it as entered. */
function Reviews({ delivery: { id: subjectId, officeId } }: { delivery: Delivery }) {
  const { instantLabel } = useTimeLabels();
  const staffName = useStaffName();
  const trail = useLiveList({
    from: 'auditEntries',
    where: { officeId, subjectId },
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
  return trail.data?.map(
    ({ id, action, dealerEmail, createdAt, comment }) =>
      (action === 'resend' || action === 'enter-by-hand') && (
        <Text key={id} variant="small" tone="muted">
          {dotted(
            t(`posting.detail.reviewedBy.${action}`, { who: staffName(dealerEmail) ?? '' }),
            instantLabel(createdAt),
            comment,
          )}
        </Text>
      ),
  );
}

/** Where an item stands with the trading system, and what an administrator can do about it. */
export function DeliveryPanel({ delivery }: { delivery: Delivery }) {
  const { id, kind, state, source, enteredByHand } = delivery;
  const mayReconcile = useMay('reconcile');
  const canAct = mayReconcile && (state === 'waiting' || state === 'rejected');
  const announce = useAnnounce();
  const resend = useCommand('resendPosting');
  const [asked, setAsked] = useState<'resend' | 'byHand' | null>(null);

  async function sendAgain() {
    await resend({ id });
    setAsked(null);
    announce('success', t('posting.detail.resent'));
  }

  return (
    <Section title={t('terms.tradingSystem')}>
      <Notice
        tone={source === null ? 'muted' : DELIVERY_TONES[state]}
        text={deliveryLabel(delivery)}
      />
      <Reviews delivery={delivery} />
      {canAct && source !== null && (
        <Button
          writes
          compact
          kind="outline"
          label={t('posting.detail.resend')}
          onPress={() => setAsked('resend')}
        />
      )}
      {canAct && (
        <Button
          writes
          compact
          kind="outline"
          label={t('posting.byHand.title')}
          onPress={() => setAsked('byHand')}
        />
      )}
      {mayReconcile && enteredByHand && (
        <Button
          compact
          kind="outline"
          label={t('posting.byHand.showAgain')}
          onPress={() => setAsked('byHand')}
        />
      )}
      {asked === 'resend' && (
        <ConfirmSheet
          title={t('posting.detail.resend')}
          body={t(
            kind === 'command' ? 'serverLink.command.resendBody' : 'posting.detail.resendBody',
          )}
          confirm={{ label: t('posting.confirm'), onPress: sendAgain }}
          onClose={() => setAsked(null)}
        />
      )}
      {asked === 'byHand' && <ByHandSheet delivery={delivery} onClose={() => setAsked(null)} />}
    </Section>
  );
}
