import { router } from 'expo-router';
import type { Unfinished } from '@/domain/calls/signOff';
import { keysOf } from '@/domain/lists';
import type { HealthListName } from '@/hooks/queries/health';
import { t } from '@/i18n';
import { numberLabel } from '@/lib/labels/format';
import { Badge } from '../ui/Badge';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';

const LISTS = {
  heldEvents: 'held',
  rejectedPostings: 'rejected',
  differences: 'differences',
} as const satisfies Record<keyof Unfinished, HealthListName>;

export function UnfinishedWork({ counts }: { counts: Unfinished }) {
  const facts = keysOf(LISTS).map((name) => ({
    label: t(`controls.audit.field.${name}`),
    ...(counts[name] > 0
      ? {
          value: <Badge label={numberLabel(counts[name])} tone="warning" />,
          onPress: () => router.navigate(`/health/${LISTS[name]}`),
        }
      : { value: t('controls.health.none') }),
  }));
  return (
    <Section title={t('reports.signOff.unfinished')}>
      <Facts facts={facts} />
    </Section>
  );
}
