import { netMinor } from '../ledger/funds';
import { minorText } from '../money';
import { fullName, type Account, type Client } from '../records/directory';
import type { AccountStamp, Position } from '../records/history';
import type { Entry } from '../records/journal';

type Owner = Pick<AccountStamp, 'accountId' | 'accountNumber' | 'accountType' | 'currency'> &
  Pick<Account, 'clientName'>;

function ownerOf({ accountId, accountNumber, accountType, currency, clientName }: Owner): Owner {
  return { accountId, accountNumber, accountType, currency, clientName };
}

export function foundClient(client: Client) {
  const { id, email, phone } = client;
  return { kind: 'client' as const, id, clientName: fullName(client), email, phone };
}

export function foundAccount(account: Account, isDeleted = false) {
  const { id, number: accountNumber, type: accountType, login } = account;
  const owner = ownerOf({ ...account, accountId: id, accountNumber, accountType });
  return { kind: 'account' as const, id, ...owner, login, isDeleted };
}

export function foundTrade(
  trade: Owner & Pick<Position, 'id' | 'ticket' | 'side' | 'symbol' | 'openedAt'>,
) {
  const { id, ticket, side, symbol, openedAt } = trade;
  return { kind: 'trade' as const, id, ...ownerOf(trade), ticket, side, symbol, openedAt };
}

export function foundTransaction(
  money: Owner & Pick<Entry, 'id' | 'type' | 'change' | 'receipt' | 'reference' | 'occurredAt'>,
) {
  const { id, type, receipt = '', reference = null, occurredAt } = money;
  const amount = minorText(netMinor(money.change), money.currency);
  const facts = { type, amount, receipt, reference, occurredAt };
  return { kind: 'transaction' as const, id, ...ownerOf(money), ...facts };
}

/** A record as a search lists it: enough to tell it from others, and no figure that can change. */
export type Found = ReturnType<
  typeof foundClient | typeof foundAccount | typeof foundTrade | typeof foundTransaction
>;
