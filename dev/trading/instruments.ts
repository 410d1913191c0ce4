import type { SymbolSpec } from '@/domain/schemas/symbols';

interface Instrument {
  spec: SymbolSpec;
  /** The price that it wanders around. */
  level: number;
  /** In units of its last digit. */
  spreadPoints: number;
  /** A usual day's move, as a fraction. */
  volatility: number;
}

const UNITS_PER_DOLLAR = {
  USD: 1,
  EUR: 0.9174,
  GBP: 0.7862,
  JPY: 149.62,
  CHF: 0.8841,
  AUD: 1.5218,
  NZD: 1.6437,
  CAD: 1.3565,
  SGD: 1.3422,
  ZAR: 18.634,
};
type Currency = keyof typeof UNITS_PER_DOLLAR;

const pair = (base: Currency, quote: Currency, spreadPoints: number): Instrument => ({
  spec: {
    symbol: base + quote,
    baseCurrency: base,
    quoteCurrency: quote,
    digits: quote === 'JPY' ? 3 : 5,
    contractSize: 100_000,
    margin: 'forex',
    maxLeverage: null,
  },
  level: UNITS_PER_DOLLAR[quote] / UNITS_PER_DOLLAR[base],
  spreadPoints,
  volatility: 0.003,
});

const CLASSES = {
  metal: { maxLeverage: 100, volatility: 0.008, isCurrency: true },
  energy: { maxLeverage: 50, volatility: 0.014, isCurrency: false },
  index: { maxLeverage: 100, volatility: 0.008, isCurrency: false },
  crypto: { maxLeverage: 5, volatility: 0.022, isCurrency: true },
};

function cfd(
  kind: keyof typeof CLASSES,
  symbol: string,
  quoteCurrency: Currency,
  price: string,
  { spreadPoints, contractSize = 1 }: { spreadPoints: number; contractSize?: number },
): Instrument {
  const { maxLeverage, volatility, isCurrency } = CLASSES[kind];
  const baseCurrency = isCurrency ? symbol.slice(0, 3) : null;
  const digits = price.split('.')[1]?.length ?? 0;
  return {
    spec: { symbol, baseCurrency, quoteCurrency, digits, contractSize, margin: 'cfd', maxLeverage },
    level: Number(price),
    spreadPoints,
    volatility,
  };
}

export const INSTRUMENTS = [
  pair('EUR', 'USD', 8),
  pair('GBP', 'USD', 11),
  pair('USD', 'JPY', 9),
  pair('USD', 'CHF', 13),
  pair('USD', 'CAD', 14),
  pair('AUD', 'USD', 10),
  pair('NZD', 'USD', 15),
  pair('EUR', 'GBP', 12),
  pair('EUR', 'JPY', 16),
  pair('EUR', 'CHF', 17),
  pair('EUR', 'AUD', 21),
  pair('EUR', 'CAD', 22),
  pair('GBP', 'JPY', 23),
  pair('GBP', 'CHF', 24),
  pair('GBP', 'AUD', 27),
  pair('AUD', 'JPY', 17),
  pair('AUD', 'NZD', 23),
  pair('CHF', 'JPY', 25),
  pair('USD', 'SGD', 26),
  pair('USD', 'ZAR', 780),
  cfd('metal', 'XAUUSD', 'USD', '2648.35', { spreadPoints: 24, contractSize: 100 }),
  cfd('metal', 'XAGUSD', 'USD', '30.842', { spreadPoints: 22, contractSize: 5000 }),
  cfd('energy', 'UKOIL', 'USD', '76.48', { spreadPoints: 3, contractSize: 1000 }),
  cfd('index', 'US500', 'USD', '5912.4', { spreadPoints: 5 }),
  cfd('index', 'US100', 'USD', '21184.6', { spreadPoints: 14 }),
  cfd('index', 'UK100', 'GBP', '8246.5', { spreadPoints: 10 }),
  cfd('index', 'DE40', 'EUR', '20131.8', { spreadPoints: 12 }),
  cfd('index', 'JP225', 'JPY', '39284', { spreadPoints: 7, contractSize: 100 }),
  cfd('crypto', 'BTCUSD', 'USD', '94650.00', { spreadPoints: 2800 }),
  cfd('crypto', 'ETHUSD', 'USD', '3362.50', { spreadPoints: 210 }),
];

export const SYMBOLS = INSTRUMENTS.map(({ spec }) => spec);
