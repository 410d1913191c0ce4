import { cacheKey } from '@/lib/storage/cacheKey';
import type { Services } from '@/services';
import { isCacheAbandoned, useCacheStore } from '@/stores/cache';
import { isOnline, useConnectionStore } from '@/stores/connection';
import { NO_SESSION, useSessionStore } from '@/stores/session';
import { listenIntoCache } from '../live/listenIntoCache';
import { upgradeSentLogs } from '../postings/sentLog';
import { refreshAllInView } from '../queries/queryClient';
import { restoreLock, watchAbsence } from './appLock';
import { persistCopy, restoreCopy } from './persistCopy';
import { forgetReads, openFromCopy, takeDealer, takePreferences, takeUser } from './transitions';
import { watchPulse } from './watchPulse';

type Stop = () => void;

const stopAll = (stops: Stop[]) => stops.splice(0).forEach((stop) => stop());

function watchConnection({ device, database }: Services): Stop[] {
  return [
    useConnectionStore.subscribe((now, before) => {
      const hasReturned = now.inForeground && !before.inForeground;
      if (hasReturned && isCacheAbandoned(Date.now())) {
        useSessionStore.setState({ ...NO_SESSION, phase: 'opening' });
        forgetReads(useCacheStore.getState().ownerId);
      }
      if (hasReturned || (now.hasNetwork && !before.hasNetwork)) void database.reconnect();
      // A call that left on a dead connection would otherwise be awaited until its time-out.
      if (isOnline(now) && before.stalled > 0) void refreshAllInView();
    }),
    device.watchNetwork((hasNetwork) => useConnectionStore.setState({ hasNetwork })),
    device.watchForeground((inForeground) => useConnectionStore.setState({ inForeground })),
  ];
}

/** Follows the dealer's own two documents, so that a change of rights shows at once. */
function watchDealer(services: Services): Stop[] {
  const { database } = services;
  const listeners: Stop[] = [];
  let watched: number | null = null;

  function follow() {
    const { ownerId: uid, generation } = useCacheStore.getState();
    const { hasNetwork, inForeground } = useConnectionStore.getState();
    const wanted = uid && hasNetwork && inForeground ? generation : null;
    if (wanted === watched) return;
    watched = wanted;
    stopAll(listeners);
    if (!uid || wanted === null) return;
    listeners.push(
      listenIntoCache(
        cacheKey.record('preferences', uid),
        database.watchRecord('preferences', uid),
        null,
        takePreferences,
      ),
      listenIntoCache(
        cacheKey.record('dealers', uid),
        database.watchRecord('dealers', uid),
        null,
        (dealer) => takeDealer(services, dealer),
      ),
    );
  }

  follow();
  return [
    useCacheStore.subscribe(follow),
    useConnectionStore.subscribe(follow),
    () => stopAll(listeners),
  ];
}

/** Everything that runs for as long as the app does. */
export function runSession(services: Services): Stop {
  const stops = [...watchConnection(services), persistCopy(services), watchAbsence(services)];
  void services.phone.hideFromSwitcher();
  services.phone.forgetShared();
  const opening = [restoreCopy, restoreLock, upgradeSentLogs].map((step) => step(services));
  void Promise.allSettled(opening).then(() => {
    if (stops.length === 0) return;
    openFromCopy();
    stops.push(
      ...watchDealer(services),
      ...watchPulse(services),
      services.auth.watchUser((uid) => takeUser(services, uid)),
    );
  });
  return () => stopAll(stops);
}
