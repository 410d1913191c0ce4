import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import { write } from 'firebase-functions/logger';
import { Refusal, type RefusalReason } from '@/domain/refusal';
import { SignedOut } from './SignedOut';

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  'not-allowed': 'permission-denied',
  'not-found': 'not-found',
  'invalid-input': 'invalid-argument',
  'invalid-amount': 'invalid-argument',
  'comment-required': 'invalid-argument',
  'changed-by-someone-else': 'aborted',
};

const sentenceOf = (reason: RefusalReason) =>
  reason.replace(/-/g, ' ').replace(/^./, (first) => first.toUpperCase());

const BROKEN_LIMIT =
  /too (big|large|many [a-z ]+)|exceeds the [a-z ]+|longer than \d+ bytes|has expired/i;

/**
 * An error with a code comes from Google's services, and names the index, role or quota that is
 * missing. One that rejects a value may quote a client's details, and so may any other error.
 */
function causeOf({ message }: Error, code: unknown): string | null {
  if (code === null || code === GrpcStatus.INVALID_ARGUMENT)
    return BROKEN_LIMIT.exec(message)?.[0] ?? null;
  return message.replace(/[^\s"']+@(?![\w.-]*gserviceaccount)[^\s"']+/g, '(an address)');
}

export function logFailure(error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  const code = 'code' in failure ? failure.code : null;
  write({
    severity: 'ERROR',
    message: `Call failed with ${failure.name}`,
    code,
    cause: causeOf(failure, code),
    frames: failure.stack
      ?.replace(failure.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line)),
  });
}

export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof Refusal) {
    const { reason } = error.details;
    return new HttpsError(
      error instanceof SignedOut ? 'unauthenticated' : (CODES[reason] ?? 'failed-precondition'),
      sentenceOf(reason),
      error.details,
    );
  }
  logFailure(error);
  return new HttpsError('internal', 'Internal');
}
