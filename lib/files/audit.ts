import type { AuditEntry, AuditValue } from '@/domain/records/controls';
import { t } from '@/i18n';
import { fieldLabel, valueLabel } from '../labels/changes';
import type { Cell } from './table';

export const AUDIT_HEADER = [
  t('terms.time'),
  ...(['by', 'action', 'subject', 'label'] as const).map((key) => t(`files.audit.${key}`)),
  t('terms.office'),
  ...(['field', 'before', 'after'] as const).map((key) => t(`files.audit.${key}`)),
  t('terms.comment'),
];

const valueCell = (field: string, value: AuditValue) => {
  const label = valueLabel(field, value);
  return label === t('common.dash') ? '' : label;
};

/** A line for each field that an entry changed, so that a spreadsheet can filter by field. */
export function auditLines(
  { action, subject, label, changes, comment }: AuditEntry,
  { time, by, office = '' }: { time: string; by: string; office?: string },
): Cell[][] {
  const what = [t(`controls.audit.action.${action}`), t(`controls.audit.subject.${subject}`)];
  const changed = changes.map(({ field, before, after }) => [
    fieldLabel({ field }),
    before === null && action !== 'edit' ? '' : valueCell(field, before),
    valueCell(field, after),
  ]);
  return (changed.length > 0 ? changed : [['', '', '']]).map((change) => [
    ...[{ time }, by, ...what, label, office],
    ...change,
    comment,
  ]);
}
