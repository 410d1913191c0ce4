import { isSilent } from '@/lib/trust/doubts';
import { useConnectionStore } from '@/stores/connection';
import { useMarginCounts } from '../queries/risk';
import { useMay } from '../session/useDealer';
import { useKnownClock } from '../time/useTimeLabels';
import { useInbox } from './inbox';

/** What waits for this person, from readings that Status has anyway. */
export function useNeeds() {
  const watch = useMarginCounts().data;
  const { toDecide, troubled } = useInbox();
  const reconciles = useMay('reconcile');
  const sources = useConnectionStore((connection) => connection.sources);
  const heardAtMs = useConnectionStore((connection) => connection.heardAtMs);
  const clock = useKnownClock();

  const { call = 0, 'stop-out': atStopOut = 0, negative = 0 } = watch?.counts ?? {};
  const silent = clock && sources?.filter((source) => isSilent(source, heardAtMs + clock.offsetMs));
  return {
    calls: call + atStopOut,
    negative,
    approvals: toDecide.length,
    rejected: troubled.filter(({ state }) => state === 'rejected').length,
    held: reconciles ? (watch?.heldEvents ?? 0) : 0,
    silent: reconciles ? (silent?.length ?? 0) : 0,
  };
}

export type Need = keyof ReturnType<typeof useNeeds>;
