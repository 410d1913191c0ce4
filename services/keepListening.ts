import { backoffMs } from '@/lib/async/backoff';
import { isRefused } from '@/lib/labels/failures';

export type Subscribe<Data> = (observer: {
  /** Only what the server has confirmed. */
  onData: (data: Data) => void;
  /** The SDK answered from its memory, which offline is empty and says nothing of the book. */
  onUnconfirmed: () => void;
  /** The subscription has ended. */
  onError: (error: Error) => void;
}) => () => void;

export interface Listener<Data> {
  onData: (data: Data) => void;
  /** The rules refuse it: the record is gone, or no longer this dealer's. */
  onDenied: () => void;
  /** An error, as for an index that is still building, is an answer: the connection is fine. */
  onTrouble: (trouble: 'stalled' | 'failing' | null) => void;
  onError?: (error: Error) => void;
}

/** Reconnecting takes a moment, which is no reason to alarm anyone. */
export const STALL_AFTER_MS = 5000;

/** The one listener: subscribes, backs off after an error, subscribes again, and tells a stall. */
export function keepListening<Data>(
  subscribe: Subscribe<Data>,
  listener: Listener<Data>,
): () => void {
  let failures = 0;
  let unsubscribe = () => {};
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const awaitServer = () => {
    stallTimer ??= setTimeout(() => listener.onTrouble('stalled'), STALL_AFTER_MS);
  };
  const settle = (trouble: 'failing' | null) => {
    clearTimeout(stallTimer);
    clearTimeout(retryTimer);
    stallTimer = undefined;
    listener.onTrouble(trouble);
  };

  function start() {
    awaitServer();
    unsubscribe = subscribe({
      onUnconfirmed: awaitServer,
      onData(data) {
        failures = 0;
        settle(null);
        listener.onData(data);
      },
      onError(error) {
        const isDenied = isRefused(error, 'not-allowed');
        unsubscribe();
        settle(isDenied ? null : 'failing');
        retryTimer = setTimeout(start, backoffMs(failures++));
        if (isDenied) listener.onDenied();
        else listener.onError?.(error);
      },
    });
  }

  start();
  return () => {
    unsubscribe();
    settle(null);
  };
}
