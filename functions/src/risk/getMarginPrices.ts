import { requireOffice } from '@/domain/access';
import { marginPricesOf } from '@/domain/risk/marginPrices';
import type { Handler } from '../calls/context';
import { readMarket } from '../market/read';
import { readSnapshot } from '../paging/snapshot';

export const getMarginPrices: Handler<'getMarginPrices'> = (context, { id }) =>
  readSnapshot(context, async (reader) => {
    const account = await reader.require('accounts', id);
    requireOffice(context.dealer, account.officeId);
    const [group, market] = await Promise.all([
      reader.require('groups', account.groupId),
      readMarket(reader, account.type),
    ]);
    return { prices: marginPricesOf(account, group, market) };
  });
