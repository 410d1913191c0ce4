import { useLiveRecord } from '../live/useLive';

/** Whose an account is, by their name of today. */
export const useClientName = (accountId: string | null): string | undefined =>
  useLiveRecord('accounts', accountId).data?.clientName;
