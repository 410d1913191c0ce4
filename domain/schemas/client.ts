import { countries } from 'countries-list';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';
import { z } from 'zod';
import type { Client } from '../records/directory';
import { visibleText } from '../visibleText';
import * as field from './fields';

/** What a client who came from a file or a trading server may lack. */
const DETAILS = ['email', 'phone', 'country', 'idNumber'] as const;
type Detail = (typeof DETAILS)[number];

export const missingDetailsOf = (client: Partial<Client>): Detail[] =>
  DETAILS.filter((name) => client[name] === '');

const orEmpty = (schema: z.ZodType<string, string>) =>
  z
    .string()
    .nullish()
    .transform((text) => (text && visibleText(text) ? text : null))
    .pipe(schema.nullable())
    .transform((text) => text ?? '');

const countryCode = field.line(2).refine((code) => code in countries, field.problem('invalid'));

function clientSchemaWith(mayBeEmpty: readonly Detail[], accepts: (phone: PhoneNumber) => boolean) {
  const detail = (name: Detail, schema: z.ZodType<string, string>) =>
    mayBeEmpty.includes(name) ? orEmpty(schema) : schema;

  // A national number is read as the client's country's. The result is E.164.
  const phoneInCountry = z
    .object({ phone: detail('phone', field.line(40)), country: detail('country', countryCode) })
    .transform(({ phone: typed, country }, context) => {
      if (typed === '') return { phone: '', country };
      const phone = parsePhoneNumberFromString(
        visibleText(typed).replace(/^00/, '+'),
        isSupportedCountry(country) ? country : undefined,
      );
      return phone && !phone.ext && accepts(phone)
        ? { phone: String(phone.number), country }
        : field.reject(context, 'phone', 'phone');
    });

  // Two halves, so that a fault in another field does not hide one in the phone number.
  return z
    .object({
      ...field.saved,
      officeId: field.id,
      firstName: orEmpty(field.name),
      lastName: field.name,
      email: detail('email', field.email),
      idNumber: detail('idNumber', field.line(40)),
    })
    .and(phoneInCountry);
}

/** Any client that can be stored. An only name, or a company's, is the last name. */
export const clientSchema = clientSchemaWith(DETAILS, (phone) => phone.isPossible());

/** A client as a dealer enters one. Only what is stored so may stay empty, or be no real number. */
export const enteredClientSchema = (stored: Partial<Client> = {}) =>
  clientSchemaWith(
    missingDetailsOf(stored),
    (phone) => phone.number === stored.phone || phone.isValid(),
  );
