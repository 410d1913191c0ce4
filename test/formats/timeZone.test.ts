import { expect } from 'vitest';
import { keepTimeZone } from '@/functions/src/upgrade/timeZone';
import { test } from '../support/serverTest';

test('the time zone can change only until the first account', async ({ brokerage }) => {
  const deployIn = (timeZone) => keepTimeZone({ ...brokerage.server, timeZone });
  await deployIn('UTC');
  await deployIn('Europe/Kiev');
  await brokerage.desk();

  await expect(deployIn('UTC')).rejects.toThrow(
    'The stored days were cut in Europe/Kiev, so TIME_ZONE cannot be UTC.',
  );
  await expect(deployIn('Europe/Kyiv')).resolves.toMatchObject({ timeZone: 'Europe/Kyiv' });
});

test('a time zone that does not exist is named, and not kept', async ({ brokerage }) => {
  await expect(keepTimeZone({ ...brokerage.server, timeZone: 'London' })).rejects.toThrow(
    'TIME_ZONE must be a name such as Europe/London, not "London".',
  );
  expect(await brokerage.read('meta', 'days')).toBeUndefined();
});
