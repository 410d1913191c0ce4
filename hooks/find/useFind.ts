import { foundAccount, foundClient, type Found } from '@/domain/search/found';
import { searchHeldRecords } from '@/lib/lists/heldRecords';
import { matching } from '@/lib/lists/matching';
import { useIsOnline } from '../device/useConnection';
import { useHeldReads } from '../directory/useDirectorySearch';
import { readingOf, type Reading } from '../queries/reading';
import { useCall } from '../queries/useCall';
import { useKept } from '../queries/useKept';

interface Finding extends Reading<Found[]> {
  /** What the rows are, unless they are all that match. */
  extent?: 'recent' | 'first' | 'on-phone';
}

function numbersOf(row: Found): string[] {
  if (row.kind === 'trade') return [row.ticket];
  return row.kind === 'transaction' ? [row.receipt, row.reference ?? ''] : [];
}

/** Recent records until something is typed. Then it searches the book or, offline, the phone. */
export function useFind(text: string): Finding {
  const [recent = []] = useKept('recentRecords');
  const { data, ...reading } = useCall('search', { text }, { enabled: text !== '' });
  const reads = useHeldReads(!useIsOnline() && !data);
  if (text === '') return { ...readingOf(recent), extent: 'recent' };
  if (!reads) return { ...reading, data: data?.rows, ...(data?.hasMore && { extent: 'first' }) };

  const rows = [
    ...matching(recent, text, numbersOf),
    ...searchHeldRecords('accounts', reads, text).map((held) => foundAccount(held.data)),
    ...searchHeldRecords('clients', reads, text).map((held) => foundClient(held.data)),
  ];
  return { ...readingOf(rows), extent: 'on-phone' };
}
