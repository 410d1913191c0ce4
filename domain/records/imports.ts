import type { FieldProblem, RefusalReason } from '../refusal';

export const IMPORT_KINDS = ['accounts', 'postings'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/**
 * The columns that name an account. Other systems head their logins "Account", so that header gives
 * `accountOrLogin`: only a person or a program can say that a column holds Offdesk's numbers.
 */
export const ACCOUNT_COLUMNS = ['accountOrLogin', 'account', 'login'] as const;

/** What a column of each kind of file can hold. */
export const COLUMN_FIELDS = {
  accounts: [
    ...(['login', 'name', 'firstName', 'lastName', 'email', 'phone', 'country'] as const),
    ...(['idNumber', 'group', 'type', 'leverage', 'balance', 'credit', 'currency'] as const),
  ],
  postings: [
    ...(['date', ...ACCOUNT_COLUMNS, 'type', 'amount', 'moneyIn', 'moneyOut'] as const),
    ...(['currency', 'reference', 'description', 'payer'] as const),
  ],
} as const;
export type ColumnField<Kind extends ImportKind = ImportKind> =
  (typeof COLUMN_FIELDS)[Kind][number];

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** What can be wrong only with a file's row. Otherwise it has a form's problem, or a call's. */
export const FILE_PROBLEMS = [
  'column-missing',
  'column-twice',
  'extra-cells',
  'digits-lost',
  'number-format',
  'unknown-country',
  'no-group',
  'unknown-group',
  'several-groups',
  'unknown-type',
  'other-type',
  'wrong-currency',
  'repeated',
  'account-exists',
  'reference-reused',
  'pays-out',
  'in-and-out',
  'no-account',
  'several-accounts',
  'number-or-login',
  'other-payer',
  'skipped',
] as const;
export type ImportProblem = (typeof FILE_PROBLEMS)[number] | FieldProblem | RefusalReason;

export interface RowProblem {
  /** Its number in a spreadsheet. */
  row: number;
  /** The column's header, or its letter where it has none. */
  column?: string;
  problem: ImportProblem;
  /** What the cell says. */
  value?: string;
}
