import { useState } from 'react';
import { Refusal } from '@/domain/refusal';
import { queryClient } from '../queries/queryClient';
import { useServices } from '../session/useServices';

/** Decides several requests, each as if by itself. A refusal stays with its request, and stops no other. */
export function useBatchDecision() {
  const { call } = useServices();
  const [refusals, setRefusals] = useState<Record<string, Refusal | undefined>>({});

  async function decideEach(ids: string[], approve: boolean) {
    for (const id of ids) {
      await call('decideApproval', { id, approve }).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        setRefusals((earlier) => ({ ...earlier, [id]: error }));
      });
    }
  }
  const decide = (ids: string[], approve: boolean) =>
    decideEach(ids, approve).finally(() => void queryClient.invalidateQueries());
  return { decide, refusals };
}
