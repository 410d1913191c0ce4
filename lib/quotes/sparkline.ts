import { decimal, roundTo } from '@/domain/decimal';
import { CLOSE_INTERVAL_MS } from '@/domain/feed/ticks';
import type { Quote, QuoteCloses } from '@/domain/records/prices';

export interface Close {
  /** When its interval ended. For the running one, the latest tick. */
  atMs: number;
  bid: string;
}

/** The finished closes of the quote's day, oldest first, and then its latest bid. */
export function closesOf(quote: Quote, stored: QuoteCloses | null): Close[] {
  const latest = { atMs: Date.parse(quote.updatedAt), bid: quote.bid };
  // The two documents arrive apart, so either can be ahead of the other.
  const finished = Object.entries(stored?.day === quote.day ? stored.closes : {})
    .map(([startMs, bid]) => ({ atMs: Number(startMs) + CLOSE_INTERVAL_MS, bid }))
    .filter(({ atMs }) => atMs <= latest.atMs)
    .sort((a, b) => a.atMs - b.atMs);
  return [...finished, latest].map(({ atMs, bid }) => ({
    atMs,
    bid: roundTo(decimal(bid), quote.digits),
  }));
}

function scaleOf(values: number[]) {
  const least = Math.min(...values);
  const span = Math.max(...values) - least;
  return (value: number) => (span > 0 ? (value - least) / span : 0.5);
}

interface Frame {
  width: number;
  height: number;
  margin: number;
}

/** Places closes by their time, so that a silence shows as one. Floats serve only the drawing. */
export function plot(closes: Close[], { width, height, margin }: Frame) {
  const across = scaleOf(closes.map(({ atMs }) => atMs));
  const up = scaleOf(closes.map(({ bid }) => Number(bid)));
  return closes.map((close) => ({
    ...close,
    x: margin + across(close.atMs) * (width - 2 * margin),
    y: height - margin - up(Number(close.bid)) * (height - 2 * margin),
  }));
}

export function nearestTo(x: number, points: { x: number }[]): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
