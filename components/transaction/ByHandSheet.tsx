import { useState } from 'react';
import { isCommand, type Delivery } from '@/domain/records/outbox';
import { Refusal } from '@/domain/refusal';
import { useCommand } from '@/hooks/mutations/useCommand';
import { t } from '@/i18n';
import { connectorMarkOf, differenceLabel } from '@/lib/labels/outbox';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  delivery: Delivery;
  onClose: () => void;
}

/** What to enter on the trading server, and what to look for where it may be there already. */
function Particulars({ delivery }: { delivery: Delivery }) {
  const posting = isCommand(delivery) ? undefined : delivery;
  return (
    <Facts
      facts={[
        { label: t('terms.login'), value: delivery.login },
        {
          label: t('posting.byHand.change'),
          value: isCommand(delivery)
            ? t(`serverLink.command.${delivery.type}`)
            : differenceLabel(delivery.change, delivery.currency),
        },
        { label: t('posting.detail.receipt'), value: posting?.receipt },
        { label: t('posting.byHand.mark'), value: connectorMarkOf(delivery.id) },
      ]}
    />
  );
}

/** Marks first and has it entered afterwards, since a connector can take it until it is marked. */
export function ByHandSheet({ delivery, onClose }: Props) {
  const mark = useCommand('markPostingEntered');
  const [isMarked, setMarked] = useState(delivery.enteredByHand);
  const [isAnswerLost, setAnswerLost] = useState(false);
  const source = delivery.source ?? t('posting.byHand.anyServer');

  async function confirm() {
    await mark({ id: delivery.id }).catch((error: unknown) => {
      if (!(error instanceof Refusal)) setAnswerLost(true);
      throw error;
    });
    setMarked(true);
  }

  // After a lost answer a second try would be refused, as if someone else were to enter it.
  if (!isMarked && !(isAnswerLost && delivery.enteredByHand)) {
    const isUnanswered = delivery.state === 'waiting' && delivery.wasOffered;
    return (
      <ConfirmSheet
        title={t('posting.byHand.title')}
        body={t('posting.byHand.markFirst', { source })}
        confirm={{ label: t('posting.confirm'), onPress: confirm }}
        onClose={onClose}
      >
        {isUnanswered && <Notice text={t('posting.byHand.unanswered', { source })} />}
      </ConfirmSheet>
    );
  }

  // Only the marked delivery can tell that no offer came just before the mark.
  const mayBeThere = delivery.wasOffered || !delivery.enteredByHand;
  return (
    <Sheet title={t('posting.byHand.marked')} onClose={onClose}>
      <Notice
        tone={mayBeThere ? 'warning' : 'accent'}
        text={t(`posting.byHand.${mayBeThere ? 'lookFirst' : 'enter'}`, { source })}
      />
      <Particulars delivery={delivery} />
      <Text variant="caption" tone="muted">
        {t('posting.byHand.whyMark')}
      </Text>
      <Button label={t('common.ok')} onPress={onClose} />
    </Sheet>
  );
}
