import { router } from 'expo-router';
import { useState } from 'react';
import type { WatchRow } from '@/domain/calls/risk';
import { NEAR_CALL_FACTOR } from '@/domain/valuation/account';
import { useCalls } from '@/hooks/live/calls';
import type { Reading } from '@/hooks/queries/reading';
import { useMarginWatch } from '@/hooks/queries/risk';
import { useTrust } from '@/hooks/trust/useTrust';
import { t } from '@/i18n';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { StatusFilters } from '../status/StatusFilters';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import type { EmptyStateProps } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { CallLine } from './CallLine';
import { NegativeTotal } from './NegativeTotal';
import { RingButton } from './RingButton';
import { StateCounts } from './StateCounts';
import { WatchCard } from './WatchCard';
import { WatchSheet } from './WatchSheet';

/** An empty list is good news only where nothing is in doubt. */
function useEmptyState(reading: Reading<unknown>): EmptyStateProps | undefined {
  const { doubts, isCurrent } = useTrust(reading);
  if (doubts.length > 0)
    return { icon: 'help-circle', title: t('risk.watch.unsure'), body: t('risk.watch.unsureHint') };
  const body = t('risk.watch.emptyHint', { factor: NEAR_CALL_FACTOR });
  return isCurrent ? { icon: 'shield', title: t('risk.watch.empty'), body } : undefined;
}

export function MarginWatchView() {
  const reading = useMarginWatch();
  const { head, data: rows } = reading;
  const { callOn, error: callsError } = useCalls();
  const whenNone = useEmptyState(reading);
  const [hidesDealtWith, setHidesDealtWith] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = rows?.find(({ accountId }) => accountId === openId);
  if (openId && !opened) setOpenId(null);

  // No promise holds off a stop-out.
  const toRing = rows?.filter(
    (row) => row.state === 'stop-out' || callOn(row)?.state !== 'dealt-with',
  );
  const header = (
    <>
      <StatusFilters compact>
        <Chip
          label={t('risk.call.hide')}
          selected={hidesDealtWith}
          onPress={() => setHidesDealtWith(!hidesDealtWith)}
        />
      </StatusFilters>
      {callsError && <Notice text={t('risk.call.unread')} />}
      {head && (
        <Card shape="row">
          <StateCounts counts={head.counts} />
        </Card>
      )}
    </>
  );
  function cardOf(row: WatchRow) {
    const call = callOn(row);
    return (
      <WatchCard
        row={row}
        action={<RingButton row={row} />}
        onPress={() => setOpenId(row.accountId)}
      >
        {call && <CallLine call={call} accountId={row.accountId} numberOfLines={2} />}
      </WatchCard>
    );
  }
  return (
    <PushedScreen
      title={t('risk.watch.title')}
      actions={
        <IconButton
          icon="sliders"
          label={t('risk.whatIf.title')}
          onPress={() => router.navigate('/what-if')}
        />
      }
    >
      <ListBody
        reading={{ ...reading, data: hidesDealtWith ? toRing : rows }}
        header={header}
        keyOf={(row) => row.accountId}
        renderRow={cardOf}
        footer={<NegativeTotal watch={head} />}
        empty={
          rows?.length
            ? { icon: 'phone', title: t('risk.call.allDone'), body: t('risk.call.allDoneHint') }
            : whenNone
        }
      />
      {opened && <WatchSheet row={opened} call={callOn(opened)} onClose={() => setOpenId(null)} />}
    </PushedScreen>
  );
}
