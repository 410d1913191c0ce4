import type { AuditEntry, AuditValue, FieldChange } from '@/domain/records/controls';
import { t } from '@/i18n';
import { dayLabel, dotted, numberLabel } from './format';

/** The fields whose stored text is not how the other screens put it. */
const WORDINGS: Record<string, (stored: string) => string> = {
  amount: numberLabel,
  approvalAbove: numberLabel,
  lots: numberLabel,
  signedThrough: dayLabel,
  transactionType: (type) => t(`terms.entry.${type}`, type),
  role: (role) => t(`terms.role.${role}`, role),
  hedging: (rule) => t(`directory.groups.hedgingRule.${rule}`, rule),
  state: (state) => t(`approvals.state.${state}`, state),
};

export const actorLabel = (
  { dealerEmail, source }: AuditEntry,
  nameOf: (email: string) => string,
) => (dealerEmail ? nameOf(dealerEmail) : (source ?? t('controls.audit.operator')));

export const fieldLabel = ({ field }: Pick<FieldChange, 'field'>): string =>
  t(`controls.audit.field.${field}`, field);

export function valueLabel(field: string, value: AuditValue): string {
  const word = WORDINGS[field];
  if (word && typeof value === 'string') return word(value);
  if (typeof value === 'boolean') return t(value ? 'controls.audit.yes' : 'controls.audit.no');
  const blank = t(field === 'approvalAbove' ? 'directory.offices.noLimit' : 'common.dash');
  return dotted([value].flat().join(', ')) || blank;
}

export const changeLabel = ({ field, before, after }: FieldChange): string =>
  t('controls.audit.change', {
    before: valueLabel(field, before),
    after: valueLabel(field, after),
  });
