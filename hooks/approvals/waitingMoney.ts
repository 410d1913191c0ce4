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

/** Money that awaits approval to enter or leave an account, transfers to it included. */
export const useWaitingMoneyOf = (account: Pick<Account, 'id' | 'clientId'> | undefined) =>
  useWaitingMoney(account?.clientId).filter(
    (approval) => account && movesMoneyOf(approval, account.id),
  );

export const useAwaitsMoney = (account: Account | undefined): boolean =>
  useWaitingMoneyOf(account).length > 0;

/** One account's requests that await approval. */
export const useWaitingRequests = (officeId: string, accountId: string) =>
  useLiveList({
    from: 'approvals',
    where: { officeId, accountId, state: 'pending' },
    limit: PAGE_SIZE,
  }).data ?? [];
