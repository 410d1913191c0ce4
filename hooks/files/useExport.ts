import { useEffect, useRef, useState } from 'react';
import { t } from '@/i18n';
import { BYTE_ORDER_MARK, csvWriter } from '@/lib/files/csv';
import type { TableWriter } from '@/lib/files/table';
import { xlsxWriter } from '@/lib/files/xlsx';
import { NotSent, readFailureMessage } from '@/lib/labels/failures';
import { useIsOnline } from '../device/useConnection';
import { useServices } from '../session/useServices';

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];
export type FileFormat = TableFormat | 'pdf';

export type ExportStage =
  | { step: 'confirming' }
  | { step: 'reading'; done: number; total?: number }
  | { step: 'file'; message: string; share: () => unknown }
  | { step: 'stopped'; message: string };

/** Throws once its export was cancelled, which is what ends it. */
export type Show = (stage: ExportStage | null) => void;

export type WriteTable = <Content>(open: TableWriter<Content>) => Promise<Content>;

/** Runs one export at a time, which can be cancelled, and says how far it is or why it stopped. */
export function useExport() {
  const { phone } = useServices();
  const isOnline = useIsOnline();
  const [stage, setStage] = useState<ExportStage | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const stop = (message: string) => setStage({ step: 'stopped', message });

  /** A task refuses by throwing `NotSent`. */
  async function run(task: (show: Show) => Promise<unknown>) {
    if (running.current?.signal.aborted === false) return;
    if (!isOnline) return stop(t('files.offline'));
    const own = new AbortController();
    running.current = own;
    await task((next) => {
      if (own.signal.aborted) throw new Error('The export was cancelled.');
      setStage(next);
    }).catch((error: unknown) => {
      if (own.signal.aborted) return;
      stop(error instanceof NotSent ? error.message : readFailureMessage(error));
    });
    own.abort();
  }

  function handOver(show: Show, share: () => Promise<void>) {
    show(null);
    return share().catch(() => stop(t('files.failed')));
  }

  const shareCsv = (name: string, csv: string, show: Show = setStage) =>
    handOver(show, () => phone.shareCsv(`${name}.csv`, BYTE_ORDER_MARK + csv));

  async function shareTable(name: string, format: TableFormat, write: WriteTable, show: Show) {
    if (format === 'csv') return shareCsv(name, await write(csvWriter), show);
    const workbook = await write(xlsxWriter);
    return handOver(show, () => phone.shareXlsx(`${name}.xlsx`, workbook));
  }

  function cancel() {
    running.current?.abort();
    setStage(null);
  }

  return { stage, cancel, run, handOver, shareCsv, shareTable };
}
