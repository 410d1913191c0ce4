import { addToClosedSums, unpackClosedSums, type ClosedSum } from '@/domain/ledger/closedSums';
import { daysWithin } from '@/domain/ledger/flows';
import { shareIdOf, type MonthOfDays, type Share } from '@/domain/records/totals';
import { monthOf, type DayRange } from '@/domain/time';
import type { Reader } from '../database/Reader';
import { fitting, readLegTotals, textBeside, type TotalsReader, type TradeKey } from './legs';

/** What a close reads of the totals. */
export const readCloseTotals = (totals: TotalsReader, key: TradeKey) =>
  Promise.all([
    readLegTotals(totals, key),
    totals.get('closedMonths', shareIdOf(key, monthOf(key.day))),
  ]);

/** The sums of closed trades that a close alters, as they then stand. */
export async function closedSumsAfter(totals: TotalsReader, key: TradeKey, change: ClosedSum) {
  const [[, ofDay, accountMonth], ofMonth] = await readCloseTotals(totals, key);
  return {
    ofDay: fitting(addToClosedSums(ofDay?.closed, change), ofDay?.legs),
    ofMonth: fitting(addToClosedSums(ofMonth?.closed, change)),
    ofAccount: fitting(
      addToClosedSums(accountMonth?.closed?.[key.day], change),
      textBeside(accountMonth, key.day),
    ),
  };
}

/** A share's closed trades of one month, within a range. It reads days only where some lie outside. */
export async function readClosedSums(reader: Reader, month: MonthOfDays & Share, range: DayRange) {
  const tradingDays = (within: { from: string; to?: string }) =>
    daysWithin([month], within).flatMap(({ day, flows }) => (flows.tradeCount ? day : []));
  const ids = tradingDays(range).map((day) => shareIdOf(month, day));
  const isWhole = ids.length > 0 && ids.length === tradingDays({ from: month.month }).length;
  const totals = await (isWhole
    ? reader.getAll('closedMonths', [shareIdOf(month, month.month)])
    : reader.getAll('dayLegs', ids));
  return totals.flatMap(({ closed }) => unpackClosedSums(closed));
}
