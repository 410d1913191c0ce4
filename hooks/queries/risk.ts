import { useRefreshMs } from '../session/useDealer';
import { useStatusScope } from './status';
import { useCall, usePagedCall } from './useCall';

const LIVE = { everyMs: 5000 };

/** Risk is about now, so Status's period is no part of its scope. */
function useRiskScope() {
  const { officeId, groupId, accountType } = useStatusScope();
  return { officeId, groupId, accountType };
}

export const useMarginWatch = () => usePagedCall('getMarginWatch', useRiskScope(), LIVE);

export const useMarginCounts = () =>
  useCall('getMarginWatch', { ...useRiskScope(), countsOnly: true }, { everyMs: useRefreshMs() });

export const useExposure = () => usePagedCall('getExposure', useRiskScope(), LIVE);

export const useSymbolExposure = (symbol: string) =>
  useCall('getExposure', { ...useRiskScope(), symbol }, LIVE);

export const useSymbolHolders = (symbol: string) =>
  usePagedCall('getSymbolHolders', { ...useRiskScope(), symbol }, { everyMs: useRefreshMs() });
