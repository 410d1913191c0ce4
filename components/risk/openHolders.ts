import { router } from 'expo-router';

/** As a parameter, since a symbol's name may hold a slash. */
export const openHolders = (symbol: string) =>
  router.push({ pathname: '/exposure/[symbol]', params: { symbol } });
