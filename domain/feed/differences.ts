import { decimal, type Decimal } from '../decimal';
import { unique } from '../lists';
import { amountText } from '../money';
import type { Mismatch } from '../records/directory';
import type { Position } from '../records/history';

/** Servers convert margin at the rate of each open, and we at the latest. */
const MARGIN_TOLERANCE = '0.02';
const POSITIONS_LISTED = 20;

export function marginDifference(theirs: string, ours: Decimal, currency: string) {
  const printed = {
    theirs: amountText(decimal(theirs), currency),
    ours: amountText(ours, currency),
  };
  const gap = decimal(printed.theirs).minus(printed.ours).abs();
  return gap.gt(decimal(printed.theirs).times(MARGIN_TOLERANCE).abs()) ? printed : undefined;
}

export function positionDifferences(
  listed: readonly { position: string; volume: string }[],
  open: readonly Position[],
): Mismatch['positions'] {
  const theirLots = new Map(listed.map(({ position, volume }) => [position, volume]));
  const ourLots = new Map(open.map(({ ticket, volume }) => [ticket, volume]));
  const all = unique([...theirLots.keys(), ...ourLots.keys()])
    .map((ticket) => ({
      ticket,
      theirs: theirLots.get(ticket) ?? '0',
      ours: ourLots.get(ticket) ?? '0',
    }))
    .filter(({ theirs, ours }) => !decimal(theirs).eq(ours));
  return all.length > 0 ? { count: all.length, first: all.slice(0, POSITIONS_LISTED) } : undefined;
}
