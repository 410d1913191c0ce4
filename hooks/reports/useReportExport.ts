import { useEffect, useRef, useState } from 'react';
import type { Report, ReportQuery } from '@/domain/calls/reports';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import { t } from '@/i18n';
import { isRefused, readFailureMessage } from '@/lib/labels/failures';
import { numberLabel } from '@/lib/labels/format';
import { BYTE_ORDER_MARK, csvOf } from '@/lib/reports/csv';
import { fileNameOf, rowsLabel } from '@/lib/reports/labels';
import { withStaffNames } from '@/lib/reports/names';
import { statementPage } from '@/lib/reports/statementPage';
import { useAnnounce } from '../device/useAnnounce';
import { useIsOnline } from '../device/useConnection';
import { useServices } from '../session/useServices';
import { useStaffName } from '../session/useStaff';

const MOST_ROWS = { csv: REPORT_LIMITS.exportRows, pdf: REPORT_LIMITS.pdfRows };
type Format = keyof typeof MOST_ROWS;

export type ExportStage =
  | { step: 'reading'; done: number; total: number }
  | { step: 'file'; message: string; share: () => unknown }
  | { step: 'stopped'; message: string };

/** Takes a report off the phone: all of its rows, as they stood at the instant on screen. */
export function useReportExport(query: ReportQuery, reload: () => unknown) {
  const { call, device, phone } = useServices();
  const announce = useAnnounce();
  const isOnline = useIsOnline();
  const staffName = useStaffName();
  const [stage, setStage] = useState<ExportStage | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const stop = (message: string) => setStage({ step: 'stopped', message });

  async function readWhole(first: Report, signal: AbortSignal): Promise<Report> {
    const rows: Report['rows'][number][] = [...first.rows];
    let { next: cursor, totals } = first;
    while (cursor && !signal.aborted) {
      setStage({ step: 'reading', done: rows.length, total: first.rowCount });
      const pageSize = REPORT_LIMITS.largestPage;
      const page = await call('runReport', { ...query, cursor, pageSize });
      rows.push(...page.rows);
      ({ next: cursor, totals } = page);
    }
    return { ...first, rows, totals } as Report;
  }

  function handOver(sharing: Promise<void>) {
    setStage(null);
    return sharing.catch(() => stop(t('reports.share.fileFailed')));
  }

  async function deliverCsv(report: Report) {
    const csv = csvOf(withStaffNames(report, staffName));
    const rows = rowsLabel(report.rowCount);
    const fits = csv.length <= REPORT_LIMITS.clipboardCharacters;
    if (fits && (await device.copyText(csv).catch(() => false))) {
      setStage(null);
      announce('success', t('reports.share.copied'), t('reports.share.copiedDetail', { rows }));
      return;
    }
    setStage({
      step: 'file',
      message: fits ? t('reports.share.notCopied') : t('reports.share.tooLong', { rows }),
      share: () => handOver(phone.shareCsv(fileNameOf(report, 'csv'), BYTE_ORDER_MARK + csv)),
    });
  }

  function deliverPdf(report: Report) {
    announce('waiting', t('reports.share.printing'));
    return handOver(phone.sharePdf(fileNameOf(report, 'pdf'), statementPage(report)));
  }

  function explain(error: unknown) {
    const hasExpired = isRefused(error, 'cursor-expired');
    if (hasExpired) reload();
    stop(hasExpired ? t('reports.share.reloaded') : readFailureMessage(error));
  }

  async function start(format: Format, first: Report) {
    if (running.current?.signal.aborted === false) return;
    if (first.rowCount > MOST_ROWS[format]) {
      const facts = { rows: rowsLabel(first.rowCount), limit: numberLabel(MOST_ROWS[format]) };
      return stop(t(`reports.share.tooManyRows.${format}`, facts));
    }
    if (first.next && !isOnline) return stop(t('reports.share.offline'));

    const run = new AbortController();
    running.current = run;
    const deliver = format === 'csv' ? deliverCsv : deliverPdf;
    await readWhole(first, run.signal)
      .then((report) => (run.signal.aborted ? undefined : deliver(report)))
      .catch((error: unknown) => run.signal.aborted || explain(error));
    run.abort();
  }

  function cancel() {
    running.current?.abort();
    setStage(null);
  }

  return { stage, start, cancel };
}
