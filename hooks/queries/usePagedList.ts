import { PAGE_SIZE } from '@/domain/limits';
import type { CollectionName, Collections } from '@/domain/records/collections';
import type { Account, Searchable } from '@/domain/records/directory';
import { searchQueryOf } from '@/domain/search/query';
import { cacheKey } from '@/lib/storage/cacheKey';
import { placeOf, withinOffices, type Place, type Selection } from '@/lib/lists/selection';
import { useDealer } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { useCachedRead, type ReadOptions } from './useCachedRead';

/** Pages through a collection, within the dealer's offices. `search` is text as it was typed. */
export function usePagedList<Name extends CollectionName>(
  selection: Selection<Name>,
  { search = '', ...options }: ReadOptions & { search?: string } = {},
) {
  const { database } = useServices();
  const scoped = withinOffices(selection, useDealer());

  const reading = useCachedRead<{ rows: Collections[Name][]; next?: Place }, Place>(
    {
      key: cacheKey.pages(scoped, search.trim()),
      nextOf: (page) => page.next,
      async fetchPage(after) {
        const query = searchQueryOf(search);
        const found = await database.fetch({
          ...scoped,
          tokens: query?.tokens,
          after: after ?? scoped.after,
          limit: PAGE_SIZE,
        });
        const last = found[PAGE_SIZE - 1];
        return {
          rows: query ? found.filter((row) => query.matches(row as Searchable)) : found,
          next: last && placeOf(last, scoped),
        };
      },
    },
    options,
  );
  const data = reading.data?.flatMap((page) => page.rows);
  const basis = selection.from === 'accounts' ? { accounts: data as Account[] } : undefined;
  return { ...reading, data, basis };
}
