import { AggregateField, type Query } from 'firebase-admin/firestore';
import { sumFlows } from '@/domain/ledger/flows';
import { recordOf } from '@/domain/lists';
import { guardMinor, sumMinor } from '@/domain/money';
import { MONEY_FLOWS, type MoneyTransaction } from '@/domain/records/history';
import type { MoneySums } from '@/domain/reports/transactions';
import type { Subledger } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';
import { readAccountMonths, readSubledgerMonths } from '../totals/read';
import { onDays } from './rows';
import type { Subject } from './subject';

/** The range's transactions of the type and the dealer that were asked for. */
export function transactionsOf(reader: Reader, { scope, filters }: Subject) {
  const { type, dealerId } = filters;
  const all = onDays(reader.collection('moneyTransactions'), scope.range);
  const ofType = type ? all.where('type', '==', type) : all;
  return dealerId ? ofType.where('dealerId', '==', dealerId) : ofType;
}

/** No running total is kept by type or dealer, so Firestore adds them up, at a read per thousand. */
async function addUp(reader: Reader, rows: Query<MoneyTransaction>, { filters }: Subject) {
  const only = MONEY_FLOWS.find((flow) => flow === filters.type);
  const reads = (only ? [only] : MONEY_FLOWS).map(async (flow) => {
    const { count, balance, credit } = await reader.aggregate(rows.where('countsAs', '==', flow), {
      count: AggregateField.count(),
      balance: AggregateField.sum('change.balanceMinor'),
      credit: AggregateField.sum('change.creditMinor'),
    });
    return { flow, count, minor: sumMinor([balance, credit].map(guardMinor)) };
  });
  const sums = await Promise.all(reads);
  return {
    ...recordOf(MONEY_FLOWS, (name) => sumMinor([sums.find(({ flow }) => flow === name)?.minor])),
    moneyCount: sumMinor(sums.map(({ count }) => count)),
  };
}

/** What the report's transactions in one subledger add up to. */
export async function readMoneySums(
  reader: Reader,
  subject: Subject,
  subledger: Subledger,
): Promise<MoneySums> {
  const { scope, account, filters } = subject;
  // An account only moves within its office and currency, so its earlier groups convert alike.
  const months = account
    ? await readAccountMonths(reader, account, scope.range)
    : (await readSubledgerMonths(reader, subledger, scope.range)).months;
  const flows = sumFlows(months, scope.range);
  if (!(filters.type ?? filters.dealerId) || !flows.moneyCount) return { subledger, flows };

  const all = transactionsOf(reader, subject);
  const own = account
    ? all.where('accountId', '==', account.id)
    : all
        .where('accountType', '==', subledger.accountType)
        .where('groupId', '==', subledger.group.id);
  return { subledger, flows: await addUp(reader, own, subject) };
}
