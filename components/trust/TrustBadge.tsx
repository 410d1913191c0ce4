import type { Reading } from '@/hooks/queries/reading';
import { useTrust } from '@/hooks/trust/useTrust';
import { t } from '@/i18n';
import { Badge } from '../ui/Badge';

/** The trust line in a word, for a hero. */
export function TrustBadge({ reading }: { reading: Reading<unknown> }) {
  const { doubts, isCurrent } = useTrust(reading);
  if (doubts[0]) return <Badge tone="warning" label={t(`trust.badge.${doubts[0].kind}`)} />;
  return isCurrent && <Badge tone="up" label={t('trust.current')} />;
}
