import { chai, JestAsymmetricMatchers, JestChaiExpect } from '@vitest/expect';
import { fn, spyOn } from '@vitest/spy';
import fc from 'fast-check';

// What the tests get for `vitest` under Hermes: its own matchers, without its runner, which needs Node.
chai.use(JestChaiExpect);
chai.use(JestAsymmetricMatchers);
// Hermes only interprets. Node runs every case of a property, and this as many as fit.
fc.configureGlobal({ interruptAfterTimeLimit: 300 });

export const { expect } = chai;
export const vi = { fn, spyOn };

const titles = [];
const tests = [];

const withTables = (declare) =>
  Object.assign(declare, {
    for: (rows) => (title, body) =>
      rows.forEach((row, index) => declare(`${title} [row ${index + 1}]`, () => body(row))),
    each: (rows) => (title, body) =>
      declare.for(rows)(title, (row) => (Array.isArray(row) ? body(...row) : body(row))),
  });

export const test = withTables((title, body) =>
  tests.push({ title: [...titles, title].join(' > '), body }),
);

export const describe = withTables((title, body) => {
  titles.push(title);
  try {
    body();
  } catch (failure) {
    test('loads', () => Promise.reject(failure));
  }
  titles.pop();
});

export async function runFiles(loaders) {
  let [passed, failed] = [0, 0];
  for (const [file, load] of Object.entries(loaders)) {
    const startedAt = Date.now();
    describe(file, load);
    for (const { title, body } of tests.splice(0)) {
      try {
        await body();
        passed++;
      } catch (failure) {
        failed++;
        console.log(`FAILED ${title}\n${failure.stack}\n${failure.cause?.stack ?? ''}`);
      }
    }
    console.log(`${file} (${Date.now() - startedAt} ms)`);
  }
  console.log(`${passed} passed, ${failed} failed`);
}
