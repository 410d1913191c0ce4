import { router } from 'expo-router';
import { useMarginCounts } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { Notice } from '../ui/Notice';

/** For the top of Status: on a small phone the counts are out of view, and a call cannot wait. */
export function MarginCallNotice() {
  const { call = 0, 'stop-out': atStopOut = 0 } = useMarginCounts().data?.counts ?? {};
  const count = call + atStopOut;
  if (!count) return null;
  return (
    <Notice
      tone="down"
      text={t('risk.watch.alert', { count })}
      onPress={() => router.push('/margin-watch')}
    />
  );
}
