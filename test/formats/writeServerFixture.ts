import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { runCommand } from '@/dev/stack/command';
import { FORMAT_VERSION } from '@/domain/records/collections';
import { openBrokerage } from '../support/brokerage';
import { dump } from '../support/dump';
import { furnish } from '../support/furnish';

// Run once for each new format: npm run emulated -- tsx test/formats/writeServerFixture.ts
// It never overwrites, since a fixture stands for the data that deployments already hold.
runCommand(async () => {
  const filepath = `test/formats/server-v${FORMAT_VERSION}.json`;
  const brokerage = await openBrokerage();
  brokerage.setClock('2025-03-03T10:00:00Z');
  await furnish(brokerage);
  const stored = JSON.stringify(await dump(brokerage.server.db));
  await brokerage.close();

  const style = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(stored, style), { flag: 'wx' });
});
