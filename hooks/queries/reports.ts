import type { Report, ReportQuery } from '@/domain/calls/reports';
import { withStaffNames } from '@/lib/reports/names';
import { useStaffName } from '../session/useStaff';
import { usePagedCall } from './useCall';

/** A report with the rows that have been read so far. */
export function useReport(query: ReportQuery) {
  const staffName = useStaffName();
  const { head, data: rows, ...reading } = usePagedCall('runReport', query);
  return {
    ...reading,
    firstPage: head,
    data: head && withStaffNames({ ...head, rows } as Report, staffName),
  };
}

export type ReportReading = ReturnType<typeof useReport>;
