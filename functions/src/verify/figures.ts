import type { DocumentData } from 'firebase-admin/firestore';
import { unique } from '@/domain/lists';
import type { Position } from '@/domain/records/history';
import { packLegs, unpackLegs, type Leg } from '@/domain/records/legs';
import { legOf } from '@/domain/valuation/legs';
import { unpackLine } from '../rosters/line';

/** One value in a document. An edit by hand can leave anything there, so it is held as text. */
interface Figure {
  path: string[];
  leg?: Leg;
  text: string;
}

export interface Discrepancy extends Omit<Figure, 'text'> {
  stored: string;
  recomputed: string;
}

function legFigures(packed: unknown, path: string[]): Figure[] {
  const legs = unpackLegs(packed as string);
  if (packLegs(legs) !== packed) throw new SyntaxError();
  return legs.flatMap((leg) => {
    const { source, symbol, side, ...sums } = leg;
    return figuresIn(sums, [...path, source, symbol, side]).map((figure) => ({ ...figure, leg }));
  });
}

/** A figure of 0 is left out, as a total that nothing was added to is. */
function figuresIn(value: unknown, path: string[] = []): Figure[] {
  if (typeof value === 'object' && value !== null)
    return Object.entries(value).flatMap(([name, inner]) => figuresIn(inner, [...path, name]));
  try {
    if (path[0] === 'legs' && path.length <= 2) return legFigures(value, path);
    if (path[0] === 'lines' && path.length === 2 && typeof value === 'string') {
      const { legs, ...head } = unpackLine('0', value);
      return [...figuresIn(head, path), ...legFigures(packLegs(legs), path)];
    }
  } catch {
    return [{ path: [...path, 'legs'], text: 'unreadable' }];
  }
  return value === 0 || value === undefined ? [] : [{ path, text: JSON.stringify(value) }];
}

export function discrepanciesOf(stored: DocumentData, recomputed: DocumentData): Discrepancy[] {
  const byPath = (data: DocumentData) =>
    new Map(figuresIn(data).map((figure) => [figure.path.join('\t'), figure]));
  const [found, due] = [byPath(stored), byPath(recomputed)];
  return unique([...due.keys(), ...found.keys()]).flatMap((key) => {
    const [is, should] = [found.get(key), due.get(key)];
    const figure = should ?? is;
    if (!figure || is?.text === should?.text) return [];
    return { ...figure, stored: is?.text ?? '0', recomputed: should?.text ?? '0' };
  });
}

/** What a position holds, in the form that its entries add up to. */
export function legsHeldBy(position: DocumentData | undefined): string | null {
  try {
    return position?.status === 'open' ? packLegs([legOf(position as Position)]) : '';
  } catch {
    return null;
  }
}
