import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import * as firestore from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import ts from 'typescript';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HOST, PORTS } from '@/dev/settings';
import { LIMITS } from '@/domain/limits';
import { DEFAULT_PREFERENCES, REFRESH_CHOICES_SEC, THEME_CHOICES } from '@/domain/records/people';
import { runCall } from '@/functions/src/calls/runCall';
import { COLLECTIONS, NOBODY, OFFICE, PEOPLE } from './accessTable';
import { outcomeOf, shareWorld } from './world';

const { collection, collectionGroup, doc, documentId, query, where } = firestore;
const { deleteDoc, getDoc, getDocs, setDoc, updateDoc } = firestore;

const rules = readFileSync('firestore.rules', 'utf8');
const world = shareWorld();
const databases = {};
let environment;

beforeAll(async () => {
  firestore.setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: world.brokerage.projectId,
    firestore: { rules, host: HOST, port: PORTS.firestore },
  });
  for (const [person, token] of Object.entries(world.tokens)) {
    const context = token
      ? environment.authenticatedContext(token.uid, {
          ...token.claims,
          auth_time: token.signedInAtSec,
        })
      : environment.unauthenticatedContext();
    databases[person] = context.firestore();
  }
});
afterAll(() => environment.cleanup());

const isAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoCan(act) {
  const allowed = await Promise.all(PEOPLE.map((person) => isAllowed(act(databases[person]))));
  return PEOPLE.filter((_, index) => allowed[index]);
}

const ofOffices = (db, name, offices) =>
  query(
    collection(db, name),
    where(
      name === 'offices' ? documentId() : 'officeId',
      'in',
      offices.map(({ office }) => office.id),
    ),
  );

/** A real document: the home office's or its dealer's, where the collection has such. */
async function sampleOf(name) {
  const { office, dealer } = world.home;
  const { docs } = await world.brokerage.server.db.collection(name).get();
  const isHome = (one) => [office.id, dealer.id].includes(one.get('officeId') ?? one.id);
  return docs.find(isHome) ?? docs[0];
}

test('every collection that is declared, ruled or written has a row', async () => {
  const path = 'domain/records/collections.ts';
  const declared = ts
    .createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isInterfaceDeclaration)
    .filter(({ name }) => name.text === 'Collections')
    .flatMap(({ members }) => members.map(({ name }) => name?.getText()));
  const ruled = [...rules.matchAll(/match \/(?!databases\/)([^/\s]+)/g)].map(([, name]) => name);
  const written = (await world.brokerage.server.db.listCollections()).map(({ id }) => id);

  const rows = Object.keys(COLLECTIONS).sort();
  expect(declared.sort()).toEqual(rows);
  expect(written.sort()).toEqual(rows);
  expect(rows).toEqual(expect.arrayContaining(ruled));
  expect(Object.keys(world.tokens)).toEqual(PEOPLE);
});

test.for(Object.keys(COLLECTIONS))('%s', async (name) => {
  const sample = await sampleOf(name);
  const { write, ...reads } = COLLECTIONS[name];
  expect({
    get: await whoCan((db) => getDoc(doc(db, name, sample.id))),
    listOffice: await whoCan((db) => getDocs(ofOffices(db, name, [world.home]))),
    listAll: await whoCan((db) => getDocs(collection(db, name))),
    listAsGroup: await whoCan((db) => getDocs(collectionGroup(db, name))),
    createAnother: await whoCan((db) => setDoc(doc(db, name, 'another'), sample.data())),
    createBelow: await whoCan((db) => setDoc(doc(db, name, sample.id, name, sample.id), {})),
    update: await whoCan((db) => updateDoc(doc(db, name, sample.id), sample.data())),
    remove: await whoCan((db) => deleteDoc(doc(db, name, sample.id))),
  }).toEqual({
    ...reads,
    listAsGroup: NOBODY,
    createAnother: NOBODY,
    createBelow: NOBODY,
    update: write,
    remove: write,
  });
});

const officeCollections = Object.keys(COLLECTIONS).filter(
  (name) => COLLECTIONS[name].listOffice === OFFICE,
);

test.for(officeCollections)(
  "%s: a dealer's own office opens no other in one query",
  async (name) => {
    const both = [world.home, world.abroad];
    expect(await whoCan((db) => getDocs(ofOffices(db, name, both)))).toEqual(['administrator']);
  },
);

test('a dealer with the most offices reads them all in one query', async () => {
  const { brokerage } = world;
  const desks = [world.home];
  while (desks.length < LIMITS.officesPerDealer) desks.push({ office: await brokerage.office() });
  const { id } = await brokerage.dealer(desks.map(({ office }) => office));
  const db = environment.authenticatedContext(id).firestore();
  for (const name of officeCollections)
    expect((await getDocs(ofOffices(db, name, desks))).empty, name).toBe(false);
});

test('a dealer can tell a deleted record from a forbidden one', async () => {
  const db = databases["the office's dealer"];
  for (const name of officeCollections.filter((one) => one !== 'offices'))
    expect((await getDoc(doc(db, name, 'gone'))).exists()).toBe(false);
  expect(await whoCan((other) => getDoc(doc(other, 'accounts', 'gone')))).toEqual(
    COLLECTIONS.sources.get,
  );
});

test('a sign-in under an address that is no longer the dealer’s gets nothing', async () => {
  const { dealer, account } = world.home;
  for (const email of [dealer.email, 'mistyped@example.com']) {
    const token = { ...world.tokens["the office's dealer"], email };
    const db = environment.authenticatedContext(dealer.id, { email }).firestore();
    const outcome = await outcomeOf(runCall(world.brokerage.server, 'getServerTime', token, {}));
    expect([await isAllowed(getDoc(doc(db, 'accounts', account.id))), outcome]).toEqual(
      email === dealer.email ? [true, 'allowed'] : [false, 'not-allowed'],
    );
  }
});

test('only administrators read the history of a dealer', async () => {
  const [{ id }] = await world.brokerage.list('auditEntries', { subjectId: world.home.dealer.id });
  expect(await whoCan((db) => getDoc(doc(db, 'auditEntries', id)))).toEqual(['administrator']);
});

describe('preferences', () => {
  const save = (preferences, person = "the office's dealer") =>
    isAllowed(setDoc(doc(databases[person], 'preferences', world.tokens[person].uid), preferences));
  const symbols = (count, length) =>
    Array.from({ length: count }, (_, index) => String(index).padEnd(length, 'X'));

  test.for([
    {},
    DEFAULT_PREFERENCES,
    ...THEME_CHOICES.map((theme) => ({ theme })),
    ...REFRESH_CHOICES_SEC.map((refreshSeconds) => ({ refreshSeconds })),
    { defaultOfficeId: '0d5f1f0e-6b0c-4b53-9c1e-7a1f3b8e52d4' },
    { favourites: ['EUR/USD', 'eurgbpi', 'US 500', '日経225'] },
  ])('take %j', async (preferences) => expect(await save(preferences)).toBe(true));

  test.for([
    { role: 'admin' },
    { theme: 'sepia' },
    { theme: null },
    { refreshSeconds: 0 },
    { refreshSeconds: '15' },
    { defaultOfficeId: 7 },
    { defaultOfficeId: 'x'.repeat(37) },
    { favourites: 'EURUSD' },
    { favourites: [1] },
    { favourites: [null] },
    { favourites: [{ symbol: 'EURUSD' }] },
    { favourites: ['EURUSD', ''] },
    { favourites: symbols(1, 33) },
  ])('refuse %j', async (preferences) => expect(await save(preferences)).toBe(false));

  test('take as many favourites as the app allows, and no more', async () => {
    expect(await save({ favourites: symbols(LIMITS.favourites, 32) })).toBe(true);
    expect(await save({ favourites: symbols(LIMITS.favourites + 1, 6) })).toBe(false);
  });

  test.for([
    'signed in but no dealer',
    'suspended with a live token',
    're-enabled with the old token',
  ])('are closed to someone %s, their own too', async (person) =>
    expect(await save({}, person)).toBe(false),
  );
});
