import { useId, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { nearestTo, plot, type Close } from '@/lib/quotes/sparkline';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const HEIGHT = 140;
const MARGIN = 6;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

type Point = ReturnType<typeof plot>[number];

function Drawing({ points, marked, width }: { points: Point[]; marked: Point; width: number }) {
  const palette = usePalette();
  const colour = palette.tone.accent;
  const fade = useId();
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colour} stopOpacity={0.25} />
          <Stop offset={1} stopColor={colour} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={`${MARGIN},${HEIGHT} ${line} ${width - MARGIN},${HEIGHT}`}
        fill={`url(#${fade})`}
      />
      <Polyline points={line} fill="none" stroke={colour} strokeWidth={2} strokeLinejoin="round" />
      <Line x1={marked.x} x2={marked.x} y1={0} y2={HEIGHT} stroke={palette.border.strong} />
      <Circle cx={marked.x} cy={marked.y} r={MARGIN - 1} fill={colour} />
    </Svg>
  );
}

/** The day's closes. A touch, or a screen reader's swipe, reads one; until then it reads the latest. */
export function Sparkline({ closes }: { closes: Close[] }) {
  const { minuteLabel } = useTimeLabels();
  const [width, setWidth] = useState(0);
  const [chosen, setChosen] = useState<number | null>(null);
  const points = plot(closes, { width, height: HEIGHT, margin: MARGIN });
  const last = points.length - 1;
  const place = Math.min(chosen ?? last, last);
  const [first, marked, latest] = [points[0], points[place], points[last]];
  if (!first || !marked || !latest) return null;

  const choose = (next: number) => setChosen(next < last ? Math.max(0, next) : null);
  const touch = ({ x }: { x: number }) => choose(nearestTo(x, points));
  // Sideways only, so that the page still scrolls under the finger.
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).onBegin(touch).onUpdate(touch);
  const when = t(place === last ? 'quotes.closes.latest' : 'quotes.closes.at', {
    time: minuteLabel(marked.atMs),
  });

  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        <Figure value={marked.bid} />
      </Row>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('quotes.closes.title')}
          aria-valuemin={0}
          aria-valuemax={last}
          aria-valuenow={place}
          aria-valuetext={dotted(when, numberLabel(marked.bid))}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent }) =>
            choose(place + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: HEIGHT }}
        >
          {width > 0 && <Drawing points={points} marked={marked} width={width} />}
        </View>
      </GestureDetector>
      <Row justify="space-between">
        <Text variant="small" tone="muted">
          {minuteLabel(first.atMs)}
        </Text>
        <Column grow>
          <Text variant="small" tone="muted" align="center">
            {t('quotes.closes.hint')}
          </Text>
        </Column>
        <Text variant="small" tone="muted">
          {minuteLabel(latest.atMs)}
        </Text>
      </Row>
    </Column>
  );
}
