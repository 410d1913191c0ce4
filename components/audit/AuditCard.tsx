import { router, type Href } from 'expo-router';
import type { Tone } from '@/constants/palette';
import type {
  AuditAction,
  AuditEntry,
  AuditSubject,
  AuditValue,
  FieldChange,
} from '@/domain/records/controls';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const TONES: Partial<Record<AuditAction, Tone>> = {
  create: 'up',
  approve: 'up',
  delete: 'down',
  decline: 'down',
  dismiss: 'down',
  request: 'warning',
};

const PLACES: Partial<Record<AuditSubject, (id: string) => Href>> = {
  office: (id) => `/offices/${id}`,
  group: (id) => `/groups/${id}`,
  client: (id) => `/clients/${id}`,
  account: (id) => `/accounts/${id}`,
  dealer: (id) => `/dealers/${id}`,
  approval: (id) => `/approvals/${id}`,
  delivery: (id) => `/transactions/${id}`,
  'held-event': (id) => `/held-events/${id}`,
};

/** What is deleted, or has no screen of its own, still has its history. */
const placeOf = ({ subject, subjectId, action }: AuditEntry): Href =>
  (action !== 'delete' && PLACES[subject]?.(subjectId)) || `/audit/${subjectId}`;

/** The fields whose stored text is not how the other screens put it. */
const WORDINGS: Record<string, (stored: string) => string> = {
  amount: numberLabel,
  approvalAbove: numberLabel,
  lots: numberLabel,
  transactionType: (type) => t(`terms.entry.${type}`, type),
};

function valueLabel(field: string, value: AuditValue): string {
  const word = WORDINGS[field];
  if (word && typeof value === 'string') return word(value);
  if (typeof value === 'boolean') return t(value ? 'controls.audit.yes' : 'controls.audit.no');
  return dotted([value].flat().join(', ')) || t('common.dash');
}

function Change({ field, before, after, isNew }: FieldChange & { isNew: boolean }) {
  return (
    <Text variant="caption" tone="muted">
      {t(`controls.audit.field.${field}`, field)}:{' '}
      <Text variant="caption">
        {isNew
          ? valueLabel(field, after)
          : t('controls.audit.change', {
              before: valueLabel(field, before),
              after: valueLabel(field, after),
            })}
      </Text>
    </Text>
  );
}

export function AuditCard({ entry, officeCode }: { entry: AuditEntry; officeCode?: string }) {
  const { instantLabel } = useTimeLabels();
  return (
    <Card shape="row" onPress={() => router.navigate(placeOf(entry))}>
      <Row>
        <Column grow>
          <Text variant="row">
            {dotted(
              t(`controls.audit.subject.${entry.subject}`),
              entry.label,
              entry.label !== officeCode && officeCode,
            )}
          </Text>
        </Column>
        <Badge label={t(`controls.audit.action.${entry.action}`)} tone={TONES[entry.action]} />
      </Row>
      <Text variant="small" tone="accent">
        {dotted(entry.dealerEmail ?? t('controls.audit.operator'), instantLabel(entry.createdAt))}
      </Text>
      <Column gap="xs">
        {entry.changes.map((change) => (
          <Change
            key={change.field}
            {...change}
            isNew={change.before === null && entry.action !== 'edit'}
          />
        ))}
        {entry.comment !== '' && <Text variant="caption">“{entry.comment}”</Text>}
      </Column>
    </Card>
  );
}
