import { REPORT_LIMITS } from '@/domain/reports/terms';
import { instantOf } from '@/domain/time';
import { t } from '@/i18n';
import { AUDIT_HEADER, auditLines } from '@/lib/files/audit';
import { convertPages } from '@/lib/files/convert';
import { figureCell, type Summary } from '@/lib/files/table';
import { actorLabel } from '@/lib/labels/changes';
import { NotSent } from '@/lib/labels/failures';
import { numberLabel } from '@/lib/labels/format';
import { placeOf, withinOffices, type Place, type Selection } from '@/lib/lists/selection';
import { useDealer } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { useStaffName } from '../session/useStaff';
import { useTimeLabels } from '../time/useTimeLabels';
import { useExport, type Show, type TableFormat, type WriteTable } from './useExport';

/** Firestore's SDK unpacks a page in one go, on the thread that draws. */
const PAGE_ENTRIES = 250;

/** Saves every entry that `selection` holds for this person. `filters` say what that is, in words. */
export function useAuditExport(
  selection: Selection<'auditEntries'>,
  filters: Summary['notes'],
  officeCodes: ReadonlyMap<string, string>,
) {
  const { database } = useServices();
  const { stage, cancel, run, shareTable } = useExport();
  const scoped = withinOffices(selection, useDealer());
  const staffName = useStaffName();
  const { plainTime, instantLabel, timeZone, nowMs } = useTimeLabels();

  async function read(after?: Place) {
    const rows = await database.fetch({ ...scoped, after, limit: PAGE_ENTRIES });
    const last = rows[PAGE_ENTRIES - 1];
    return { rows, next: last && placeOf(last, scoped) };
  }

  const writing =
    (show: Show): WriteTable =>
    async (open) => {
      const file = open(AUDIT_HEADER);
      const asOf = instantLabel(instantOf(nowMs()));
      const count = { entries: 0, rows: 0 };
      show({ step: 'confirming' });
      await convertPages({
        first: await read(),
        read,
        onProgress: (done) => show({ step: 'reading', done }),
        add(entries) {
          const lines = entries.flatMap((entry) =>
            auditLines(entry, {
              time: plainTime(entry.createdAt),
              by: actorLabel(entry, staffName),
              office: officeCodes.get(entry.officeId ?? ''),
            }),
          );
          count.entries += entries.length;
          count.rows += lines.length;
          if (count.rows > REPORT_LIMITS.exportRows)
            throw new NotSent(
              t('files.audit.tooMany', { limit: numberLabel(REPORT_LIMITS.exportRows) }),
            );
          file.add(lines);
        },
      });
      return file.finish({
        totals: [],
        notes: [
          [t('reports.report'), t('controls.audit.title')],
          [t('files.audit.entries'), figureCell(String(count.entries))],
          ...filters,
          [t('reports.heading.timeZone'), timeZone],
          [t('reports.heading.asOf'), asOf],
        ],
      });
    };

  const name = ['audit-trail', selection.where?.day].filter(Boolean).join('_');
  const save = (format: TableFormat) =>
    run((show) => shareTable(name, format, writing(show), show));
  return { stage, cancel, save };
}
