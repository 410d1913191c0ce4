import type { Day, Month } from '../time';
import type { AccountType, Funds } from './directory';
import type { PackedLegs } from './legs';

/** A subledger is one group's accounts of one type. Totals are kept for each. */
export interface SubledgerKey {
  officeId: string;
  groupId: string;
  accountType: AccountType;
}

/** Each source adds to a share of its own, and dealers to that of `null`, so none waits for another. */
export interface Share extends SubledgerKey {
  source: string | null;
}

/** These add up to a change of balance. `moved…` came or left with an account. */
export const BALANCE_FLOWS = [
  'broughtIn',
  'deposit',
  'withdrawal',
  'adjustment',
  'transfers',
  'charges',
  'settledPl',
  'movedBalance',
] as const;
/** These add up to a change of credit. */
export const CREDIT_FLOWS = ['broughtInCredit', 'credit_in', 'credit_out', 'movedCredit'] as const;
/** `otherCount` counts the rows of a statement that are neither transactions nor trades. */
export const COUNTS = ['accounts', 'moneyCount', 'tradeCount', 'otherCount'] as const;
export const FLOWS = [...BALANCE_FLOWS, ...CREDIT_FLOWS, ...COUNTS] as const;
export type FlowName = (typeof FLOWS)[number];

/** What happened on a day. Money is in minor units and signed like its effect. */
export type Flows = Partial<Record<FlowName, number>>;

/** What one month changed. A figure that is absent is 0, here and in all totals. */
export interface MonthChange extends Partial<Funds>, Pick<Flows, 'accounts' | 'settledPl'> {
  entries: number;
  /** Those of them that changed a leg. */
  legEntries?: number;
}

export interface RunningTotals extends Share, Partial<Funds> {
  accounts?: number;
  legs?: PackedLegs;
  months: Record<Month, MonthChange>;
}

export interface MonthOfDays extends SubledgerKey {
  month: Month;
  days?: Record<Day, Flows>;
}

export interface AccountMonth extends MonthOfDays {
  accountId: string;
  accountNumber: number;
  /** How each day changed the account's legs in this subledger. */
  legs?: Record<Day, PackedLegs>;
  /** Each day's closed trades, as `addToClosedSums` packs them. */
  closed?: Record<Day, string>;
}

export interface ShareLegs extends Share {
  period: Day | Month;
  legs?: PackedLegs;
}

export interface ShareCloses extends Share {
  period: Day | Month;
  /** As `addToClosedSums` packs them. */
  closed?: string;
}

export const subledgerIdOf = ({ groupId, accountType }: Omit<SubledgerKey, 'officeId'>): string =>
  `${groupId}_${accountType}`;

export const writerIdOf = (source: string | null): string =>
  source === null ? 'desk' : `source-${encodeURIComponent(source)}`;

/** The id of a share's running totals or, with `parts`, of another of its documents. */
export const shareIdOf = (share: Share, ...parts: (string | number)[]): string =>
  [subledgerIdOf(share), writerIdOf(share.source), ...parts].join('_');

export const accountMonthIdIn = (subledgerId: string, accountId: string, month: Month): string =>
  `${accountId}_${month}_${subledgerId}`;

export const accountMonthIdOf = (key: SubledgerKey & { accountId: string }, month: Month): string =>
  accountMonthIdIn(subledgerIdOf(key), key.accountId, month);
