import { clientSchema } from '../schemas/client';
import {
  accountSchema,
  dealerSchema,
  groupSchema,
  newAccountSchema,
  officeSchema,
} from '../schemas/directory';
import { byId } from '../schemas/fields';
import { noteSchema } from '../schemas/note';
import type { Instant } from '../time';
import { call } from './define';

export interface Saved {
  id: string;
  updatedAt: Instant;
  /** Part of the save waits for another administrator. The rest is saved. */
  approvalId?: string;
}

export const directoryCalls = {
  saveOffice: call('manage-offices', officeSchema).returns<Saved>(),
  saveGroup: call('edit-records', groupSchema).returns<Saved>(),
  saveClient: call('edit-records', clientSchema).returns<Saved>(),
  createAccount: call('edit-records', newAccountSchema).returns<Saved & { number: number }>(),
  saveAccount: call('edit-records', accountSchema).returns<Saved>(),
  deleteClient: call('edit-records', byId).returns<{ id: string }>(),
  deleteAccount: call('edit-records', byId).returns<{ id: string }>(),
  addNote: call('edit-records', noteSchema).returns<{ id: string }>(),
  saveDealer: call('manage-team', dealerSchema).returns<Saved>(),
};
