import { EVENTS_PER_COMMIT } from '@/functions/src/feed/sequence';
import { cfd } from '../support/symbols';
import { knownIdOf } from './auditor/witnesses';
import { decideAll, post, reverse, transfer } from './moneyOperations';
import { moveAccount } from './recordOperations';

const anyAccount = ({ dice, accounts }) => dice.pick(accounts);

const open = (branch) => branch.system.open(anyAccount(branch), branch.dice.pick(branch.symbols));

/** The connector comes back with an old checkpoint, and sends again what was applied. */
function restartConnector(branch) {
  branch.nextSeq = Math.max(1, branch.nextSeq - branch.dice.between(1, 300));
  return branch.sync();
}

function leaveGap(branch) {
  for (let count = 0; count < 3; count++) open(branch);
  const events = branch.system.journal.slice(branch.nextSeq - 1).slice(0, 100);
  return branch.sync({ events: events.toSpliced(branch.dice.below(events.length - 1), 1) }, null);
}

/** A batch of more than one transaction, of which the server finishes only the first. */
export async function failInMidBatch(branch) {
  for (let count = 0; count < EVENTS_PER_COMMIT + 10; count++)
    branch.system.moveMoney(anyAccount(branch));
  const afterCommit = branch.dice.oneIn(2);
  await branch.sync({}, { transaction: afterCommit ? 2 : 3, afterCommit });
  const { nextSeq } = await branch.brokerage.read('sources', branch.setting.source);
  if (nextSeq > branch.nextSeq && nextSeq <= branch.system.journal.length)
    branch.note('batch: applied in part');
}

async function retryHeld(branch, afterSeq = null) {
  const { admins, source } = branch.setting;
  const { result } = await branch.insist(admins[0], 'retryHeldEvents', { source, afterSeq });
  if (result.next) await retryHeld(branch, result.next);
}

/** Its events are held until the symbol is announced and an administrator retries them. */
export async function tradeUnannouncedSymbol(branch) {
  const symbol = `${branch.setting.source}.${branch.system.journal.length}`;
  branch.lateSymbols.push(symbol);
  branch.system.open(anyAccount(branch), symbol);
  branch.system.accrueSwap([...branch.system.positions.keys()].at(-1));
  await branch.sync({}, null);
  while ((await branch.sync({ symbols: [cfd(symbol, 'USD')] })) === null);
  await retryHeld(branch);
}

export async function reviewRejections(branch) {
  const { admins, source } = branch.setting;
  const rejected = await branch.brokerage.list('deliveries', { source, state: 'rejected' });
  const inOrder = rejected.sort(
    (a, b) => a.accountNumber - b.accountNumber || a.accountSeq - b.accountSeq,
  );
  for (const { id, type, accountNumber, change } of inOrder) {
    const way = branch.isCalm ? 'resend' : branch.dice.pick(['resend', 'reverse', 'enter by hand']);
    if (way === 'reverse' && type !== 'reversal')
      await reverse(branch, knownIdOf(await branch.brokerage.read('moneyTransactions', id)));
    else if (way === 'enter by hand') {
      const typedIn = { balance: BigInt(change.balanceMinor), credit: BigInt(change.creditMinor) };
      branch.system.applyOnce(id, accountNumber, typedIn);
      await branch.insist(admins[0], 'markPostingEntered', { id });
    } else await branch.insist(admins[0], 'resendPosting', { id });
  }
}

/** Side 0 pays, and side 1 receives. */
async function rejectTransfer(branch, side) {
  const pair = branch.dice.shuffle(branch.accounts.filter(({ source }) => source));
  await post(branch, { account: pair[0], type: 'deposit', size: 9_000_000 });
  await decideAll(branch);
  await transfer(branch, pair);
  branch.frozenAccount = pair[side].number;
  for (let round = 0; round < 3; round++) await branch.sync({}, null);
  branch.frozenAccount = null;
  const rejected = { type: 'transfer', state: 'rejected', accountId: pair[side].id };
  for (const { change } of await branch.brokerage.list('deliveries', rejected))
    branch.note(`transfer: ${change.balanceMinor < 0 ? 'paying' : 'receiving'} side rejected`);
}

/** The old connector's last request is still running when the new one sends the same. */
function raceConnectors(branch) {
  open(branch);
  return Promise.all([branch.sync(), branch.sync()]);
}

function raceOnOneAccount(branch) {
  const account = anyAccount(branch);
  branch.system.open(account, 'EURUSD');
  branch.system.close({ inPart: true });
  return Promise.all([branch.sync(), moveAccount(branch, account), post(branch, { account })]);
}

async function movePriceAndWatchMargins({ brokerage, dice, symbols }) {
  await brokerage.feed.quote({ [dice.pick(symbols)]: `1.${dice.between(100, 140)}` });
  await brokerage.admin.call('getMarginWatch', { accountType: 'all', countsOnly: true });
}

export const FEED_RACES = [raceConnectors, raceOnOneAccount];

export const TRADING_OPERATIONS = [
  [24, open],
  [16, ({ system }) => system.close({ inPart: false })],
  [10, ({ system }) => system.close({ inPart: true })],
  [8, (branch) => branch.system.moveMoney(anyAccount(branch))],
  [3, (branch) => branch.system.reportBalance(anyAccount(branch))],
  [5, ({ system }) => system.accrueSwap()],
  [3, ({ system }) => system.correct()],
];

export const FEED_OPERATIONS = [
  ...TRADING_OPERATIONS,
  [1, (branch) => rejectTransfer(branch, 0)],
  [1, (branch) => rejectTransfer(branch, 1)],
  [4, (branch) => branch.sync()],
  [1, restartConnector],
  [1, leaveGap],
  [1, movePriceAndWatchMargins],
  [1, reviewRejections],
];
