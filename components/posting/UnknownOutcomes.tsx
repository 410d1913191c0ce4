import { useUnknownOutcomes } from '@/hooks/postings/useUnknownOutcomes';
import { t } from '@/i18n';
import { refusalMessage } from '@/lib/labels/failures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { sentLabel } from './UnknownNotices';

/** A toast could be missed, so the outcome of a posting that got no answer waits for a tap. */
export function UnknownOutcomes() {
  const { settled, acknowledge } = useUnknownOutcomes();
  if (!settled?.settlement) return null;

  const { settlement, idempotencyKey } = settled;
  const close = () => acknowledge(idempotencyKey);
  return (
    <Sheet
      key={idempotencyKey}
      title={t(`posting.unknown.title.${settlement.outcome}`)}
      closable={false}
      onClose={close}
    >
      <Text>{t(`posting.unknown.body.${settlement.outcome}`, { what: sentLabel(settled) })}</Text>
      {settlement.outcome === 'refused' && (
        <Notice tone="down" text={refusalMessage(settlement.refusal)} />
      )}
      <Button label={t('common.ok')} onPress={close} />
    </Sheet>
  );
}
