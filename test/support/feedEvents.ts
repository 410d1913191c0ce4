export const openEvent = (owner, position, rest = {}) => ({
  ...{ kind: 'open', position, symbol: 'EURUSD', side: 'buy', volume: '1', price: '1.1' },
  ...owner,
  ...rest,
});

export const closeEvent = (position, settledPl, rest = {}) => ({
  ...{ kind: 'close', position, price: '1.1', settledPl },
  ...rest,
});
