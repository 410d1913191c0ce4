import type { Client } from '@/domain/records/directory';
import { clientSchema } from '@/domain/schemas/directory';
import { phoneLabel } from '../labels/directory';
import { stampOf, type Start } from './recordForm';

export const clientForm = {
  schema: clientSchema,

  valuesOf: (client: Start<Client>) => ({
    ...stampOf(client),
    firstName: client.firstName ?? '',
    lastName: client.lastName ?? '',
    email: client.email ?? '',
    phone: phoneLabel(client.phone ?? ''),
    country: client.country ?? '',
    idNumber: client.idNumber ?? '',
    officeId: client.officeId ?? '',
  }),
};
