import type { ReactElement, ReactNode } from 'react';
import type { Collections } from '@/domain/records/collections';
import { HEALTH_LISTS, type HealthListName } from '@/hooks/queries/health';
import { useGrowingList } from '@/hooks/live/useGrowingList';
import { t } from '@/i18n';
import type { Selection } from '@/lib/lists/selection';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { DeliveryRow } from '../transaction/MoneyRow';
import { DifferenceRow } from './DifferenceRow';
import { HeldRow, RetryButtons } from './HeldEvents';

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
  const reading = useGrowingList(selection);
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
