/** Runs "Verify books" to its end. `between` runs after each page but the last. */
export async function verifyWhole(admin, between = async () => {}) {
  const pages = [await admin.call('verifyBooks')];
  while (pages.at(-1).next) {
    await between();
    pages.push(await admin.call('verifyBooks', { cursor: pages.at(-1).next }));
  }
  return { pages, differences: pages.flatMap(({ rows }) => rows) };
}

export const differencesIn = async ({ admin }) => (await verifyWhole(admin)).differences;
