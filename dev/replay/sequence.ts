import type { FeedEvent } from '@/domain/schemas/events';
import type { Batch } from '@/domain/schemas/feed';
import { PlainError } from '../stack/command';
import { lineError, type Line } from './recording';

/** Follows one source's numbering through a recording, as the feed would. */
class Numbering {
  private newestTime = '';
  private readonly seen = new Set<number>();

  constructor(private nextSeq: number) {}

  /** The line's events that the feed would apply. */
  take({ number, batch }: Line): FeedEvent[] {
    const taken = [];
    for (const event of [...batch.events].sort((a, b) => a.seq - b.seq)) {
      const { seq, time } = event;
      if (this.seen.has(seq) && time > this.newestTime)
        throw lineError(number, `event number ${seq} is used again, for a later event`);
      this.seen.add(seq);
      if (time > this.newestTime) this.newestTime = time;
      if (seq !== this.nextSeq) continue;
      taken.push(event);
      this.nextSeq += 1;
    }
    return taken;
  }

  requireNoGap(source: string): void {
    if ([...this.seen].some((seq) => seq >= this.nextSeq))
      throw new PlainError(
        `The recording skips event ${this.nextSeq} of "${source}". Nothing was sent.`,
      );
  }
}

/** Leaves each event that the feed has yet to see once, in order. Refuses a recording with a gap. */
export function withoutRepeats(lines: Line[], nextSeqOf: (source: string) => number): Batch[] {
  const numberings = new Map<string, Numbering>();
  const batches = lines.map((line) => {
    const { source } = line.batch;
    const numbering = numberings.get(source) ?? new Numbering(nextSeqOf(source));
    numberings.set(source, numbering);
    return { ...line.batch, events: numbering.take(line) };
  });
  for (const [source, numbering] of numberings) numbering.requireNoGap(source);
  return batches;
}
