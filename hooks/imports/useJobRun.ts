import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Job } from '@/domain/records/jobs';
import { useJobRunStore } from '@/stores/jobRuns';
import { useCanWrite } from '../device/useConnection';
import { queryClient } from '../queries/queryClient';
import { useMay } from '../session/useDealer';
import { useServices } from '../session/useServices';

/** Confirms a job, or carries it on to its end, whichever screen the dealer goes to meanwhile. */
export function useJobRun(id: string) {
  const { call } = useServices();
  const state = useJobRunStore((runs) => runs[id]);

  async function toTheEnd(): Promise<undefined> {
    const { done, total, approvalId } = await call('runImport', { id });
    return done < total && !approvalId ? toTheEnd() : undefined;
  }
  const start = useLatestCallback(async () => {
    if (useJobRunStore.getState()[id] === 'busy') return;
    useJobRunStore.setState({ [id]: 'busy' });
    useJobRunStore.setState({ [id]: await toTheEnd().catch((error: Error) => error) });
    void queryClient.invalidateQueries();
  });
  return { start, isBusy: state === 'busy', error: state instanceof Error ? state : null };
}

/** New accounts go on by themselves after a restart. Money is never sent without a tap. */
export function useResumedJob({ id, kind, state }: Job) {
  const run = useJobRun(id);
  const { start } = run;
  const [canWrite, mayRun] = [useCanWrite(), useMay('manage-offices')];
  const isDue = canWrite && mayRun && kind === 'accounts' && state === 'running';
  useEffect(() => {
    if (isDue) void start();
  }, [isDue, start]);
  return run;
}
