import { decimal, ONE, type Decimal } from '../decimal';
import { ascending } from '../lists';
import type { Price } from '../records/prices';
import type { SymbolSpec } from '../schemas/symbols';
import { isStale } from '../time';
import { quotient } from './quotient';
import { exactly, mergeAges, mergeNames, unknown, type QuoteAge, type Valued } from './valued';

export const PIVOT_CURRENCY = 'USD';

export type LatestTick = Pick<Price, 'symbol' | 'bid' | 'ask' | 'updatedAt'>;

export interface BidAsk {
  bid: Decimal;
  ask: Decimal;
  age: QuoteAge;
}

/** A fraction, because the rounded reciprocal of an inverse quote is not exact. */
export interface Rate {
  times: Decimal;
  per: Decimal;
  age: QuoteAge;
}

/** The symbol table and the latest prices at one instant, and the conversions that they allow. */
export class Market {
  private readonly specs: Map<string, SymbolSpec>;
  private readonly prices = new Map<string, BidAsk>();
  /** The quote of each pair, by base and then quote currency. */
  private readonly pairs = new Map<string, BidAsk>();
  private readonly currencies = new Set<string>();
  private readonly rates = new Map<string, Rate | null>();

  constructor(specs: readonly SymbolSpec[], ticks: readonly LatestTick[], nowMs: number) {
    this.specs = new Map(specs.map((spec) => [spec.symbol, spec]));
    // Oldest first, so that the newest quote of a pair is the one that stays.
    const oldestFirst = [...ticks].sort(
      (a, b) => ascending(a.updatedAt, b.updatedAt) || ascending(b.symbol, a.symbol),
    );
    for (const { symbol, bid, ask, updatedAt } of oldestFirst) {
      const price = {
        bid: decimal(bid),
        ask: decimal(ask),
        age: { stale: isStale(updatedAt, nowMs) ? [symbol] : [], oldestPriceAt: updatedAt },
      };
      if (price.bid.lte(0)) continue;
      this.prices.set(symbol, price);

      const spec = this.specs.get(symbol);
      if (!spec?.baseCurrency) continue;
      this.pairs.set(`${spec.baseCurrency}/${spec.quoteCurrency}`, price);
      this.currencies.add(spec.baseCurrency).add(spec.quoteCurrency);
    }
  }

  spec(symbol: string): SymbolSpec | undefined {
    return this.specs.get(symbol);
  }

  bidAsk(symbol: string): BidAsk | undefined {
    return this.prices.get(symbol);
  }

  /** The direct pair, else the inverse, else through USD, else through one other currency. */
  rate(from: string, to: string): Rate | null {
    const key = `${from}/${to}`;
    let rate = this.rates.get(key);
    if (rate === undefined) {
      rate = this.quotedRate(from, to) ?? this.crossRate(from, to);
      this.rates.set(key, rate);
    }
    return rate;
  }

  convert(amount: Decimal | Valued, from: string, to: string): Valued {
    const figure = 'known' in amount ? amount : exactly(amount);
    if (from === to) return figure;
    const rate = this.rate(from, to);
    if (!rate) return unknown(...mergeNames(figure.missing, [from, to]));
    const product = figure.known.times(rate.times);
    return {
      known: rate.per.eq(ONE) ? product : quotient(product, rate.per),
      missing: figure.missing,
      ...mergeAges(figure, rate.age),
    };
  }

  private quotedRate(from: string, to: string): Rate | null {
    if (from === to) return { times: ONE, per: ONE, age: { stale: [] } };
    const direct = this.pairs.get(`${from}/${to}`);
    const price = direct ?? this.pairs.get(`${to}/${from}`);
    if (!price) return null;
    const mid = price.bid.plus(price.ask).times('0.5');
    return { times: direct ? mid : ONE, per: direct ? ONE : mid, age: price.age };
  }

  private crossRate(from: string, to: string): Rate | null {
    for (const via of [PIVOT_CURRENCY, ...[...this.currencies].sort()]) {
      const first = this.quotedRate(from, via);
      const second = first && this.quotedRate(via, to);
      if (first && second) {
        return {
          times: first.times.times(second.times),
          per: first.per.times(second.per),
          age: mergeAges(first.age, second.age),
        };
      }
    }
    return null;
  }
}
