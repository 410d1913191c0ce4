import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { PlainError, runCommand } from '@/dev/stack/command';
import { openBrokerage } from '../support/brokerage';
import { audit } from './auditor';
import { simulate, TIME_ZONE } from './simulate';

function readOptions() {
  try {
    const { values } = parseArgs({
      options: {
        seed: { type: 'string', default: String(randomInt(1e6)) },
        operations: { type: 'string', default: '10000' },
      },
    });
    if (/^[1-9]\d{0,5}$/.test(values.operations))
      return { seed: values.seed, operations: Number(values.operations) };
  } catch {}
  throw new PlainError('Usage: npm run simulate -- [--seed TEXT] [--operations 1…999999]');
}

runCommand(async () => {
  const options = readOptions();
  console.log(`Simulating ${options.operations} operations with seed ${options.seed}.`);
  const brokerage = await openBrokerage({ timeZone: TIME_ZONE });
  const { stored, witnessed, differences, happened } = await simulate(brokerage, options);
  await brokerage.close();

  for (const what of Object.keys(happened).sort())
    console.log(String(happened[what]).padStart(6), what);
  const findings = [
    ...audit(stored, witnessed),
    ...differences.map((difference) => JSON.stringify(difference)),
  ];
  for (const finding of findings) console.error(finding);
  const count = (collection) => Object.keys(stored[collection] ?? {}).length;
  console.log(
    `Audited ${count('accounts')} accounts, ${count('moneyTransactions')} transactions and ${count('positions')} positions: ${findings.length} differences.`,
  );
  return findings.length > 0 ? 1 : 0;
});
