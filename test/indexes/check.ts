import { readFileSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { PlainError, runCommand } from '@/dev/stack/command';
import { ascending } from '@/domain/lists';
import { missingIndexes, nameOf } from './missing';
import { recordedIndexUsage, USAGE_FOLDER } from './usage';

const FILE = 'firestore.indexes.json';

// Compares the queries that the tests ran with the index file. `--write` adds what it lacks.
runCommand(async () => {
  const used = recordedIndexUsage();
  if (used.length === 0) throw new PlainError('No query is recorded: run the other tests first.');
  const file = JSON.parse(readFileSync(FILE, 'utf8'));
  const missing = missingIndexes(used, file);

  if (process.argv.includes('--write')) {
    const indexes = [...file.indexes, ...missing].sort((a, b) => ascending(nameOf(a), nameOf(b)));
    const style = { ...(await resolveConfig(FILE)), filepath: FILE };
    writeFileSync(FILE, await format(JSON.stringify({ ...file, indexes }), style));
    for (const entry of missing) console.log(`Added ${nameOf(entry)}`);
  } else if (missing.length > 0) {
    console.error(`These queries would fail in production. Add to "indexes" in ${FILE}:\n`);
    for (const entry of missing) console.error(`${JSON.stringify(entry)},`);
    throw new PlainError(
      `\n"npm run test:indexes -- --write" adds them. For a query that is gone, delete ${USAGE_FOLDER} and test again.`,
    );
  }
  console.log(`${FILE} serves all ${used.length} shapes of query that the tests ran.`);
});
