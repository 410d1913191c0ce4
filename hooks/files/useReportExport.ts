import type { Report, ReportQuery } from '@/domain/calls/reports';
import { joinRatesUsed } from '@/domain/reports/rates';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import { t } from '@/i18n';
import { convertPages } from '@/lib/files/convert';
import { csvWriter } from '@/lib/files/csv';
import { isRefused, NotSent } from '@/lib/labels/failures';
import { numberLabel } from '@/lib/labels/format';
import { reportWriter, type ReportWriter } from '@/lib/reports/file';
import { fileNameOf, rowsLabel } from '@/lib/reports/labels';
import { statementWriter } from '@/lib/reports/pdf/statement';
import { worded } from '@/lib/reports/worded';
import { useAnnounce } from '../device/useAnnounce';
import type { ReportReading } from '../queries/reports';
import { useServices } from '../session/useServices';
import { useStaffName } from '../session/useStaff';
import { useExport, type FileFormat, type Show } from './useExport';

const MOST_ROWS = { table: REPORT_LIMITS.exportRows, pdf: REPORT_LIMITS.pdfRows };

/** Takes a report off the phone: all of its rows, as they stood at the instant on screen. */
export function useReportExport(query: ReportQuery, reading: ReportReading) {
  const { call, device, phone } = useServices();
  const announce = useAnnounce();
  const staffName = useStaffName();
  const { stage, cancel, run, handOver, shareCsv, shareTable } = useExport();

  /** The screen may still show a copy from before the last posting. */
  async function readFirst(kind: keyof typeof MOST_ROWS, show: Show): Promise<Report> {
    if (!reading.isConfirmed) show({ step: 'confirming' });
    const first = await reading.confirm();
    if (first.rowCount <= MOST_ROWS[kind]) return worded(first, staffName);
    const facts = { rows: rowsLabel(first.rowCount), limit: numberLabel(MOST_ROWS[kind]) };
    throw new NotSent(t(`reports.share.tooManyRows.${kind}`, facts));
  }

  const read = (cursor: string, before: Report) =>
    call('runReport', { ...query, cursor, pageSize: REPORT_LIMITS.largestPage }).then(
      (page) => worded({ ...page, ...joinRatesUsed(before, page) }, staffName),
      (error: Error) => {
        if (!isRefused(error, 'cursor-expired')) throw error;
        void reading.refresh();
        throw new NotSent(t('reports.share.reloaded'));
      },
    );

  async function write<Content>(first: Report, { add, finish }: ReportWriter<Content>, show: Show) {
    const onProgress = (done: number) => show({ step: 'reading', done, total: first.rowCount });
    return finish(await convertPages({ first, read, add, onProgress }));
  }

  async function copy(show: Show) {
    const first = await readFirst('table', show);
    const csv = await write(first, reportWriter(first, csvWriter), show);
    const rows = rowsLabel(first.rowCount);
    const offerFile = (message: string) =>
      show({ step: 'file', message, share: () => shareCsv(fileNameOf(first), csv) });
    if (csv.length > REPORT_LIMITS.clipboardCharacters)
      return offerFile(t('reports.share.tooLong', { rows }));
    show(null);
    if (await device.copyText(csv).catch(() => false))
      announce('success', t('reports.share.copied'), t('reports.share.copiedDetail', { rows }));
    else offerFile(t('reports.share.notCopied'));
  }

  async function save(format: FileFormat, show: Show) {
    const first = await readFirst(format === 'pdf' ? 'pdf' : 'table', show);
    const name = fileNameOf(first);
    if (format !== 'pdf')
      return shareTable(
        name,
        format,
        (open) => write(first, reportWriter(first, open), show),
        show,
      );
    const html = await write(first, statementWriter(), show);
    return handOver(show, () => {
      announce('waiting', t('reports.share.printing'));
      return phone.sharePdf(`${name}.pdf`, html);
    });
  }

  return {
    stage,
    cancel,
    copy: () => run(copy),
    save: (format: FileFormat) => run((show) => save(format, show)),
  };
}
