import { groupBy } from '../lists';
import { minorText, sumMinor } from '../money';
import type { Job, JobTotal } from '../records/jobs';

export type JobAmount = Pick<JobTotal, 'figure' | 'accountType' | 'currency'> & { minor: number };

/** Currencies are never added together, and neither are live and demo money. */
export function jobTotalsOf(amounts: JobAmount[]): JobTotal[] {
  const alike = groupBy(amounts, (one) => `${one.figure} ${one.accountType} ${one.currency}`);
  return [...alike.values()].map((some) => {
    const [{ figure, accountType, currency }] = some;
    const amount = minorText(sumMinor(some.map(({ minor }) => minor)), currency);
    return { figure, accountType, currency, amount, rows: some.length };
  });
}

export const auditedJob = ({
  source,
  total,
  totals,
}: Pick<Job, 'source' | 'total' | 'totals'>) => ({
  source,
  rows: total,
  totals: totals.map((one) => `${one.accountType} ${one.figure} ${one.amount} ${one.currency}`),
});
