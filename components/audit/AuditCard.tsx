import { router, type Href } from 'expo-router';
import type { Tone } from '@/constants/palette';
import type { AuditAction, AuditEntry, AuditSubject, FieldChange } from '@/domain/records/controls';
import { useMay } from '@/hooks/session/useDealer';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { actorLabel, changeLabel, fieldLabel, valueLabel } from '@/lib/labels/changes';
import { dotted } from '@/lib/labels/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text, WrittenText } from '../ui/Text';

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
  job: (id) => `/jobs/${id}`,
  delivery: (id) => `/transactions/${id}`,
  command: (id) => `/commands/${id}`,
  'held-event': (id) => `/held-events/${id}`,
};

/** What is deleted, or has no screen that this person may open, still has its history. */
const placeOf = ({ subject, subjectId, action }: AuditEntry, mayReconcile: boolean): Href =>
  (action !== 'delete' &&
    (subject !== 'held-event' || mayReconcile) &&
    PLACES[subject]?.(subjectId)) ||
  `/audit/${subjectId}`;

function Change({ isNew, ...change }: FieldChange & { isNew: boolean }) {
  return (
    <Text variant="caption" tone="muted">
      {fieldLabel(change)}:{' '}
      <Text variant="caption">
        {isNew ? valueLabel(change.field, change.after) : changeLabel(change)}
      </Text>
    </Text>
  );
}

export function AuditCard({ entry, officeCode }: { entry: AuditEntry; officeCode?: string }) {
  const { instantLabel } = useTimeLabels();
  const staffName = useStaffName();
  const mayReconcile = useMay('reconcile');
  return (
    <Card shape="row" onPress={() => router.navigate(placeOf(entry, mayReconcile))}>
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
        {dotted(actorLabel(entry, staffName), instantLabel(entry.createdAt))}
      </Text>
      <Column gap="xs">
        {entry.changes.map((change) => (
          <Change
            key={change.field}
            {...change}
            isNew={change.before === null && entry.action !== 'edit'}
          />
        ))}
        {entry.comment !== '' && (
          <WrittenText variant="caption">{`“${entry.comment}”`}</WrittenText>
        )}
      </Column>
    </Card>
  );
}
