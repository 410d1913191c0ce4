import { inDirectoryOrder, type PagedList } from '@/lib/lists/directory';
import type { Selection } from '@/lib/lists/selection';
import { usePagedList } from '../queries/usePagedList';

export function useDirectoryList<Name extends PagedList>(
  from: Name,
  where?: Selection<Name>['where'],
  search = '',
) {
  return usePagedList(inDirectoryOrder(from, where), { search });
}
