import type { Report, ReportQuery } from '@/domain/calls/reports';
import { usePagedCall } from './useCall';

/** A report with the rows that have been read so far. */
export function useReport(query: ReportQuery) {
  const { head, data: rows, ...reading } = usePagedCall('runReport', query);
  return { ...reading, firstPage: head, data: head && ({ ...head, rows } as Report) };
}

export type ReportReading = ReturnType<typeof useReport>;
