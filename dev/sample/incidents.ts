import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { keysOf } from '@/domain/lists';
import { mustExist } from '@/domain/refusal';
import { instantOf } from '@/domain/time';
import { closePosition } from '../trading/server/dealing';
import { overreach, type Fate } from '../trading/traders';
import type { SampleAccount } from './accounts';
import type { Desk } from './Desk';
import { LONDON } from './offices';
import type { CAST } from './plan';
import type { Staff } from './staff';

type Role = keyof typeof CAST;

interface Scene {
  cast: Record<Role, SampleAccount>;
  staff: Staff;
  desk: Desk;
  atMs: number;
  nowMs: number;
}

/** Where each stands by now. */
const FATES = {
  atStopOut: { symbol: 'EURJPY', factor: 0.4 },
  promisesFunds: { symbol: 'GBPJPY', factor: 0.78 },
  unreachable: { symbol: 'EURUSD', factor: 0.86 },
  promisesToReduce: { symbol: 'USDJPY', factor: 1.14 },
  nearCall: { symbol: 'GBPUSD', factor: 1.22 },
  fairlyNearCall: { symbol: 'AUDUSD', factor: 1.3 },
} satisfies Partial<Record<Role, Fate>>;

const STOP_OUT_AGE_MS = 2 * DAY;

const traderOf = ({ trader }: SampleAccount) => mustExist(trader);

async function transferToDollars({ cast: { wealthy, wealthyInDollars }, desk, atMs }: Scene) {
  await desk.transfer(wealthy, wealthyInDollars, '600', atMs);
}

async function reviewClients({ cast: { unidentified, disabled, ambitious }, desk, atMs }: Scene) {
  await desk.edit(unidentified, { blocks: ['trading'], blockReason: 'Passport has expired' }, atMs);
  await desk.note(unidentified, { text: 'Asked for a copy of the new passport.' }, atMs);
  await desk.edit(disabled, { status: 'disabled' }, atMs);
  await desk.note(disabled, { text: 'Moving abroad, and wants the account frozen.' }, atMs);
  await desk.edit(ambitious, { leverage: 100 }, atMs);
}

function payInterest({ cast, atMs }: Scene) {
  const { server, account } = traderOf(cast.wealthy);
  const comment = 'Interest on free funds';
  server.moveMoney(account.login, { type: 'interest', amount: '18.42', comment }, atMs);
}

async function chargeBack({ cast: { chargedBack }, desk, atMs }: Scene) {
  const { server, account } = traderOf(chargedBack);
  const payment = { type: 'balance', amount: '750', comment: 'Card payment' } as const;
  const { ticket: deal, login } = server.moveMoney(account.login, payment, atMs);
  server.record(login, { kind: 'cancellation', deal, change: `-${payment.amount}` }, atMs);
  await desk.edit(chargedBack, { blocks: ['withdrawals'], blockReason: 'Chargeback' }, atMs);
  await desk.note(chargedBack, { text: 'The card is not in the client’s name.' }, atMs);
}

function takeOnTooMuch({ cast, atMs, nowMs }: Scene) {
  for (const role of keysOf(FATES)) overreach(traderOf(cast[role]), FATES[role], atMs, nowMs);
  const ruin = { symbol: 'GBPJPY', factor: 0, shortfall: 0.06 };
  overreach(traderOf(cast.stoppedOut), ruin, atMs, nowMs - STOP_OUT_AGE_MS);
}

/** It comes too late, and leaves the account below zero. */
function stopOut({ cast, atMs }: Scene) {
  const trader = traderOf(cast.stoppedOut);
  for (const position of trader.account.positions.values())
    closePosition(trader, position, { reason: 'so' }, atMs);
}

async function setApprovalLimit({ cast, staff, desk, atMs }: Scene) {
  const office = await staff.read('offices', LONDON.record.id);
  await staff.admin(atMs, 'saveOffice', { ...office, approvalAbove: '50000' });
  const deposit = { type: 'deposit', amount: '120000', comment: 'Sale of a flat' } as const;
  const { id } = await desk.post(cast.wealthy, deposit, atMs);
  await staff.admin(atMs, 'decideApproval', { id, approve: true, acknowledgeRisk: true });
}

async function askForApproval({ cast: { wealthy, ambitious }, desk, atMs }: Scene) {
  const comment = 'To bank account on file';
  await desk.post(wealthy, { type: 'withdrawal', amount: '65000', comment }, atMs);
  await desk.edit(ambitious, { leverage: 400 }, atMs);
}

async function makeMarginCalls({ cast, desk, atMs, nowMs }: Scene) {
  const promisedBy = instantOf(nowMs + 3 * HOUR);
  const text = 'Will wire it from the office.';
  await desk.note(cast.promisesFunds, { outcome: 'will-fund', promisedBy, text }, atMs);
  await desk.note(cast.nearCall, { outcome: 'answered', text: 'Expects it to turn.' }, atMs);
  await desk.note(cast.unreachable, { outcome: 'no-answer' }, atMs);
  await desk.note(cast.promisesToReduce, { outcome: 'will-reduce' }, atMs);
}

/** What happens beside the daily round, by how long ago. Each is at the end of a round. */
export const INCIDENTS = new Map<number, (scene: Scene) => Promise<void> | void>([
  [10 * DAY, transferToDollars],
  [9 * DAY, reviewClients],
  [7 * DAY, payInterest],
  [6 * DAY, chargeBack],
  [4 * DAY, takeOnTooMuch],
  [3 * DAY, setApprovalLimit],
  [STOP_OUT_AGE_MS, stopOut],
  [DAY, transferToDollars],
  [HOUR, makeMarginCalls],
  [10 * MINUTE, askForApproval],
]);
