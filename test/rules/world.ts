import { afterAll, beforeAll } from 'vitest';
import { z } from 'zod';
import { CALLS } from '@/domain/calls';
import { Refusal } from '@/domain/refusal';
import { runCall } from '@/functions/src/calls/runCall';
import { openBrokerage } from '../support/brokerage';
import { furnish, furnishOffice } from '../support/furnish';
import { callableOf } from './accessTable';
import { requestsAbout } from './requests';

/** Each person of the table, as the token that they hold. */
async function issueTokens(brokerage, { home, abroad }) {
  const { admin, server } = brokerage;
  const signIn = async ({ id }) => ({
    uid: id,
    signedInAtSec: Math.floor(Date.now() / 1000),
    claims: (await server.auth.getUser(id)).customClaims,
  });
  async function outdatedBy(...edits) {
    const person = await brokerage.dealer([home.office], { role: 'admin' });
    const token = await signIn(person);
    for (const edit of edits) await admin.edit('dealers', person, edit);
    return token;
  }
  const stranger = await server.auth.createUser({ email: 'stranger@example.com' });

  return {
    'signed out': undefined,
    'signed in but no dealer': await signIn({ id: stranger.uid }),
    'suspended with a live token': await outdatedBy({ active: false }),
    're-enabled with the old token': await outdatedBy({ active: false }, { active: true }),
    "another office's dealer": await signIn(abroad.dealer),
    "another office's dealer whose token still says administrator": await outdatedBy({
      role: 'dealer',
      officeIds: [abroad.office.id],
    }),
    "the office's viewer": await signIn(await brokerage.dealer([home.office], { role: 'viewer' })),
    "the office's dealer": await signIn(home.dealer),
    administrator: await signIn(admin),
  };
}

async function openWorld() {
  const brokerage = await openBrokerage();
  const offices = {
    home: await furnish(brokerage),
    abroad: await furnishOffice(brokerage, 'NYC', 'Hopper'),
  };
  const tokens = await issueTokens(brokerage, offices);
  // As a move that broke off leaves it.
  const stale = { collection: 'positions', ownerId: offices.home.account.id };
  await brokerage.server.db.doc(`staleCopies/positions_${stale.ownerId}`).set(stale);
  return {
    brokerage,
    ...offices,
    tokens,
    requests: requestsAbout(brokerage, offices.home),
    call: (person, use, input) => runCall(brokerage.server, callableOf(use), tokens[person], input),
  };
}

/** One furnished brokerage for a whole test file. The table speaks of its `home` office. */
export function shareWorld() {
  const world = {} as Awaited<ReturnType<typeof openWorld>>;
  beforeAll(async () => void Object.assign(world, await openWorld()));
  afterAll(() => world.brokerage.close());
  return world;
}

/** 'allowed', or the reason of the refusal. A crash fails the test. */
export const outcomeOf = (call) =>
  call.then(
    () => 'allowed',
    (error) => (error instanceof Refusal ? error.details.reason : Promise.reject(error)),
  );

export function fieldsOf(use) {
  const schema = z.toJSONSchema(CALLS[callableOf(use)].input, { io: 'input' });
  return Object.keys(schema.properties ?? {});
}

/** What a reply would show of an office, if it showed anything of it. */
export function tracesIn(reply, { office, group, client, account }) {
  const ids = [office, group, client, account].map(({ id }) => id);
  const names = [office.name, group.name, client.lastName, `"(accountN|n)umber":${account.number}`];
  return [...ids, ...names].filter((trace) => JSON.stringify(reply).match(trace));
}
