import { inDirectoryOrder, type PagedList } from '@/lib/directoryLists';
import type { Selection } from '@/lib/selection';
import { usePagedList } from '../queries/usePagedList';

export function useDirectoryList<Name extends PagedList>(
  from: Name,
  where?: Selection<Name>['where'],
  search = '',
) {
  return usePagedList(inDirectoryOrder(from, where), { search });
}
