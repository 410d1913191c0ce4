import { decimal } from '@/domain/decimal';
import { BEFORE_ANY_ENTRY } from '@/domain/ledger/effects';
import { amountText, toMinor } from '@/domain/money';
import { findAtRisk } from '@/domain/risk/watch';
import { addToPacked, legOf } from '@/domain/valuation/legs';
import { packLegs, unpackLegs } from '@/domain/records/legs';
import { Market } from '@/domain/valuation/Market';
import { equityOf, marginStateOf, valuationOf } from '@/domain/valuation/account';
import { seededRandom } from '../bench/book/random';

/** Some accounts and their market, in memory. */
export function riskModel(symbols) {
  const specs = new Map(symbols.map((spec) => [spec.symbol, spec]));
  const ticks = new Map();
  const accounts = [];
  const groups = [];
  let clockMs = 0;

  const market = () =>
    new Market([{ source: 'live-1', accountType: 'live', symbols: specs, prices: ticks }], {
      nowMs: clockMs,
    });
  const valuationAt = (account, at) => valuationOf(account, groups[account.groupId], at);
  function stateAt(account, at) {
    const stateWith = (legs) =>
      marginStateOf(valuationAt({ ...account, legs: packLegs(legs) }, at));
    const legs = unpackLegs(account.legs);
    if (legs.length === 0 && account.balanceMinor < 0) return 'negative';
    const priced = legs.filter((leg) => stateWith([leg]) !== 'unknown');
    return stateWith(stateWith(priced) === 'safe' ? legs : priced);
  }
  const change = (id, changes) => (accounts[id] = { ...accounts[id], ...changes });

  const model = {
    specs,
    ticks,
    accounts,
    groups,
    quote(symbol, bid, spread = 0) {
      const text = (price) => Math.max(price, 1e-9).toFixed(10);
      const updatedAt = new Date(++clockMs).toISOString();
      ticks.set(symbol, { symbol, bid: text(bid), ask: text(bid * (1 + spread)), updatedAt });
    },
    addGroup: (terms = {}) =>
      groups.push({
        currency: 'USD',
        leverage: 100,
        marginCallPct: '100',
        hedging: 'both',
        ...terms,
      }) - 1,
    editGroup(id, terms) {
      groups[id] = { ...groups[id], ...terms };
    },
    addAccount: (groupId) =>
      accounts.push({
        ...BEFORE_ANY_ENTRY,
        id: accounts.length,
        number: accounts.length,
        groupId,
      }) - 1,
    post: (id, balanceMinor) =>
      change(id, { balanceMinor: accounts[id].balanceMinor + balanceMinor }),
    open(id, symbol, side, volume, price) {
      const { contractSize } = specs.get(symbol);
      const leg = legOf({
        source: 'live-1',
        symbol,
        side,
        volume,
        contractSize,
        openPrice: price.toFixed(10),
      });
      change(id, { legs: addToPacked(accounts[id].legs, leg) });
    },
    canValue: (id) => marginStateOf(valuationAt(accounts[id], market())) !== 'unknown',
    /** Posts what brings the account to about this margin level, if it can be valued. */
    fundTo(id, levelPct) {
      const valuation = valuationAt(accounts[id], market());
      if (marginStateOf(valuation) === 'unknown') return;
      const equity = decimal(valuation.usedMargin).times(levelPct).div(100);
      const { currency } = valuation;
      model.post(id, toMinor(amountText(equity.minus(equityOf(valuation)), currency), currency));
    },
    /** What valuing every account finds. */
    everyoneAtRisk() {
      const now = market();
      return accounts
        .map((one) => `${one.number} ${stateAt(one, now)}`)
        .filter((row) => !row.endsWith('safe'));
    },
    look() {
      const subledgers = groups.map((group) => ({ group }));
      const listings = accounts.map((one) => ({
        ...one,
        legs: unpackLegs(one.legs),
        subledger: subledgers[one.groupId],
      }));
      return findAtRisk(listings, market())
        .filter(({ state }) => state !== 'safe')
        .map(({ account, state }) => `${account.number} ${state}`);
    },
  };
  return model;
}

export function diceOf(seed) {
  const random = seededRandom(seed);
  return {
    ...random,
    below: (count) => Math.floor(random.between(0, count)),
    normal: () => Math.log(random.logNormal(1)),
  };
}
