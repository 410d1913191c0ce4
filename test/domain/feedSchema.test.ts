import { readFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { batchSchema, replySchema } from '@/domain/schemas/feed';

const pathOf = (name) => `docs/schema/${name}.json`;

test.each([
  ['batch', batchSchema],
  ['reply', replySchema],
])(
  'the published %s schema is current: `npm run test:unit -- feedSchema -u` writes it',
  async (name, schema) => {
    const filepath = pathOf(name);
    const json = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }));
    const text = await format(json, { ...(await resolveConfig(filepath)), filepath });
    await expect(text).toMatchFileSnapshot(`../../${filepath}`);
  },
);

test.each([
  [true, { kind: 'account', login: '1', group: 'real', name: 'Li', opening: { balance: '5' } }],
  [true, { kind: 'ack', command: 'c', accepted: true, login: null }],
  [true, { kind: 'cancel', of: 1, time: '2027-01-07 11:29:58+0200', later: 'ignored' }],
  [false, { kind: 'cancel', of: 1, time: '2027-01-07T11:29:58' }],
  [false, { kind: 'account', login: '1', name: 'Li' }],
  [false, { kind: 'accrual', position: '1', amount: 5 }],
  [false, { kind: 'swap' }],
])('the published schema and the feed both say %s of %j', (isSound, event) => {
  const published = z.fromJSONSchema(JSON.parse(readFileSync(pathOf('batch'), 'utf8')));
  const batch = { source: 'live-1', events: [{ seq: 2, time: '2027-01-07T09:29:58Z', ...event }] };
  for (const schema of [published, batchSchema])
    expect(schema.safeParse(batch).success).toBe(isSound);
});
