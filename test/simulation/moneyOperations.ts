import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { effectOf, opposite, POSTING_TYPES, scaled, unscaled } from './fixedPoint';

function enterPosting(branch, choices = {}) {
  const { dice, setting } = branch;
  const typed = Math.min(2, setting.decimals);
  const {
    account = dice.pick(branch.accounts),
    type = dice.pick(['deposit', ...POSTING_TYPES]),
    size = dice.between(1, (dice.oneIn(8) ? 100_000 : 4000) * 10 ** typed),
    bookOnly = false,
    person = bookOnly ? setting.admins[0] : setting.dealer,
    reference,
    to,
  } = choices;
  const amount = unscaled(type === 'adjustment' && dice.oneIn(2) ? -size : size, typed);
  const change = effectOf(to ? 'withdrawal' : type, scaled(amount, setting.decimals));
  const call = to ? 'transferMoney' : 'postMoneyTransaction';
  const terms = { type, amount, bookOnly, reference, comment: 'Simulated', acknowledgeRisk: true };
  const accounts = to
    ? { fromAccountId: account.id, toAccountId: to.id }
    : { accountId: account.id };
  const input = { ...terms, ...accounts, idempotencyKey: randomUUID() };

  return {
    send: (fault) => branch.call(person, call, input, fault),
    insist: () => branch.insist(person, call, input),
    resolve: () => branch.insist(person, 'resolvePosting', input),
    /** Takes an answer at its word. */
    believe({ result }) {
      const entry = { account: account.number, to: to?.number, type, change, bookOnly };
      if (result?.outcome === 'awaiting-approval')
        branch.waiting.set(result.id, { key: result.id, entry, maker: person });
      if (result?.outcome === 'posted')
        branch.confirm(result.id, {
          ...entry,
          balanceAfter: scaled(result.balance, setting.decimals),
        });
      return result;
    },
  };
}

export async function post(branch, choices) {
  const posting = enterPosting(branch, choices);
  return posting.believe(await posting.insist());
}

export const transfer = (branch, [account, to] = branch.dice.shuffle(branch.accounts)) =>
  post(branch, { type: 'transfer', account, to, size: branch.dice.between(1, 9000) });

/** Two people enter one wire, each under a key of their own. */
async function enterTwice(branch, atOnce = false) {
  const { dice, setting, accounts } = branch;
  const wire = {
    type: 'deposit',
    account: dice.pick(accounts),
    size: 5000,
    reference: `W ${dice.below(1e9)}`,
  };
  const first = post(branch, wire);
  if (!atOnce) await first;
  const results = await Promise.all([first, post(branch, { ...wire, person: setting.admins[0] })]);
  assert.equal(results.filter(Boolean).length, 1);
}

/** Each part is under the office's limit, and any two are over it. */
function splitPosting(branch) {
  const size = 11_000 * 10 ** Math.min(2, branch.setting.decimals);
  const parts = branch.accounts.slice(0, 2);
  return Promise.all(parts.map((account) => post(branch, { type: 'deposit', account, size })));
}

/** As the app does it: a lost reply is settled by its key, and the request may still arrive. */
async function postAndLoseReply(branch) {
  const posting = enterPosting(branch);
  await posting.send({ transaction: 1, afterCommit: branch.dice.oneIn(2) });
  const settled = await posting.resolve();
  const isVoided = posting.believe(settled)?.outcome === 'not-posted';
  assert.deepEqual(await posting.insist(), isVoided ? { refusal: 'key-voided' } : settled);
}

async function postTwice(branch) {
  const posting = enterPosting(branch);
  const first = await posting.insist();
  posting.believe(first);
  assert.deepEqual(await posting.insist(), first);
}

async function raceOneKey(branch) {
  const posting = enterPosting(branch);
  const [first, second, settled] = await Promise.all([
    posting.insist(),
    posting.insist(),
    posting.resolve(),
  ]);
  const isVoided = posting.believe(settled)?.outcome === 'not-posted';
  const expected = isVoided ? { refusal: 'key-voided' } : settled;
  assert.deepEqual([first, second], [expected, expected]);
}

function raceForFunds(branch) {
  const account = branch.dice.pick(branch.accounts);
  const type = branch.dice.pick(['withdrawal', 'credit_out']);
  return Promise.all([post(branch, { account, type }), post(branch, { account, type })]);
}

const anyPosted = ({ dice, posted }) =>
  dice.pick([...posted].filter(([, { type }]) => type !== 'reversal').slice(-12))?.[0];

export async function reverse(branch, id = anyPosted(branch), admin = branch.setting.admins[0]) {
  if (!id) return;
  const { account, to, change, bookOnly } = branch.posted.get(id);
  const entry = { account, to, type: 'reversal', change: opposite(change), bookOnly };
  const key = `reversal of ${id}`;
  const { result, refusal } = await branch.insist(admin, 'reverseTransaction', {
    id,
    acknowledgeRisk: true,
  });
  if (result?.outcome === 'posted' || refusal === 'already-reversed') branch.confirm(key, entry);
  else if (result) branch.waiting.set(result.id, { key, entry, maker: admin });
}

function raceReversals(branch) {
  const id = anyPosted(branch);
  return Promise.all([reverse(branch, id), reverse(branch, id)]);
}

/** Ends a request in each of these ways at once. Whoever hears "already decided" looks it up. */
async function decide(branch, ways) {
  if (branch.waiting.size === 0) await post(branch, { type: 'deposit', size: 9_000_000 });
  if (branch.waiting.size === 0) return;
  const [id, { key, entry, maker }] = branch.dice.pick([...branch.waiting]);
  const approver = branch.setting.admins[1];
  const answers = await Promise.all(
    ways.map((way) =>
      way === 'withdraw'
        ? branch.insist(maker, 'withdrawApproval', { id })
        : branch.insist(approver, 'decideApproval', {
            id,
            approve: way === 'approve',
            acknowledgeRisk: true,
          }),
    ),
  );
  const winners = answers.filter(({ result }) => result);
  assert.ok(winners.length <= 1, `Request ${id} was decided twice`);

  const { state } = await branch.brokerage.read('approvals', id);
  const isPosted = winners[0] ? winners[0].result.outcome === 'posted' : state === 'approved';
  if (isPosted) branch.confirm(key, entry);
  if (state !== 'pending') branch.waiting.delete(id);
}

export async function decideAll(branch) {
  for (const way of ['approve', 'decline'])
    for (let left = branch.waiting.size; left > 0; left--) await decide(branch, [way]);
}

const anyWay = ({ dice }) => dice.pick(['approve', 'approve', 'approve', 'decline', 'withdraw']);

export const MONEY_RACES = [
  raceOneKey,
  raceForFunds,
  raceReversals,
  (branch) => enterTwice(branch, true),
  splitPosting,
  (branch) => decide(branch, ['approve', anyWay(branch)]),
];

/** Each with its share of the operations. */
export const MONEY_OPERATIONS = [
  [8, post],
  [3, postAndLoseReply],
  [1, postTwice],
  [1, enterTwice],
  [2, transfer],
  [1, (branch) => post(branch, { type: 'adjustment', bookOnly: true })],
  [3, reverse],
  [3, (branch) => decide(branch, [anyWay(branch)])],
];
