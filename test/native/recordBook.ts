import { mkdirSync, writeFileSync } from 'node:fs';
import { REPORTS } from '@/domain/reports/terms';
import { openBrokerage } from '../support/brokerage';
import { furnish } from '../support/furnishedBook';

// Firebase's client cannot reach the emulators from under Jest's phone presets, so this writes down
// what the real server holds and answers, for recordedServices.ts to play back.
async function record() {
  const brokerage = await openBrokerage();
  const ids = await furnish(brokerage);
  const asked = [
    ...['getServerTime', 'getStatus', 'getMarginWatch', 'getExposure'].map((name) => [name, {}]),
    ['getBreakdown', { figure: 'equity' }],
    ['valueAccount', { id: ids.accounts }],
    ['getMarginWatch', { state: 'negative' }],
    ['getMarginPrices', { id: ids.accounts }],
    ['valueClient', { id: ids.clients }],
    [
      'previewOrder',
      { accountId: ids.accounts, entry: { type: 'adjustment', amount: '-1', comment: 'Fee' } },
    ],
    ['getSymbolHolders', { symbol: 'EURUSD' }],
    ...REPORTS.map((report) => [
      'runReport',
      { report, accountId: report === 'account-statement' ? ids.accounts : null },
    ]),
  ];

  const book = { ids, adminId: brokerage.admin.id, answers: {}, collections: {} };
  for (const [name, input] of asked)
    book.answers[input.report ?? input.state ?? name] = await brokerage.admin.call(name, input);
  for (const collection of await brokerage.server.db.listCollections()) {
    const { docs } = await collection.get();
    book.collections[collection.id] = Object.fromEntries(
      docs.map((document) => [document.id, document.data()]),
    );
  }
  mkdirSync('.cache', { recursive: true });
  writeFileSync('.cache/native-book.json', JSON.stringify(book));
  await brokerage.close();
}

void record();
