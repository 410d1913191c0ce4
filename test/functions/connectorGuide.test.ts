import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, onTestFinished, vi } from 'vitest';
import { receiveBatch } from '@/functions/src/feed/receive';
import { test } from '../support/serverTest';

const guide = readFileSync('docs/connector.md', 'utf8');
const blocksOf = (language, page = guide) =>
  [...page.matchAll(new RegExp(`\`\`\`${language}\\n(.*?)\\n\`\`\``, 'gs'))].map(
    ([, text = '']) => text,
  );

test("the connector guide's signature follows its recipe, and the feed accepts it", async ({
  brokerage,
}) => {
  const [secret = '', key = ''] = /whsec_(\w+)/.exec(guide) ?? [];
  const [head = '', body = ''] = blocksOf('http').join().split('\n\n');
  const headers = Object.fromEntries(head.split('\n').map((line) => line.split(': ')));

  const signed = [headers['webhook-id'], headers['webhook-timestamp'], body].join('.');
  const digest = createHmac('sha256', Buffer.from(key, 'base64')).update(signed).digest('base64');
  expect(headers['webhook-signature']).toBe(`v1,${digest}`);

  vi.setSystemTime(headers['webhook-timestamp'] * 1000);
  onTestFinished(() => void vi.useRealTimers());
  const request = { method: 'POST', headers, rawBody: Buffer.from(body) };
  expect(await receiveBatch(brokerage.server, request, secret)).toMatchObject({ status: 200 });
});

test("the guide's netting account ends as it says", async ({ brokerage }) => {
  const [deals] = blocksOf('json', readFileSync('docs/connector-guide.md', 'utf8'));
  await brokerage.desk({ account: { source: 'live-1', login: '50213' } });
  await brokerage.feed.symbols('EURUSD');
  const { body } = await brokerage.feed.events(...JSON.parse(deals));
  expect(body).toMatchObject({ held: [], checkpoint: '503:2' });
  expect(await brokerage.admin.call('getStatus')).toMatchObject({ balance: '370.50' });
  expect(await brokerage.list('positions', { status: 'open' })).toMatchObject([
    { side: 'sell', volume: '1' },
  ]);
});

test("the connector guide's batch gets the guide's reply", async ({ brokerage }) => {
  const [batch, reply] = blocksOf('json').map((text) => JSON.parse(text));
  const { account } = await brokerage.desk({ account: { source: 'live-1', login: '50213' } });
  const { id, receipt } = await brokerage.admin.post(account, 'deposit', '500', {
    comment: 'Bank transfer',
    reference: 'FT2401AB',
  });

  const { body } = await brokerage.feed.send(batch);
  expect(body).toEqual({ ...reply, postings: [{ ...reply.postings[0], id, receipt }] });
});
