import { PAGE_SIZE } from '@/domain/limits';
import { movesMoneyOf } from '@/domain/records/approvals';
import type { Account } from '@/domain/records/directory';
import { useLiveList } from '../live/useLive';

/** A client's money that awaits approval. */
export const useWaitingMoney = (clientId: string | undefined) =>
  useLiveList(
    {
      from: 'approvals',
      where: { 'request.clientId': clientId, state: 'pending' },
      limit: PAGE_SIZE,
    },
    { enabled: clientId !== undefined },
  ).data ?? [];

export const useAwaitsMoney = (account: Account | undefined): boolean =>
  useWaitingMoney(account?.clientId).some(
    (approval) => account && movesMoneyOf(approval, account.id),
  );
