import { requireOffice, requirePermission } from '@/domain/access';
import { jobTotalsOf } from '@/domain/ledger/jobTotals';
import type { ColumnField, ImportKind, RowProblem } from '@/domain/records/imports';
import type { Handler } from '../calls/context';
import { derivedId } from '../database/ids';
import { Reader } from '../database/Reader';
import { JOB_KINDS } from '../jobs/run';
import { prepareJob } from '../jobs/store';
import { textOf } from '../sheets/cells';
import { mayRepeat } from '../sheets/headers';
import { Row } from '../sheets/Row';
import { readTable, type Table } from '../sheets/table';
import type { Planner } from './plan';
import { planAccounts } from './planAccounts';
import { planPostings } from './planPostings';

const FILES: Record<ImportKind, { plan: Planner; needed: string; oneOf: ColumnField[] }> = {
  accounts: { plan: planAccounts, needed: 'Name', oneOf: ['name', 'lastName', 'firstName'] },
  postings: { plan: planPostings, needed: 'Amount', oneOf: ['amount', 'moneyIn', 'moneyOut'] },
};

/** While there is one of these, no row is read. */
function columnProblems(kind: ImportKind, { columns, headerRow }: Table): RowProblem[] {
  const { needed, oneOf } = FILES[kind];
  const row = Math.max(headerRow, 1);
  const fields = columns.map(({ field }) => field);
  if (!oneOf.some((field) => fields.includes(field)))
    return [{ row, column: needed, problem: 'column-missing' }];
  return columns
    .filter(({ field }, index) => field && !mayRepeat(field) && fields.indexOf(field) < index)
    .map(({ name }) => ({ row, column: name, problem: 'column-twice' }));
}

export const checkImport: Handler<'checkImport'> = async (context, input) => {
  const { id, kind, officeId, name, source } = input;
  requirePermission(context.dealer, JOB_KINDS[kind].permission);
  requireOffice(context.dealer, officeId);
  const reader = new Reader(context);
  await reader.require('offices', officeId);

  const table = await readTable(kind, Buffer.from(input.file, 'base64'), input);
  const { lines, sheet, sheets, totalsRows } = table;
  const ofColumns = columnProblems(kind, table);
  const rows = ofColumns.length > 0 ? [] : lines.map((line) => new Row(table, line));
  const { ready, amounts, postings = [], matches } = await FILES[kind].plan(reader, input, rows);
  const totals = jobTotalsOf(amounts);
  const inputDigest = derivedId(input);
  await prepareJob(context, { id, kind, officeId, name, source, totals, inputDigest }, ready);

  const troubled = rows.filter(({ problems }) => problems.length > 0);
  return {
    ready: ready.length,
    problems: [...ofColumns, ...troubled.flatMap(({ problems }) => problems)],
    problemRows: troubled.map(({ number: row, line }) => {
      const match = matches?.get(row);
      return { row, cells: line.cells.map(textOf), ...(match && { match }) };
    }),
    columns: table.columns.map((column, index) => ({
      name: column.name,
      field: column.field,
      example: textOf(lines.find(({ cells }) => cells[index])?.cells[index]),
    })),
    totals,
    postings,
    sheet,
    sheets,
    totalsRows,
  };
};
