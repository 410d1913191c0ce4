import type { Match } from '@/domain/calls/imports';
import { postingTerms, referenceKeyOf } from '@/domain/ledger/orders';
import { LIMITS } from '@/domain/limits';
import { isPresent } from '@/domain/lists';
import { minorText } from '@/domain/money';
import type { PostingRow } from '@/domain/records/jobs';
import { clip } from '@/domain/search/normalise';
import type { Reader } from '../database/Reader';
import { refusalIn } from '../jobs/turn';
import { checkReference } from '../postings/duplicates';
import type { Row } from '../sheets/Row';
import { bankRowMarker, sharesOnlyReference, wasImported, type BankRow } from './bankRows';
import { accountFinder, isSameName, type NamedAccount } from './matching';
import { inWaves, tally, type Planner } from './plan';
import { readPosting } from './readPosting';

const matchOf = ({ id, number, clientName }: NamedAccount): Match => ({
  accountId: id,
  accountNumber: number,
  clientName,
});

/** A dealer may have posted it by hand. */
async function flagUsedReference(
  reader: Reader,
  row: Row,
  account: NamedAccount,
  posting: PostingRow,
) {
  await checkReference(reader, account, postingTerms(posting, account.currency)).catch(
    (error: unknown) => row.flag('reference', refusalIn(error).reason),
  );
}

export const planPostings: Planner = async (reader, { officeId, assignments }, rows) => {
  const assigned = new Map(assignments?.map((assignment) => [assignment.row, assignment]));
  const [marksOf, uses] = [bankRowMarker(officeId), tally()];
  const read = await inWaves(rows, async (row) => {
    const posting = readPosting(row);
    if (!posting) return undefined;
    const { reference } = posting.entry;
    const marks = marksOf(row, posting.entry);
    if (assigned.get(row.number)?.accountId === null) return row.flag(null, 'skipped');
    if (reference && uses(referenceKeyOf(reference)) > 1) return row.flag('reference', 'repeated');
    if (!(await wasImported(reader, marks))) return { ...posting, row, marks };
    return reference && (await sharesOnlyReference(reader, officeId, reference, marks))
      ? row.flag('reference', 'reference-reused')
      : row.flag(null, 'imported-before');
  });

  const unposted = read.filter(isPresent);
  const accountNamedBy = await accountFinder(
    reader,
    officeId,
    unposted.map(({ row }) => row),
  );
  async function accountOf(row: Row) {
    const id = assigned.get(row.number)?.accountId;
    if (!id) return accountNamedBy(row);
    const account = await reader.get('accounts', id);
    return account?.officeId === officeId ? account : row.flag(null, 'no-account');
  }

  const matches = new Map<number, Match>();
  const planned = await inWaves(unposted, async ({ row, column, entry, marks }) => {
    const account = await accountOf(row);
    if (!account) return undefined;
    const { currency, type: accountType, status } = account;
    matches.set(row.number, matchOf(account));
    const payer = row.text('payer');
    const isOtherPayer = payer !== '' && !isSameName(payer, account.clientName);
    if (isOtherPayer && !assigned.get(row.number)?.anyPayer) row.flag('payer', 'other-payer');
    row.requireCurrency(currency, [column]);
    if (status === 'disabled') row.flag(null, 'account-disabled');
    const minor = row.minor(column, entry.amount, currency);
    if (minor === undefined) return undefined;

    const amount = minorText(minor, currency);
    const paidBy = isOtherPayer && { otherPayer: clip(payer, LIMITS.nameLength) };
    const posting = { ...entry, ...matchOf(account), ...paidBy, row: row.number, amount, currency };
    await flagUsedReference(reader, row, account, posting);
    if (row.problems.length > 0) return undefined;
    return { posting, marks, amount: { figure: entry.type, accountType, currency, minor } };
  });

  const ready = planned.filter(isPresent);
  return {
    ready: ready.map(({ posting, marks }): BankRow => ({ ...posting, marks })),
    postings: ready.map(({ posting }) => posting),
    amounts: ready.map(({ amount }) => amount),
    matches,
  };
};
