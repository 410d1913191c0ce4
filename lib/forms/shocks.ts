import { shockPct, type Shock } from '@/domain/risk/shocks';
import { typedDecimal } from '@/domain/schemas/fields';
import { plainTextOf } from '@/domain/typedNumber';

export interface TypedShock {
  symbol: string;
  falls: boolean;
  size: string;
}

/** A sign that is typed moves to `falls`, so that the two never disagree. */
export function withTypedSize(shock: TypedShock, typed: string): TypedShock {
  const [, sign, size = typed] = /^([+-]) ?(.*)$/.exec(plainTextOf(typed)) ?? [];
  return { ...shock, size, falls: sign ? sign === '-' : shock.falls };
}

export const readPct = ({ falls, size }: TypedShock) =>
  typedDecimal
    .pipe(shockPct)
    .safeParse(size.trim() && `${falls ? '-' : '+'}${size.replace(/%\s*$/, '')}`);

/** None while any cannot be read, so that no result stands under a move that it leaves out. */
export function readShocks(typed: readonly TypedShock[]): Shock[] {
  const shocks = typed.flatMap((shock) => {
    const pct = readPct(shock).data;
    return pct === undefined ? [] : { symbol: shock.symbol, pct };
  });
  return shocks.length === typed.length ? shocks : [];
}
