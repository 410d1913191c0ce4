import { z } from 'zod';
import type { Group } from '@/domain/records/directory';
import { groupSchema } from '@/domain/schemas/directory';
import { typedDecimal } from '@/domain/schemas/fields';
import { asTyped } from './asTyped';
import { stampOf, type Start } from './recordForm';

const numberWithout = (unit: RegExp) =>
  z
    .string()
    .overwrite((typed) => typed.replace(unit, ''))
    .pipe(typedDecimal);

export const groupForm = {
  schema: groupSchema.extend({
    leverage: numberWithout(/^\s*1\s*:|:\s*1\s*$/)
      .transform(Number)
      .pipe(groupSchema.shape.leverage),
    marginCallPct: numberWithout(/%\s*$/).pipe(groupSchema.shape.marginCallPct),
  }),

  valuesOf: (group: Start<Group>) => ({
    ...stampOf(group),
    name: group.name ?? '',
    officeId: group.officeId ?? '',
    currency: group.currency ?? '',
    leverage: String(group.leverage ?? ''),
    marginCallPct: group.marginCallPct ? asTyped(group.marginCallPct) : '',
    hedging: group.hedging ?? 'both',
  }),
};
