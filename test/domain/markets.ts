import { legOf } from '@/domain/valuation/legs';
import { Market } from '@/domain/valuation/Market';
import { forex, sentBy } from '../support/symbols';

const NOW_MS = Date.parse('2024-03-04T10:00:00Z');

/** Takes `{ EURUSD: '1.1' }` or `{ EURUSD: [bid, ask, ageMs] }`. A symbol is forex unless specified. */
export function marketOf(prices = {}, ...specs) {
  const ticks = Object.entries(prices).map(([symbol, price]) => {
    const [bid, ask = bid, ageMs = 0] = [price].flat();
    return { symbol, bid, ask, updatedAt: new Date(NOW_MS - ageMs).toISOString() };
  });
  const all = [...ticks.map(({ symbol }) => forex(symbol)), ...specs];
  return new Market([sentBy('live-1', all, ticks)], { nowMs: NOW_MS });
}

export const leg = ({ symbol, contractSize }, side, volume, openPrice) =>
  legOf({ source: 'live-1', symbol, contractSize, side, volume, openPrice });

export const accountState = (fields = {}) => ({
  currency: 'USD',
  balanceMinor: 0,
  creditMinor: 0,
  floatingPl: '0',
  usedMargin: '0',
  marginCallPct: '100',
  missing: [],
  stale: [],
  status: 'active',
  heldEvents: 0,
  sourceSilent: false,
  ...fields,
});
