import type { FeedCursor } from '@/domain/records/market';
import type { BatchInput, FeedReply } from '@/domain/schemas/feed';
import type { TradingServer } from '../server/TradingServer';
import { readOn } from './checkpoints';
import { applyCommand, applyPosting } from './offers';

/** The transport. It rejects where no reply came, whether or not the batch arrived. */
export type Send = (batch: BatchInput) => Promise<FeedReply>;

type MarketData = Pick<BatchInput, 'symbols' | 'quotes'>;

/** Links one trading server to Offdesk. It stores nothing, and can be killed at any point. */
export class Connector {
  /** Only a reply moves it, so whatever got none is sent again. The first batch asks for it. */
  private cursor: FeedCursor | null = null;

  constructor(readonly server: TradingServer) {}

  /** One batch and its reply. */
  async exchange(send: Send, atMs: number, market: MarketData = {}): Promise<void> {
    const { name: source, type } = this.server.settings;
    const { status, body } = await send({
      source,
      demo: type === 'demo',
      ...market,
      events: this.unsent(),
      wantPostings: true,
      wantCommands: true,
    });
    if (status !== 200 && status !== 409 && status !== 422)
      throw new Error(`${source} got ${status} ${JSON.stringify(body)}`);

    this.cursor = body;
    if (status !== 200) return;
    for (const command of body.commands ?? []) applyCommand(this.server, command, atMs);
    for (const posting of body.postings ?? []) applyPosting(this.server, posting, atMs);
  }

  /** Exchanges until neither side has anything left to say. */
  async settle(send: Send, atMs: number, market?: MarketData): Promise<void> {
    await this.exchange(send, atMs, market);
    while (this.unsent().length > 0) await this.exchange(send, atMs);
  }

  private unsent() {
    return this.cursor ? readOn(this.server, this.cursor) : [];
  }
}
