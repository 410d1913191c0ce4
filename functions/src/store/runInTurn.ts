import type { Server } from '../server';
import { Draft } from './Draft';
import { Commit } from '../database/Commit';

type Body<Result> = (commit: Commit) => Promise<Result>;

/** Null where it fails: reads with no lock can contradict each other, so only locks can tell. */
function prepare<Result>(server: Server, body: Body<Result>, earlier?: Draft) {
  const draft = new Draft(server, earlier);
  return body(draft).then(
    (result) => ({ draft, result }),
    () => null,
  );
}

/**
 * Runs each body as a transaction of its own, in order, and prepares the next while one commits.
 * One that loses a race runs again under locks. Stop iterating, and no later one is stored.
 */
export async function* runInTurn<Result>(server: Server, bodies: Body<Result>[]) {
  let ahead: ReturnType<typeof prepare<Result>> | undefined;
  for (const [turn, body] of bodies.entries()) {
    const ready = await (ahead ?? prepare(server, body));
    const nextBody = bodies[turn + 1];
    const prepareNext = () => (ahead = nextBody && prepare(server, nextBody, ready?.draft));

    if (ready && (await ready.draft.store(prepareNext))) yield ready.result;
    else {
      ahead = undefined;
      yield await Commit.run(server, body);
    }
  }
}
