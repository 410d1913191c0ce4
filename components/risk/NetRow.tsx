import type { ExposureFigures } from '@/domain/risk/netExposure';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { EntryRow } from '../ui/EntryRow';
import { leanLabel } from './lean';
import { NetBar } from './NetBar';

interface Props {
  title: string;
  owner?: string;
  line: string;
  exposure: ExposureFigures;
  /** The list's first page, which sets the currency and the scale of the bars. */
  head: { currency: string; rows: ExposureFigures[] } | undefined;
  onPress: () => void;
}

/** What all clients, or one account, hold of a symbol. */
export function NetRow({ title, owner, line, exposure, head, onPress }: Props) {
  const { netValue, floatingPl, partial } = exposure;
  const largest = head?.rows[0]?.netValue;
  const pl = t('risk.exposure.pl', { amount: numberLabel(floatingPl, { signed: true }) });
  return (
    <EntryRow
      dense
      title={title}
      owner={owner}
      lines={[dotted(leanLabel(exposure), line)]}
      figure={{ value: netValue, unit: head?.currency }}
      note={dotted(pl, partial && floatingPl !== null && t('common.partial'))}
      onPress={onPress}
    >
      {netValue !== null && <NetBar value={netValue} largest={largest ?? netValue} />}
    </EntryRow>
  );
}
