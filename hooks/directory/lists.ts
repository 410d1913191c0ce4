import type { Office } from '@/domain/records/directory';
import { inDirectoryOrder, type PagedList } from '@/lib/directoryLists';
import type { Selection } from '@/lib/selection';
import { useOffices } from '../live/places';
import { usePagedList } from '../queries/usePagedList';
import { usePreferences } from '../session/useDealer';

export function useDirectoryList<Name extends PagedList>(
  from: Name,
  where?: Selection<Name>['where'],
  search = '',
) {
  return usePagedList(inDirectoryOrder(from, where), { search });
}

export const useOffice = (id: string | undefined): Office | undefined =>
  useOffices().data?.find((office) => office.id === id);

/** The office that a new record opens with: the one asked for, the default, or the only one. */
export function useLikelyOffice(askedId: string | undefined): Office | undefined {
  const offices = useOffices().data ?? [];
  const { defaultOfficeId } = usePreferences();
  return offices.find(({ id }) => offices.length === 1 || id === (askedId ?? defaultOfficeId));
}
