import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path, Rect } from 'react-native-svg';
import { DAY_FIGURES, type DayFigures } from '@/domain/reports/days';
import type { Day, DayRange } from '@/domain/time';
import { usePalette } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { dayLabel, numberLabel } from '@/lib/labels/format';
import { barsOf } from '@/lib/reports/bars';
import { columnLabel } from '@/lib/reports/columns';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEIGHT = 84;

interface Props {
  days: DayFigures[];
  range: DayRange;
  currency: string;
}

interface PanelProps extends Props {
  figure: (typeof DAY_FIGURES)[number];
  chosen: DayFigures;
  onChoose: (day: Day | undefined) => void;
}

/** Each figure has its own scale, since deposits often dwarf P/L. */
function Panel({ days, range, currency, figure, chosen, onChoose }: PanelProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const points = days.map((each) => ({ day: each.day, value: each[figure] }));
  const bars = barsOf(points, range, width, HEIGHT);
  const touch = ({ nativeEvent }: GestureResponderEvent) =>
    onChoose(bars.dayNear(nativeEvent.locationX));
  const bound = (value: string | null) =>
    value !== null && (
      <Text variant="tab" tone="muted">
        {numberLabel(value, { signed: true })}
      </Text>
    );

  return (
    <Column gap="xs">
      <Row justify="space-between" wrap accessible testID={`chart:${figure}`}>
        <Text variant="capitals" tone="accent">
          {columnLabel(figure)}
        </Text>
        <Figure variant="row" value={chosen[figure]} unit={currency} signed />
      </Row>
      <Column gap="none" aria-hidden>
        {bound(bars.highest)}
        <View
          style={{ height: HEIGHT, pointerEvents: 'box-only' }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
        >
          <Svg width={width} height={HEIGHT}>
            <Rect {...bars.slotOf(chosen.day)} y={0} height={HEIGHT} fill={palette.border.faint} />
            <Line x2={width} y1={bars.zeroY} y2={bars.zeroY} stroke={palette.border.strong} />
            <Path d={bars.gains} fill={palette.tone.up} />
            <Path d={bars.losses} fill={palette.tone.down} />
          </Svg>
        </View>
        {bound(bars.lowest)}
      </Column>
    </Column>
  );
}

/** Net deposits and settled P/L by day. A touch, or the arrows, choose the day that is read out. */
export function DayChart(props: Props) {
  const { days, range } = props;
  const [day, setDay] = useState<Day>();
  const chosen = days.find((each) => each.day === day) ?? days.at(-1);
  if (!chosen) return <EmptyState icon="bar-chart-2" title={t('reports.chart.empty')} />;

  const arrow = (step: -1 | 1) => {
    const neighbour = days[days.indexOf(chosen) + step];
    return (
      <IconButton
        look="bare"
        icon={step < 0 ? 'chevron-left' : 'chevron-right'}
        label={t(step < 0 ? 'reports.chart.previousDay' : 'reports.chart.nextDay')}
        disabled={!neighbour}
        onPress={() => setDay(neighbour?.day)}
      />
    );
  };
  return (
    <Card shape="row">
      <Row justify="space-between">
        {arrow(-1)}
        <Text variant="value" aria-live="polite">
          {dayLabel(chosen.day)}
        </Text>
        {arrow(1)}
      </Row>
      <Column gap="md">
        {DAY_FIGURES.map((figure) => (
          <Panel key={figure} {...props} figure={figure} chosen={chosen} onChoose={setDay} />
        ))}
      </Column>
      <Row justify="space-between" aria-hidden>
        {[range.from, range.to].map((end, index) => (
          <Text key={index} variant="small" tone="muted">
            {dayLabel(end)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}
