import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  inForeground: boolean;
  /** The listeners that the server has stopped answering. */
  stalled: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  inForeground: true,
  stalled: 0,
}));

export const isOnline = ({ hasNetwork, stalled }: ConnectionState): boolean =>
  hasNetwork && stalled === 0;

/** Gives one listener its vote on the connection. */
export function createStallReporter(): (isStalled: boolean) => void {
  let wasStalled = false;
  return (isStalled) => {
    if (isStalled === wasStalled) return;
    wasStalled = isStalled;
    useConnectionStore.setState(({ stalled }) => ({ stalled: stalled + (isStalled ? 1 : -1) }));
  };
}
