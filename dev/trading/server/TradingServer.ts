import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { decimal, sumDecimals } from '@/domain/decimal';
import { amountText } from '@/domain/money';
import type { AccountType } from '@/domain/records/directory';
import { mustExist } from '@/domain/refusal';
import type { MarginTerms } from '@/domain/valuation/margin';
import type { Prices } from '../Prices';
import { enter, type Book, type TradingAccount } from './books';
import { COMMENT_LENGTH, type Content, type MoneyDeal, type Profile, type Row } from './history';
import { valuesFor } from './values';

export interface ServerSettings {
  name: string;
  type: AccountType;
  /** A netting account has one position a symbol. A hedging one has one an order. */
  mode: 'hedging' | 'netting';
  timeZone: string;
  firstLogin: number;
  firstTicket: number;
  groups: (MarginTerms & { name: string; commissionPerLot: string })[];
}

/** Stands in for one trading server. It knows nothing of Offdesk, and has no idempotency key. */
export class TradingServer {
  readonly history: Row[] = [];
  readonly accounts: Book = new Map();

  constructor(
    readonly settings: ServerSettings,
    readonly prices: Prices,
  ) {}

  get nextTicket(): number {
    return this.settings.firstTicket + this.history.length;
  }

  /** From one ticket up to, but without, another. */
  rows(from: number, until = this.nextTicket): Row[] {
    const { firstTicket } = this.settings;
    return this.history.slice(Math.max(from - firstTicket, 0), until - firstTicket);
  }

  bookAfter(ticket: number): Book {
    return this.rows(0, ticket + 1).reduce(enter, new Map());
  }

  wallTime(atMs: number): string {
    return format(atMs, 'yyyy-MM-dd HH:mm:ss.SSS', { in: tz(this.settings.timeZone) });
  }

  record<Some extends Content>(login: string, content: Some, atMs: number) {
    const row = { ...content, ticket: this.nextTicket, time: this.wallTime(atMs), login };
    if ('comment' in row) row.comment = row.comment.slice(0, COMMENT_LENGTH);
    this.history.push(row);
    enter(this.accounts, row);
    return row;
  }

  /** With no login, it opens an account. */
  saveAccount(login: string | null, changes: Partial<Profile>, comment: string, atMs: number): Row {
    const before = this.accounts.get(login ?? '')?.profile;
    const wanted = { name: '', tradingBlocked: false, ...before, ...changes };
    const group = this.findGroup(wanted.group);
    const refuse = (reason: string) =>
      this.record(login ?? '', { kind: 'refusal', request: 'account', reason, comment }, atMs);
    if (login !== null && !before) return refuse('No such login');
    if (!group) return refuse('No such group');

    const profile = { leverage: group.leverage, ...wanted, group: group.name };
    const newLogin = String(this.settings.firstLogin + this.accounts.size);
    return this.record(login ?? newLogin, { kind: 'account', profile, comment }, atMs);
  }

  moveMoney(login: string, deal: Omit<MoneyDeal, 'kind'>, atMs: number): Row {
    const account = this.accounts.get(login);
    const reason = account ? this.objectionTo(deal, account, atMs) : 'No such login';
    const { comment } = deal;
    return reason
      ? this.record(login, { kind: 'refusal', request: 'money', reason, comment }, atMs)
      : this.record(login, { kind: 'money', ...deal }, atMs);
  }

  termsOf({ profile }: TradingAccount) {
    return { ...mustExist(this.findGroup(profile.group)), leverage: profile.leverage };
  }

  valuesOf(account: TradingAccount, atMs: number) {
    return valuesFor(this.termsOf(account), this.prices.marketAt(atMs));
  }

  /** As the client's terminal shows them. */
  figuresOf(account: TradingAccount, atMs: number) {
    const { balance, credit } = account;
    const { currency } = this.termsOf(account);
    const { profitOf, marginOf } = this.valuesOf(account, atMs);
    const positions = [...account.positions.values()];
    const floating = positions.map((position) => profitOf(position).plus(position.swap));
    return {
      balance: amountText(balance, currency),
      credit: amountText(credit, currency),
      equity: amountText(sumDecimals([balance, credit, ...floating]), currency),
      margin: amountText(marginOf(positions), currency),
    };
  }

  issueStatement(account: TradingAccount, atMs: number): void {
    const { equity: _equity, ...figures } = this.figuresOf(account, atMs);
    const positions = [...account.positions.values()].map(({ id, volume }) => ({ id, volume }));
    this.record(account.login, { kind: 'statement', figures, positions }, atMs);
  }

  private findGroup(name: string | undefined) {
    return this.settings.groups.find((group) => group.name === name);
  }

  private objectionTo(
    { type, amount }: Omit<MoneyDeal, 'kind'>,
    account: TradingAccount,
    atMs: number,
  ): string | null {
    if ((type !== 'balance' && type !== 'credit') || decimal(amount).gte(0)) return null;
    if (account[type].plus(amount).lt(0)) return `Not enough ${type}`;
    const { equity, margin } = this.figuresOf(account, atMs);
    return decimal(equity).plus(amount).lt(margin) ? 'Not enough free margin' : null;
  }
}
