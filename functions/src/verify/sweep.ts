import { FieldPath, type DocumentData, type Query } from 'firebase-admin/firestore';
import { z } from 'zod';
import { decimal } from '@/domain/decimal';
import { isPresent, keysOf } from '@/domain/lists';
import { Refusal } from '@/domain/refusal';
import type { Reader } from '../database/Reader';
import {
  compareSpots,
  decimalText,
  discrepanciesOf,
  documentId,
  IS_MONEY,
  isLeftBehind,
  spotSchema,
  sumFigures,
  type Figure,
  type Spot,
} from './figures';
import { ROWS_PER_STREAM } from './pageSize';
import { PASSES, type Stream } from './passes';

const bookmarkSchema = z.object({ spot: spotSchema, id: documentId });
type Bookmark = z.infer<typeof bookmarkSchema>;

export const sweepPlaceSchema = z.object({
  pass: z.literal([0, 1]),
  /** Every figure before this spot has been compared. */
  from: spotSchema.nullable(),
  /** The last row counted of each stream of history. */
  bookmarks: z.array(bookmarkSchema.nullable()).max(8),
  /** The stream of history that gave most rows. It is read first, and bounds the others. */
  lead: z.int().min(0).max(7),
  /** Sums that later rows still add to: one day or symbol, and one owner's running figures. */
  carried: z
    .array(z.tuple([spotSchema, z.string().max(128), z.enum(keysOf(IS_MONEY)), decimalText]))
    .max(200),
  done: z.int().min(0),
});
export type SweepPlace = z.infer<typeof sweepPlaceSchema>;

export const START: SweepPlace = {
  pass: 0,
  from: null,
  bookmarks: [],
  lead: 0,
  carried: [],
  done: 0,
};

type Placed = Omit<Figure, 'value'>;

interface Row extends Bookmark {
  data: DocumentData;
  figures: Figure[];
}

function upTo(query: Query, stream: Stream, [owner, section, part]: Spot): Query {
  if (stream.section > section) return query.endBefore(owner);
  return stream.section === section && stream.partField
    ? query.endAt(owner, part)
    : query.endAt(owner);
}

async function readStream(
  reader: Reader,
  stream: Stream,
  ownerField: string,
  range: { after?: Bookmark | null; fromOwner?: string; end?: Spot },
): Promise<Row[]> {
  const { section, partField } = stream;
  const { after, fromOwner, end } = range;
  const byOwner = stream.rows(reader).orderBy(ownerField);
  let query = (partField ? byOwner.orderBy(partField) : byOwner).orderBy(FieldPath.documentId());
  if (after)
    query = query.startAfter(after.spot[0], ...(partField ? [after.spot[2]] : []), after.id);
  if (fromOwner) query = query.startAt(fromOwner);
  if (end) query = upTo(query, stream, end);

  const documents = await reader.snapshots(query.limit(ROWS_PER_STREAM));
  return documents.map((document) => {
    const data = document.data();
    const spot: Spot = [
      String(data[ownerField]),
      section,
      partField ? String(data[partField]) : '',
    ];
    return { id: document.id, data, spot, figures: stream.figuresOf(data, spot) };
  });
}

/** Where a stream was cut short: it may have more rows at that spot, and has none before. */
const horizonOf = (rows: Row[]) => rows[ROWS_PER_STREAM - 1]?.spot;

async function readStreams(reader: Reader, place: SweepPlace) {
  const { ownerField, ...streams } = PASSES[place.pass];
  const readHistory = (stream: Stream, index: number, end?: Spot) =>
    readStream(reader, stream, ownerField, { after: place.bookmarks[index], end });
  const earliestCut = (read: Row[][]) =>
    read.map(horizonOf).filter(isPresent).sort(compareSpots)[0];

  const leader = streams.history[place.lead];
  const leading = leader ? await readHistory(leader, place.lead) : [];
  const history = await Promise.all(
    streams.history.map((stream, index) =>
      stream === leader ? leading : readHistory(stream, index, horizonOf(leading)),
    ),
  );
  const range = { fromOwner: place.from?.[0], end: earliestCut(history) };
  const stored = await Promise.all(
    streams.stored.map((stream) =>
      readStream(reader, stream, stream.ownerField ?? ownerField, range),
    ),
  );
  // One owner's months would fill a page only after a century.
  if (stored.some((rows) => range.fromOwner && horizonOf(rows)?.[0] === range.fromOwner))
    throw new Refusal('too-large');
  return { history, stored: stored.flat(), end: earliestCut([...history, ...stored]) };
}

/**
 * One bounded step of the walk. It sums history up to the spot that every stream has reached,
 * compares the figures before that spot with the stored ones, and carries the rest on.
 */
export async function sweep(reader: Reader, place: SweepPlace) {
  const { history, stored, end } = await readStreams(reader, place);
  const counted = history.map((rows) =>
    rows.filter(({ spot }) => !end || compareSpots(spot, end) <= 0),
  );
  const recomputed = sumFigures([
    ...place.carried.map(([spot, share, name, sum]) => ({
      spot,
      share,
      name,
      value: decimal(sum),
    })),
    ...counted.flat().flatMap(({ figures }) => figures),
  ]);
  const held = sumFigures(stored.flatMap(({ figures }) => figures));

  const isAhead = ({ spot }: Placed) => end !== undefined && compareSpots(spot, end) >= 0;
  const isBehind = ({ spot }: Placed) => place.from !== null && compareSpots(spot, place.from) < 0;
  const bookOfAccount = new Map<unknown, unknown>(stored.map(({ data }) => [data.id, data.bookId]));
  const isInOwnBook = (figure: Placed) =>
    isLeftBehind(figure) && bookOfAccount.get(figure.spot[0]) === figure.share;

  const discrepancies = discrepanciesOf(PASSES[place.pass].ownerField, held, recomputed).filter(
    (figure) => !isAhead(figure) && !isBehind(figure) && !isInOwnBook(figure),
  );

  const counts = counted.map((rows) => rows.length);
  const done = counts.reduce((sum, count) => sum + count, place.done);
  const next: SweepPlace | null = end
    ? {
        pass: place.pass,
        from: end,
        bookmarks: counted.map((rows, index) => {
          const last = rows.at(-1) ?? place.bookmarks[index];
          return last ? { spot: last.spot, id: last.id } : null;
        }),
        lead: counts.indexOf(Math.max(...counts)),
        carried: [...recomputed.values()]
          .filter((figure) => isAhead(figure) && !figure.value.eq(0))
          .map(({ spot, share, name, value }) => [spot, share, name, value.toFixed()]),
        done,
      }
    : place.pass === 0
      ? { ...START, pass: 1, done }
      : null;
  return { discrepancies, done, next };
}
