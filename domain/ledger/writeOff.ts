import { LIMITS } from '../limits';
import { toMinor } from '../money';
import type { Account } from '../records/directory';
import { Refusal } from '../refusal';
import { netMinor } from './funds';

/** What brings a negative equity to 0, as far as one transaction may. */
export const writeOffMinorOf = (equityMinor: number, currency: string): number =>
  Math.min(-equityMinor, toMinor(String(LIMITS.postingAmount), currency));

/** A held event may be the very deposit or trade that changes the debt. */
export function checkWriteOff(account: Account, amountMinor: number): void {
  if (account.heldEvents > 0) throw new Refusal('events-held');
  if (account.hasPositions || amountMinor !== writeOffMinorOf(netMinor(account), account.currency))
    throw new Refusal('debt-changed');
}
