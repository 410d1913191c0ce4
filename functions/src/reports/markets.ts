import type { RangeMarkets } from '@/domain/reports/rates';
import type { Day } from '@/domain/time';
import type { Reader } from '../database/Reader';
import { readMarketOn } from '../market/marketOn';
import type { Subject } from './subject';

/** What a report converts at, for figures that stood at the end of a day. */
export const readRates = (reader: Reader, subject: Subject, day: Day = subject.scope.range.to) =>
  readMarketOn(reader, subject.scope, subject.rates === 'latest' ? reader.today : day);

export async function readRangeMarkets(reader: Reader, subject: Subject): Promise<RangeMarkets> {
  const { scope } = subject;
  const [prices, rates] = await Promise.all([
    readMarketOn(reader, scope, scope.range.to),
    readRates(reader, subject),
  ]);
  return { prices, rates };
}
