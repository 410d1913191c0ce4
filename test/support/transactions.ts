/** The same server, with its transactions going through `runTransaction`. */
export function withTransactions(server, runTransaction) {
  const db = new Proxy(server.db, {
    get: (real, name) => (name === 'runTransaction' ? runTransaction : real[name].bind(real)),
  });
  return { ...server, db };
}
