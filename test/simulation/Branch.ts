import assert from 'node:assert/strict';
import { batchSchema } from '@/domain/schemas/feed';
import { runCall } from '@/functions/src/calls/runCall';
import { ingestBatch } from '@/functions/src/feed/ingest';
import { answerTo, failingAt } from './faults';
import { TradingSystem } from './TradingSystem';

const BATCH_EVENTS = 600;

/** One office with its people and its trading server, on a network that fails. */
export class Branch {
  clockMs = 0;
  accounts = [];
  symbols = ['EURUSD', 'GBPUSD', 'XAUUSD'];
  lateSymbols = [];
  /** What the dealers were told was posted, by transaction or by what it reverses. */
  posted = new Map();
  /** Requests that wait for approval, by id. */
  waiting = new Map();
  /** The connector's only memory: the event that it believes comes next. */
  nextSeq = 1;
  isCalm = false;
  /** The trading system rejects this account's postings. */
  frozenAccount = null;
  system;
  private server;

  constructor(
    readonly brokerage,
    readonly dice,
    /** Its `source`, `type`, `decimals`, `office`, `groups`, `dealer` and `admins`. */
    readonly setting,
    readonly note,
  ) {
    const nowMs = () => this.clockMs;
    this.server = { ...brokerage.server, nowMs };
    this.system = new TradingSystem(dice, setting, nowMs);
  }

  private anyFault(transactions) {
    const { dice } = this;
    if (this.isCalm || !dice.oneIn(5)) return null;
    return { transaction: dice.between(1, transactions), afterCommit: dice.oneIn(2) };
  }

  private serverWith(fault) {
    return fault ? failingAt(this.server, fault) : this.server;
  }

  async call(person, name, input, fault = this.anyFault(1)) {
    const caller = { uid: person.id, signedInAtSec: 0 };
    const answer = await answerTo(runCall(this.serverWith(fault), name, caller, input));
    this.note(
      `${name}: ${answer.lost ? 'reply lost' : (answer.refusal ?? answer.result.outcome ?? 'done')}`,
    );
    return answer;
  }

  /** Repeats a call until it has an answer. */
  async insist(person, name, input) {
    const answer = await this.call(person, name, input);
    return answer.lost ? this.insist(person, name, input) : answer;
  }

  /** One request of the connector's. Gives the number of postings offered, or null if it failed. */
  async sync(extra = {}, fault = this.anyFault(2)) {
    const { dice, system, setting } = this;
    const events = system.journal.slice(this.nextSeq - 1, this.nextSeq - 1 + BATCH_EVENTS);
    const batch = batchSchema.parse({
      source: setting.source,
      demo: setting.type === 'demo',
      wantPostings: true,
      events,
      ...extra,
    });
    const { result: reply, lost } = await answerTo(ingestBatch(this.serverWith(fault), batch));
    this.note(`batch: ${lost ? 'reply lost' : reply.status}`);
    if (lost) return null;

    assert.ok([200, 409].includes(reply.status), `The feed answered ${reply.status}`);
    this.nextSeq = reply.body.nextSeq;
    for (const { reason } of reply.body.held ?? []) this.note(`event held: ${reason}`);
    for (const posting of reply.body.postings ?? []) {
      const mishap = (odds) => !this.isCalm && dice.oneIn(odds);
      system.take(posting, {
        rejects: mishap(6) || posting.account === this.frozenAccount,
        forgets: mishap(8),
      });
    }
    return reply.body.postings?.length ?? null;
  }

  /** A dealer was told that this is in the books. */
  confirm(key, entry) {
    if (this.posted.has(key)) return;
    this.posted.set(key, entry);
    // A book-only entry records what the trading system did without telling us.
    if (entry.bookOnly) this.system.book(entry.account, entry.change);
  }
}
