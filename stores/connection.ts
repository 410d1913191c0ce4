import { create } from 'zustand';
import type { Source } from '@/domain/records/market';

/** `stalled`: the server does not answer. `failing`: it answers one query with an error. */
type Trouble = 'stalled' | 'failing';

/** Each trouble has the count of the listeners that are in it. */
interface ConnectionState extends Record<Trouble, number> {
  hasNetwork: boolean;
  inForeground: boolean;
  /** When the connection was last proved, on the phone's clock. */
  heardAtMs: number;
  /** The trading servers as they were then. Null until this connection has told. */
  sources: Source[] | null;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  inForeground: true,
  stalled: 0,
  failing: 0,
  heardAtMs: 0,
  sources: null,
}));

export const isOnline = ({ hasNetwork, stalled }: ConnectionState): boolean =>
  hasNetwork && stalled === 0;

/** Gives one listener its vote on the connection. */
export function createTroubleReporter(): (trouble: Trouble | null) => void {
  let reported: Trouble | null = null;
  return (trouble) => {
    if (trouble === reported) return;
    const counts = useConnectionStore.getState();
    const recount = (kind: Trouble) =>
      counts[kind] + Number(trouble === kind) - Number(reported === kind);
    const votes = { stalled: recount('stalled'), failing: recount('failing') };
    reported = trouble;
    useConnectionStore.setState(votes);
  };
}
