import { z } from 'zod';
import { requireOffice } from '@/domain/access';
import { PAGE_SIZE } from '@/domain/limits';
import { valuePosition } from '@/domain/valuation/position';
import type { Handler } from '../calls/context';
import { readAccountState } from '../postings/accountState';
import { readPage } from '../paging/snapshot';

export const valueAccount: Handler<'valueAccount'> = (context, { id, cursor }) =>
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
      account.openPositions > 0 ? reader.list(newestFirst) : [],
    ]);

    const last = positions.length > PAGE_SIZE && positions[PAGE_SIZE - 1];
    return {
      situation: accountState,
      legs: account.legs,
      asOf: reader.now,
      rows: positions.slice(0, PAGE_SIZE).map((position) => valuePosition(position, market)),
      ...(last && { next: cursorAt(last.accountSeq) }),
    };
  });
