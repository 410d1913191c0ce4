import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DUE_FOR_VALUATION } from '@/domain/ledger/accountBooks';
import { toMinor } from '@/domain/money';
import { depositToEndCall } from '@/domain/risk/watch';
import { marginStateOf } from '@/domain/valuation/standing';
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
  hedging: dice.pick(['both', 'larger']),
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
        ...DUE_FOR_VALUATION,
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
  test('over random books and histories, with looks that are stored late', () => {
    const seen = { valued: 0, accounts: 0, states: new Set() };
    forSeeds(30, (dice) => {
      const model = randomBook(
        dice,
        20,
        SYMBOLS.filter(() => dice.below(9) > 0),
      );
      const happen = happeningsOf(model, dice);
      const unstored = [];
      for (let step = 0; step < 40; step++) {
        const look = model.look(dice.pick([3, 100, 100, 100]));
        expect(look.atRisk).toEqual(model.everyoneAtRisk());
        if (dice.below(4) > 0) look.store();
        else unstored.push(look);
        happen();
        if (dice.below(3) === 0) unstored.splice(dice.below(unstored.length), 1)[0]?.store();

        seen.valued += look.valued;
        seen.accounts += model.accounts.length;
        for (const row of look.atRisk) seen.states.add(row.split(' ')[1]);
      }
    });
    expect([...seen.states].sort()).toEqual(['call', 'near', 'unknown']);
    expect(seen.valued / seen.accounts).toBeLessThan(0.7);
  });

  test('when every price creeps the worst way for one account', () => {
    let caught = 0;
    forSeeds(150, (dice) => {
      const model = riskModel(SPECS);
      const quoted = ['EURUSD', 'GBPUSD', 'USDJPY', 'GOLD', 'DE40', 'PENNY'];
      for (const symbol of quoted) model.quote(symbol, START[symbol]);
      const currency = dice.pick(['USD', 'EUR', 'GBP', 'JPY']);
      const leverage = dice.pick([1, 10, 100]);
      const id = model.addAccount(model.addGroup({ currency, leverage }));
      const [symbol, side] = [dice.pick(quoted), dice.pick(['buy', 'sell'])];
      model.open(id, symbol, side, '1', START[symbol] * dice.pick([0.2, 1, 3]));
      const reach = dice.pick([1, 5]);
      model.fundTo(id, 150 + leverage * reach * dice.between(0.5, 6));

      const paces = quoted.map((name) => {
        const direction = name === symbol ? (side === 'buy' ? -1 : 1) : dice.pick([-1, 1]);
        return [
          name,
          direction * reach * (model.specs.get(name).margin === 'cfd' ? 0.0016 : 0.0004),
        ];
      });
      for (let step = 0; step < 120; step++) {
        const look = model.look();
        expect(look.atRisk).toEqual(model.everyoneAtRisk());
        if (look.atRisk.length > 0) return void caught++;
        look.store();
        for (const [name, pace] of paces) model.quote(name, bidOf(model, name) * Math.exp(pace));
      }
    });
    expect(caught).toBeGreaterThan(75);
  });

  test('when only the ask moves', () => {
    const model = riskModel(SPECS);
    model.quote('EURUSD', 1.1);
    const id = model.addAccount(model.addGroup());
    model.open(id, 'EURUSD', 'sell', '1', 1.1);
    model.fundTo(id, 300);
    expect(model.look().store()).toBe(1);
    model.quote('EURUSD', 1.1, 0.016);
    expect(model.look().atRisk).toEqual(['0 near']);
  });

  test('when only the rate of the margin’s currency moves', () => {
    const model = riskModel(SPECS);
    for (const symbol of ['EURGBP', 'EURUSD', 'GBPUSD']) model.quote(symbol, START[symbol]);
    const id = model.addAccount(model.addGroup());
    model.open(id, 'EURGBP', 'buy', '1', START.EURGBP);
    model.fundTo(id, 180);
    expect(model.look().store()).toBe(1);
    model.quote('EURUSD', 1.33);
    expect(model.look().atRisk).toEqual(['0 near']);
  });

  test('when a price falls back through the checkpoint that an account was cleared beside', () => {
    const model = riskModel(SPECS);
    const group = model.addGroup();
    for (const price of [1.1, 1.1005]) {
      model.quote('EURUSD', price);
      const id = model.addAccount(group);
      model.open(id, 'EURUSD', 'buy', '1', price);
      model.fundTo(id, 170);
      model.look().store();
    }
    model.quote('EURUSD', 1.0982);
    expect(model.look().atRisk).toEqual(['1 near']);
  });
});

describe('the cost of a look', () => {
  function calmBook(dice) {
    const model = riskModel(SPECS);
    for (const symbol of SYMBOLS) model.quote(symbol, START[symbol]);
    const group = model.addGroup();
    for (let count = 0; count < 100; count++) {
      const id = model.addAccount(group);
      const symbol = count === 0 ? 'PENNY' : dice.pick(['EURUSD', 'GBPUSD', 'USDJPY', 'GOLD']);
      model.open(id, symbol, dice.pick(['buy', 'sell']), '1', START[symbol]);
      model.fundTo(id, dice.between(800, 3000));
    }
    model.look().store();
    return model;
  }

  test('stays low while prices drift for a week', () => {
    const dice = diceOf(1);
    const model = calmBook(dice);
    const looksADay = 288;
    for (let day = 0; day < 7; day++) {
      let valued = 0;
      for (let count = 0; count < looksADay; count++) {
        for (const symbol of SYMBOLS)
          model.quote(symbol, bidOf(model, symbol) * Math.exp(dice.normal() * 0.0004));
        const look = model.look();
        look.store();
        valued += look.valued;
      }
      expect(valued / looksADay).toBeLessThan(4);
    }
  });

  test('does not rise with a penny share that jumps a fifth at each tick', () => {
    const model = calmBook(diceOf(2));
    for (const price of [0.06, 0.05, 0.04, 0.05, 0.06]) {
      model.quote('PENNY', price);
      expect(model.look().valued).toBeLessThanOrEqual(1);
    }
  });

  test('comes down again after a gap, by a bounded number of writes a look', () => {
    const model = calmBook(diceOf(3));
    model.quote('EURUSD', 1.1 * 0.7);
    const looks = Array.from({ length: 5 }, () => {
      const look = model.look(30);
      expect(look.atRisk).toEqual(model.everyoneAtRisk());
      return { ...look, written: look.store() };
    });
    expect(looks.slice(0, 3).map(({ valued }) => valued)).toEqual([100, 70, 40]);
    expect(looks[4].written).toBe(0);
    expect(looks[4].valued).toBeLessThanOrEqual(looks[4].atRisk.length + 1);
  });

  test('stops following a symbol that nobody holds any more', () => {
    const model = calmBook(diceOf(4));
    model.accounts[0] = { ...model.accounts[0], hasPositions: false };
    for (const { id, heldSymbols } of model.accounts)
      if (heldSymbols.includes('GOLD')) model.accounts[id] = { ...model.accounts[0], id };
    expect(model.odometer().packed).toContain('GOLD');
    for (const price of [1.5, 1.1]) {
      model.quote('EURUSD', price);
      model.look().store();
    }
    expect(model.odometer().packed).not.toContain('GOLD');
  });
});

describe('the deposit that ends a call', () => {
  const standingOf = (currency, floatingPl, usedMargin, marginCallPct = '100') => ({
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
    expect(depositToEndCall(standingOf(currency, equity, margin))).toBe(deposit);
  });

  test('is enough, and a cent less is not', () => {
    forSeeds(300, (dice) => {
      const [pct, margin] = [dice.pick(['0', '50', '120.5']), dice.between(1, 1e6).toFixed(2)];
      const equity = ((margin * pct) / 100 - dice.between(1, 1e4)).toFixed(dice.pick([0, 2, 9]));
      const standing = standingOf('USD', equity, margin, pct);
      const balanceMinor = toMinor(depositToEndCall(standing), 'USD');
      expect(marginStateOf({ ...standing, balanceMinor })).not.toBe('call');
      expect(marginStateOf({ ...standing, balanceMinor: balanceMinor - 1 })).toBe('call');
    });
  });
});
