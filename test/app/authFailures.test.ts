import { FirebaseError } from 'firebase/app';
import { expect, test } from 'vitest';
import { authFailureOf } from '@/services/firebase/auth';

test.each([
  ['invalid-credential', 'wrong-credentials'],
  ['wrong-password', 'wrong-credentials'],
  ['user-not-found', 'wrong-credentials'],
  ['invalid-email', 'wrong-credentials'],
  ['network-request-failed', 'no-network'],
  ['too-many-requests', 'too-many-attempts'],
  ['user-disabled', 'suspended'],
  ['internal-error', 'unexpected'],
])('auth/%s is told as %s', (code, failure) =>
  expect(authFailureOf(new FirebaseError(`auth/${code}`, ''))).toBe(failure),
);
