import { recordOf } from '@/domain/lists';
import type { AccountType } from '@/domain/records/directory';
import type { CloseReason, MoneyFlow } from '@/domain/records/history';
import type { ChargeCategory, Entry, EntryType } from '@/domain/records/journal';
import { SIDES, type Side } from '@/domain/records/legs';
import { t } from '@/i18n';
import { ENTRY_WORDS, entryLabel } from '../labels/entries';

/** Every column of every report, and what it holds. A `gain` is money that shows its sign. */
const KINDS = {
  time: 'time',
  openedAt: 'time',
  countedOn: 'day',
  type: 'text',
  countsAs: 'text',
  side: 'text',
  reason: 'text',
  currency: 'text',
  comment: 'text',
  receipt: 'text',
  reversesReceipt: 'text',
  reversedByReceipt: 'text',
  rejection: 'text',
  reference: 'text',
  otherAccount: 'text',
  accountNumber: 'text',
  number: 'text',
  client: 'text',
  login: 'text',
  accountType: 'text',
  dealer: 'text',
  approver: 'text',
  ticket: 'text',
  symbol: 'text',
  office: 'text',
  group: 'text',
  id: 'text',
  reversesId: 'text',
  reversedById: 'text',
  volume: 'number',
  buyLots: 'number',
  sellLots: 'number',
  openPrice: 'number',
  closePrice: 'number',
  currentPrice: 'number',
  openPositions: 'number',
  marketPrice: 'number',
  trades: 'number',
  accounts: 'number',
  balance: 'money',
  credit: 'money',
  equity: 'money',
  negativeEquity: 'money',
  currencyEffect: 'money',
  creditCurrencyEffect: 'money',
  openingBalance: 'money',
  broughtIn: 'money',
  deposit: 'money',
  withdrawal: 'money',
  adjustment: 'money',
  transfers: 'money',
  charges: 'money',
  swap: 'money',
  commission: 'money',
  movedBalance: 'money',
  balanceRounding: 'money',
  closingBalance: 'money',
  openingCredit: 'money',
  broughtInCredit: 'money',
  credit_in: 'money',
  credit_out: 'money',
  movedCredit: 'money',
  creditRounding: 'money',
  closingCredit: 'money',
  amount: 'gain',
  settledPl: 'gain',
  floatingPl: 'gain',
  value: 'gain',
  netDeposits: 'gain',
} as const;

export type ColumnKey = keyof typeof KINDS;

/** A cell that is absent is blank, and one that is null is "n/a". */
export type Cells = Partial<Record<ColumnKey, string | number | null>> & {
  type?: EntryType;
  countsAs?: MoneyFlow;
  side?: Side;
  accountType?: AccountType;
  reason?: CloseReason;
  category?: ChargeCategory;
  corrects?: Entry['corrects'];
  currency?: string;
  accountId?: string;
};

export const kindOf = (key: ColumnKey) => KINDS[key];

export const isMoney = (key: ColumnKey): boolean => ['money', 'gain'].includes(KINDS[key]);

export const isFigure = (key: ColumnKey): boolean => isMoney(key) || KINDS[key] === 'number';

/** `currency` is that of the report's totals. */
export const columnLabel = (key: ColumnKey, currency = ''): string =>
  t(`reports.column.${key}`, { currency });

// Looked up once, since an export words them on each of its rows.
const SIDE_WORDS = recordOf(SIDES, (side) => t(`terms.side.${side}`));
const REASON_WORDS = t('terms.closeReason', { returnObjects: true });
const ACCOUNT_TYPE_WORDS = t('terms.accountType', { returnObjects: true });
const NO_DEALER = t('terms.tradingSystem');

/** A cell in full, with codes put into words and figures left plain. */
export function cellText(cells: Cells, key: ColumnKey): string {
  const value = cells[key];
  if (value === null) return t('common.notAvailable');
  if (value === undefined) return key === 'dealer' && cells.type ? NO_DEALER : '';
  const { type, corrects } = cells;
  if (key === 'type' && type) return entryLabel({ type, corrects }, cells.category);
  if (key === 'countsAs' && cells.countsAs) return ENTRY_WORDS[cells.countsAs];
  if (key === 'reason' && cells.reason) return REASON_WORDS[cells.reason];
  if (key === 'accountType' && cells.accountType) return ACCOUNT_TYPE_WORDS[cells.accountType];
  if (key === 'side' && cells.side) return SIDE_WORDS[cells.side];
  return KINDS[key] === 'time' ? String(value).slice(0, 19).replace('T', ' ') : String(value);
}
