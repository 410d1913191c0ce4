import { data } from 'currency-codes';

export const CURRENCIES = data.map(({ code, currency, digits }) => ({
  code,
  name: currency,
  decimals: digits,
}));

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

export function decimalsOf(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new RangeError(`${currency} is no ISO 4217 currency`);
  return decimals;
}
