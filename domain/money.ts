import { decimalsOf } from './currency';
import { decimal, fitsDecimals, roundTo, type Decimal, type Rounding } from './decimal';
import { Refusal } from './refusal';

/** Firestore stores an unsafe integer or −0 as a double, so neither may reach it. */
export function guardMinor(minor: number): number {
  if (!Number.isSafeInteger(minor)) throw new Refusal('too-large');
  return minor === 0 ? 0 : minor;
}

export const addMinor = (...terms: number[]): number =>
  terms.reduce((sum, term) => guardMinor(sum + guardMinor(term)), 0);

/** A sum for showing, which may pass the safe range. An absent term is 0. */
export const sumMinor = (terms: readonly (number | bigint | undefined)[]): bigint =>
  terms.reduce<bigint>((sum, term) => (term ? sum + BigInt(term) : sum), BigInt(0));

export const negateMinor = (minor: number): number => guardMinor(-minor);

export function toMinor(amount: string, currency: string): number {
  const minor = decimal(amount).times(`1e${decimalsOf(currency)}`);
  if (!fitsDecimals(minor, 0)) {
    throw new Refusal('invalid-amount', { fields: { amount: 'too-many-decimals' } });
  }
  return guardMinor(minor.toNumber());
}

export const fromMinor = (minor: number | bigint, currency: string): Decimal =>
  decimal(`${typeof minor === 'bigint' ? minor : guardMinor(minor)}e-${decimalsOf(currency)}`);

/** An amount as it goes on the wire: a plain decimal with its currency's own decimals. */
export const amountText = (amount: Decimal, currency: string, rounding?: Rounding): string =>
  roundTo(amount, decimalsOf(currency), rounding);

export const minorText = (minor: number | bigint, currency: string): string =>
  amountText(fromMinor(minor, currency), currency);
