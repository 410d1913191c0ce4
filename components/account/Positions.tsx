import { router } from 'expo-router';
import type { ValuedPosition } from '@/domain/valuation/position';
import { figuresOf } from '@/domain/valuation/account';
import { useOpenPositions, type ValuedAccount } from '@/hooks/live/account';
import { t } from '@/i18n';
import { positionLabel } from '@/lib/labels/entries';
import { numberLabel } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { RoundingRow } from '../common/RoundingRow';
import { PushedScreen } from '../common/Screen';
import { EntryRow } from '../ui/EntryRow';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const SHOWN_IN_DETAIL = 5;

function PositionRow({ position }: { position: ValuedPosition }) {
  const { side, accrued } = position;
  return (
    <EntryRow
      icon={side === 'buy' ? 'trending-up' : 'trending-down'}
      tone={side === 'buy' ? 'accent' : 'second'}
      title={positionLabel(position)}
      lines={[
        t('account.prices', {
          open: numberLabel(position.openPrice),
          current: numberLabel(position.currentPrice),
        }),
        ...(Number(accrued) ? [t('terms.inclAccrued', { amount: numberLabel(accrued) })] : []),
      ]}
      figure={{ value: position.floatingPl, signed: true }}
      note={position.currency}
      onPress={() => router.navigate(`/trades/${position.id}`)}
    />
  );
}

export function NewestPositions({
  valued: { account, accountState, positions },
}: {
  valued: ValuedAccount;
}) {
  const { accrued = '0' } = accountState;
  const seeAll = {
    label: t('common.seeAll'),
    onPress: () => router.navigate(`/accounts/${account.id}/positions`),
  };
  return (
    <Section
      title={t('terms.figure.openPositions')}
      action={account.openPositions > SHOWN_IN_DETAIL ? seeAll : undefined}
    >
      <Text variant="caption" tone="muted">
        {account.hasPositions
          ? t('account.open', { count: account.openPositions })
          : t('account.noPositions')}
      </Text>
      {Boolean(Number(accrued)) && (
        <Facts
          facts={[
            {
              label: t('terms.accrued'),
              value: <Figure value={accrued} unit={account.currency} signed />,
            },
          ]}
        />
      )}
      {positions.slice(0, SHOWN_IN_DETAIL).map((position) => (
        <PositionRow key={position.id} position={position} />
      ))}
      {positions.length <= SHOWN_IN_DETAIL && (
        <RoundingRow
          of={t('terms.figure.floatingPl')}
          total={figuresOf(accountState).floatingPl}
          printed={positions.map(({ floatingPl }) => floatingPl)}
          currency={account.currency}
        />
      )}
    </Section>
  );
}

export function PositionsView({ accountId }: { accountId: string }) {
  const reading = useOpenPositions(accountId);
  return (
    <PushedScreen title={t('terms.figure.openPositions')}>
      <ListBody
        reading={reading}
        keyOf={({ id }) => id}
        renderRow={(position) => <PositionRow position={position} />}
        empty={{ icon: 'layers', title: t('account.noPositions') }}
      />
    </PushedScreen>
  );
}
