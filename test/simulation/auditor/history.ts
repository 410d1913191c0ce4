import { effectOf, opposite, scaled } from '../fixedPoint';

export const rowsOf = (stored, collection) => Object.values(stored[collection] ?? {});

export const openPositionsOf = (stored) =>
  rowsOf(stored, 'positions').filter(({ status }) => status === 'open');

export const bookOf = ({ groupId, accountType, type }) => `${groupId}_${accountType ?? type}`;

/**
 * Everything that moved money. Its effect comes from its type and amount, and its day from its
 * time: the effects and days that the ledger stored beside them are not trusted.
 */
export function movementsOf(stored, timeZone) {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  const at = (time) => ({ time, day: calendar.format(new Date(time)) });

  const money = rowsOf(stored, 'moneyTransactions').map((row) => {
    const original = stored.moneyTransactions[row.reversesId] ?? row;
    const effect = effectOf(original.type, original.amountMinor);
    const change = row === original ? effect : opposite(effect);
    const flows = { [original.type]: change.balance + change.credit, moneyCount: 1n };
    const writer = row.dealerId ? 'desk' : 'feed';
    const told = { what: row.type, amount: BigInt(row.amountMinor) };
    return { row, book: bookOf(row), writer, change, flows, ...told, ...at(row.createdAt) };
  });
  const trades = rowsOf(stored, 'positions')
    .filter(({ status }) => status === 'closed')
    .map((row) => {
      const amount = BigInt(row.settledPlMinor);
      const change = { balance: amount, credit: 0n };
      const flows = { settledPl: amount, tradeCount: 1n };
      const what = `${scaled(row.volume, 2)} of ${row.ticket}`;
      return {
        row,
        book: bookOf(row),
        writer: 'feed',
        change,
        flows,
        what,
        amount,
        ...at(row.closedAt),
      };
    });
  const moves = rowsOf(stored, 'accountMoves').map((row) => {
    const change = {
      balance: BigInt(row.change.balanceMinor),
      credit: BigInt(row.change.creditMinor),
    };
    const flows = { movedBalance: change.balance, movedCredit: change.credit };
    return { row, book: row.bookId, writer: 'desk', change, flows, ...at(row.createdAt) };
  });
  return { entries: [...money, ...trades], moves };
}
