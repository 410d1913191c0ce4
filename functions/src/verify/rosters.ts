import { rosterIdOf } from '@/domain/records/rosters';
import type { Entry, RosterComparison } from '../rosters/compare';
import { readSettledName, unpackLine } from '../rosters/line';
import type { Reader } from '../database/Reader';
import { accountIdOf } from '../database/uniqueKeys';
import {
  dayFigures,
  discrepanciesOf,
  fundsFigures,
  legFigures,
  runningFigure,
  sumFigures,
  type Discrepancy,
  type Figure,
} from './figures';

async function figuresOf(reader: Reader, { key, name, line }: Entry): Promise<Figure[]> {
  const { number } = readSettledName(name);
  const id = (await accountIdOf(reader, number)) ?? String(number);
  const place = `${rosterIdOf(key)} ${name}`;
  if (key.day) return dayFigures(id, place, key.day, { settledPl: line as number });
  try {
    const listing = unpackLine(name, line as string);
    const share = `${place} ${listing.id} ${listing.groupId}`;
    return [
      runningFigure(id, share, 'accounts', 1),
      runningFigure(id, share, 'openPositions', listing.openPositions),
      ...fundsFigures(id, share, listing),
      ...listing.legs.flatMap((leg) => legFigures(id, { ...leg, positions: 0, lots: '0' })),
    ];
  } catch {
    // A line that was spoilt by hand counts as none.
    return [];
  }
}

export async function rosterDiscrepancies(
  reader: Reader,
  { stray, lacking }: RosterComparison,
): Promise<Discrepancy[]> {
  const sumOf = async (entries: Entry[]) =>
    sumFigures((await Promise.all(entries.map((entry) => figuresOf(reader, entry)))).flat());
  const found = discrepanciesOf('accountId', await sumOf(stray), await sumOf(lacking));
  return found.map((discrepancy) => ({ ...discrepancy, onRoster: true }));
}
