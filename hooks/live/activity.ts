import type { Account } from '@/domain/records/directory';
import type { EntryKind } from '@/domain/records/journal';
import { useGrowingList } from './useGrowingList';

/** A reversal or a correction has its original's kind, and is newer: a list of one has the other. */
export const ACTIVITY_KINDS = {
  all: ['opening', 'money', 'charge', 'position_close'],
  money: ['opening', 'money'],
  charges: ['charge'],
  trades: ['position_close'],
} as const satisfies Record<string, readonly EntryKind[]>;
export type ActivityFilter = keyof typeof ACTIVITY_KINDS;

/** What moved an account's money, last booked first. */
export const useActivity = ({ id: accountId, officeId }: Account, filter: ActivityFilter) =>
  useGrowingList({
    from: 'logEvents',
    where: { officeId, accountId },
    anyOf: { kind: ACTIVITY_KINDS[filter] },
    orderBy: [['accountSeq', 'desc']],
  });
