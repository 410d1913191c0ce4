import type { AccountState } from '@/domain/ledger/decide';
import type { Account } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { isOldPrice, isStale } from '@/domain/time';
import { valuationOf } from '@/domain/valuation/account';
import { readMarket } from '../market/read';
import { unlockedOf } from '../database/Commit';
import type { Reader } from '../database/Reader';

async function isSourceSilent(reader: Reader, account: Account): Promise<boolean> {
  if (account.source === null || account.openPositions === 0) return false;
  const source = await reader.get('sources', sourceIdOf(account.source));
  return !source || isStale(source.heartbeatAt, reader.nowMs);
}

export async function readAccountState(reader: Reader, account: Account) {
  const feedReader = unlockedOf(reader);
  const [group, market, sourceSilent] = await Promise.all([
    reader.require('groups', account.groupId),
    readMarket(feedReader, account.type),
    isSourceSilent(feedReader, account),
  ]);
  const { status, blocks = [], heldEvents, rejectedPostings = 0, mismatch } = account;
  const valuation = valuationOf(account, group, market);
  const oldPrices = isOldPrice(valuation.oldestPriceAt, reader.nowMs);
  const accountState: AccountState = {
    ...valuation,
    status,
    blocks,
    heldEvents,
    rejectedPostings,
    mismatch,
    sourceSilent,
    oldPrices,
  };
  return { accountState, market: market.seenBy(account.type) };
}
