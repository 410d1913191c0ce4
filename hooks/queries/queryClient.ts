import { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@/domain/refusal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // `useCachedRead` decides when to read, from the network and from what is in view.
      networkMode: 'always',
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
    },
    // By default a mutation waits for the network and is sent later, which is an offline queue.
    mutations: { networkMode: 'always', retry: false },
  },
});

export const refreshAllInView = () => queryClient.refetchQueries({ type: 'active' });
