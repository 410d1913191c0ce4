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

/** An error's message can quote a client's details, so the log gets only its kind and place. */
export function logFailure(error: unknown): void {
  const failure = error instanceof Error ? error : new Error();
  write({
    severity: 'ERROR',
    message: `Call failed with ${failure.name}`,
    code: 'code' in failure ? failure.code : null,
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
