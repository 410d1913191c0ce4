import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { Settlement } from '@/stores/sentPostings';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  outcome: Settlement['outcome'];
  /** From `sentLabel`. */
  what: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A toast could be missed, so the outcome of an order that got no answer waits for a tap. */
export function OutcomeSheet({ outcome, what, onClose, children }: Props) {
  return (
    <Sheet title={t(`posting.unknown.title.${outcome}`)} closable={false} onClose={onClose}>
      <Text>{t(`posting.unknown.body.${outcome}`, { what })}</Text>
      {children}
      <Button label={t('common.ok')} onPress={onClose} />
    </Sheet>
  );
}
