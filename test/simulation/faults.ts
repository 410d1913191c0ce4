import { Refusal } from '@/domain/refusal';
import { withTransactions } from '../support/transactions';

class Cut extends Error {}

/** A server that dies in its nth writing transaction, just before the commit or just after it. */
export function failingAt(server, { transaction: nth, afterCommit }) {
  let count = 0;
  async function runTransaction(body, options) {
    if (options?.readOnly || ++count !== nth) return server.db.runTransaction(body, options);
    await server.db.runTransaction(async (transaction) => {
      await body(transaction);
      if (!afterCommit) throw new Cut();
    }, options);
    throw new Cut();
  }
  return withTransactions(server, runTransaction);
}

/** What a caller learns: `result`, `refusal` or, where the outcome is unknown, `lost`. */
export const answerTo = (call) =>
  call.then(
    (result) => ({ result }),
    (error) => {
      if (error instanceof Refusal) return { refusal: error.details.reason };
      // The database may give up on a contended transaction. Any other error is a bug.
      const gaveUp = error.code === 10 || /Transaction is invalid or closed/.test(error.message);
      if (error instanceof Cut || gaveUp) return { lost: true };
      throw error;
    },
  );
