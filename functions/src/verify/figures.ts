import { z } from 'zod';
import type { LegFigure, VerifiedFigure } from '@/domain/calls/verify';
import { decimal, ZERO, type Decimal } from '@/domain/decimal';
import type { Flows } from '@/domain/ledger/flows';
import { ascending, keysOf } from '@/domain/lists';
import type { Funds } from '@/domain/records/directory';
import { SIDES } from '@/domain/records/history';
import type { Day } from '@/domain/time';
import { unpackLegs, type Leg, type PackedLegs } from '@/domain/valuation/legs';

/** An owner's figures are checked in this order. Running ones come last: every row adds to them. */
export const SECTIONS = { days: 0, legs: 1, members: 2, running: 3 } as const;

export const documentId = z.string().regex(/^[a-z0-9][\w-]{0,127}$/i);

/** A spot in the books. The owner is an account or a book; the part is a day, a symbol or ''. */
export const spotSchema = z.tuple([documentId, z.int().min(0).max(3), z.string().max(64)]);
export type Spot = [owner: string, section: number, part: string];

export const compareSpots = (a: Spot, b: Spot): number =>
  ascending(a[0], b[0]) || a[1] - b[1] || ascending(a[2], b[2]);

export interface Figure {
  spot: Spot;
  /** Tells apart the figures of one name at a spot: a leg's side, a book's writer or a book's id. */
  share: string;
  name: VerifiedFigure;
  value: Decimal;
}

export type OwnerField = 'accountId' | 'bookId';

export interface Discrepancy extends Omit<Figure, 'value'> {
  ownerField: OwnerField;
  stored: Decimal;
  recomputed: Decimal;
  onRoster?: true;
}

export const IS_MONEY: Record<VerifiedFigure, boolean> = {
  balance: true,
  credit: true,
  balanceLeftBehind: true,
  creditLeftBehind: true,
  deposit: true,
  withdrawal: true,
  adjustment: true,
  credit_in: true,
  credit_out: true,
  settledPl: true,
  movedBalance: true,
  movedCredit: true,
  moneyCount: false,
  tradeCount: false,
  openPositions: false,
  accounts: false,
  positions: false,
  lots: false,
  units: false,
  cost: false,
};

export const isLeftBehind = ({ name }: Pick<Figure, 'name'>): boolean =>
  name === 'balanceLeftBehind' || name === 'creditLeftBehind';

/** An edit by hand can leave anything in a field. What is no number counts as nothing. */
export const storedNumber = (value: unknown): Decimal =>
  typeof value === 'number' && Number.isFinite(value) ? decimal(value) : ZERO;

export const decimalText = z.string().regex(/^-?\d{1,320}(\.\d{1,340})?$/);

const legsSchema = z.array(
  z.object({
    symbol: z.string(),
    side: z.enum(SIDES),
    positions: z.number(),
    lots: decimalText,
    units: decimalText,
    cost: decimalText,
  }),
);

/** Likewise, legs that cannot be read count as none. */
export function storedLegs(packed: PackedLegs | undefined): Leg[] {
  try {
    return legsSchema.parse(unpackLegs(packed ?? ''));
  } catch {
    return [];
  }
}

export const runningFigure = (
  owner: string,
  share: string,
  name: VerifiedFigure,
  value: unknown,
): Figure => ({ spot: [owner, SECTIONS.running, ''], share, name, value: storedNumber(value) });

export const fundsFigures = (owner: string, share: string, funds: Funds): Figure[] => [
  runningFigure(owner, share, 'balance', funds.balanceMinor),
  runningFigure(owner, share, 'credit', funds.creditMinor),
];

export const dayFigures = (owner: string, share: string, day: Day, flows: Partial<Flows>) =>
  keysOf(flows)
    .filter((name) => name in IS_MONEY)
    .map((name): Figure => ({
      spot: [owner, SECTIONS.days, day],
      share,
      name,
      value: storedNumber(flows[name]),
    }));

const LEG_FIGURES: LegFigure[] = ['positions', 'lots', 'units', 'cost'];

export const legFigures = (owner: string, leg: Leg): Figure[] =>
  LEG_FIGURES.map((name) => ({
    spot: [owner, SECTIONS.legs, leg.symbol],
    share: leg.side,
    name,
    value: decimal(leg[name]),
  }));

const keyOf = ({ spot, share, name }: Omit<Figure, 'value'>): string =>
  [...spot, share, name].join('\n');

export function sumFigures(figures: Figure[]): Map<string, Figure> {
  const sums = new Map<string, Figure>();
  for (const figure of figures) {
    const key = keyOf(figure);
    sums.set(key, { ...figure, value: figure.value.plus(sums.get(key)?.value ?? ZERO) });
  }
  return sums;
}

export const discrepanciesOf = (
  ownerField: OwnerField,
  held: Map<string, Figure>,
  recomputed: Map<string, Figure>,
): Discrepancy[] =>
  [...new Map([...held, ...recomputed])]
    .map(([key, { spot, share, name }]) => ({
      ownerField,
      spot,
      share,
      name,
      stored: held.get(key)?.value ?? ZERO,
      recomputed: recomputed.get(key)?.value ?? ZERO,
    }))
    .filter((figure) => !figure.stored.eq(figure.recomputed));
