import type { Client } from '@/domain/records/directory';
import { enteredClientSchema } from '@/domain/schemas/client';
import { phoneLabel } from '../labels/directory';
import { stampOf, type Start } from './recordForm';

export const clientForm = (stored?: Client) => ({
  schema: enteredClientSchema(stored),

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
});
