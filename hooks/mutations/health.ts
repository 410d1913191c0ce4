import { useEffect, useRef, useState } from 'react';
import type { Verification } from '@/domain/calls/verify';
import { useServices } from '../session/useServices';
import { useAttempt } from './useAttempt';
import { useCommand } from './useCommand';

/** Tries every held event of a source again, in order. */
export function useHeldRetry() {
  const retry = useCommand('retryHeldEvents');
  return async (source: string) => {
    let sum = await retry({ source });
    while (sum.next) {
      const page = await retry({ source, afterSeq: sum.next });
      sum = {
        ...page,
        applied: sum.applied + page.applied,
        stillHeld: sum.stillHeld + page.stillHeld,
      };
    }
    return sum;
  };
}

/** Checks the books page by page. `progress` gathers the pages so far, and has no `next` at the end. */
export function useVerification() {
  const { call } = useServices();
  const { run, isBusy, error } = useAttempt();
  const [progress, setProgress] = useState<Verification | null>(null);
  const isWanted = useRef(false);
  const stop = () => {
    isWanted.current = false;
  };
  useEffect(() => stop, []);

  async function verify(fromStart: boolean) {
    isWanted.current = true;
    setProgress(null);
    let sum = await call('verifyBooks', { fromStart });
    setProgress(sum);
    while (sum.next && isWanted.current) {
      const page = await call('verifyBooks', { cursor: sum.next });
      sum = { ...page, rows: [...sum.rows, ...page.rows], unlisted: sum.unlisted + page.unlisted };
      setProgress(sum);
    }
  }

  return {
    start: (fromStart: boolean) => run(() => verify(fromStart)),
    stop,
    isBusy,
    error,
    progress,
  };
}
