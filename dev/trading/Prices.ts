import { UNSOURCED } from '@/domain/records/prices';
import type { Tick } from '@/domain/schemas/symbols';
import { instantOf } from '@/domain/time';
import { Market } from '@/domain/valuation/Market';
import { scramble } from './Dice';
import { INSTRUMENTS, SYMBOLS } from './instruments';

const DAY_SEC = 86_400;
const WAVELENGTHS_SEC = [2, 20, 240, 1500, 9000, DAY_SEC / 2, DAY_SEC * 5];

/** Looks like a random walk with a daily move of about 1, but never strays far. */
function wander(name: string, elapsedSec: number): number {
  const seed = parseInt(name, 36);
  return WAVELENGTHS_SEC.reduce((sum, wavelength) => {
    const step = Math.floor(elapsedSec / wavelength);
    const progress = elapsedSec / wavelength - step;
    const height =
      scramble(seed, wavelength, step) * (1 - progress) +
      scramble(seed, wavelength, step + 1) * progress;
    return sum + (2 * height - 1) * Math.sqrt(wavelength / DAY_SEC);
  }, 0);
}

/** Invented prices, as a function of the time since `originMs`, so that history meets the present. */
export class Prices {
  constructor(private readonly originMs: number) {}

  ticksAt(atMs: number): Tick[] {
    const elapsedSec = (atMs - this.originMs) / 1000;
    const time = instantOf(atMs);
    return INSTRUMENTS.map(({ spec, level, spreadPoints, volatility }) => {
      const { symbol, baseCurrency, quoteCurrency, digits } = spec;
      // Currencies move, and pairs follow, so that crosses agree with the majors.
      const move =
        wander(baseCurrency ?? symbol, elapsedSec) -
        (spec.margin === 'forex' ? wander(quoteCurrency, elapsedSec) : 0);
      const bid = (level * Math.exp(volatility * move)).toFixed(digits);
      const ask = (Number(bid) + spreadPoints / 10 ** digits).toFixed(digits);
      return { symbol, bid, ask, time };
    });
  }

  marketAt(atMs: number): Market {
    const symbols = new Map(SYMBOLS.map((spec) => [spec.symbol, spec]));
    const prices = new Map(
      this.ticksAt(atMs).map(({ time, ...tick }) => [
        tick.symbol,
        { ...tick, day: time.slice(0, 10), updatedAt: time },
      ]),
    );
    return new Market([{ ...UNSOURCED, symbols, prices }], { nowMs: atMs });
  }
}
