import type { AccountState } from '@/domain/ledger/decide';
import type { Account } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { isStale } from '@/domain/time';
import { valuationOf } from '@/domain/valuation/account';
import { readMarket } from '../market/read';
import type { Reader } from '../database/Reader';

async function isSourceSilent(reader: Reader, account: Account): Promise<boolean> {
  if (account.source === null || account.openPositions === 0) return false;
  const source = await reader.get('sources', sourceIdOf(account.source));
  return !source || isStale(source.heartbeatAt, reader.nowMs);
}

/** `feedReader` reads what the feed writes, which a transaction must not lock. */
export async function readAccountState(reader: Reader, account: Account, feedReader = reader) {
  const [group, market, sourceSilent] = await Promise.all([
    reader.require('groups', account.groupId),
    readMarket(feedReader),
    isSourceSilent(feedReader, account),
  ]);
  const { status, heldEvents } = account;
  const accountState: AccountState = {
    ...valuationOf(account, group, market),
    status,
    heldEvents,
    sourceSilent,
  };
  return { accountState, market };
}
