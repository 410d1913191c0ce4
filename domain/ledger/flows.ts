import { recordOf } from '../lists';
import { sumMinor } from '../money';
import {
  BALANCE_FLOWS,
  CREDIT_FLOWS,
  FLOWS,
  type FlowName,
  type Flows,
  type MonthOfDays,
} from '../records/totals';
import type { Day } from '../time';

/** Each day's figures are safe integers, but their sum need not be. */
export type FlowSums = Record<FlowName, bigint>;

type Months = readonly Pick<MonthOfDays, 'days'>[];

/** With no `to`, every day from `from` on. A day is listed once for each month that has it. */
export const daysWithin = (months: Months, { from, to }: { from: Day; to?: Day }) =>
  months
    .flatMap(({ days = {} }) => Object.entries(days))
    .filter(([day]) => day >= from && day <= (to ?? day))
    .map(([day, flows]) => ({ day, flows }));

export const sumOfFlow = (days: readonly { flows: Flows }[], name: FlowName): bigint =>
  sumMinor(days.map(({ flows }) => flows[name]));

export const netDepositsOf = (days: readonly { flows: Flows }[]): bigint =>
  sumOfFlow(days, 'deposit') + sumOfFlow(days, 'withdrawal');

export function sumFlows(months: Months, range: { from: Day; to?: Day }): FlowSums {
  const days = daysWithin(months, range);
  return recordOf(FLOWS, (name) => sumOfFlow(days, name));
}

export const changeOfFlows = (flows: Flows | FlowSums) => ({
  balanceMinor: sumMinor(BALANCE_FLOWS.map((name) => flows[name])),
  creditMinor: sumMinor(CREDIT_FLOWS.map((name) => flows[name])),
});
