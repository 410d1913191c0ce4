import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  COLUMN_FIELDS,
  DECIMAL_MARKS,
  IMPORT_KINDS,
  type ColumnField,
  type RowProblem,
} from '../records/imports';
import type { Job, JobTotal, PostingRow } from '../records/jobs';
import { acknowledgementSchema } from '../refusal';
import * as field from '../schemas/fields';
import { call } from './define';
import type { PostingResult } from './postings';

const { optional } = field;

const checkSchema = z
  .object({
    id: field.id,
    kind: z.enum(IMPORT_KINDS),
    file: z.string().refine((text) => !/[^\w+/=\s-]/.test(text)),
    officeId: field.id,
    name: field.comment,
    source: optional(field.sourceName),
    asAt: optional(field.instant),
    /** Stands for an empty Group cell. */
    group: optional(field.name),
    sheet: optional(z.string().max(LIMITS.nameLength)),
    /** What each column holds, from the left; null leaves one unread. */
    columns: optional(
      z
        .array(z.enum([...COLUMN_FIELDS.accounts, ...COLUMN_FIELDS.postings]).nullable())
        .max(LIMITS.fileColumns),
    ),
    decimalMark: optional(z.enum(DECIMAL_MARKS)),
    /** The account of a posting's row, whatever the row says. Null skips the row. */
    assignments: optional(
      z
        .array(z.object({ row: z.int(), accountId: optional(field.id), anyPayer: field.flag }))
        .max(LIMITS.fileRows),
    ),
  })
  .refine(
    ({ kind, columns }) =>
      (columns ?? []).every(
        (column) => !column || COLUMN_FIELDS[kind].some((own) => own === column),
      ),
    { path: ['columns'] },
  );

export interface ImportCheck {
  ready: number;
  problems: RowProblem[];
  /** Of the ready rows. */
  totals: JobTotal[];
  columns: { name: string; field: ColumnField | null; example: string }[];
  /** The sheet that was read, and all of a workbook's that hold anything. */
  sheet: string | null;
  sheets: string[];
  /** The rows that were taken for totals, and left out. */
  totalsRows: number[];
  /** Each row that has a problem, as the file has it. */
  problemRows: { row: number; cells: string[]; match?: Match }[];
  /** The ready rows of a file of postings. */
  postings: PostingRow[];
}

/** The account that a posting's row names. */
export type Match = Pick<PostingRow, 'accountId' | 'accountNumber' | 'clientName'>;

type JobProgress = Pick<Job, 'done' | 'total' | 'held' | 'refused' | 'left'> & {
  /** Set while the whole of it waits. */
  approvalId?: string;
};

export const importCalls = {
  checkImport: call('post', checkSchema).returns<ImportCheck>(),
  runImport: call('post', field.byId).returns<JobProgress>(),
  postLeftRow: call(
    'post',
    field.byId.extend({ row: z.int(), acknowledgeRisk: acknowledgementSchema }),
  ).returns<PostingResult>(),
};
