import {
  accountSchema,
  clientSchema,
  dealerSchema,
  groupSchema,
  newAccountSchema,
  officeSchema,
} from '../schemas/directory';
import { byId } from '../schemas/fields';
import type { Instant } from '../time';
import { call } from './define';

export interface Saved {
  id: string;
  updatedAt: Instant;
}

export const directoryCalls = {
  /** `approvalId` tells that a higher or cleared limit waits for another administrator. */
  saveOffice: call('admin', officeSchema).returns<Saved & { approvalId?: string }>(),
  saveGroup: call('dealer', groupSchema).returns<Saved>(),
  saveClient: call('dealer', clientSchema).returns<Saved>(),
  createAccount: call('dealer', newAccountSchema).returns<Saved & { number: number }>(),
  saveAccount: call('dealer', accountSchema).returns<Saved>(),
  deleteClient: call('dealer', byId).returns<{ id: string }>(),
  deleteAccount: call('dealer', byId).returns<{ id: string }>(),
  saveDealer: call('admin', dealerSchema).returns<Saved>(),
};
