import { millisecondsInHour } from 'date-fns/constants';
import type { Note } from '@/domain/records/notes';

/** How long an answered call counts, where the client named no time. */
const UNTIMED_MS = millisecondsInHour;

export interface LastCall {
  note: Note;
  state: 'open' | 'dealt-with' | 'overdue';
}

function stateOf({ outcome, promisedBy, createdAt }: Note, nowMs: number): LastCall['state'] {
  if (promisedBy) return Date.parse(promisedBy) > nowMs ? 'dealt-with' : 'overdue';
  const isRecent = nowMs - Date.parse(createdAt) < UNTIMED_MS;
  return outcome !== 'no-answer' && isRecent ? 'dealt-with' : 'open';
}

/**
 * From a client's notes, newest first. A call about another of their accounts is shown too, so that
 * they are not rung twice unawares, but it does not deal with this one.
 */
export function lastCallOn(
  accountId: string,
  notes: readonly Note[],
  nowMs: number,
): LastCall | undefined {
  const calls = notes.filter(({ outcome }) => outcome !== null);
  const own = calls.find((note) => (note.accountId ?? accountId) === accountId);
  if (own) return { note: own, state: stateOf(own, nowMs) };
  return calls[0] && { note: calls[0], state: 'open' };
}
