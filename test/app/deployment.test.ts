import { expect, test } from 'vitest';
import { CALLS } from '@/domain/calls';
import { FORMAT_VERSION } from '@/domain/records/collections';
import declared from '@/firestore.indexes.json';
import { sizeOf } from '@/functions/src/sizes';
import { faultsOf } from '@/scripts/deploymentFaults';

const DATABASE = '/v1/projects/acme/databases/(default)';
const SOUND = {
  edition: 'STANDARD',
  format: FORMAT_VERSION,
  building: -1,
  hasRules: true,
  hasRoles: true,
  allowsSignUp: false,
  functions: {},
};

/** Answers as Google's services do for a project in this state. Like them, it leaves out a flag that is off. */
function google({ edition, format, building, hasRules, hasRoles, allowsSignUp, functions }) {
  const indexes = declared.indexes.map(({ collectionGroup, fields }, at) => ({
    name: `${DATABASE.slice(4)}/collectionGroups/${collectionGroup}/indexes/I${at}`,
    state: at === building ? 'CREATING' : 'READY',
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
  }));
  const refuse = (status) => new Response('', { status });
  return async (address, { method = 'GET', headers = {} } = {}) => {
    const { host, pathname, searchParams } = new URL(address);
    if (host === 'europe-west2-acme.cloudfunctions.net')
      return refuse(method === 'POST' ? (functions[pathname.slice(1)] ?? 401) : 400);
    const mayRead = headers.authorization
      ? hasRoles
      : !hasRules && pathname.includes('/documents/');
    if (!mayRead) return refuse(403);
    const body = {
      [DATABASE]: edition && { databaseEdition: edition },
      [`${DATABASE}/documents/meta/format`]: { fields: { version: { integerValue: `${format}` } } },
      [`${DATABASE}/collectionGroups/-/indexes`]: searchParams.get('pageToken')
        ? { indexes: indexes.slice(9) }
        : { indexes: indexes.slice(0, 9), nextPageToken: 'more' },
      '/admin/v2/projects/acme/config': {
        signIn: { email: { enabled: true } },
        client: { permissions: allowsSignUp ? {} : { disabledUserSignup: true } },
      },
    }[pathname];
    return body ? Response.json(body) : refuse(404);
  };
}

const check = (state) =>
  faultsOf({
    projectId: 'acme',
    region: 'europe-west2',
    accessToken: 'token',
    fetch: google({ ...SOUND, ...state }),
  });

test('a sound deployment has no fault', async () => {
  expect(await check({})).toEqual([]);
});

test.for([
  [{ edition: null }, /no Firestore database/],
  [{ edition: 'ENTERPRISE' }, /needs Standard/],
  [{ format: 2 }, /has format 2/],
  [{ building: 0 }, /still building: accounts \([\w, ]+\)\.$/],
  [{ hasRules: false }, /Strangers can read/],
  [{ allowsSignUp: true }, /Anyone can sign up/],
  [
    { functions: { getStatus: 403, ingestTrading: 403 } },
    /^Not public.*: getStatus, ingestTrading/,
  ],
  [{ functions: { saveClient: 404 } }, /^Not deployed.*: saveClient/],
  [{ functions: { runReport: 500 } }, /^Cannot open the database.*: runReport/],
])('%j is named', async ([state, fault]) => {
  expect(await check(state)).toEqual([expect.stringMatching(fault)]);
});

test('what the operator may not read is not taken as sound', async () => {
  const unchecked = expect.stringMatching(/^Could not check.*403/);
  expect(await check({ hasRoles: false })).toEqual([unchecked, unchecked]);
});

test('an instance of every function fits a quota of 20 CPUs, and none grows without bound', () => {
  const SHARES = { '256MiB': 1 / 6, '512MiB': 1 / 3, '1GiB': 7 / 12 };
  const sizes = [...Object.keys(CALLS), 'ingestTrading'].map(sizeOf);
  const cpus = sizes.map(({ cpu, memory }) => (cpu === 'gcf_gen1' ? SHARES[memory] : cpu));
  expect(cpus.reduce((sum, cpu) => sum + cpu)).toBeLessThanOrEqual(20);
  expect(Math.max(...sizes.map(({ maxInstances }) => maxInstances))).toBeLessThanOrEqual(4);
});
