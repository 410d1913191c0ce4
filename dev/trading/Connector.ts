import { LIMITS } from '@/domain/limits';
import type { BatchInput, FeedReply } from '@/domain/schemas/feed';
import type { TradingServer } from './TradingServer';

/** The transport. It rejects where no reply came, whether or not the batch arrived. */
export type Send = (batch: BatchInput) => Promise<FeedReply>;

type MarketData = Pick<BatchInput, 'symbols' | 'quotes'>;

/** Speaks the feed's protocol for one trading server. */
export class Connector {
  /** Only a reply moves it, so whatever got none is sent again. */
  private nextSeq = 1;

  constructor(readonly server: TradingServer) {}

  /** One batch and its reply. */
  async exchange(send: Send, atMs: number, market: MarketData = {}): Promise<void> {
    const { name: source, type, journal } = this.server;
    const unsent = journal.slice(this.nextSeq - 1);
    const reply = await send({
      source,
      demo: type === 'demo',
      ...market,
      events: unsent.slice(0, LIMITS.batchEvents),
      // While an answer waits in the backlog, its posting would only be offered again.
      wantPostings: unsent.length <= LIMITS.batchEvents,
    });
    if (reply.status !== 200 && reply.status !== 409)
      throw new Error(`${source} got ${reply.status} ${JSON.stringify(reply.body)}`);

    this.nextSeq = reply.body.nextSeq;
    const postings = reply.status === 200 ? reply.body.postings : [];
    for (const posting of postings ?? []) this.server.answer(posting, atMs);
  }

  /** Exchanges until neither side has anything left to say. */
  async settle(send: Send, atMs: number, market?: MarketData): Promise<void> {
    await this.exchange(send, atMs, market);
    while (this.nextSeq <= this.server.journal.length) await this.exchange(send, atMs);
  }
}
