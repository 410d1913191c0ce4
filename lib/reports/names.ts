import type { Report } from '@/domain/calls/reports';

/** A report names dealers by e-mail. People read it with their names. */
export function withStaffNames(report: Report, nameOf: (email: string) => string): Report {
  const rows = report.rows.map((row) => ({
    ...row,
    ...('dealer' in row && row.dealer && { dealer: nameOf(row.dealer) }),
    ...('approver' in row && row.approver && { approver: nameOf(row.approver) }),
  }));
  return { ...report, rows } as Report;
}
