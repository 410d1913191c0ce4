import { useConnectionStore } from '@/stores/connection';

/** Undefined until the connection has told. */
export const useTakesCommands = (source: string | null): boolean | undefined =>
  useConnectionStore(({ sources }) =>
    sources?.some(({ name, takesCommands }) => name === source && takesCommands),
  );
