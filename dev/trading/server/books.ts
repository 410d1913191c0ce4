import { decimal, sumDecimals, ZERO, type Decimal } from '@/domain/decimal';
import { mustExist } from '@/domain/refusal';
import type { Profile, Row, RowOf, TradeDeal } from './history';

const MEAN_PRICE_DECIMALS = 16;

export type Order = Pick<TradeDeal, 'symbol' | 'side' | 'volume'>;
export type Lots = Order & { openPrice: string };

export interface OpenPosition extends Lots {
  id: number;
  openedAt: string;
  /** Gathered up to `rolledAt`. It reaches the balance at the close. */
  swap: string;
  rolledAt: string;
}

export interface TradingAccount {
  login: string;
  profile: Profile;
  balance: Decimal;
  credit: Decimal;
  positions: Map<number, OpenPosition>;
}

/** A trading server's accounts, by login. */
export type Book = Map<string, TradingAccount>;

function enterTrade(account: TradingAccount, deal: RowOf<'trade'>): void {
  const { position: id, symbol, side, price, time } = deal;
  const held = account.positions.get(id);
  const kept = decimal(held?.volume ?? 0).minus(deal.closedVolume);
  const added = decimal(deal.volume).minus(deal.closedVolume);
  const volume = kept.plus(added).toFixed();
  account.balance = sumDecimals([account.balance, deal.profit, deal.swap, deal.commission]);

  if (held && kept.gt(0)) {
    const cost = kept.times(held.openPrice).plus(added.times(price));
    held.openPrice = cost.div(volume).round(MEAN_PRICE_DECIMALS).toFixed();
    held.swap = decimal(held.swap).minus(deal.swap).toFixed();
    held.volume = volume;
  } else if (added.gt(0)) {
    const lots = { symbol, side, volume, openPrice: price };
    account.positions.set(id, { id, ...lots, openedAt: time, swap: '0', rolledAt: time });
  } else account.positions.delete(id);
}

/** All that a row does to the book. */
export function enter(book: Book, row: Row): Book {
  const { login } = row;
  if (row.kind === 'refusal') return book;
  if (row.kind === 'account' && !book.has(login)) {
    const { profile } = row;
    return book.set(login, { login, profile, balance: ZERO, credit: ZERO, positions: new Map() });
  }

  const account = mustExist(book.get(login));
  switch (row.kind) {
    case 'account':
      account.profile = row.profile;
      break;
    case 'trade':
      enterTrade(account, row);
      break;
    case 'money':
      if (row.type === 'credit') account.credit = account.credit.plus(row.amount);
      else account.balance = account.balance.plus(row.amount);
      break;
    case 'edit':
    case 'cancellation':
      account.balance = account.balance.plus(row.change);
      break;
    case 'rollover':
      Object.assign(mustExist(account.positions.get(row.position)), {
        swap: row.swap,
        rolledAt: row.time,
      });
  }
  return book;
}
