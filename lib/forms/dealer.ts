import type { Dealer } from '@/domain/records/people';
import { dealerSchema } from '@/domain/schemas/directory';
import { stampOf, type Start } from './recordForm';

export const dealerForm = {
  schema: dealerSchema,

  valuesOf: (dealer: Start<Dealer>) => ({
    ...stampOf(dealer),
    email: dealer.email ?? '',
    role: dealer.role ?? 'dealer',
    officeIds: dealer.officeIds ?? [],
    active: dealer.active ?? true,
  }),
};
