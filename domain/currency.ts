import { data } from 'currency-codes';

const ADDED_BY_BROKERS = {
  CNH: 'Offshore Yuan',
  EUC: 'Euro Cent',
  USC: 'US Cent',
  USDT: 'Tether',
};

export const CURRENCIES = [
  ...data.map(({ code, currency, digits }) => ({ code, name: currency, decimals: digits })),
  ...Object.entries(ADDED_BY_BROKERS).map(([code, name]) => ({ code, name, decimals: 2 })),
];

const decimalsByCode = new Map(CURRENCIES.map(({ code, decimals }) => [code, decimals]));

export const isCurrency = (code: string): boolean => decimalsByCode.has(code);

export function decimalsOf(currency: string): number {
  const decimals = decimalsByCode.get(currency);
  if (decimals === undefined) throw new RangeError(`${currency} is no account currency`);
  return decimals;
}

const HUNDREDTHS = new Map(
  Object.entries({ GBX: 'GBP', ZAC: 'ZAR', ILA: 'ILS', USX: 'USD', USC: 'USD', EUC: 'EUR' }),
);

/** The currency that pence or cents are a hundredth of. Any other is its own. */
export const wholeCurrencyOf = (code: string): string => HUNDREDTHS.get(code) ?? code;

export const unitsPerWhole = (code: string): number => (HUNDREDTHS.has(code) ? 100 : 1);

const OF_NO_NATION = ['XAG', 'XAU', 'XPD', 'XPT', 'USDT'];

export const isNationalCurrency = (code: string): boolean =>
  isCurrency(wholeCurrencyOf(code)) && !OF_NO_NATION.includes(code);
