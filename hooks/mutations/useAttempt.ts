import { useRef, useState } from 'react';
import { useHaptics } from '../session/useServices';

/** Runs one task at a time, so that a double tap acts once, and holds what it failed with. */
export function useAttempt() {
  const feel = useHaptics();
  const isRunning = useRef(false);
  const [state, setState] = useState<{ isBusy: boolean; error: Error | null }>({
    isBusy: false,
    error: null,
  });

  async function run(task: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    const error = await Promise.resolve()
      .then(task)
      .then(
        () => null,
        (failure: Error) => failure,
      );
    if (error) feel?.('error');
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run };
}
