import type { Report } from '@/domain/calls/reports';
import { t } from '@/i18n';

/** A page as people read it: with names for e-mails, and a remark on each rejected posting. */
export function worded(page: Report, nameOf: (email: string) => string): Report {
  const rejected = new Set('rejectedIds' in page ? page.rejectedIds : []);
  const rows = page.rows.map((row) => ({
    ...row,
    ...('dealer' in row && row.dealer && { dealer: nameOf(row.dealer) }),
    ...('approver' in row && row.approver && { approver: nameOf(row.approver) }),
    ...('id' in row && rejected.has(row.id) && { rejection: t('reports.rejected.remark') }),
  }));
  const { dealer } = page.filters;
  return {
    ...page,
    rows,
    filters: { ...page.filters, dealer: dealer && nameOf(dealer) },
    signOffs: page.signOffs.map((signOff) => ({ ...signOff, by: nameOf(signOff.by) })),
  } as Report;
}
