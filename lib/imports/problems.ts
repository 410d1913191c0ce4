import type { ImportCheck } from '@/domain/calls/imports';
import { groupBy } from '@/domain/lists';
import { FILE_PROBLEMS, type ImportProblem, type RowProblem } from '@/domain/records/imports';
import { Refusal, REFUSAL_REASONS } from '@/domain/refusal';
import { t } from '@/i18n';
import { BYTE_ORDER_MARK, csvOf } from '../files/csv';
import { fieldMessage, NotSent, readFailureMessage } from '../labels/failures';

export type ProblemRow = ImportCheck['problemRows'][number] & { problems: RowProblem[] };

export function problemRowsOf({ problems, problemRows }: ImportCheck): ProblemRow[] {
  const byRow = groupBy(problems, ({ row }) => row);
  return problemRows.map((one) => ({ ...one, problems: byRow.get(one.row) ?? [] }));
}

export const findProblem = ({ problems }: { problems: RowProblem[] }, ...kinds: ImportProblem[]) =>
  problems.find(({ problem }) => kinds.includes(problem));

/** Rows that came in before or pay out can be most of a file, and must not bury the few that need a dealer. */
export const needsFixing = (line: ProblemRow): boolean =>
  !findProblem(line, 'skipped', 'imported-before', 'account-exists', 'pays-out');

function messageOf(problem: ImportProblem): string {
  const own = FILE_PROBLEMS.find((one) => one === problem);
  if (own) return t(`imports.problem.${own}`);
  const reason = REFUSAL_REASONS.find((one) => one === problem);
  return reason ? t(`problems.refusal.${reason}`) : fieldMessage(problem);
}

export function problemLabel({ column, value = '', problem }: RowProblem): string {
  const message = messageOf(problem);
  if (!column) return message;
  return t(value ? 'imports.inCell' : 'imports.inColumn', { column, value, message });
}

/** Why a file could not be checked at all. */
export function fileFailureMessage(error: unknown): string {
  if (error instanceof NotSent) return error.message;
  const { fields, row } = error instanceof Refusal ? error.details : { fields: undefined, row: 0 };
  if (!fields?.file) return readFailureMessage(error);
  const message = fieldMessage(fields.file);
  return row
    ? t('imports.inColumn', { column: t('imports.row', { row: String(row) }), message })
    : message;
}

/** The rows to fix, under the file's own headers, so that it can be corrected and imported. */
export function problemFileOf(check: ImportCheck): string {
  const headers = check.columns.map(({ name }) => name);
  const lines = problemRowsOf(check).map(({ row, cells, problems }) => [
    String(row),
    problems.map(problemLabel).join(' '),
    ...cells,
  ]);
  const table = [[t('imports.file.row'), t('imports.file.problem'), ...headers], ...lines];
  return BYTE_ORDER_MARK + csvOf(table);
}
