import { ScrollView } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { rowsLabel } from '@/lib/reports/labels';
import type { Total } from '@/lib/reports/layout';
import { useTabBarLift } from '../navigation/useBottomClearance';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A plain figure up to this long leaves room for three to a line on a small phone. */
const SHORT_FIGURE = 10;

interface Props {
  totals: Total[];
  currency: string;
  rowCount: number;
}

export function TotalsBar({ totals, currency, rowCount }: Props) {
  const styles = useStyles();
  const marginBottom = useTabBarLift();
  const areShort = totals.every(({ figure }) => String(figure.value).length <= SHORT_FIGURE);
  return (
    <ScrollView
      tabIndex={0}
      style={[styles.bar, { marginBottom }]}
      contentContainerStyle={styles.content}
    >
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="capitals" tone="accent">
          {t('reports.totalsIn', { currency })}
        </Text>
        <Text variant="tab" tone="muted">
          {rowsLabel(rowCount)}
        </Text>
      </Row>
      <Row wrap align="flex-start" gap="none">
        {totals.map(({ label, figure: { value, signed } }) => (
          <Column
            key={label}
            testID={`total:${label}`}
            accessible
            gap="none"
            style={[styles.total, { minWidth: areShort ? '33%' : '50%' }]}
          >
            <Text variant="tab" tone="muted">
              {label}
            </Text>
            <Figure variant="row" align="left" value={value} signed={signed} />
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    ...tintOf(palette.tone.accent),
    flexGrow: 0,
    maxHeight: '35%',
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.row,
  },
  content: { padding: SPACE.row },
  total: { paddingTop: 6, paddingRight: SPACE.xs },
}));
