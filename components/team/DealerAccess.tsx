import { useState } from 'react';
import { dealerName, type Dealer } from '@/domain/records/people';
import { useInvitation } from '@/hooks/directory/useInvitation';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useDealer } from '@/hooks/session/useDealer';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

type Change = 'suspend' | 'reinstate';

interface Props {
  dealer: Dealer;
}

function ResendInvitation({ dealer }: Props) {
  const invite = useInvitation();
  const { run, isBusy } = useAttempt();
  return (
    <>
      <Text variant="small" tone="muted">
        {t('directory.dealers.resendHint')}
      </Text>
      <Button
        writes
        compact
        kind="outline"
        label={t('directory.dealers.resend')}
        busy={isBusy}
        onPress={() => run(() => invite(dealer.email))}
      />
    </>
  );
}

function ChangeSheet({ dealer, change, onClose }: Props & { change: Change; onClose: () => void }) {
  const isSelf = useDealer().id === dealer.id;
  const saveDealer = useCommand('saveDealer');
  const tellSaved = useSavedToast();

  async function confirm() {
    const saved = await saveDealer({ ...dealer, active: change === 'reinstate' });
    tellSaved(saved, t(`directory.dealers.${change}.done`), dealerName(dealer));
    onClose();
  }

  return (
    <ConfirmSheet
      title={t(`directory.dealers.${change}.title`, { name: dealerName(dealer) })}
      body={t(`directory.dealers.${change}.body`)}
      confirm={{
        kind: change === 'suspend' ? 'danger' : 'primary',
        label: t(`directory.dealers.${change}.confirm`),
        onPress: confirm,
      }}
      onClose={onClose}
    >
      {isSelf && <Notice text={t('directory.dealers.suspendSelf')} />}
    </ConfirmSheet>
  );
}

export function DealerAccess({ dealer }: Props) {
  // Held apart from the live record, so that an open sheet never turns into its opposite.
  const [asked, setAsked] = useState<Change | null>(null);
  const offered = dealer.active ? 'suspend' : 'reinstate';
  return (
    <Section title={t('directory.dealers.access')}>
      {dealer.active && <ResendInvitation dealer={dealer} />}
      <Button
        writes
        compact
        kind={dealer.active ? 'danger' : 'outline'}
        label={t(`directory.dealers.${offered}.action`)}
        onPress={() => setAsked(offered)}
      />
      {asked && <ChangeSheet dealer={dealer} change={asked} onClose={() => setAsked(null)} />}
    </Section>
  );
}
