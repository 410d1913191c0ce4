import { UNKNOWN_OFFICE } from '@/domain/records/market';
import type { Scope } from '@/domain/scope/scope';
import type { Reader } from '../database/Reader';

/** Trading events that are not booked, and may belong in a scope's figures. */
export async function countHeldEvents(reader: Reader, { offices }: Scope): Promise<number> {
  const held = await reader.get('counters', 'heldEvents');
  const affected = offices.length > 0 ? [UNKNOWN_OFFICE, ...offices.map(({ id }) => id)] : [];
  return affected.reduce((count, officeId) => count + (held?.[officeId] ?? 0), 0);
}
