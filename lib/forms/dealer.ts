import type { Dealer } from '@/domain/records/people';
import { dealerSchema } from '@/domain/schemas/directory';
import { blankAsNull, stampOf, type Start } from './recordForm';

export const dealerForm = {
  schema: dealerSchema.extend({ name: blankAsNull.pipe(dealerSchema.shape.name.unwrap()) }),

  valuesOf: (dealer: Start<Dealer>) => ({
    ...stampOf(dealer),
    name: dealer.name ?? '',
    email: dealer.email ?? '',
    role: dealer.role ?? 'dealer',
    officeIds: dealer.officeIds ?? [],
    active: dealer.active ?? true,
  }),
};
