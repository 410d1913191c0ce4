import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { toMinor } from '@/domain/money';
import { depositToEndCall } from '@/domain/risk/watch';
import { marginStateOf } from '@/domain/valuation/account';
import { diceOf, riskModel } from '../support/riskModel';
import { cfd, forex } from '../support/symbols';

const LISTING = [
  [forex('EURUSD'), 1.1],
  [forex('EURUSD.pro'), 1.13],
  [forex('GBPUSD'), 1.27],
  [forex('USDJPY'), 150],
  [forex('EURGBP'), 0.8],
  [forex('GBPJPY'), 200],
  [forex('EURCHF'), 0.95],
  [cfd('GOLD', 'USD', { contractSize: 100, maxLeverage: 20 }), 2000],
  [cfd('DE40', 'EUR'), 17000],
  [cfd('JP225', 'JPY', { digits: 0, contractSize: 100 }), 36000],
  [cfd('PENNY', 'GBP', { contractSize: 100000 }), 0.05],
];
const SPECS = LISTING.map(([spec]) => spec);
const START = Object.fromEntries(LISTING.map(([{ symbol }, price]) => [symbol, price]));
const SYMBOLS = Object.keys(START);

const bidOf = (model, symbol) => Number(model.ticks.get(symbol)?.bid ?? START[symbol]);

const termsOf = (dice) => ({
  leverage: dice.pick([1, 10, 30, 100, 500, 1000]),
  marginCallPct: dice.pick(['0', '30', '50', '100', '120.5', '1000']),
  hedging: dice.pick(['both', 'larger', 'net']),
  stopOutPct: dice.pick([null, '0', '20']),
});

function trade(model, dice, id) {
  const symbol = dice.pick(SYMBOLS);
  const price = bidOf(model, symbol) * Math.exp(dice.normal() * dice.pick([0.001, 0.05, 0.7]));
  model.open(id, symbol, dice.pick(['buy', 'sell']), dice.pick(['0.1', '1', '2.5']), price);
}

function randomBook(dice, size, quoted = SYMBOLS) {
  const model = riskModel(SPECS);
  for (const symbol of quoted) model.quote(symbol, START[symbol], 0.0001);
  for (const currency of ['USD', 'EUR', 'GBP', 'JPY', 'CHF'].flatMap((code) => [code, code]))
    model.addGroup({ currency, ...termsOf(dice) });
  for (let count = 0; count < size; count++) {
    const id = model.addAccount(dice.below(model.groups.length));
    for (let legs = 1 + dice.below(3); legs > 0; legs--) trade(model, dice, id);
    const nearPct = 1.5 * model.groups[model.accounts[id].groupId].marginCallPct;
    model.fundTo(id, nearPct + 400 * Math.exp(dice.normal() * 1.5) - 50);
  }
  return model;
}

function happeningsOf(model, dice) {
  const anyAccount = () => dice.below(model.accounts.length);
  const move = (symbol, size, spread = 0.0001) =>
    model.quote(symbol, bidOf(model, symbol) * Math.exp(size), spread);
  const trends = Object.fromEntries(SYMBOLS.map((symbol) => [symbol, dice.pick([-1, 1])]));
  const ordinary = [
    () => [...model.ticks.keys()].forEach((symbol) => move(symbol, dice.normal() * 0.0002)),
    () => [...model.ticks.keys()].forEach((symbol) => move(symbol, dice.normal() * 0.004)),
    () => [...model.ticks.keys()].forEach((symbol) => move(symbol, trends[symbol] * 0.006)),
    () => model.fundTo(anyAccount(), dice.between(-50, 900)),
    () => trade(model, dice, anyAccount()),
  ];
  const rare = [
    () => move(dice.pick(SYMBOLS), dice.pick([-0.36, 0.26])),
    // A first quote opens a new route, and a newer one changes which symbol gives a rate.
    () => move(dice.pick(SYMBOLS), 0),
    () => move(dice.pick(SYMBOLS), 0, dice.between(0, 0.1)),
    () => model.editGroup(dice.below(model.groups.length), termsOf(dice)),
    () => {
      const account = model.accounts[anyAccount()];
      model.accounts[account.id] = {
        ...account,
        groupId: account.groupId ^ 1,
      };
    },
    () => {
      const spec = dice.pick(SPECS);
      const changes = [
        {},
        { maxLeverage: 2 },
        { margin: 'cfd' },
        { quoteCurrency: 'ZAR' },
        { baseCurrency: 'CHF' },
        { digits: 1 },
      ];
      model.specs.set(spec.symbol, { ...spec, ...dice.pick(changes) });
    },
  ];
  return () => dice.pick(dice.below(9) > 0 ? ordinary : rare)();
}

const forSeeds = (numRuns, check) =>
  fc.assert(
    fc.property(fc.noShrink(fc.noBias(fc.integer({ min: 1, max: 2e9 }))), (seed) =>
      check(diceOf(seed)),
    ),
    { numRuns, seed: 7 },
  );

describe('the watch equals valuing every account', () => {
  test('over random subledgers and price paths', () => {
    const states = new Set();
    forSeeds(30, (dice) => {
      const model = randomBook(
        dice,
        20,
        SYMBOLS.filter(() => dice.below(9) > 0),
      );
      const happen = happeningsOf(model, dice);
      for (let step = 0; step < 40; step++) {
        const atRisk = model.look();
        expect(atRisk).toEqual(model.everyoneAtRisk());
        for (const row of atRisk) states.add(row.split(' ')[1]);
        happen();
      }
    });
    expect([...states].sort()).toEqual(['call', 'near', 'stop-out', 'unknown']);
  });

  test('within a cent of the level, also for positions whose cents a float would lose', () => {
    forSeeds(150, (dice) => {
      const model = randomBook(dice, 1);
      const symbol = dice.pick(['EURUSD', 'GBPUSD']);
      const lots = dice.pick(['1', '900000000']);
      model.editGroup(model.accounts[0].groupId, { leverage: 1000, marginCallPct: '30' });
      for (const side of ['buy', 'sell']) model.open(0, symbol, side, lots, START[symbol]);
      fc.pre(model.canValue(0));
      model.fundTo(0, 45);
      model.post(0, -2);
      const listed = [];
      for (let cent = 0; cent < 5; cent++) {
        expect(model.look()).toEqual(model.everyoneAtRisk());
        listed.push(model.look().length);
        model.post(0, 1);
      }
      expect([listed[0], listed[4]]).toEqual([1, 0]);
    });
  });
});

describe('the deposit that ends a call', () => {
  const valuationOf = (currency, floatingPl, usedMargin, marginCallPct = '100') => ({
    balanceMinor: 0,
    creditMinor: 0,
    currency,
    marginCallPct,
    floatingPl,
    usedMargin,
  });

  test.each([
    ['USD', '900', '1100', '200.01'],
    ['USD', '1100', '1100', '0.01'],
    ['USD', '900.005', '1100', '200.00'],
    ['JPY', '-0.5', '1100', '1101'],
    ['KWD', '0.004', '10', '10.000'],
  ])('in %s with equity %s on a margin of %s is %s', (currency, equity, margin, deposit) => {
    expect(depositToEndCall(valuationOf(currency, equity, margin))).toBe(deposit);
  });

  test('is enough, and a cent less is not', () => {
    forSeeds(300, (dice) => {
      const [pct, margin] = [dice.pick(['0', '50', '120.5']), dice.between(1, 1e6).toFixed(2)];
      const equity = ((margin * pct) / 100 - dice.between(1, 1e4)).toFixed(dice.pick([0, 2, 9]));
      const valuation = valuationOf('USD', equity, margin, pct);
      const balanceMinor = toMinor(depositToEndCall(valuation), 'USD');
      expect(marginStateOf({ ...valuation, balanceMinor })).not.toBe('call');
      expect(marginStateOf({ ...valuation, balanceMinor: balanceMinor - 1 })).toBe('call');
    });
  });
});
