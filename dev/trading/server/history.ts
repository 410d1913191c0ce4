import type { Side } from '@/domain/records/legs';

// The trading server's table: its deals, and what else it writes down. Rows are only added.
// Amounts are signed decimals in the account's currency.

export const COMMENT_LENGTH = 31;

export interface Stamp {
  ticket: number;
  /** By the server's own wall clock, with no zone: `2027-01-07 11:29:58.120`. */
  time: string;
  login: string;
}

export interface TradeDeal {
  kind: 'trade';
  /** `inout` reverses a netted position. `out-by` closes one against its opposite. */
  entry: 'in' | 'out' | 'inout' | 'out-by';
  /** The ticket of the position's first deal. It outlives a reversal. */
  position: number;
  symbol: string;
  side: Side;
  volume: string;
  /** The part of `volume` that closed lots. */
  closedVolume: string;
  price: string;
  profit: string;
  swap: string;
  commission: string;
  reason: 'client' | 'sl' | 'tp' | 'so';
}

export interface MoneyDeal {
  kind: 'money';
  type: 'balance' | 'credit' | 'correction' | 'dividend' | 'interest' | 'fee';
  amount: string;
  comment: string;
}

export interface Profile {
  group: string;
  leverage: number;
  tradingBlocked: boolean;
  name: string;
  email?: string;
  phone?: string;
  country?: string;
  idNumber?: string;
}

export type Content =
  | TradeDeal
  | MoneyDeal
  /** An exit gets another price and profit. `change` is what that does to the balance. */
  | { kind: 'edit'; deal: number; price: string; profit: string; change: string }
  /** A payment into the balance is taken back. */
  | { kind: 'cancellation'; deal: number; change: string }
  /** `swap` is all that the position has gathered. */
  | { kind: 'rollover'; position: number; swap: string }
  | { kind: 'account'; profile: Profile; comment: string }
  | { kind: 'refusal'; request: 'money' | 'account'; reason: string; comment: string }
  | {
      kind: 'statement';
      figures: { balance: string; credit: string; margin: string };
      positions: { id: number; volume: string }[];
    };

export type Row = Stamp & Content;
export type RowOf<Kind extends Row['kind']> = Extract<Row, { kind: Kind }>;
