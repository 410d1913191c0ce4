export const forex = (symbol, overrides = {}) => ({
  symbol,
  baseCurrency: symbol.slice(0, 3),
  quoteCurrency: symbol.slice(3, 6),
  digits: symbol.includes('JPY') ? 3 : 5,
  contractSize: 100000,
  margin: 'forex',
  maxLeverage: null,
  ...overrides,
});

export const cfd = (symbol, quoteCurrency, overrides = {}) =>
  forex(symbol, {
    baseCurrency: null,
    quoteCurrency,
    digits: 2,
    contractSize: 1,
    margin: 'cfd',
    ...overrides,
  });

const bySymbol = (rows) => new Map(rows.map((row) => [row.symbol, row]));

/** What one source has sent, for a `Market`. */
export const sentBy = (source, specs, ticks, accountType = 'live') => ({
  source,
  accountType,
  symbols: bySymbol(specs),
  prices: bySymbol(ticks),
});
