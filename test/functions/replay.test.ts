import { expect } from 'vitest';
import { play } from '@/dev/replay/play';
import { parseRecording } from '@/dev/replay/recording';
import { summaryOf } from '@/dev/replay/summary';
import { sendDirectly } from '@/dev/stack/server';
import { test } from '../support/serverTest';
import { forex } from '../support/symbols';

const time = '2017-10-18T02:30:16Z';
const RECORDING = [
  { symbols: [forex('EURUSD')] },
  { events: [{ seq: 1, time, kind: 'money', account: 555, type: 'deposit', amount: '210.00' }] },
  {
    events: [
      { seq: 2, time, kind: 'close', position: 'never opened', price: '1.1', settledPl: '5' },
    ],
  },
  { quotes: ['EURUSD', 'UNHEARD'].map((symbol) => ({ symbol, bid: '1.1', ask: '1.1', time })) },
]
  .map((batch) => JSON.stringify({ source: 'tape', ...batch }))
  .join('\n');

test('a replay tells what was dropped and held, and a second one books nothing', async ({
  brokerage,
}) => {
  const { account } = await brokerage.desk();
  const stack = {
    send: sendDirectly(brokerage.server),
    readSources: () => brokerage.list('sources'),
    readSourceOf: async () => account.source,
  };
  const replay = async () =>
    summaryOf(await play(parseRecording(RECORDING), stack, { account: account.number }));

  expect(await replay()).toMatch(
    /^Applied 1 tick and 1 event\.\nDropped 1 tick.*\nHeld 1 event \(1 unknown-position\).*$/,
  );
  expect(await replay()).toMatch(
    /^Applied 1 tick and 0 events\.\nDropped 1 tick.*\nSkipped 2 events.*$/,
  );
  expect(await brokerage.read('accounts', account.id)).toMatchObject({ balanceMinor: 21000 });
});
