import type { Report } from '@/domain/calls/reports';

/** A report names dealers by e-mail. People read it with their names. */
export function withStaffNames(report: Report, nameOf: (email: string) => string): Report {
  const rows = report.rows.map((row) => ({
    ...row,
    ...('dealer' in row && row.dealer && { dealer: nameOf(row.dealer) }),
    ...('approver' in row && row.approver && { approver: nameOf(row.approver) }),
  }));
  const { dealer } = report.filters;
  return {
    ...report,
    rows,
    filters: { ...report.filters, dealer: dealer && nameOf(dealer) },
    signOffs: report.signOffs.map((signOff) => ({ ...signOff, by: nameOf(signOff.by) })),
  } as Report;
}
