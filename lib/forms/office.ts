import { z } from 'zod';
import type { Office } from '@/domain/records/directory';
import { officeSchema } from '@/domain/schemas/directory';
import { typedDecimal } from '@/domain/schemas/fields';
import { asTyped } from './asTyped';
import { blankAsNull, stampOf, type Start } from './recordForm';

const { code, approvalAbove } = officeSchema.in.shape;

export const officeForm = {
  schema: officeSchema.in
    .extend({
      code: z.string().toUpperCase().pipe(code),
      approvalAbove: blankAsNull.pipe(typedDecimal.nullable()).pipe(approvalAbove.unwrap()),
    })
    .pipe(officeSchema.out),

  valuesOf: (office: Start<Office>) => ({
    ...stampOf(office),
    name: office.name ?? '',
    code: office.code ?? '',
    baseCurrency: office.baseCurrency ?? '',
    approvalAbove: office.approvalAbove ? asTyped(office.approvalAbove) : '',
  }),
};
