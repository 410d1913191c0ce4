import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { minorText } from '@/domain/money';
import type { Collections } from '@/domain/records/collections';
import type { Account } from '@/domain/records/directory';
import { HEALTH_LISTS, type HealthListName } from '@/hooks/queries/health';
import { usePagedList } from '@/hooks/queries/usePagedList';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { asTyped } from '@/lib/forms/asTyped';
import { differenceLabel } from '@/lib/labels/outbox';
import type { Selection } from '@/lib/lists/selection';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { DeliveryRow } from '../transaction/MoneyRow';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Row } from '../ui/Stack';
import { HeldRow, RetryButtons } from './HeldEvents';

function DifferenceRow({
  account: { id, number, clientName, currency, mismatch },
}: {
  account: Account;
}) {
  const { timeLabel } = useTimeLabels();
  if (!mismatch) return null;
  const amount = asTyped(minorText(mismatch.balanceMinor, currency));
  const settle = () =>
    router.push(`/accounts/${id}/post?type=adjustment&bookOnly=true&amount=${amount}`);
  return (
    <EntryRow
      icon="git-pull-request"
      tone="warning"
      title={dotted(number, clientName)}
      lines={[
        t('controls.health.theirsLessOurs', { difference: differenceLabel(mismatch, currency) }),
        dotted(mismatch.source, timeLabel(mismatch.comparedAt)),
      ]}
    >
      <Row wrap justify="flex-end">
        <Button
          kind="link"
          label={t('terms.account')}
          onPress={() => router.push(`/accounts/${id}`)}
        />
        {mismatch.balanceMinor !== 0 && (
          <Button
            writes
            compact
            kind="outline"
            label={t('controls.health.settle')}
            onPress={settle}
          />
        )}
      </Row>
    </EntryRow>
  );
}

interface ListProps<Name extends 'heldEvents' | 'deliveries' | 'accounts'> {
  selection: Selection<Name>;
  renderRow: (row: Collections[Name]) => ReactElement;
  headerFor?: (rows: Collections[Name][]) => ReactNode;
}

function List<Name extends 'heldEvents' | 'deliveries' | 'accounts'>({
  selection,
  renderRow,
  headerFor,
}: ListProps<Name>) {
  const reading = usePagedList(selection);
  return (
    <ListBody
      reading={reading}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      header={reading.data && headerFor?.(reading.data)}
      empty={{
        icon: 'check-circle',
        title: t('controls.health.allClear'),
        body: t('controls.health.allClearHint'),
      }}
    />
  );
}

function listOf(name: HealthListName) {
  switch (name) {
    case 'held':
      return (
        <List
          selection={HEALTH_LISTS.held}
          renderRow={(held) => <HeldRow held={held} />}
          headerFor={(rows) => <RetryButtons held={rows} />}
        />
      );
    case 'differences':
      return (
        <List
          selection={HEALTH_LISTS.differences}
          renderRow={(account) => <DifferenceRow account={account} />}
        />
      );
    default:
      return (
        <List
          selection={HEALTH_LISTS[name]}
          renderRow={(delivery) => <DeliveryRow delivery={delivery} />}
        />
      );
  }
}

export function HealthListView({ name }: { name: HealthListName }) {
  return <PushedScreen title={t(`controls.health.${name}`)}>{listOf(name)}</PushedScreen>;
}
