import { seesOffice } from '@/domain/access';
import { PAGE_SIZE } from '@/domain/limits';
import type { Selection } from '@/lib/selection';
import { useLogFiltersStore } from '@/stores/logFilters';
import { useDealer } from '../session/useDealer';
import { useLiveList } from './useLive';

/** The chosen chips, less any office that the dealer has since lost. */
export function useLogFilters() {
  const dealer = useDealer();
  const { types, officeIds } = useLogFiltersStore();
  return { types, officeIds: officeIds.filter((id) => seesOffice(dealer, id)) };
}

function useLogSelection(): Selection<'logEvents'> {
  const { types, officeIds } = useLogFilters();
  const orAny = (values: string[]) => (values.length > 0 ? values : undefined);
  return {
    from: 'logEvents',
    anyOf: { officeId: orAny(officeIds), type: orAny(types) },
    orderBy: [
      ['createdAt', 'desc'],
      ['ordinal', 'desc'],
    ],
  };
}

export function useLog() {
  return useLiveList({ ...useLogSelection(), limit: PAGE_SIZE });
}
