import { useEffect, useState } from 'react';
import { seesOffice } from '@/domain/access';
import { PAGE_SIZE } from '@/domain/limits';
import type { Entry } from '@/domain/records/journal';
import { cacheKey } from '@/lib/storage/cacheKey';
import { MOST_COUNTED } from '@/lib/labels/format';
import { placeOf, withinOffices, type Selection } from '@/lib/lists/selection';
import { forget } from '@/stores/cache';
import { useLogFiltersStore } from '@/stores/logFilters';
import { usePagedList } from '../queries/usePagedList';
import type { ListReading } from '../queries/reading';
import { useDealer } from '../session/useDealer';
import { useIsOnline } from '../device/useConnection';
import { useLiveList } from './useLive';

type LogSelection = Selection<'logEvents'>;

/** The first page, as it stood when the list stopped following the server. */
interface Frozen {
  key: string;
  rows: Entry[];
}

/** The chosen chips, less any office that the dealer has since lost. */
export function useLogFilters() {
  const dealer = useDealer();
  const { officeIds, ...filters } = useLogFiltersStore();
  return { ...filters, officeIds: officeIds.filter((id) => seesOffice(dealer, id)) };
}

function useLogSelection(): LogSelection {
  const { types, officeIds, accountType } = useLogFilters();
  const orAny = (values: string[]) => (values.length > 0 ? values : undefined);
  const selection: LogSelection = {
    from: 'logEvents',
    where: { accountType: accountType === 'all' ? undefined : accountType },
    anyOf: { officeId: orAny(officeIds), type: orAny(types) },
    orderBy: [
      ['createdAt', 'desc'],
      ['ordinal', 'desc'],
    ],
  };
  return withinOffices(selection, useDealer());
}

/** Where older entries start. Undefined where the first page is the whole log. */
function endOf(frozen: Frozen | null, selection: LogSelection) {
  const last = frozen?.rows[PAGE_SIZE - 1];
  return last && placeOf(last, selection);
}

/** What hangs on a frozen page is never asked for again, and would crowd the offline copy. */
function useForgotten(key: string) {
  useEffect(() => () => forget(key), [key]);
}

/**
 * Counts what the frozen page lacks, from its oldest row up: an entry can be committed after a newer
 * one. Past the most that is shown, it stops listening.
 */
function useArrivals(selection: LogSelection, frozen: Frozen | null) {
  const [overflowed, setOverflowed] = useState<Frozen | null>(null);
  const since = {
    ...selection,
    before: endOf(frozen, selection),
    limit: PAGE_SIZE + MOST_COUNTED + 1,
  };
  const isFull = frozen !== null && overflowed === frozen;
  const { data = [] } = useLiveList(since, { enabled: frozen !== null && !isFull });
  useForgotten(frozen ? cacheKey.live(since) : '');

  const shown = new Set(frozen?.rows.map(({ id }) => id));
  const count = data.filter(({ id }) => !shown.has(id)).length;
  if (count > MOST_COUNTED) setOverflowed(frozen);
  return isFull ? MOST_COUNTED + 1 : count;
}

function useOlder(selection: LogSelection, frozen: Frozen | null, isWanted: boolean) {
  const older = { ...selection, after: endOf(frozen, selection) };
  const exists = older.after !== undefined;
  const reading = usePagedList(older, { enabled: exists && isWanted, isFinal: true });
  useForgotten(cacheKey.pages(older, ''));
  return { ...reading, hasMore: reading.data ? reading.hasMore : exists };
}

/** A reversal is newer than its original, and so is among the rows unless a chip leaves it out. */
function useReversedIds(selection: LogSelection, rows: Entry[] = []) {
  const isLeftOut = selection.anyOf?.type?.includes('reversal') === false;
  const { data: newest = [] } = useLiveList(
    {
      ...selection,
      anyOf: { ...selection.anyOf, type: ['reversal'] },
      limit: Math.max(PAGE_SIZE, rows.length),
    },
    { enabled: isLeftOut && rows.some(({ kind }) => kind === 'money') },
  );
  return new Set([...rows, ...newest].map(({ reversesId }) => reversesId));
}

/**
 * The newest page, live. Paused or scrolled down it stands still, so that nothing moves under the
 * dealer's eye and older pages join it with no gap.
 */
export function useLog({ isPaused, isScrolled }: { isPaused: boolean; isScrolled: boolean }) {
  const selection = useLogSelection();
  const key = cacheKey.live(selection);
  const { accountType, officeIds } = useLogFilters();
  const isOnline = useIsOnline();
  const isHeld = isPaused || isScrolled;

  const [kept, setKept] = useState<Frozen | null>(null);
  const frozen = isHeld && kept?.key === key ? kept : null;
  // Offline it reads nothing, and gives the copy's age.
  const newest = useLiveList({ ...selection, limit: PAGE_SIZE }, { enabled: !frozen || !isOnline });
  if (kept !== frozen) setKept(null);
  else if (isHeld && !frozen && newest.data && (newest.isConfirmed || !isOnline))
    setKept({ key, rows: newest.data });

  const arrivals = useArrivals(selection, frozen);
  const older = useOlder(selection, frozen, isScrolled);
  const reading: ListReading<Entry> = frozen
    ? {
        ...older,
        data: [...frozen.rows, ...(older.data ?? [])],
        copyFromMs: newest.copyFromMs,
        refresh: undefined,
      }
    : newest;
  const reversedIds = useReversedIds(selection, reading.data);
  return { reading: { ...reading, basis: { accountType, officeIds } }, arrivals, reversedIds };
}
