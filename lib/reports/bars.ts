import { millisecondsInDay } from 'date-fns/constants';
import type { Day, DayRange } from '@/domain/time';

const BAR = { share: 0.7, widest: 28, thinnest: 1 };

interface Point {
  day: Day;
  value: string | null;
}

/** A bar for each day, as SVG paths. Floats only place the bars: no figure is printed from them. */
export function barsOf(points: readonly Point[], range: DayRange, width: number, height: number) {
  const indexOf = (day: Day) => (Date.parse(day) - Date.parse(range.from)) / millisecondsInDay;
  const slot = width / (indexOf(range.to) + 1);
  const centreOf = (day: Day) => (indexOf(day) + 0.5) * slot;
  const barWidth = Math.max(BAR.thinnest, Math.min(BAR.widest, slot * BAR.share));

  const sizeOf = (point: Point | undefined) => Number(point?.value ?? 0);
  const largestFirst = [...points].sort((a, b) => Math.abs(sizeOf(b)) - Math.abs(sizeOf(a)));
  const gains = largestFirst.filter((point) => sizeOf(point) > 0);
  const losses = largestFirst.filter((point) => sizeOf(point) < 0);
  const span = sizeOf(gains[0]) - sizeOf(losses[0]);
  // The smallest bar, and the zero line, stay inside the picture.
  const scale = span && (height - 2 * BAR.thinnest) / span;
  const zeroY = span ? BAR.thinnest + sizeOf(gains[0]) * scale : height / 2;

  function pathOf(point: Point): string {
    const size = sizeOf(point);
    const rise = Math.sign(size) * Math.max(BAR.thinnest, Math.abs(size) * scale);
    return `M${centreOf(point.day) - barWidth / 2} ${zeroY}v${-rise}h${barWidth}v${rise}z`;
  }

  return {
    zeroY,
    gains: gains.map(pathOf).join(''),
    losses: losses.map(pathOf).join(''),
    highest: gains[0]?.value ?? null,
    lowest: losses[0]?.value ?? null,
    slotOf: (day: Day) => ({ x: centreOf(day) - barWidth / 2 - 2, width: barWidth + 4 }),
    dayNear(x: number): Day | undefined {
      const distance = ({ day }: Point) => Math.abs(centreOf(day) - x);
      return [...points].sort((a, b) => distance(a) - distance(b))[0]?.day;
    },
  };
}
