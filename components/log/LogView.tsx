import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { Entry } from '@/domain/records/journal';
import { useLog, useLogFilters } from '@/hooks/live/log';
import { t } from '@/i18n';
import { countLabel, dotted } from '@/lib/labels/format';
import { resetLogFilters, setLogFilters } from '@/stores/logFilters';
import { ListBody } from '../common/ListBody';
import { TabScreen } from '../common/Screen';
import type { EmptyStateProps } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { ArrivalsPill } from './ArrivalsPill';
import { LogChips } from './LogChips';
import { LogRow } from './LogRow';

/** Within this of the top, a new first row is still in view. */
const NEAR_TOP = 24;

function useEmptyState(): EmptyStateProps {
  const { types, officeIds, accountType } = useLogFilters();
  const empty = { icon: 'activity', title: t('log.empty') } as const;
  if (types.length + officeIds.length === 0 && accountType !== 'demo')
    return { ...empty, body: t('log.emptyHint') };
  return {
    ...empty,
    body: t('log.filteredHint'),
    action: { kind: 'outline', label: t('log.clearFilters'), onPress: resetLogFilters },
  };
}

export function LogView() {
  const list = useRef<FlashListRef<Entry>>(null);
  const [isPaused, setPaused] = useState(false);
  const [isScrolled, setScrolled] = useState(false);
  const { reading, arrivals, reversedIds } = useLog({ isPaused, isScrolled });
  const empty = useEmptyState();
  const arrivalsLabel = t('log.arrivals', { howMany: countLabel(arrivals) });

  function showNewest() {
    list.current?.scrollToTop();
    setScrolled(false);
  }

  function togglePause() {
    if (isPaused) showNewest();
    setPaused(!isPaused);
  }

  return (
    <TabScreen
      title={t('common.tabs.log')}
      subtitle={isPaused ? dotted(t('log.paused'), arrivalsLabel) : t('log.subtitle')}
      actions={
        <IconButton
          look="large"
          icon={isPaused ? 'play' : 'pause'}
          tone={isPaused ? 'warning' : 'plain'}
          label={t(isPaused ? 'log.resume' : 'log.pause')}
          count={isPaused ? arrivals : 0}
          onPress={togglePause}
        />
      }
      toolbar={
        <LogChips
          onChange={(changes) => {
            showNewest();
            setLogFilters(changes);
          }}
        />
      }
    >
      <Column grow>
        <ListBody
          dense
          ref={list}
          reading={reading}
          keyOf={({ id }) => id}
          renderRow={(entry) => <LogRow entry={entry} isReversed={reversedIds.has(entry.refId)} />}
          empty={empty}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > NEAR_TOP)}
        />
        {!isPaused && arrivals > 0 && <ArrivalsPill label={arrivalsLabel} onPress={showNewest} />}
      </Column>
    </TabScreen>
  );
}
