import { useEffect, useState } from 'react';
import { useIsInView } from '../device/useConnection';

/** The phone's clock, ticking while the screen is in view. Market times need `useServerNow`. */
export function useNow(everyMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isInView = useIsInView();
  useEffect(() => {
    if (!isInView) return;
    const tick = () => setNowMs(Date.now());
    tick();
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isInView]);
  return nowMs;
}
