import { z } from 'zod';
import { decimalsOf } from '../currency';
import { decimal, fitsDecimals } from '../decimal';
import { LIMITS } from '../limits';
import { unique } from '../lists';
import { amountText } from '../money';
import { ACCOUNT_STATUSES, ACCOUNT_TYPES, BLOCKS, HEDGING_RULES } from '../records/directory';
import { ROLES } from '../records/people';
import { isSameServerGroup } from '../serverGroups';
import * as field from './fields';

const { optional, problem, reject, saved } = field;

export const officeSchema = z
  .object({
    ...saved,
    code: field.line(LIMITS.nameLength).regex(/^[A-Z0-9]{3,8}$/, problem('office-code')),
    name: field.name,
    baseCurrency: field.currency,
    approvalAbove: optional(
      field.plainDecimal.refine((limit) => decimal(limit).gte(0), problem('negative')),
    ),
  })
  .transform((office, context) => {
    if (office.approvalAbove === null) return office;
    const limit = decimal(office.approvalAbove);
    return fitsDecimals(limit, decimalsOf(office.baseCurrency))
      ? { ...office, approvalAbove: amountText(limit, office.baseCurrency) }
      : reject(context, 'approvalAbove', 'too-many-decimals');
  });

const leverage = z
  .int(problem('leverage'))
  .min(1, problem('leverage'))
  .max(LIMITS.leverage, problem('leverage'));

const marginLevelPct = field.plainDecimal
  .refine(
    (level) => decimal(level).gte(0) && decimal(level).lte(1000),
    problem('margin-call-level'),
  )
  .transform((level) => decimal(level).toFixed());

export const serverGroupSchema = z.object({ source: field.sourceName, name: field.line(128) });

const serverGroups = z
  .array(serverGroupSchema)
  .max(LIMITS.serverGroupsPerGroup, problem('too-long'))
  .transform((links) =>
    links.filter((link) => links.find((other) => isSameServerGroup(link, other)) === link),
  );

// In an edit, a `nullish` field that is absent keeps its value, and null clears it.

export const groupSchema = z.object({
  ...saved,
  officeId: field.id,
  name: field.name,
  currency: field.currency,
  leverage,
  marginCallPct: marginLevelPct,
  stopOutPct: marginLevelPct.nullish(),
  hedging: optional(z.enum(HEDGING_RULES)),
  serverGroups: serverGroups.nullish(),
});

export const newAccountSchema = z
  .object({
    id: field.id,
    clientId: field.id,
    groupId: field.id,
    type: z.enum(ACCOUNT_TYPES),
    source: optional(field.sourceName),
    login: optional(field.login),
    leverage: leverage.nullish(),
  })
  .refine(({ source, login }) => source !== null || login === null, {
    ...problem('login-needs-source'),
    path: ['source'],
  });

export const accountSchema = newAccountSchema.safeExtend({
  updatedAt: field.instant,
  status: z.enum(ACCOUNT_STATUSES),
  blocks: z.array(z.enum(BLOCKS)).nullish(),
  blockReason: field.commentText.nullish(),
});

export const dealerSchema = z.object({
  ...saved,
  id: field.dealerId,
  name: field.name.nullish(),
  email: field.email,
  role: z.enum(ROLES),
  officeIds: z
    .array(field.id)
    .transform((ids) => unique(ids))
    .refine((ids) => ids.length <= LIMITS.officesPerDealer, problem('too-many-offices')),
  active: z.boolean(),
});
