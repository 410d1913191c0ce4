import { parse, v4, v5 } from 'uuid';

// Part of the stored format: another namespace would orphan every derived id.
const NAMESPACE = parse('0d5f1f0e-6b0c-4b53-9c1e-7a1f3b8e52d4');

export const newId = (): string => v4();

/** The same UUID for the same parts, so that "has this happened?" is one document read. */
export const derivedId = (...parts: unknown[]): string =>
  v5(Buffer.from(JSON.stringify(parts)), NAMESPACE);

export const reversalIdOf = (transactionId: string): string => derivedId('reversal', transactionId);

/** An account's entries are found by their numbers, with no query, and none can be written twice. */
export const entryIdOf = (accountId: string, accountSeq: number): string =>
  derivedId('entry', accountId, accountSeq);

/** Shared by the entry that a feed event booked and by its corrections. */
export const eventIdOf = (source: string, seq: number): string => derivedId('event', source, seq);
