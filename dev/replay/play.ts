import { unique } from '@/domain/lists';
import type { Source } from '@/domain/records/market';
import type { Batch, Hold } from '@/domain/schemas/feed';
import { PlainError } from '../stack/command';
import type { Send } from '../trading/connector/Connector';
import { bookTo } from './batches';
import type { Line } from './recording';
import { withoutRepeats } from './sequence';
import { atOnce, paced, REAL_CLOCK, type Clock } from './timing';

interface Stack {
  send: Send;
  /** Those of these sources that the feed has heard from. */
  readSources: (names: string[]) => Promise<Pick<Source, 'name' | 'nextSeq' | 'droppedTicks'>[]>;
  /** The trading server that an account is on, if any. */
  readSourceOf: (account: number) => Promise<string | null>;
}

interface Options {
  speed?: number;
  account?: number;
  clock?: Clock;
}

export interface Outcome {
  ticks: number;
  droppedTicks: number;
  events: number;
  held: Hold[];
  /** Events that the feed had before this replay. */
  skippedEvents: number;
}

const total = <Item>(items: Item[], countOf: (item: Item) => number) =>
  items.reduce((sum, item) => sum + countOf(item), 0);

/** Such a replay would book nothing, and use up the event numbers that a second try needs. */
async function refuseForeignAccount(batches: Batch[], stack: Stack): Promise<void> {
  const events = batches.flatMap((batch) => batch.events);
  const [account, ...others] = unique(
    events.flatMap((event) => ('account' in event ? event.account : [])),
  );
  const owner = account && others.length === 0 && (await stack.readSourceOf(account));
  if (owner && batches.every(({ source }) => source !== owner))
    throw new PlainError(
      `Account ${account} takes events only from "${owner}": name an account on no trading server with --account. Nothing was sent.`,
    );
}

export async function play(
  lines: Line[],
  stack: Stack,
  { speed, account, clock = REAL_CLOCK }: Options = {},
): Promise<Outcome> {
  const names = unique(lines.map(({ batch }) => batch.source));
  const before = await stack.readSources(names);
  const nextSeqOf = (source: string) => before.find(({ name }) => name === source)?.nextSeq ?? 1;
  const batches = withoutRepeats(lines, nextSeqOf).map((batch) =>
    account ? bookTo(batch, account) : batch,
  );
  await refuseForeignAccount(batches, stack);

  const held: Hold[] = [];
  for await (const batch of speed ? paced(batches, speed, clock) : atOnce(batches, clock)) {
    const { status, body } = await stack.send(batch);
    if (status !== 200)
      throw new PlainError(`The feed answered ${status} ${JSON.stringify(body)}.`);
    held.push(...body.held);
  }

  const after = await stack.readSources(names);
  const events = total(batches, (batch) => batch.events.length);
  const recorded = lines.flatMap(({ batch }) =>
    batch.events.map(({ seq }) => `${seq} ${batch.source}`),
  );
  return {
    ticks: total(batches, (batch) => batch.quotes.length),
    droppedTicks:
      total(after, (source) => source.droppedTicks) -
      total(before, (source) => source.droppedTicks),
    events,
    held,
    skippedEvents: unique(recorded).length - events,
  };
}
