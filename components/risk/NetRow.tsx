import type { ExposureFigures } from '@/domain/risk/netExposure';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { EntryRow } from '../ui/EntryRow';
import { Figure } from '../ui/Figure';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { leanLabel, sideLabel } from './lean';
import { Line } from './Line';
import { NetBar } from './NetBar';

interface Props {
  title: string;
  line: string;
  exposure: ExposureFigures;
  /** The list's first page, which sets the currency and the scale of the bars. */
  head: { currency: string; rows: ExposureFigures[] } | undefined;
  onPress: () => void;
}

/** What all clients, or one account, hold of a symbol. */
export function NetRow({ title, line, exposure, head, onPress }: Props) {
  const { netValue, floatingPl, partial } = exposure;
  const largest = head?.rows[0]?.netValue;
  const sides = (['bought', 'sold'] as const).filter((side) => exposure[side].lots !== '0');
  return (
    <EntryRow
      title={title}
      lines={[line]}
      figure={{ value: netValue, unit: head?.currency }}
      note={leanLabel(exposure)}
      onPress={onPress}
    >
      {netValue !== null && <NetBar value={netValue} largest={largest ?? netValue} />}
      <Column gap="xs">
        {sides.map((side) => (
          <Line key={side} label={t(`risk.exposure.${side}`)}>
            <Text variant="chip" align="right">
              {sideLabel(exposure[side])}
            </Text>
          </Line>
        ))}
        <Line
          label={dotted(
            t('risk.exposure.clientsPl'),
            partial && floatingPl !== null && t('common.partial'),
          )}
        >
          <Figure variant="chip" signed value={floatingPl} unit={head?.currency} />
        </Line>
      </Column>
    </EntryRow>
  );
}
