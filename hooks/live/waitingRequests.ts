import { PAGE_SIZE } from '@/domain/limits';
import { useLiveList } from './useLive';

/** One account's requests that await approval. */
export const useWaitingRequests = (officeId: string, accountId: string) =>
  useLiveList({
    from: 'approvals',
    where: { officeId, accountId, state: 'pending' },
    limit: PAGE_SIZE,
  }).data ?? [];
