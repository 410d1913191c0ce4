import { router } from 'expo-router';
import type { MarginWatch } from '@/domain/calls/risk';
import { t } from '@/i18n';
import { EntryRow } from '../ui/EntryRow';

export function NegativeTotal({ watch }: { watch: MarginWatch | undefined }) {
  if (!watch?.counts.negative) return null;
  return (
    <EntryRow
      title={t('risk.negative.title')}
      lines={[t('status.accounts', { count: watch.counts.negative })]}
      figure={{ value: watch.owed, unit: watch.currency, tone: 'down' }}
      note={t('risk.negative.owed')}
      onPress={() => router.navigate('/negative-accounts')}
    />
  );
}
