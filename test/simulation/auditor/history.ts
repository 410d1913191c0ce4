import { effectOf, opposite, scaled } from '../fixedPoint';
import { fundsOf } from './Comparison';

export const rowsOf = (stored, collection) => Object.values(stored[collection] ?? {});

export const openPositionsOf = (stored) =>
  rowsOf(stored, 'positions').filter(({ status }) => status === 'open');

export const subledgerOf = ({ groupId, accountType, type }) => `${groupId}_${accountType ?? type}`;

/** Packed legs as named whole numbers. */
export function legSumsOf(packed = '') {
  const sums = packed
    .split('\n')
    .slice(1)
    .flatMap((line) => {
      const [source, symbol, side, ...figures] = line.split('\t');
      return ['positions', 'lots', 'units', 'cost', 'accrued'].map((name, at) => [
        `${source} ${symbol} ${side} ${name}`,
        scaled(figures[at], [0, 2, 2, 7, 0][at]),
      ]);
    });
  return Object.fromEntries(sums);
}

const times = (sums, sign) =>
  Object.fromEntries(Object.entries(sums).map(([name, sum]) => [name, sum * sign]));

function addTo(sums, more) {
  for (const [name, sum] of Object.entries(more)) sums[name] = (sums[name] ?? 0n) + sum;
}

/** A transaction's effect comes from its type and amount, and not from what is stored beside them. */
export function moneyOf({ moneyTransactions }, row) {
  const isCorrection = row.type === 'correction';
  const original = isCorrection
    ? Object.values(moneyTransactions).find(
        (one) => one.eventId === row.eventId && one.type !== row.type,
      )
    : (moneyTransactions[row.reversesId] ?? row);
  const effect = effectOf(original.type, original.amountMinor);
  const difference = effectOf(effect.credit ? 'credit_in' : 'adjustment', row.amountMinor);
  const change = row.reversesId ? opposite(effect) : isCorrection ? difference : effect;
  const flow = original.type === 'transfer' ? 'transfers' : original.type;
  return { change, flows: { [flow]: change.balance + change.credit, moneyCount: 1n } };
}

function bookedBy(stored, entry) {
  const row = entry.kind === 'money' && stored.moneyTransactions[entry.refId];
  if (row) return moneyOf(stored, row);
  const change = fundsOf(entry.change);
  const flows = {
    position_close: { settledPl: change.balance, tradeCount: 1n },
    charge: { charges: change.balance, otherCount: 1n },
  };
  return { change, flows: flows[entry.kind] ?? {} };
}

/**
 * What each entry did, and to which subledger. An account's entries are taken in the order that
 * they happened, not that they arrived, and their stored groups and days are not trusted.
 */
export function movementsOf(stored, timeZone) {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  const journal = rowsOf(stored, 'logEvents').sort(
    (a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt) || a.accountSeq - b.accountSeq,
  );
  const accounts = new Map();
  for (const entry of journal.filter(({ accountSeq }) => accountSeq === 1)) {
    const funds = { balance: 0n, credit: 0n };
    accounts.set(entry.accountId, { subledger: subledgerOf(entry), funds, legs: {}, isNew: true });
  }

  return journal.map((entry) => {
    const account = accounts.get(entry.accountId);
    const day = calendar.format(new Date(entry.occurredAt));
    if (entry.kind === 'move' && entry.accountSeq > 1) {
      const sign = entry.type === 'joined' ? 1n : -1n;
      if (sign > 0) account.subledger = subledgerOf(entry);
      const change = times(account.funds, sign);
      const flows = { movedBalance: change.balance, movedCredit: change.credit, accounts: sign };
      return {
        entry,
        subledger: account.subledger,
        day,
        change,
        flows,
        legs: times(account.legs, sign),
      };
    }
    const { change, flows } = bookedBy(stored, entry);
    const legs = legSumsOf(entry.legs);
    addTo(account.funds, change);
    addTo(account.legs, legs);
    if (account.isNew) flows.accounts = 1n;
    account.isNew = false;
    return { entry, subledger: account.subledger, day, change, flows, legs };
  });
}
