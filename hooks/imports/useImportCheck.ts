import { useState } from 'react';
import type { CallInput } from '@/domain/calls';
import type { ImportCheck } from '@/domain/calls/imports';
import { LIMITS } from '@/domain/limits';
import type { ColumnField } from '@/domain/records/imports';
import { t } from '@/i18n';
import { problemFileOf } from '@/lib/imports/problems';
import { fieldMessage, NotSent } from '@/lib/labels/failures';
import { useAttempt } from '../mutations/useAttempt';
import { useServices } from '../session/useServices';

type ImportRequest = Omit<CallInput<'checkImport'>, 'id'>;

export interface CheckedFile {
  id: string;
  request: ImportRequest;
  check: ImportCheck;
}

export function useFileCheck() {
  const { call, device } = useServices();
  return {
    /** Null where the dealer chose none. */
    async pickFile() {
      const picked = await device.pickSpreadsheet(LIMITS.fileBytes).catch(() => {
        throw new NotSent(t('imports.unreadable'));
      });
      if (picked?.base64 === null) throw new NotSent(fieldMessage('file-too-large'));
      return picked && { name: picked.name, file: picked.base64 };
    },
    /** Each check has its own id, so a late one cannot change what the dealer is looking at. */
    async check(request: ImportRequest): Promise<CheckedFile> {
      const id = device.newId();
      return { id, request, check: await call('checkImport', { ...request, id }) };
    },
  };
}

/** A dry run that the dealer corrects. Each correction is checked by the server again. */
export function useDryRun(first: CheckedFile) {
  const { phone } = useServices();
  const { check } = useFileCheck();
  const { run, isBusy, error } = useAttempt();
  const [checked, setChecked] = useState(first);
  const [columns, setColumns] = useState(first.check.columns);
  const [settledColumn, setSettledColumn] = useState<string>();
  const { request } = checked;

  const correct = (changes: Partial<ImportRequest>) =>
    run(async () => {
      const next = await check({
        ...request,
        columns: columns.map(({ field }) => field),
        ...changes,
      });
      setChecked(next);
      setColumns(next.check.columns);
    });

  return {
    ...checked,
    isBusy,
    error,
    correct,
    columns,
    /** A column has been changed since the check. */
    isOutdated: columns !== checked.check.columns,
    readAs: (index: number, field: ColumnField | null) =>
      setColumns(columns.map((column, at) => (at === index ? { ...column, field } : column))),
    /** The header of a column that could hold numbers or logins, once the dealer has said which. */
    settledColumn,
    settle(index: number, field: ColumnField | null) {
      setSettledColumn(columns[index]?.name);
      return correct({
        columns: columns.map((column, at) => (at === index ? field : column.field)),
      });
    },
    /** Null skips the row, and undefined goes back to what it says. */
    assign(row: number, accountId: string | null | undefined, { anyPayer = false } = {}) {
      const others = (request.assignments ?? []).filter((one) => one.row !== row);
      return correct({
        assignments: accountId === undefined ? others : [...others, { row, accountId, anyPayer }],
      });
    },
    saveProblems: () =>
      run(() =>
        phone.shareCsv(t('imports.file.name'), problemFileOf(checked.check)).catch(() => {
          throw new NotSent(t('files.failed'));
        }),
      ),
  };
}

export type DryRun = ReturnType<typeof useDryRun>;
