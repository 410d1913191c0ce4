import { useMutation } from '@tanstack/react-query';
import type { CallInput, CallName } from '@/domain/calls';
import { queryClient } from '../queries/queryClient';
import { useServices } from '../session/useServices';

/** Gives a function that runs a callable which writes: once, now, and never from a queue. */
export function useCommand<Name extends CallName>(name: Name) {
  const { call } = useServices();
  const { mutateAsync } = useMutation({
    mutationFn: (input: CallInput<Name>) => call(name, input),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  return mutateAsync;
}
