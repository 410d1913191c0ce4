import { z } from 'zod';
import { PAGE_SIZE } from '@/domain/limits';
import { isPresent } from '@/domain/lists';
import { indexHoldsOnlyZeros, indexPlaceSchema, lanesOf, rankByIndex } from './indexed';
import { byRank, type Ranked, type Ranking } from './ranked';
import { rankByScan } from './scanned';

export const rankingPlaceSchema = z.object({
  scanned: z.int().min(0),
  lanes: z.array(z.union([indexPlaceSchema, z.literal('ended'), z.null()])),
});
type RankingPlace = z.infer<typeof rankingPlaceSchema>;

/** Merges the scanned ranking with each lane's index, and says where each one stopped. */
export async function rankPage(ranking: Ranking, start: RankingPlace | null) {
  let offset = start?.scanned ?? 0;
  const readLanes = (scannedIds: ReadonlySet<string>, canWait = false) =>
    Promise.all(
      lanesOf(ranking).map(async (lane, index) => {
        const place = start?.lanes[index] ?? null;
        const queue =
          place === 'ended' || canWait ? [] : await rankByIndex(ranking, lane, place, scannedIds);
        return { place, queue };
      }),
    );

  // Lanes of zeros depend on what the scan finds. The others are read beside it.
  const [{ leaders, scannedIds }, readBeside] = await Promise.all([
    rankByScan(ranking, offset + PAGE_SIZE + 1),
    indexHoldsOnlyZeros(ranking) ? null : readLanes(new Set()),
  ]);
  const zerosCanWait = !readBeside && leaders[offset + PAGE_SIZE]?.value?.gt(0);
  const lanes = readBeside ?? (await readLanes(scannedIds, zerosCanWait));
  const best = () =>
    [leaders[offset], ...lanes.map(({ queue }) => queue[0])].filter(isPresent).sort(byRank)[0];

  const ranks: Ranked[] = [];
  for (let head = best(); head && ranks.length < PAGE_SIZE; head = best()) {
    ranks.push(head);
    const lane = lanes.find(({ queue }) => queue[0] === head);
    if (lane) lane.place = lane.queue.shift()?.place ?? null;
    else offset += 1;
  }

  const places = lanes.map(({ place, queue }) =>
    queue.length > 0 || zerosCanWait ? place : ('ended' as const),
  );
  const next: RankingPlace | null = best() ? { scanned: offset, lanes: places } : null;
  return { ranks, next };
}
