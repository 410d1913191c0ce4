import { readFileSync } from 'node:fs';
import { dump } from '../support/dump';

export const fixtureOf = (version) =>
  JSON.parse(readFileSync(`test/formats/server-v${version}.json`, 'utf8'));

const eachDocument = (database, act) => {
  for (const [collection, documents] of Object.entries(database))
    for (const [id, data] of Object.entries(documents)) act(`${collection}/${id}`, data);
};

export async function restore({ db }, fixture) {
  const [wipe, fill] = [db.batch(), db.batch()];
  eachDocument(await dump(db), (path) => wipe.delete(db.doc(path)));
  eachDocument(fixture, (path, data) => fill.set(db.doc(path), data));
  await wipe.commit();
  await fill.commit();
}
