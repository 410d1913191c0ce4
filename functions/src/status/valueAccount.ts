import { z } from 'zod';
import { requireOffice } from '@/domain/access';
import { PAGE_SIZE } from '@/domain/limits';
import type { Account } from '@/domain/records/directory';
import { unpackLegs } from '@/domain/records/legs';
import { mustExist } from '@/domain/refusal';
import { floatingPlOf } from '@/domain/valuation/floating';
import { legOf } from '@/domain/valuation/legs';
import type { Market } from '@/domain/valuation/Market';
import { valuePosition } from '@/domain/valuation/position';
import { assessMargin } from '@/domain/valuation/pricedPart';
import { caveatsOf } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import type { Reader } from '../database/Reader';
import { readAccountState } from '../postings/accountState';
import { readPage } from '../paging/snapshot';

async function readOne(reader: Reader, accountId: string, positionId: string) {
  const position = await reader.get('positions', positionId);
  return [mustExist(position?.accountId === accountId ? position : undefined)];
}

/** As the margin watch has it. */
export async function readMarginState(reader: Reader, account: Account, market: Market) {
  const held = { ...account, legs: unpackLegs(account.legs) };
  const group = await reader.require('groups', account.groupId);
  return assessMargin(held, group, market.seenBy(account.type), account.heldEvents > 0).state;
}

export const valueAccount: Handler<'valueAccount'> = (context, { id, positionId, cursor }) =>
  readPage(context, cursor, z.int(), async (reader, { place, cursorAt }) => {
    const account = await reader.require('accounts', id);
    requireOffice(context.dealer, account.officeId);

    const newestFirst = reader
      .collection('positions')
      .where('accountId', '==', id)
      .where('status', '==', 'open')
      .orderBy('accountSeq', 'desc')
      .startAfter(place ?? account.lastSeq + 1)
      .limit(PAGE_SIZE + 1);
    const [{ accountState, market }, positions] = await Promise.all([
      readAccountState(reader, account),
      positionId
        ? readOne(reader, id, positionId)
        : account.openPositions > 0
          ? reader.list(newestFirst)
          : [],
    ]);
    const page = positions.slice(0, PAGE_SIZE);

    const last = positions.length > PAGE_SIZE && positions[PAGE_SIZE - 1];
    return {
      situation: accountState,
      marginState: await readMarginState(reader, account, market),
      legs: account.legs,
      asOf: reader.now,
      ...caveatsOf([floatingPlOf(page.map(legOf), account.currency, market)]),
      rows: page.map((position) => valuePosition(position, market)),
      ...(last && { next: cursorAt(last.accountSeq) }),
    };
  });
