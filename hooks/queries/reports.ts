import { useState } from 'react';
import type { Report, ReportQuery } from '@/domain/calls/reports';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import { withStaffNames } from '@/lib/reports/names';
import { useServices } from '../session/useServices';
import { useStaffName } from '../session/useStaff';
import { usePagedCall } from './useCall';

/** A report with the rows that have been read so far. */
export function useReport(query: ReportQuery) {
  const { call } = useServices();
  const staffName = useStaffName();
  const { head, tail, data: rows, ...reading } = usePagedCall('runReport', query);
  const [lastPage, setLastPage] = useState<Report>();
  const totals = (lastPage && lastPage.asOf === head?.asOf ? lastPage : tail)?.totals;
  return {
    ...reading,
    firstPage: head,
    data: head && withStaffNames({ ...head, rows, totals } as Report, staffName),
    /** Gets the totals that only the last page has, and keeps none of the rows on the way. */
    async readLastTotals() {
      let page = tail;
      const pageSize = REPORT_LIMITS.largestPage;
      while (page?.next) page = await call('runReport', { ...query, cursor: page.next, pageSize });
      setLastPage(page);
    },
  };
}

export type ReportReading = ReturnType<typeof useReport>;
