import { decimalsOf } from '@/domain/currency';
import { afterMoney, afterTrade, EMPTY_BOOKS } from '@/domain/ledger/accountBooks';
import { driftOf, HORIZON, NEW_ODOMETER } from '@/domain/risk/odometer';
import { planUpkeep } from '@/domain/risk/upkeep';
import { assess, worstFirst } from '@/domain/risk/watch';
import { legOf } from '@/domain/valuation/legs';
import { Market } from '@/domain/valuation/Market';
import { equityOf } from '@/domain/valuation/standing';
import { seededRandom } from '../bench/book/random';

const listOf = (assessments) =>
  worstFirst(assessments).map(({ account, state }) => `${account.number} ${state}`);

/** One office in memory, whose store has the same preconditions as the real one. */
export function riskModel(symbols) {
  const specs = new Map(symbols.map((spec) => [spec.symbol, spec]));
  const ticks = new Map();
  const accounts = [];
  const groups = [];
  let odometer = NEW_ODOMETER;
  let clockMs = 0;

  const market = () => new Market([...specs.values()], [...ticks.values()], clockMs);
  const assessAll = (some, at) => some.map((one) => assess(one, groups[one.groupId], at));
  const change = (id, changes) => (accounts[id] = { ...accounts[id], ...changes });

  const model = {
    specs,
    ticks,
    accounts,
    groups,
    odometer: () => odometer,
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
      odometer = { ...odometer, reading: odometer.reading + HORIZON };
    },
    addAccount: (groupId) =>
      accounts.push({ ...EMPTY_BOOKS, id: accounts.length, number: accounts.length, groupId }) - 1,
    post: (id, balanceMinor) =>
      change(id, afterMoney(accounts[id], { balanceMinor, creditMinor: 0 })),
    open(id, symbol, side, volume, price) {
      const { contractSize } = specs.get(symbol);
      const leg = legOf({ symbol, side, volume, contractSize, openPrice: price.toFixed(10) });
      change(id, afterTrade(accounts[id], leg));
    },
    /** Posts what brings the account to about this margin level, if it can be valued. */
    fundTo(id, levelPct) {
      const [{ standing, state }] = assessAll([accounts[id]], market());
      if (state === 'unknown') return;
      const amount = (standing.usedMargin * levelPct) / 100 - equityOf(standing).toNumber();
      model.post(id, Math.round(amount * 10 ** decimalsOf(standing.currency)));
    },
    /** What valuing every account finds. */
    everyoneAtRisk: () => listOf(assessAll(accounts, market())),
    /** Reads now. `store` may be called at any later time, as a slow request would. */
    look(limit = Infinity) {
      const [now, odometerRead, accountsRead] = [market(), odometer, [...accounts]];
      const reading = odometer.reading + driftOf(odometer, now);
      const due = accounts.filter((one) => one.hasPositions && one.safeUntil <= reading);
      const assessments = assessAll(due, now);
      const store = () => {
        const { checkpoint, clearances } = planUpkeep(odometerRead, now, assessments, limit);
        if (checkpoint && odometer !== odometerRead) return 0;
        odometer = checkpoint ?? odometer;
        for (const { accountId: id, safeUntil } of clearances)
          if (accounts[id] === accountsRead[id]) change(id, { safeUntil });
        return clearances.length;
      };
      return { atRisk: listOf(assessments), valued: due.length, store };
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
