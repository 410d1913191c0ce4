import { useState } from 'react';
import type { Report, ReportQuery } from '@/domain/calls/reports';
import { joinRatesUsed } from '@/domain/reports/rates';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import { worded } from '@/lib/reports/worded';
import { useServices } from '../session/useServices';
import { useStaffName } from '../session/useStaff';
import { usePagedCall } from './useCall';

/** A report with the rows that have been read so far. */
export function useReport(query: ReportQuery) {
  const { call } = useServices();
  const staffName = useStaffName();
  const reading = usePagedCall('runReport', query);
  const pages = reading.pages?.map((page) => worded(page, staffName)) ?? [];
  const [head, tail] = [pages[0], pages.at(-1)];
  const rows = pages.flatMap((page): Report['rows'][number][] => page.rows);
  const [lastPage, setLastPage] = useState<Report>();
  const totals = (lastPage && lastPage.asOf === head?.asOf ? lastPage : tail)?.totals;
  return {
    ...reading,
    data: head && ({ ...head, ...joinRatesUsed(...pages), rows, totals } as Report),
    basis: { ...reading.basis, accountId: head?.account?.id },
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
