import { WriteBatch } from 'firebase-admin/firestore';

// The Firestore emulator, unlike production, can miss a write that commits while a listener is
// starting. So the two take turns.

/** A page that is closed or cut off never says that its listener has started. */
const ABANDONED_MS = 3000;

/** Any number of one side may be under way together, once none of the other is. */
function createTurns() {
  const underWay = new Map();
  return async function take(side) {
    const others = () => [...underWay.keys()].filter((turn) => underWay.get(turn) !== side);
    while (others().length > 0) await Promise.all(others());
    let end;
    const turn = new Promise((resolve) => (end = resolve));
    underWay.set(turn, side);
    return () => {
      underWay.delete(turn);
      end();
    };
  };
}

const { commit } = WriteBatch.prototype;

/** Holds the writes of `db` to their turn, and gives a function that does so for a browser context. */
export function separateListenersFromWrites(db) {
  const take = createTurns();
  const inTurn = (write) => take('write').then((end) => write().finally(end));

  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (body, options) =>
    options?.readOnly ? runTransaction(body, options) : inTurn(() => runTransaction(body, options));
  // Every write outside a transaction is a batch. A worker runs one test at a time.
  WriteBatch.prototype.commit = function () {
    return inTurn(() => commit.call(this));
  };

  return async (context) => {
    const starting = new Map();
    const steps = {
      async starting(listener) {
        const end = await take('listen');
        starting.get(listener)?.();
        starting.set(listener, end);
        setTimeout(end, ABANDONED_MS);
      },
      started: (listener) => starting.get(listener)?.(),
      writing: () => inTurn(async () => {}),
    };
    await context.exposeFunction('announce', (step, listener) => steps[step](listener));
    await context.addInitScript({ path: require.resolve('./listenerSpy.js') });
  };
}
