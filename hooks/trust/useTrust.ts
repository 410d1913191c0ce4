import { doubtsAbout, isSilent } from '@/lib/trust/doubts';
import { useConnectionStore } from '@/stores/connection';
import { useSessionStore } from '@/stores/session';
import { useIsOnline } from '../device/useConnection';
import { useLiveList, useLiveRecord } from '../live/useLive';
import { MISSED_REFRESHES, type Reading } from '../queries/reading';
import { useNow } from '../time/useNow';
import { useKnownClock } from '../time/useTimeLabels';

/** The one answer to "can I rely on this?". `isCurrent` is for words of reassurance. */
export function useTrust({ data, basis = {}, copyFromMs }: Reading<unknown>) {
  const isOnline = useIsOnline();
  const sources = useConnectionStore((connection) => connection.sources);
  const heardAtMs = useConnectionStore((connection) => connection.heardAtMs);
  const refreshSeconds = useSessionStore((session) => session.preferences.refreshSeconds);
  const clock = useKnownClock();
  const nowMs = useNow(5000);
  const heartbeats =
    isOnline && sources && clock ? { sources, atMs: heardAtMs + clock.offsetMs } : null;
  const isAnySilent = heartbeats?.sources.some((source) => isSilent(source, heartbeats.atMs));
  const enabled = Boolean(isAnySilent && (basis.accountType ?? basis.accounts));
  const offices = useLiveList({ from: 'offices' }, { enabled }).data;
  const group = useLiveRecord('groups', enabled ? basis.groupId : null).data;
  const account = useLiveRecord('accounts', enabled ? basis.accountId : null).data;
  if (data === undefined) return { doubts: [], isCurrent: false };

  const narrowed = {
    ...basis,
    ...(group && { officeIds: [group.officeId] }),
    // No server books to a deleted account.
    ...(account !== undefined && { accounts: account ? [account] : [] }),
  };
  const doubts = doubtsAbout(narrowed, { isOnline, heartbeats, offices, copyFromMs, nowMs });
  // A report or a breakdown stands still, so in time it is right only as of then.
  const isRecent =
    heartbeats !== null &&
    (!basis.asOf ||
      heartbeats.atMs - Date.parse(basis.asOf) < MISSED_REFRESHES * refreshSeconds * 1000);
  return { doubts, isCurrent: isRecent && doubts.length === 0 };
}
