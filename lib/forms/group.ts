import { z } from 'zod';
import { HEDGING_RULES, type Group } from '@/domain/records/directory';
import { groupSchema, serverGroupSchema } from '@/domain/schemas/directory';
import { asTyped } from './asTyped';
import { blankAsNull, stampOf, type Start } from './recordForm';
import { typedLeverage, typedMarginLevel } from './terms';

export const groupForm = {
  schema: groupSchema.extend({
    leverage: typedLeverage,
    marginCallPct: typedMarginLevel,
    hedging: z.enum(HEDGING_RULES),
    stopOutPct: blankAsNull.pipe(typedMarginLevel.nullable()),
    serverGroups: z.array(serverGroupSchema),
  }),

  valuesOf: (group: Start<Group>) => ({
    ...stampOf(group),
    name: group.name ?? '',
    officeId: group.officeId ?? '',
    currency: group.currency ?? '',
    leverage: String(group.leverage ?? ''),
    marginCallPct: group.marginCallPct ? asTyped(group.marginCallPct) : '',
    stopOutPct: group.stopOutPct ? asTyped(group.stopOutPct) : '',
    hedging: group.hedging ?? 'larger',
    serverGroups: group.serverGroups?.map(({ source, name }) => ({ source, name })) ?? [],
  }),
};
