import type { Firestore } from 'firebase-admin/firestore';

const EMULATOR_WORDS = 'Transaction is invalid or closed';
const PRODUCTION_WORDS = 'The referenced transaction has expired or is no longer valid';

function reword(error: unknown): never {
  if (error instanceof Error && error.message.includes(EMULATOR_WORDS))
    error.message = error.message.replace(EMULATOR_WORDS, PRODUCTION_WORDS);
  throw error;
}

/**
 * When a read loses the wait for a lock, its transaction ends, and the SDK sends the read again.
 * It then starts the transaction anew only if the refusal is in production's words.
 */
export function refuseAsProductionDoes(db: Firestore): void {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (body, options) =>
    runTransaction((transaction) => body(transaction).catch(reword), options);
}
