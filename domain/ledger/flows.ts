import { keysOf, recordOf } from '../lists';
import { addMinor } from '../money';
import type { Funds } from '../records/directory';
import { POSTING_TYPES } from '../records/history';
import type { MonthOfDays } from '../records/totals';
import type { Day } from '../time';

const FLOW_NAMES = [
  ...POSTING_TYPES,
  'settledPl',
  'movedBalance',
  'movedCredit',
  'moneyCount',
  'tradeCount',
] as const;

/**
 * What happened over some days. Money is in minor units and signed like its effect, so withdrawals
 * are negative. `moved…` came or left with an account, and `…Count` counts rows.
 */
export type Flows = Record<(typeof FLOW_NAMES)[number], number>;

export function accumulateFlows(sum: Partial<Flows>, flows: Partial<Flows>): void {
  for (const name of keysOf(flows)) sum[name] = addMinor(sum[name] ?? 0, flows[name] ?? 0);
}

/** With no `to`, every day from `from` on. */
export function sumFlows(
  months: readonly Pick<MonthOfDays, 'days'>[],
  range: { from: Day; to?: Day },
): Flows {
  const sum = recordOf(FLOW_NAMES, () => 0);
  for (const { days } of months) {
    for (const [day, flows] of Object.entries(days)) {
      if (day >= range.from && day <= (range.to ?? day)) accumulateFlows(sum, flows);
    }
  }
  return sum;
}

export const changeOfFlows = (flows: Flows): Funds => ({
  balanceMinor: addMinor(
    flows.deposit,
    flows.withdrawal,
    flows.adjustment,
    flows.settledPl,
    flows.movedBalance,
  ),
  creditMinor: addMinor(flows.credit_in, flows.credit_out, flows.movedCredit),
});
