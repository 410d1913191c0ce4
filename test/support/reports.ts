/** Every page of a report. `between` runs before each page after the first. */
export async function readWholeReport(person, request, between = async () => {}) {
  const pages = [await person.call('runReport', request)];
  while (pages.at(-1).next) {
    await between();
    pages.push(await person.call('runReport', { ...request, cursor: pages.at(-1).next }));
  }
  return { ...pages[0], pages, rows: pages.flatMap(({ rows }) => rows) };
}
