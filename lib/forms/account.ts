import { z } from 'zod';
import type { Account } from '@/domain/records/directory';
import { accountSchema, newAccountSchema } from '@/domain/schemas/directory';
import { optional } from '@/domain/schemas/fields';
import { blockFields } from './blocks';
import { blankAsNull, stampOf, type Start } from './recordForm';
import { typedLeverage } from './terms';

const createdOrEdited = newAccountSchema.safeExtend({
  updatedAt: optional(accountSchema.shape.updatedAt),
  status: accountSchema.shape.status,
  ...blockFields,
});

export const accountForm = {
  schema: z
    .object({
      ...createdOrEdited.shape,
      source: blankAsNull,
      login: blankAsNull,
      leverage: blankAsNull.pipe(typedLeverage.nullable()),
    })
    .transform((account): z.input<typeof createdOrEdited> => account)
    .pipe(createdOrEdited),

  valuesOf: (account: Start<Account>) => ({
    ...stampOf(account),
    clientId: account.clientId ?? '',
    groupId: account.groupId ?? '',
    type: account.type ?? 'live',
    status: account.status ?? 'active',
    source: account.source ?? '',
    login: account.login ?? '',
    leverage: String(account.leverage ?? ''),
    blocks: account.blocks ?? [],
    blockReason: account.blockReason ?? '',
  }),
};

export type AccountValues = z.input<typeof accountForm.schema>;
export type AccountInput = z.output<typeof accountForm.schema>;
