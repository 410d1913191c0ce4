import { useMutation } from '@tanstack/react-query';
import { useServices } from '../session/useServices';

/** Takes answers off their maker's Inbox count. If the call fails, they simply stay there. */
export function useMarkRead() {
  const { call } = useServices();
  return useMutation({ mutationFn: (ids: string[]) => call('markDecisionsRead', { ids }) }).mutate;
}
