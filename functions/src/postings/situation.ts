import type { Situation } from '@/domain/ledger/decide';
import type { Account } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { isStale } from '@/domain/time';
import { standingOf } from '@/domain/valuation/standing';
import { readMarket } from '../store/market';
import type { Reader } from '../store/Reader';

async function isSourceSilent(reader: Reader, account: Account): Promise<boolean> {
  if (account.source === null || account.openPositions === 0) return false;
  const source = await reader.get('sources', sourceIdOf(account.source));
  return !source || isStale(source.heartbeatAt, reader.nowMs);
}

/** `feedReader` reads what the feed writes, which a transaction must not lock. */
export async function readSituation(reader: Reader, account: Account, feedReader = reader) {
  const [group, market, sourceSilent] = await Promise.all([
    reader.require('groups', account.groupId),
    readMarket(feedReader),
    isSourceSilent(feedReader, account),
  ]);
  const { status, heldEvents } = account;
  const situation: Situation = {
    ...standingOf(account, group, market),
    status,
    heldEvents,
    sourceSilent,
  };
  return { situation, market };
}
