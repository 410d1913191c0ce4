import { z } from 'zod';
import { groupSchema } from '@/domain/schemas/directory';
import { typedDecimal } from '@/domain/schemas/fields';

const numberWithout = (unit: RegExp) =>
  z
    .string()
    .overwrite((typed) => typed.replace(unit, ''))
    .pipe(typedDecimal);

export const typedLeverage = numberWithout(/^\s*1\s*:|:\s*1\s*$/)
  .transform(Number)
  .pipe(groupSchema.shape.leverage);

export const typedMarginLevel = numberWithout(/%\s*$/).pipe(groupSchema.shape.marginCallPct);
