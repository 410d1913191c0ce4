import { seesOffice } from '@/domain/access';
import type { FigureName } from '@/domain/status/totals';
import { useStatusFiltersStore } from '@/stores/statusFilters';
import { useDealer, usePreferences, useRefreshMs } from '../session/useDealer';
import { useCall, usePagedCall } from './useCall';

/** Status's filters as a scope. The breakdowns and the risk screens follow it too. */
export function useStatusScope() {
  const dealer = useDealer();
  const { defaultOfficeId } = usePreferences();
  const { officeId = defaultOfficeId, ...filters } = useStatusFiltersStore();
  return { ...filters, officeId: officeId && seesOffice(dealer, officeId) ? officeId : null };
}

export function useStatus() {
  const everyMs = useRefreshMs();
  return useCall('getStatus', useStatusScope(), { everyMs });
}

export const useBreakdown = (figure: FigureName, smallestFirst: boolean) =>
  usePagedCall('getBreakdown', { ...useStatusScope(), figure, smallestFirst });
