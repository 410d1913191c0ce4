import { Refusal } from '@/domain/refusal';

/** A call with no token. A phone sends one when a token refresh fails, so it says nothing of rights. */
export class SignedOut extends Refusal {
  constructor() {
    super('not-allowed');
  }
}
