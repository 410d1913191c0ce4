import { expect } from 'vitest';
import { decimal } from '@/domain/decimal';
import { minorText } from '@/domain/money';
import { figuresOf, valuationOf } from '@/domain/valuation/account';
import { Reader } from '@/functions/src/database/Reader';
import { readMarket } from '@/functions/src/market/read';

const lineOf = (id, { side, volume, symbol, openPrice }, swap) =>
  [id, side, decimal(volume), symbol, decimal(openPrice).prec(12), decimal(swap)].join(' ');

/**
 * Offdesk has each account of these stand-in trading servers as its server does, at the prices of
 * `atMs`, and System health lists nothing.
 */
export async function expectEqualBooks(offdesk, servers, atMs) {
  const all = async (name) =>
    (await offdesk.db.collection(name).get()).docs.map((row) => row.data());
  const [accounts, groups, positions, deliveries, held] = await Promise.all(
    ['accounts', 'groups', 'positions', 'deliveries', 'heldEvents'].map(all),
  );
  const market = await readMarket(new Reader(offdesk));

  const ours = accounts
    .filter(({ source }) => source !== null)
    .map((account) => {
      const { id, source, login, currency, groupId, serverLink } = account;
      const group = groups.find((one) => one.id === groupId);
      const { balance, credit, equity, usedMargin } = figuresOf(
        valuationOf(account, group, market),
      );
      const open = positions
        .filter(({ accountId, status }) => accountId === id && status === 'open')
        .map((one) =>
          lineOf(parseInt(one.ticket), one, minorText(one.accruedMinor ?? 0, currency)),
        );
      const terms = [
        serverLink.group,
        account.leverage ?? group.leverage,
        serverLink.tradingStopped,
      ];
      const figures = { balance, credit, equity, margin: usedMargin };
      return [`${source} ${login}`, { terms, ...figures, open: open.sort() }];
    });
  const theirs = servers.flatMap((server) =>
    [...server.accounts].map(([login, account]) => {
      const { group, leverage, tradingBlocked } = account.profile;
      const open = [...account.positions.values()].map((one) => lineOf(one.id, one, one.swap));
      const terms = [group, leverage, tradingBlocked];
      const figures = server.figuresOf(account, atMs);
      return [`${server.settings.name} ${login}`, { terms, ...figures, open: open.sort() }];
    }),
  );

  expect(held.filter(({ state }) => state === 'held')).toEqual([]);
  expect(deliveries.filter(({ source, state }) => source && state !== 'accepted')).toEqual([]);
  expect(accounts.flatMap(({ mismatch }) => mismatch ?? [])).toEqual([]);
  expect(Object.fromEntries(ours)).toEqual(Object.fromEntries(theirs));
}
