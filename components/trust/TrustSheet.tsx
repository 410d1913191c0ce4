import { router, type Href } from 'expo-router';
import type { Reading } from '@/hooks/queries/reading';
import { useMay } from '@/hooks/session/useDealer';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import type { useTrust } from '@/hooks/trust/useTrust';
import { t } from '@/i18n';
import type { Doubt } from '@/lib/trust/doubts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Where an administrator deals with a doubt. */
const REMEDIES: Partial<Record<Doubt['kind'], Href>> = { held: '/health/held', silent: '/health' };

interface Props extends ReturnType<typeof useTrust> {
  reading: Reading<unknown>;
  onClose: () => void;
}

export function TrustSheet({ reading: { basis, refresh }, doubts, isCurrent, onClose }: Props) {
  const { instantLabel } = useTimeLabels();
  const mayReconcile = useMay('reconcile');
  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={t('trust.title')} onClose={onClose}>
      {basis?.asOf !== undefined && (
        <Text variant="caption" tone="muted">
          {t('trust.asOf', { time: instantLabel(basis.asOf) })}
        </Text>
      )}
      {isCurrent && <Notice tone="up" text={t('trust.allWell')} />}
      {doubts.map(({ kind, brief, meaning }) => {
        const remedy = mayReconcile && REMEDIES[kind];
        return (
          <Notice
            key={kind}
            text={`${brief} ${meaning}`}
            onPress={remedy ? closeAnd(() => router.navigate(remedy)) : undefined}
          />
        );
      })}
      {refresh && (
        <Button compact kind="outline" label={t('common.refresh')} onPress={closeAnd(refresh)} />
      )}
      <Button kind="link" label={t('common.close')} onPress={onClose} />
    </Sheet>
  );
}
