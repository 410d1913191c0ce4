import type { WatchRow } from '@/domain/calls/risk';
import { groupBy } from '@/domain/lists';
import { instantOf, shiftDay } from '@/domain/time';
import { lastCallOn } from '@/lib/risk/calls';
import { useServerNow } from '../time/useServerClock';
import { useLiveList } from './useLive';

/** Friday's calls still show on Monday. */
const DAYS_BACK = 3;

/** The desk's recent calls, live. One listener serves the list, however its rows change. */
export function useCalls() {
  const nowMs = useServerNow(5000);
  const since = shiftDay(instantOf(nowMs ?? 0).slice(0, 10), -DAYS_BACK);
  const { data: notes, error } = useLiveList(
    { from: 'notes', orderBy: [['createdAt', 'desc']], before: [since] },
    { enabled: nowMs !== undefined },
  );
  const byClient = groupBy(notes ?? [], ({ clientId }) => clientId);
  return {
    error,
    callOn: ({ accountId, clientId }: WatchRow) =>
      lastCallOn(accountId, byClient.get(clientId) ?? [], nowMs ?? 0),
  };
}
