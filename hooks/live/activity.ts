import type { Account } from '@/domain/records/directory';
import type { EntryKind } from '@/domain/records/journal';
import { useIsOnline } from '../device/useConnection';
import { useGrowingList } from './useGrowingList';

/** A reversal or a correction has its original's kind, and is newer: a list of one has the other. */
export const ACTIVITY_KINDS = {
  all: ['opening', 'money', 'charge', 'position_close'],
  money: ['opening', 'money'],
  charges: ['charge'],
  trades: ['position_close'],
} as const satisfies Record<string, readonly EntryKind[]>;
export type ActivityFilter = keyof typeof ACTIVITY_KINDS;

const useEntries = ({ id: accountId, officeId }: Account, kind: readonly EntryKind[]) =>
  useGrowingList({
    from: 'logEvents',
    where: { officeId, accountId },
    anyOf: { kind },
    orderBy: [['accountSeq', 'desc']],
  });

/** What moved an account's money, last booked first. */
export function useActivity(account: Account, filter: ActivityFilter) {
  const kinds: readonly EntryKind[] = ACTIVITY_KINDS[filter];
  const own = useEntries(account, kinds);
  // Online this is the same query, which is read once. Offline it is the copy of the whole list.
  const whole = useEntries(account, useIsOnline() ? kinds : ACTIVITY_KINDS.all);
  const held = whole.data?.filter(({ kind }) => kinds.includes(kind));
  return own.data || !held?.length ? own : { ...whole, data: held };
}
