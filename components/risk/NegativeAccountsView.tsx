import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import type { WatchRow } from '@/domain/calls/risk';
import { LIMITS } from '@/domain/limits';
import { useNegativeAccounts } from '@/hooks/queries/risk';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WatchCard } from './WatchCard';
import { WriteOffSheet } from './WriteOffSheet';

/** A batch is of one office, and has no account that would be refused. */
function useBatch(rows: WatchRow[]) {
  const [ids, setIds] = useState<string[]>([]);
  const eligible = rows.filter(({ status, heldEvents }) => status === 'active' && heldEvents === 0);
  const first = eligible.find(({ accountId }) => ids.includes(accountId));
  const ofOffice = eligible.filter(({ officeId }) => officeId === (first ?? eligible[0])?.officeId);
  const chosen = ofOffice.filter(({ accountId }) => ids.includes(accountId));
  const choose = (some: WatchRow[]) =>
    setIds(some.slice(0, LIMITS.writeOffs).map(({ accountId }) => accountId));
  return {
    chosen,
    allows: (row: WatchRow) => (first ? ofOffice : eligible).includes(row),
    toggle: (row: WatchRow) =>
      choose(chosen.includes(row) ? chosen.filter((one) => one !== row) : [...chosen, row]),
    chooseAll: () => choose(ofOffice),
    clear: () => choose([]),
  };
}

export function NegativeAccountsView() {
  const reading = useNegativeAccounts();
  const { head, data: rows = [] } = reading;
  const mayWriteOff = useMay('reconcile') && rows.length > 0;
  const { chosen, ...batch } = useBatch(rows);
  // The sheet keeps the amounts that it opened with, whatever the list does meanwhile.
  const [confirming, setConfirming] = useState<WatchRow[] | null>(null);

  function tickBox(row: WatchRow) {
    const isChosen = chosen.includes(row);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        aria-label={dotted(row.clientName, row.number)}
        disabled={!batch.allows(row)}
        onPress={() => batch.toggle(row)}
        style={styles.box}
      >
        <Icon
          name={isChosen ? 'check-square' : 'square'}
          size={22}
          tone={isChosen ? 'accent' : 'muted'}
        />
      </Touchable>
    );
  }
  const chooser =
    chosen.length > 0
      ? { label: t('risk.negative.clear'), onPress: batch.clear }
      : { label: t('risk.negative.chooseAll'), onPress: batch.chooseAll };
  const header = (
    <>
      <StatusFilters compact />
      {head && rows.length > 0 && (
        <>
          <Hero
            tone="down"
            label={t('risk.negative.owed')}
            figure={{ value: head.owed, unit: head.currency }}
            caption={t('risk.negative.caption', { count: head.counts.negative })}
          />
          <Section title={t('risk.negative.order')} action={mayWriteOff ? chooser : undefined} />
        </>
      )}
    </>
  );
  return (
    <PushedScreen
      title={t('risk.negative.title')}
      toolbar={
        mayWriteOff && (
          <Button
            writes
            compact
            kind="danger"
            label={t('risk.negative.writeOff', { count: chosen.length })}
            disabled={chosen.length === 0}
            onPress={() => setConfirming(chosen)}
          />
        )
      }
    >
      <ListBody
        reading={reading}
        header={header}
        keyOf={(row) => row.accountId}
        renderRow={(row) => (
          <WatchCard
            row={row}
            action={mayWriteOff && tickBox(row)}
            onPress={() => router.navigate(`/accounts/${row.accountId}`)}
          />
        )}
        footer={
          mayWriteOff && (
            <Text variant="small" tone="muted">
              {t('risk.negative.rules')}
            </Text>
          )
        }
        empty={{
          icon: 'minus-circle',
          title: t('risk.negative.empty'),
          body: t('risk.negative.emptyHint'),
        }}
      />
      {confirming && (
        <WriteOffSheet
          rows={confirming}
          onStarted={batch.clear}
          onClose={() => setConfirming(null)}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
