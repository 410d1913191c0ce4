import { recordOf } from '@/domain/lists';
import type { MoneyFlow } from '@/domain/records/history';
import type { EntryType } from '@/domain/records/journal';
import { SIDES, type Side } from '@/domain/records/legs';
import { t } from '@/i18n';

/** Every column of every report, and what it holds. A `gain` is money that shows its sign. */
const KINDS = {
  time: 'time',
  openedAt: 'time',
  type: 'text',
  countsAs: 'text',
  side: 'text',
  currency: 'text',
  comment: 'text',
  receipt: 'text',
  reference: 'text',
  otherAccount: 'text',
  accountNumber: 'text',
  dealer: 'text',
  approver: 'text',
  ticket: 'text',
  symbol: 'text',
  office: 'text',
  group: 'text',
  id: 'id',
  reversesId: 'id',
  reversedById: 'id',
  volume: 'number',
  buyLots: 'number',
  sellLots: 'number',
  openPrice: 'number',
  closePrice: 'number',
  currentPrice: 'number',
  openPositions: 'number',
  accounts: 'number',
  balance: 'money',
  credit: 'money',
  equity: 'money',
  openingBalance: 'money',
  broughtIn: 'money',
  deposit: 'money',
  withdrawal: 'money',
  adjustment: 'money',
  transfers: 'money',
  charges: 'money',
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
const ENTRY_WORDS = t('terms.entry', { returnObjects: true });
const SIDE_WORDS = recordOf(SIDES, (side) => t(`terms.side.${side}`));
const NO_DEALER = t('terms.tradingSystem');

/** A cell in full, with codes put into words and figures left plain. */
export function cellText(cells: Cells, key: ColumnKey): string {
  const value = cells[key];
  if (value === null) return t('common.notAvailable');
  if (value === undefined) return key === 'dealer' && cells.type ? NO_DEALER : '';
  if ((key === 'type' || key === 'countsAs') && cells[key]) return ENTRY_WORDS[cells[key]];
  if (key === 'side' && cells.side) return SIDE_WORDS[cells.side];
  return KINDS[key] === 'time' ? String(value).slice(0, 19).replace('T', ' ') : String(value);
}
