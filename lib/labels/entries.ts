import type { Position } from '@/domain/records/history';
import type { ChargeCategory, Entry } from '@/domain/records/journal';
import { t } from '@/i18n';
import { numberLabel } from './format';

// Looked up once, since an export words them on each of its rows.
export const ENTRY_WORDS = t('terms.entry', { returnObjects: true });
const CHARGE_WORDS = t('terms.charge', { returnObjects: true });

/** A charge goes by its category, and a correction by what it corrects. */
export function entryLabel(
  { type, corrects }: Pick<Entry, 'type' | 'corrects'>,
  category?: ChargeCategory,
): string {
  const entry = category ? CHARGE_WORDS[category] : ENTRY_WORDS[corrects?.type ?? type];
  if (!corrects) return entry;
  return t(corrects.isCancelled ? 'terms.cancelled' : 'terms.amended', { entry });
}

export const positionLabel = ({
  side,
  volume,
  symbol,
}: Pick<Position, 'side' | 'volume' | 'symbol'>): string =>
  t('account.position', { side: t(`terms.side.${side}`), volume: numberLabel(volume), symbol });
