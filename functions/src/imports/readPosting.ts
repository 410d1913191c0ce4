import { decimal } from '@/domain/decimal';
import { amountProblem } from '@/domain/ledger/orders';
import { LIMITS } from '@/domain/limits';
import { POSTING_TYPES, type PostingType } from '@/domain/records/history';
import { postingEntrySchema } from '@/domain/schemas/posting';
import { clip, compact } from '@/domain/search/normalise';
import type { Row } from '../sheets/Row';

const AMOUNT_COLUMNS = ['amount', 'moneyIn', 'moneyOut'] as const;

/** To a bank, a credit is money that came in. */
const BRINGS_IN = /^(credit|cr|c|crdt|in)?$/;
const PAYS_OUT = /^(debit|dr|d|dbit|out)$/;
/** What a bank prints where the payer gave no reference. */
const NO_REFERENCE = /^(notprovided|nonref|noref|na|none|null|0*)$/;

/** Negative where the row pays out. */
function movementIn(row: Row) {
  const amounts = AMOUNT_COLUMNS.flatMap((column) => {
    const amount = row.amount(column);
    if (amount === undefined) return [];
    const value = decimal(amount);
    return { column, signed: column === 'moneyOut' ? value.abs().neg() : value };
  });
  const moving = amounts.filter(({ signed }) => !signed.eq(0));
  const [first = amounts[0]] = moving;
  if (row.problems.length > 0) return undefined;
  if (!first) return row.flag(AMOUNT_COLUMNS.find((column) => row.has(column)) ?? null, 'required');
  const other = moving.find(({ signed }) => !signed.eq(first.signed));
  return other ? row.flag(other.column, 'in-and-out') : first;
}

type Movement = NonNullable<ReturnType<typeof movementIn>>;

function typeIn(row: Row, { column, signed }: Movement): PostingType | undefined {
  const named = compact(row.text('type'));
  const type = POSTING_TYPES.find((one) => compact(one) === named);
  if (type) return type;
  if (signed.lt(0) || PAYS_OUT.test(named)) return row.flag(column, 'pays-out');
  // A bank's own type, such as "ACH", says nothing. But beside a bare Amount it could mean "out".
  return column === 'moneyIn' || BRINGS_IN.test(named)
    ? 'deposit'
    : row.flag('type', 'unknown-type');
}

/** What a row says, but for its account. Undefined where it has a problem. */
export function readPosting(row: Row) {
  const movement = movementIn(row);
  const type = movement && typeIn(row, movement);
  if (!movement || !type) return undefined;

  const { column, signed } = movement;
  const takesOut = type === 'withdrawal' || type === 'credit_out';
  if (takesOut && column === 'moneyIn') return row.flag(column, 'in-and-out');
  const amount = (takesOut ? signed.abs() : signed).toFixed();
  const problem = amountProblem(type, amount);
  if (problem) row.flag(column, problem);

  const written = row.code('reference');
  const reference = NO_REFERENCE.test(compact(written))
    ? ''
    : (row.parse('reference', postingEntrySchema.shape.reference, written) ?? '');
  const comment = clip(row.text('description'), LIMITS.commentLength);
  if (type === 'adjustment' && !comment) row.flag('description', 'comment-required');
  return row.problems.length > 0
    ? undefined
    : { column, entry: { type, amount, comment, reference } };
}
