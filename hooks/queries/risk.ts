import type { Shock } from '@/domain/risk/shocks';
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

export const useNegativeAccounts = () =>
  usePagedCall(
    'getMarginWatch',
    { ...useRiskScope(), state: 'negative' },
    { everyMs: useRefreshMs() },
  );

/** It keeps its warnings, but is never called current. */
export function useWhatIf(shocks: Shock[]) {
  const reading = usePagedCall(
    'getMarginWatch',
    { ...useRiskScope(), shocks },
    { enabled: shocks.length > 0, everyMs: useRefreshMs() },
  );
  return { ...reading, basis: { ...reading.basis, asOf: undefined } };
}

export const useMarginPrices = (id: string) =>
  useCall('getMarginPrices', { id }, { everyMs: useRefreshMs() });

export const useMostHeld = (): string[] =>
  useCall('getExposure', useRiskScope()).data?.rows.map(({ symbol }) => symbol) ?? [];

export const useExposure = () => usePagedCall('getExposure', useRiskScope(), LIVE);

export const useSymbolExposure = (symbol: string) =>
  useCall('getExposure', { ...useRiskScope(), symbol }, LIVE);

export const useSymbolHolders = (symbol: string) =>
  usePagedCall('getSymbolHolders', { ...useRiskScope(), symbol }, { everyMs: useRefreshMs() });
