import { create } from 'zustand';

export interface Awaited {
  from: 'deliveries' | 'approvals';
  id: string;
}

const MOST_AWAITED = 5;

/** This dealer's latest postings whose answer will get a toast. The inbox holds the rest. */
export const useAwaitedStore = create<{ awaited: Awaited[] }>(() => ({ awaited: [] }));

export function stopAwaiting({ from, id }: Awaited): void {
  useAwaitedStore.setState(({ awaited }) => ({
    awaited: awaited.filter((other) => other.from !== from || other.id !== id),
  }));
}

export function awaitAnswer(item: Awaited): void {
  stopAwaiting(item);
  useAwaitedStore.setState(({ awaited }) => ({ awaited: [...awaited, item].slice(-MOST_AWAITED) }));
}
