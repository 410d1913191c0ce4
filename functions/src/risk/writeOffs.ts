import { jobTotalsOf } from '@/domain/ledger/jobTotals';
import { minorText, toMinor } from '@/domain/money';
import type { PostingRow } from '@/domain/records/jobs';
import { fieldRefusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { derivedId } from '../database/ids';
import { Reader } from '../database/Reader';
import { prepareJob } from '../jobs/store';

/** Books nothing. `runImport` does, and each amount must then be exactly what its account owes. */
export const prepareWriteOffs: Handler<'prepareWriteOffs'> = async (context, input) => {
  const { id, officeId, debts } = input;
  const reader = new Reader(context);
  const reads = debts.map(async ({ accountId, amount }, index) => {
    const account = await reader.require('accounts', accountId);
    if (account.officeId !== officeId) throw fieldRefusal('debts', 'other-office');
    const { number: accountNumber, clientName, currency, type: accountType } = account;
    const minor = toMinor(amount, currency);
    const row: PostingRow = {
      row: index + 1,
      accountId,
      accountNumber,
      clientName,
      currency,
      type: 'adjustment',
      amount: minorText(minor, currency),
      comment: 'Write-off of a negative balance',
      reference: '',
      writesOff: true,
    };
    return { row, figure: row.type, accountType, currency, minor };
  });
  const planned = await Promise.all(reads);
  const totals = jobTotalsOf(planned);
  const inputDigest = derivedId(officeId, debts);
  await prepareJob(
    context,
    { id, kind: 'write-offs', officeId, name: '', source: null, totals, inputDigest },
    planned.map(({ row }) => row),
  );
  return { id, totals };
};
