import assert from 'node:assert/strict';
import { dump } from '../support/dump';
import { cfd } from '../support/symbols';
import { differencesIn } from '../support/verify';
import { allRows } from '../functions/scenes';
import { Branch } from './Branch';
import { diceOf } from './dice';
import * as feed from './feedOperations';
import { MONEY_OPERATIONS, MONEY_RACES, post } from './moneyOperations';
import { attachAccounts, createAccount, moveAccount, RECORD_OPERATIONS } from './recordOperations';

/** Far from UTC, with a half hour and summer time, so that a wrong cut of the day shows. */
export const TIME_ZONE = 'Australia/Adelaide';
const SPAN_MS = 40 * 86_400_000;
const MOST_SETTLING_ROUNDS = 50;

const LAST_PRICE = '1.25';

/** `lastRate` is what a dollar is worth at the end. */
const BRANCHES = [
  { currency: 'USD', decimals: 2, type: 'live', lastRate: '1' },
  { currency: 'JPY', decimals: 0, type: 'live', lastRate: '150', nets: true },
  { currency: 'KWD', decimals: 3, type: 'live', lastRate: '0.307', nets: true },
  { currency: 'EUR', decimals: 2, type: 'demo', lastRate: '0.8' },
];

async function openBranch(brokerage, admins, { currency, ...kind }, dice, note) {
  const office = await brokerage.office({ baseCurrency: currency, approvalAbove: '20000' });
  const setting = {
    ...kind,
    source: `${kind.type}-${currency}`,
    admins,
    office,
    groups: await Promise.all(['A', 'B', 'C'].map((name) => brokerage.group(office, { name }))),
    client: await brokerage.client(office),
    dealer: await brokerage.dealer([office]),
  };
  const branch = new Branch(brokerage, dice, setting, note);
  branch.clockMs = Date.now() - SPAN_MS;
  const { source } = setting;
  for (const link of [{ source }, { source, login: '501' }, {}])
    branch.accounts.push(await createAccount(branch, link));
  return branch;
}

/** Plays each of these in turn. Branches start at different ones, so a short run meets all. */
function inTurn(operations, first) {
  let turn = first;
  return (branch) => operations[turn++ % operations.length](branch);
}

// On the emulator a race stalls for seconds, so there is about one in a hundred operations.
const allOperations = (index) => [
  ...MONEY_OPERATIONS,
  ...RECORD_OPERATIONS,
  ...feed.FEED_OPERATIONS,
  [1, inTurn([feed.failInMidBatch, feed.tradeUnannouncedSymbol], index)],
  [1, inTurn([...MONEY_RACES, ...feed.FEED_RACES], 2 * index)],
];
const GENTLE_OPERATIONS = [
  ...feed.TRADING_OPERATIONS,
  [12, moveAccount],
  [12, (branch) => branch.sync()],
];

async function play(branch, shares, count, halfway) {
  for (const account of branch.accounts) await post(branch, { account, type: 'deposit' });
  let deck = [];
  for (let played = 0; played < count; played++) {
    if (deck.length === 0)
      deck = branch.dice.shuffle(
        shares.flatMap(([share, operation]) => Array(share).fill(operation)),
      );
    branch.clockMs += Math.floor(SPAN_MS / count);
    await deck.pop()(branch);
    if (played === Math.floor(count / 2)) await halfway?.();
  }
}

/** The network heals, and both sides finish what is on its way. */
async function settle(branch) {
  branch.isCalm = true;
  await attachAccounts(branch);
  const isDrained = async () =>
    (await branch.sync()) === 0 && branch.nextSeq > branch.system.journal.length;
  for (let round = 0, quiet = 0; quiet < 2; round++) {
    if (round === MOST_SETTLING_ROUNDS) throw new Error(`${branch.setting.source} never settles`);
    await feed.reviewRejections(branch);
    quiet = (await isDrained()) ? quiet + 1 : 0;
  }
  for (const account of branch.accounts) branch.system.reportBalance(account);
  await branch.sync();
}

async function checkMarginWatch({ admin, list }) {
  const valued = { 'stop-out': 0, call: 0, near: 0, unknown: 0, negative: 0 };
  for (const { id, hasPositions, balanceMinor, creditMinor } of await list('accounts')) {
    const { marginState: state } = await admin.call('valueAccount', { id });
    if (!hasPositions && balanceMinor + creditMinor < 0) valued.negative += 1;
    else if (state !== 'safe') valued[state] += 1;
  }
  const { counts } = await admin.call('getMarginWatch', { accountType: 'all', countsOnly: true });
  assert.deepEqual(counts, valued);
}

async function unequalEquity({ admin, feed: prices }, branches) {
  const unequal = [];
  await prices.quote({ EURUSD: LAST_PRICE, GBPUSD: LAST_PRICE, XAUUSD: LAST_PRICE });
  for (const branch of branches) {
    const { system, setting, lateSymbols, clockMs } = branch;
    const tick = { bid: LAST_PRICE, ask: LAST_PRICE, time: new Date(clockMs).toISOString() };
    await branch.sync({ quotes: lateSymbols.map((symbol) => ({ symbol, ...tick })) });
    const scope = { officeId: setting.office.id, accountType: 'all' };
    for (const { number, equity } of await allRows(admin, 'getBreakdown', {
      ...scope,
      figure: 'equity',
    })) {
      const theirs = system.equityOf(number, LAST_PRICE, setting.lastRate);
      if (equity !== theirs) unequal.push({ number, equity, theirs });
    }
  }
  return unequal;
}

/**
 * Runs four offices at once through the real handlers. The seed fixes every choice; who wins a
 * race is up to the database. Gives what is stored, and what dealers and trading servers know.
 * A gentle run has one office that only trades and moves accounts, and leaves all checks to the auditor.
 */
export async function simulate(brokerage, { seed, operations, isGentle = false }) {
  const happened = {};
  const note = (what) => (happened[what] = (happened[what] ?? 0) + 1);
  await brokerage.feed.symbols(
    'EURUSD',
    'GBPUSD',
    'USDJPY',
    'USDKWD',
    cfd('XAUUSD', 'USD', { contractSize: 100 }),
  );
  await brokerage.feed.quote({
    EURUSD: '1.1',
    GBPUSD: '1.1',
    XAUUSD: '1.1',
    USDJPY: '150',
    USDKWD: '0.307',
  });
  const admins = [brokerage.admin, await brokerage.dealer([], { role: 'admin' })];
  const branches = [];
  for (const kind of isGentle ? BRANCHES.slice(0, 1) : BRANCHES)
    branches.push(
      await openBranch(brokerage, admins, kind, diceOf(`${seed}:${kind.currency}`), note),
    );

  const differences = [];
  const verify = async () => isGentle || differences.push(...(await differencesIn(brokerage)));
  await Promise.all(
    branches.map(async (branch, index) => {
      const shares = isGentle ? GENTLE_OPERATIONS : allOperations(index);
      await play(
        branch,
        shares,
        Math.floor((operations + index) / branches.length),
        index === 0 ? verify : null,
      );
      await settle(branch);
    }),
  );
  await verify();
  if (!isGentle) await checkMarginWatch(brokerage);
  if (!isGentle) differences.push(...(await unequalEquity(brokerage, branches)));

  const witnessed = {
    timeZone: brokerage.server.timeZone,
    posted: new Map(branches.flatMap(({ posted }) => [...posted])),
    servers: branches.map(({ setting: { source }, system: { funds, positions, booked } }) => ({
      source,
      funds,
      positions,
      booked,
    })),
  };
  return { stored: await dump(brokerage.server.db), witnessed, differences, happened };
}
