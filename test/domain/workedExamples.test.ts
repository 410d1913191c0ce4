import { expect, test } from 'vitest';
import { decimal, roundTo } from '@/domain/decimal';
import { toMinor } from '@/domain/money';
import { floatingPlOf } from '@/domain/valuation/floating';
import { usedMarginOf } from '@/domain/valuation/margin';
import { figuresOf, marginLevelPctOf } from '@/domain/valuation/account';
import { cfd, forex } from '../support/symbols';
import { leg, marketOf, accountState } from './markets';

/*
 * Figures that others have published.
 *
 * RMQAnalystic  github.com/mihawk2016/RMQAnalystic at 1a0db15f, TEST_FILE/MT5Trade5.html, MT4Trade.htm
 * reuniware     github.com/reuniware/Metatrader4-RSI-Ichimoku-TraderBot at 4c14ea52, DetailedStatement.htm
 * OANDA         help.oanda.com/uk/en/faqs/margin-calculations-uk.htm
 * Amalga        amalgasupport.powerappsportals.com/en-us/knowledgebase, KA-01036 and KA-01039
 * Nautilus      github.com/nautechsystems/nautilus_trader at a95c8042, xrate.rs, test_calculators.py
 * Lean          github.com/QuantConnect/Lean at 0933da93, CashBookTests.cs
 * MetaTrader    MetaTrader 5 help, Margin Calculation; MQL5 reference, account_info
 * Tier1FX       tier1fx.com/faq/how-do-i-calculate-margin
 * SearchFX      searchfx.cc/companyNews/detail/676
 */

const [EURUSD, EURGBP] = [forex('EURUSD'), forex('EURGBP')];
const GOLD = cfd('XAUUSD', 'USD', { contractSize: 100 });
const MAJORS = { EURUSD: ['1.1000', '1.1002'], USDJPY: ['110.00', '110.02'] };

function expectPrinted(value, printed, tolerance?) {
  if (tolerance === undefined)
    expect(roundTo(value, printed.split('.')[1]?.length ?? 0)).toBe(printed);
  else expect(value.minus(printed).abs().toNumber()).toBeLessThanOrEqual(tolerance);
}

test.for([
  ['RMQAnalystic', '-9.00', 'USD', EURUSD, '1', '1.10831', '1.10822'],
  ['RMQAnalystic', '644.49', 'USD', forex('USDCHF'), '1', '0.97430', '0.98062'],
  ['RMQAnalystic', '-1.35', 'USD', GOLD, '0.15', '1286.746', '1286.656'],
  ['reuniware', '-24.27', 'EUR', EURUSD, '0.5', '1.17465', '1.17408'],
  ['OANDA', '-200.00', 'GBP', EURGBP, '10', '0.8568', '0.8566'],
  ['Amalga', '4400', 'JPY', forex('USDJPY'), '0.1', '136.740', '137.180'],
] as const)('%s: a P/L of %s %s', ([, printed, currency, spec, lots, openPrice, bid]) => {
  const market = marketOf({ [spec.symbol]: bid }, spec);
  expectPrinted(floatingPlOf([leg(spec, 'buy', lots, openPrice)], currency, market).known, printed);
});

test.for([
  ['Nautilus', '1', 'EUR', 'USD', '1.1001', MAJORS],
  ['Nautilus', '1', 'EUR', 'JPY', '121.022001', MAJORS],
  ['Nautilus', '1', 'JPY', 'USD', '0.009081414884438995', { USDJPY: ['110.100', '110.130'] }, 1e-9],
  ['Nautilus', '1', 'USD', 'JPY', 'n/a', { AUDUSD: ['0.80000', '0.80010'] }],
  ['Nautilus', '1', 'EUR', 'USD', 'n/a', { EURUSD: '0' }],
  ['Lean', '1000', 'EUR', 'GBP', '1549.295774647887', { EURUSD: '1.10', GBPUSD: '0.71' }, 1e-9],
  ['Lean', '1200', 'USD', 'EUR', '1000', { EURUSD: '1.20' }, 0],
] as const)('%s: %s %s in %s is %s', ([, amount, from, to, printed, prices, tolerance]) => {
  const { known, missing } = marketOf(prices).convert(decimal(amount), from, to);
  if (printed === 'n/a') expect(missing).toEqual([`${from}/${to}`]);
  else expectPrinted(known, printed, tolerance);
});

test.for([
  ['MetaTrader', '1279', 'USD', EURUSD, '1', '1.2790', 100, {}, 0],
  ['RMQAnalystic', '1108.31', 'USD', EURUSD, '1', '1.10831', 100, { EURUSD: '1.10822' }],
  ['OANDA', '28559.97', 'GBP', EURGBP, '10', '0.8568', 30, {}, 0.03],
  ['Amalga', '2748.8', 'JPY', EURUSD, '0.1', '1', 500, { EURJPY: '137.440' }],
  ['Amalga', '1738.54', 'USD', GOLD, '1', '1738.54', 100, {}],
  ['Tier1FX', '2000.00', 'EUR', EURUSD, '1', '1.34500', 50, {}],
] as const)('%s: a margin of %s %s', (row) => {
  const [, printed, currency, spec, lots, openPrice, leverage, prices, tolerance] = row;
  const terms = { currency, leverage, hedging: 'both', marginCallPct: '100' } as const;
  const margin = usedMarginOf([leg(spec, 'buy', lots, openPrice)], terms, marketOf(prices, spec));
  expectPrinted(margin.known, printed, tolerance);
});

test.for([
  ['RMQAnalystic', '1021.81', '11333.77', '-9.00', '1108.31', '11324.77'],
  ['MetaTrader', '101398.67590140559', '99511.4', '41.82', '98.18', '99553.22', 1e-8],
  ['OANDA', '174.37', '50000', '-200', '28559.97', '49800.00'],
  ['SearchFX', '79.9', '10000', '-9201', '1000'],
] as const)('%s: a margin level of %s', (row) => {
  const [, printed, balance, floatingPl, usedMargin, equity, tolerance] = row;
  const account = accountState({ balanceMinor: toMinor(balance, 'USD'), floatingPl, usedMargin });
  if (equity) expect(figuresOf(account).equity).toBe(equity);
  expectPrinted(marginLevelPctOf(account), printed, tolerance);
});
