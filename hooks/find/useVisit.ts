import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { isPresent } from '@/domain/lists';
import type { Found } from '@/domain/search/found';
import { useKept } from '../queries/useKept';

const MOST_RECENT = 12;

/** Puts a screen's record first among the recent ones, once it has loaded. One that is gone leaves them. */
export function useVisit(id: string, record: Found | null | undefined): void {
  const [recent = [], keep] = useKept('recentRecords');
  const visit = useLatestCallback(() => {
    const others = recent.filter((other) => other.id !== (record?.id ?? id));
    keep([record, ...others].filter(isPresent).slice(0, MOST_RECENT));
  });
  const shown = JSON.stringify(record) as string | undefined;
  useEffect(() => {
    if (shown) visit();
  }, [shown, visit]);
}
