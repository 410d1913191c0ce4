import { decimal } from '@/domain/decimal';
import { addFunds, changeOf, fundsText, isEmpty, NO_FUNDS } from '@/domain/ledger/funds';
import { amountText, toMinor } from '@/domain/money';
import type { AccountType } from '@/domain/records/directory';
import type { BatchInput, OfferedPosting } from '@/domain/schemas/feed';
import { instantOf } from '@/domain/time';
import type { MarginTerms } from '@/domain/valuation/margin';
import {
  fillOf,
  objectionTo,
  priceOf,
  valueFills,
  type Order,
  type Trade,
  type TradingAccount,
} from './books';
import type { Prices } from './Prices';

const DEFAULT_TERMS = { leverage: 100, hedging: 'both', marginCallPct: '100' } as const;

const addressOf = ({ number, login }: TradingAccount) => (login ? { login } : { account: number });

/** Stands in for one trading server: books of its own, and a numbered journal of what it did. */
export class TradingServer {
  readonly accounts = new Map<number, TradingAccount>();
  readonly journal: NonNullable<BatchInput['events']> = [];
  private readonly appliedPostings = new Set<string>();
  private lastTicket = 48_210_000;

  constructor(
    readonly name: string,
    readonly type: AccountType,
    readonly prices: Prices,
  ) {}

  register(number: number, login: string | null, terms: MarginTerms): TradingAccount {
    const account = { number, login, terms, funds: NO_FUNDS, trades: [] };
    this.accounts.set(number, account);
    return account;
  }

  /** Money that reaches the trading server without a dealer, as a card payment does. */
  deposit(account: TradingAccount, amount: string, comment: string, atMs: number): void {
    const type = 'deposit';
    account.funds = addFunds(
      account.funds,
      changeOf(type, toMinor(amount, account.terms.currency)),
    );
    this.journal.push({
      ...this.stamp(atMs),
      kind: 'money',
      ...addressOf(account),
      type,
      amount,
      comment,
    });
  }

  open(account: TradingAccount, order: Order, atMs: number): void {
    const trade = {
      ...fillOf(order, this.prices.marketAt(atMs)),
      ticket: String(++this.lastTicket),
    };
    account.trades.push(trade);
    this.journal.push({
      ...this.stamp(atMs),
      kind: 'open',
      ...addressOf(account),
      ...order,
      position: trade.ticket,
      price: trade.openPrice,
    });
  }

  close(account: TradingAccount, trade: Trade, volume: string, atMs: number): void {
    const market = this.prices.marketAt(atMs);
    const { currency } = account.terms;
    const { profit } = valueFills([{ ...trade, volume }], account.terms, market);
    const settledPl = amountText(profit, currency);
    account.funds = addFunds(account.funds, {
      ...NO_FUNDS,
      balanceMinor: toMinor(settledPl, currency),
    });
    trade.volume = decimal(trade.volume).minus(volume).toFixed(2);
    account.trades = account.trades.filter((other) => decimal(other.volume).gt(0));
    this.journal.push({
      ...this.stamp(atMs),
      kind: 'close',
      position: trade.ticket,
      price: priceOf(trade.symbol, trade.side === 'buy' ? 'bid' : 'ask', market),
      settledPl,
      volume,
    });
  }

  /** A rejected posting is judged afresh if an administrator sends it again. */
  answer(posting: OfferedPosting, atMs: number): void {
    const { id, currency, login = null } = posting;
    // A real server would refuse a stranger. This one takes any account that a dealer attaches.
    const account =
      this.accounts.get(posting.account) ??
      this.register(posting.account, login, { ...DEFAULT_TERMS, currency });
    const reason = this.appliedPostings.has(id) ? null : this.apply(account, posting, atMs);
    this.journal.push({ ...this.stamp(atMs), kind: 'ack', posting: id, accepted: !reason, reason });
    this.reportBalance(account, atMs);
  }

  reportBalance(account: TradingAccount, atMs: number): void {
    // Offdesk may have deleted an empty account.
    if (isEmpty(account.funds)) return;
    const figures = fundsText(account.funds, account.terms.currency);
    this.journal.push({ ...this.stamp(atMs), kind: 'balance', ...addressOf(account), ...figures });
  }

  /** Books the posting, or says why not. */
  private apply(account: TradingAccount, posting: OfferedPosting, atMs: number): string | null {
    const change = {
      balanceMinor: toMinor(posting.balanceChange, posting.currency),
      creditMinor: toMinor(posting.creditChange, posting.currency),
    };
    const objection = objectionTo(change, account, this.prices.marketAt(atMs));
    if (objection) return objection;
    account.funds = addFunds(account.funds, change);
    this.appliedPostings.add(posting.id);
    return null;
  }

  private stamp(atMs: number) {
    return { seq: this.journal.length + 1, time: instantOf(atMs) };
  }
}
