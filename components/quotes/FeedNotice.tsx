import { useFeedOutage } from '@/hooks/live/market';
import { t } from '@/i18n';
import { ageLabel, namesLabel } from '@/lib/labels/format';
import { Notice } from '../ui/Notice';

/** Tells a dead feed from a quiet market. */
export function FeedNotice() {
  const outage = useFeedOutage();
  if (!outage) return null;
  const { isTotal, names, lastHeardMs, nowMs } = outage;
  return isTotal ? (
    <Notice tone="down" text={t('quotes.feedDown', { age: ageLabel(lastHeardMs, nowMs) })} />
  ) : (
    <Notice text={t('quotes.sourcesDown', { names: namesLabel(names) })} />
  );
}
