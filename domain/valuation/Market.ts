import { decimal, ONE, ZERO, type Decimal } from '../decimal';
import { ascending, isPresent, unique, uniqueBy } from '../lists';
import { memoised } from '../memoised';
import type { AccountType } from '../records/directory';
import type { Leg } from '../records/legs';
import type { LastTick, MarketKey } from '../records/prices';
import type { SymbolSpec } from '../schemas/symbols';
import { isStale, type Day } from '../time';
import { quotient } from './quotient';
import { pairOf, pairQuoteOf, Rates, type Rate } from './Rates';
import { exactly, mergeAges, mergeNames, unknown, type QuoteAge, type Valued } from './valued';

/** A symbol on one trading server. */
export type Instrument = Pick<Leg, 'source' | 'symbol'>;

/** What one source has sent, by symbol. */
export interface SourceMarket<Price = LastTick> extends MarketKey {
  symbols: ReadonlyMap<string, SymbolSpec>;
  prices: ReadonlyMap<string, Price>;
}

interface BidAsk {
  bid: Decimal;
  ask: Decimal;
  age: QuoteAge;
}

/** Its prices are never stale. */
interface PastDay {
  endOf: Day;
  /** By office: the sources as they stood when it signed the day off. */
  frozen?: ReadonlyMap<string, readonly SourceMarket[]>;
}

type AsAt = { nowMs: number } | PastDay;

/** What a market and its views have been asked for. */
interface MarketUse {
  rates: { from: string; to: string; rate: Rate; day: Day | null }[];
  laterCloses: string[];
}

/** Where a source looks, in turn: in its own, in the live ones and, if it is a demo, in the rest. */
function lendersTo({ source, accountType }: MarketKey, sources: readonly SourceMarket[]) {
  const ofType = (type: AccountType) => sources.filter((one) => one.accountType === type);
  const own = ofType(accountType).filter((one) => one.source === source);
  return [own, ofType('live'), accountType === 'demo' ? ofType('demo') : []];
}

/** Finds a source's definition of a symbol: its own, else the first that it may borrow. */
export function definitionsFor(key: MarketKey, sources: readonly SourceMarket[]) {
  const tables = lendersTo(key, sources).flatMap((some) => some.map(({ symbols }) => symbols));
  return (symbol: string) => tables.find((table) => table.has(symbol))?.get(symbol);
}

/** Every source's symbols and prices at one instant, and the conversions that they allow. */
export class Market {
  private readonly views = memoised(
    (type: AccountType) => new Market(this.sources, this.asAt, type, this.supposed, this.used),
  );
  private readonly offices = memoised((officeId: string): Market => {
    const frozen = 'endOf' in this.asAt && this.asAt.frozen?.get(officeId);
    return frozen
      ? new Market(frozen, this.asAt, this.accountType, this.supposed, this.used)
      : this;
  });
  private readonly specs = memoised((source: string) =>
    definitionsFor({ source, accountType: this.accountType }, this.sources),
  );
  private readonly prices = memoised((source: string) =>
    memoised((symbol: string) => this.findPrice({ source, symbol })),
  );
  private readonly rates = memoised((from: string) =>
    memoised((to: string) => this.findRate(from, to)),
  );
  private routes?: (() => Rates)[];

  constructor(
    private readonly sources: readonly SourceMarket[],
    private readonly asAt: AsAt,
    private readonly accountType: AccountType = 'live',
    private readonly supposed: Pick<ReadonlySet<string>, 'has'> = new Set(),
    readonly used: MarketUse = { rates: [], laterCloses: [] },
  ) {}

  /** An office that has signed the day off keeps the prices of that moment. */
  ofOffice(officeId: string): Market {
    return this.offices(officeId);
  }

  /** As if these symbols had just moved so, on every source. An old price is still flagged as old. */
  supposing(moves: ReadonlyMap<string, (price: Decimal) => Decimal>): Market {
    const sources = this.sources.map((source) => {
      const prices = new Map(source.prices);
      for (const [symbol, move] of moves) {
        const tick = prices.get(symbol);
        const moved = (price: string) => move(decimal(price)).toFixed();
        if (tick) prices.set(symbol, { ...tick, bid: moved(tick.bid), ask: moved(tick.ask) });
      }
      return { ...source, prices };
    });
    return new Market(sources, this.asAt, this.accountType, moves);
  }

  quotes(symbol: string): boolean {
    return this.sources.some(({ prices }) => prices.has(symbol));
  }

  /** A market shows nothing that a demo source sent, until it is seen by demo accounts. */
  seenBy(accountType: AccountType): Market {
    return accountType === this.accountType ? this : this.views(accountType);
  }

  spec({ source, symbol }: Instrument): SymbolSpec | undefined {
    return this.specs(source)(symbol);
  }

  bidAsk({ source, symbol }: Instrument): BidAsk | undefined {
    return this.prices(source)(symbol);
  }

  rate(from: string, to: string): Rate | null {
    return this.rates(from)(to);
  }

  convert(amount: Decimal | Valued, from: string, to: string): Valued {
    const figure = 'known' in amount ? amount : exactly(amount);
    if (from === to) return figure;
    const rate = this.rate(from, to);
    if (!rate) return unknown(...mergeNames(figure.missing, [pairOf(from, to)]));
    const product = figure.known.times(rate.times);
    return {
      known: product.eq(ZERO) || rate.per.eq(ONE) ? product : quotient(product, rate.per),
      missing: figure.missing,
      ...mergeAges(figure, rate.age),
    };
  }

  /** The day of a close that stands in for an earlier day's; otherwise empty, which sorts first. */
  private laterDayOf({ day }: LastTick): Day {
    return 'endOf' in this.asAt && day > this.asAt.endOf ? day : '';
  }

  private readonly soonestFirst = (a: LastTick, b: LastTick) =>
    ascending(this.laterDayOf(a), this.laterDayOf(b));

  private readonly bestFirst = (a: LastTick, b: LastTick) =>
    this.soonestFirst(a, b) ||
    Number(this.supposed.has(b.symbol)) - Number(this.supposed.has(a.symbol)) ||
    ascending(b.updatedAt, a.updatedAt) ||
    ascending(a.symbol, b.symbol);

  private readonly ageOf = (tick: LastTick): QuoteAge => ({
    stale: 'nowMs' in this.asAt && isStale(tick.updatedAt, this.asAt.nowMs) ? [tick.symbol] : [],
    oldestPriceAt: tick.updatedAt,
    later: this.laterDayOf(tick) ? [tick.symbol] : undefined,
  });

  private specAt({ source, accountType }: MarketKey, symbol: string) {
    return this.seenBy(accountType).spec({ source, symbol });
  }

  private findPrice({ source, symbol }: Instrument): BidAsk | undefined {
    // A price in pence is of no use to a source that has the symbol in pounds.
    const currency = this.spec({ source, symbol })?.quoteCurrency;
    const ticksOf = (lenders: SourceMarket[]) =>
      lenders
        .filter((lender) => this.specAt(lender, symbol)?.quoteCurrency === currency)
        .map((lender) => lender.prices.get(symbol))
        .filter(isPresent)
        .sort(this.bestFirst);
    const [tick] = lendersTo({ source, accountType: this.accountType }, this.sources)
      .flatMap(ticksOf)
      .sort(this.soonestFirst);
    if (tick && this.laterDayOf(tick)) this.used.laterCloses.push(symbol);
    return tick && { bid: decimal(tick.bid), ask: decimal(tick.ask), age: this.ageOf(tick) };
  }

  /** The quotes of the day itself and then, for a past day, with those of each later day added. */
  private listRoutes(): (() => Rates)[] {
    const quotes = this.sources
      .filter(({ accountType }) => accountType === 'live' || this.accountType === 'demo')
      .flatMap((sender) =>
        [...sender.prices.values()].map((tick) =>
          pairQuoteOf(this.specAt(sender, tick.symbol), tick),
        ),
      )
      .filter(isPresent)
      .sort((a, b) => this.bestFirst(a.tick, b.tick));
    const best = uniqueBy(quotes, ({ base, quote }) => pairOf(base, quote));
    const ratesBy = memoised(
      (day: Day) =>
        new Rates(
          best.filter(({ tick }) => this.laterDayOf(tick) <= day),
          this.ageOf,
        ),
    );
    const days = unique(['', ...best.map(({ tick }) => this.laterDayOf(tick))]);
    return days.map((day) => () => ratesBy(day));
  }

  private findRate(from: string, to: string): Rate | null {
    for (const rates of (this.routes ??= this.listRoutes())) {
      const rate = rates().between(from, to);
      if (!rate) continue;
      this.used.rates.push({ from, to, rate, day: 'endOf' in this.asAt ? this.asAt.endOf : null });
      this.used.laterCloses.push(...(rate.age.later ?? []));
      return rate;
    }
    return null;
  }
}
