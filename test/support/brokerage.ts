import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase-admin/app';
import logins from '@/dev/logins.json';
import { HOST, PORTS } from '@/dev/settings';
import { connectServer } from '@/dev/stack/server';
import { runCall } from '@/functions/src/calls/runCall';
import { makeFirstAdmin } from '@/functions/src/directory/dealers';
import { recordIndexUsage } from '../indexes/usage';
import { holdToProductionLimits } from './productionLimits';
import { tradingServer } from './tradingServer';

const SAVES = {
  offices: 'saveOffice',
  groups: 'saveGroup',
  clients: 'saveClient',
  accounts: 'saveAccount',
  dealers: 'saveDealer',
};

async function wipe(projectId) {
  const paths = [
    `${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `${PORTS.auth}/emulator/v1/projects/${projectId}/accounts`,
  ];
  await Promise.all(paths.map((path) => fetch(`http://${HOST}:${path}`, { method: 'DELETE' })));
}

/**
 * An empty brokerage with one administrator, driven through the real handlers on the emulators.
 * Each has a project of its own, unless it is given the one that the Functions emulator serves.
 */
export async function openBrokerage({
  projectId = `demo-${randomUUID().slice(0, 13)}`,
  timeZone = 'UTC',
  tenant = null,
  isHeldToLimits = true,
} = {}) {
  await wipe(projectId);
  let clockOffsetMs = 0;
  const { app, server } = connectServer({
    projectId,
    timeZone,
    nowMs: () => Date.now() + clockOffsetMs,
  });
  if (isHeldToLimits) holdToProductionLimits(server.db);
  if (tenant) server.auth = tenant;
  const read = async (collection, id) =>
    (await server.db.collection(collection).doc(id).get()).data();
  let serial = 0;

  const officesWithStandard = new Set();
  function freeGroupName({ id }) {
    if (officesWithStandard.has(id)) return `Tier ${++serial}`;
    officesWithStandard.add(id);
    return 'Standard';
  }

  async function personOf(id) {
    const { email } = await server.auth.updateUser(id, { password: logins.admin.password });
    const caller = { uid: id, signedInAtSec: Math.floor(server.nowMs() / 1000) };
    const call = (name, input = {}) => runCall(server, name, caller, input);
    const post = (account, type, amount, rest = {}) =>
      call('postMoneyTransaction', {
        accountId: account.id,
        type,
        amount,
        idempotencyKey: randomUUID(),
        acknowledgeRisk: ['possible-duplicate'],
        ...rest,
      });
    /** Saves changes to a record as it is stored now. */
    const edit = async (collection, { id }, changes) =>
      call(SAVES[collection], { ...(await read(collection, id)), ...changes });
    return { id, email, password: logins.admin.password, call, post, edit };
  }

  const admin = await personOf(await makeFirstAdmin(server, logins.admin.email));
  async function create(collection, input, name = SAVES[collection]) {
    const { id, approvalId } = await admin.call(name, { id: randomUUID(), ...input });
    if (approvalId) await brokerage.approve({ id: approvalId });
    return read(collection, id);
  }

  const brokerage = {
    projectId,
    server,
    admin,
    read,
    /** Filters here and not in the query, so that a test's own look asks for no index. */
    async list(collection, where = {}) {
      const { docs } = await server.db.collection(collection).get();
      const matches = (document) =>
        Object.entries(where).every(([field, value]) => document.get(field) === value);
      return docs.filter(matches).map((document) => document.data());
    },
    /** Sets the clock that writes use. Status and reports keep the database's own. */
    setClock(time) {
      clockOffsetMs = time === null ? 0 : new Date(time).getTime() - Date.now();
    },
    office: (fields = {}) =>
      create('offices', {
        code: `OF${100 + ++serial}`,
        name: 'Head office',
        baseCurrency: 'USD',
        ...fields,
      }),
    group: (office, fields = {}) =>
      create('groups', {
        officeId: office.id,
        name: fields.name ?? freeGroupName(office),
        currency: office.baseCurrency,
        leverage: 100,
        marginCallPct: '100',
        ...fields,
      }),
    client: (office, fields = {}) =>
      create('clients', {
        officeId: office.id,
        firstName: 'Ada',
        lastName: 'Byron',
        email: `client${++serial}@example.com`,
        phone: '+442079460958',
        country: 'GB',
        idNumber: `P${900000 + serial}`,
        ...fields,
      }),
    async account(group, fields = {}) {
      const clientId = fields.clientId ?? (await brokerage.client({ id: group.officeId })).id;
      return create(
        'accounts',
        { groupId: group.id, type: 'live', ...fields, clientId },
        'createAccount',
      );
    },
    async dealer(offices = [], fields = {}) {
      const input = {
        email: `dealer${++serial}@example.com`,
        role: 'dealer',
        officeIds: offices.map(({ id }) => id),
        active: true,
        ...fields,
      };
      return personOf((await create('dealers', input)).id);
    },
    /** Has an administrator other than the first approve a request. */
    async approve({ id }) {
      const admins = await brokerage.list('dealers', { role: 'admin', active: true });
      const caller = { uid: admins.find((one) => one.id !== admin.id).id, signedInAtSec: Infinity };
      return runCall(server, 'decideApproval', caller, {
        id,
        approve: true,
        acknowledgeRisk: true,
      });
    },
    /** An office, a group, a client and an account, in USD unless told otherwise. */
    async desk(fields = {}) {
      const office = await brokerage.office(fields.office);
      const group = await brokerage.group(office, fields.group);
      const client = await brokerage.client(office, fields.client);
      return {
        office,
        group,
        client,
        account: await brokerage.account(group, { clientId: client.id, ...fields.account }),
      };
    },
    feed: tradingServer(server, 'live-1'),
    otherFeed: (source, defaults = {}) => tradingServer(server, source, defaults),
    async close() {
      await recordIndexUsage(projectId);
      await deleteApp(app);
    },
  };
  return brokerage;
}
