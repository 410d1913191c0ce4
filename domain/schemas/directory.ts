import { countries } from 'countries-list';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { decimalsOf } from '../currency';
import { decimal, fitsDecimals } from '../decimal';
import { LIMITS } from '../limits';
import { unique } from '../lists';
import { amountText } from '../money';
import { ACCOUNT_STATUSES, ACCOUNT_TYPES, HEDGING_RULES } from '../records/directory';
import { ROLES } from '../records/people';
import type { FieldProblem } from '../refusal';
import * as field from './fields';

const { optional, problem } = field;

/** `updatedAt` is absent to create, and is the loaded value to edit. */
const saved = { id: field.id, updatedAt: optional(field.instant) };

function reject(context: z.RefinementCtx, path: string, message: FieldProblem): never {
  context.addIssue({ code: 'custom', path: [path], message });
  return z.NEVER;
}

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

export const groupSchema = z.object({
  ...saved,
  officeId: field.id,
  name: field.name,
  currency: field.currency,
  leverage: z
    .int(problem('leverage'))
    .min(1, problem('leverage'))
    .max(LIMITS.leverage, problem('leverage')),
  marginCallPct: field.plainDecimal
    .refine(
      (level) => decimal(level).gte(0) && decimal(level).lte(1000),
      problem('margin-call-level'),
    )
    .transform((level) => decimal(level).toFixed()),
  hedging: optional(z.enum(HEDGING_RULES)),
});

/** A national number is read as the client's country's. The result is E.164. */
function internationalPhone(typed: string, country: string): string | null {
  const phone = parsePhoneNumberFromString(
    typed.replace(/^00/, '+'),
    isSupportedCountry(country) ? country : undefined,
  );
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

const phoneInCountry = z
  .object({
    phone: field.line(40),
    country: field.line(2).refine((code) => code in countries, problem('invalid')),
  })
  .transform(({ phone, country }, context) => ({
    phone: internationalPhone(phone, country) ?? reject(context, 'phone', 'phone'),
    country,
  }));

// Two halves, so that a fault in another field does not hide one in the phone number.
export const clientSchema = z
  .object({
    ...saved,
    officeId: field.id,
    firstName: field.name,
    lastName: field.name,
    email: field.email,
    idNumber: field.line(40),
  })
  .and(phoneInCountry);

export const newAccountSchema = z
  .object({
    id: field.id,
    clientId: field.id,
    groupId: field.id,
    type: z.enum(ACCOUNT_TYPES),
    source: optional(field.sourceName),
    login: optional(field.login),
  })
  .refine(({ source, login }) => source !== null || login === null, {
    ...problem('login-needs-source'),
    path: ['source'],
  });

export const accountSchema = newAccountSchema.safeExtend({
  updatedAt: field.instant,
  status: z.enum(ACCOUNT_STATUSES),
});

export const dealerSchema = z.object({
  ...saved,
  id: field.dealerId,
  email: field.email,
  role: z.enum(ROLES),
  officeIds: z
    .array(field.id)
    .transform((ids) => unique(ids))
    .refine((ids) => ids.length <= LIMITS.officesPerDealer, problem('too-many-offices')),
  active: z.boolean(),
});
