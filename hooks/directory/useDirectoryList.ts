import { usePagedList } from '@/hooks/queries/usePagedList';
import { inDirectoryOrder, type PagedList } from '@/lib/directoryLists';
import type { Selection } from '@/lib/selection';

export function useDirectoryList<Name extends PagedList>(
  from: Name,
  where?: Selection<Name>['where'],
  search = '',
) {
  return usePagedList(inDirectoryOrder(from, where), { search });
}
