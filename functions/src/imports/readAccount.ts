import { isPresent } from '@/domain/lists';
import { LIMITS } from '@/domain/limits';
import type { AccountType, Funds, Group } from '@/domain/records/directory';
import { COLUMN_FIELDS } from '@/domain/records/imports';
import { fieldProblemSchema } from '@/domain/refusal';
import { clientSchema } from '@/domain/schemas/client';
import { groupSchema } from '@/domain/schemas/directory';
import * as field from '@/domain/schemas/fields';
import { comparableText } from '@/domain/visibleText';
import type { Row } from '../sheets/Row';
import { countryCodeOf } from './countries';
import { splitName } from './names';

interface Destination {
  officeId: string;
  source: string | null;
  /** Null until the source has connected. */
  sourceType: AccountType | null;
  groups: Group[];
  /** For a row that names none. */
  defaultGroup: string | undefined;
}

/** What people put in a cell that has nothing to say. */
const NOTHING = /^([-–—]+|n\/a|none|null)$/i;
const TYPES = new Map<string, AccountType>([
  ['live', 'live'],
  ['real', 'live'],
  ['demo', 'demo'],
]);

function namesIn(row: Row) {
  const [whole, first, last] = [row.text('name'), row.text('firstName'), row.text('lastName')];
  if (first && last) return { firstName: first, lastName: last };
  // Beside one part of a name, "Name" is the other part or the whole.
  const lacks = (part: string) => whole && part && !` ${whole} `.includes(` ${part} `);
  if (lacks(first)) return { firstName: first, lastName: whole };
  if (lacks(last)) return { firstName: whole, lastName: last };
  const { firstName, lastName } = splitName(whole);
  return { firstName, lastName: lastName || last || first };
}

function clientIn(row: Row, officeId: string) {
  const detail = (name: 'email' | 'phone' | 'country' | 'idNumber') =>
    row.code(name).replace(NOTHING, '');
  const named = detail('country');
  const { data, error } = clientSchema.safeParse({
    id: officeId,
    officeId,
    ...namesIn(row),
    email: detail('email'),
    phone: detail('phone'),
    idNumber: detail('idNumber'),
    country: named && (countryCodeOf(named) ?? row.flag('country', 'unknown-country')),
  });
  for (const { path, message } of error?.issues ?? []) {
    const column = COLUMN_FIELDS.accounts.find((name) => name === path[0] && row.has(name));
    row.flag(column ?? 'name', fieldProblemSchema.parse(message));
  }
  if (!data) return undefined;
  const { firstName, lastName, email, phone, country, idNumber } = data;
  return { firstName, lastName, email, phone, country, idNumber };
}

function groupIn(row: Row, { groups, source, defaultGroup = '' }: Destination): Group | undefined {
  const named = comparableText(row.text('group') || defaultGroup);
  if (named === '') return row.flag('group', 'no-group');
  const isNamed = ({ name }: { name: string }) => comparableText(name) === named;
  const [group, other] = groups.filter(
    (one) =>
      isNamed(one) || one.serverGroups?.some((link) => link.source === source && isNamed(link)),
  );
  if (other) return row.flag('group', 'several-groups');
  return group ?? row.flag('group', 'unknown-group');
}

function typeIn(row: Row, sourceType: AccountType | null): AccountType | undefined {
  const named = comparableText(row.text('type'));
  const type = named ? TYPES.get(named) : (sourceType ?? 'live');
  if (!type) return row.flag('type', 'unknown-type');
  return type === (sourceType ?? type) ? type : row.flag('type', 'other-type');
}

/** Null where the group's applies. */
function leverageIn(row: Row, group: Group | undefined): number | null {
  const written = row
    .code('leverage')
    .replace(/\s|[,.'](?=000$)/g, '')
    .replace(/^1[:/]|:1$|^x|x$|[.,]0+$/gi, '');
  if (written === '') return null;
  const number = /^\d+$/.test(written) ? Number(written) : NaN;
  const leverage = row.parse('leverage', groupSchema.shape.leverage, number) ?? null;
  return leverage === group?.leverage ? null : leverage;
}

/** Null where the file has no balances, which the trading server can then give. */
function fundsIn(row: Row, currency: string): Funds | null {
  function minorIn(column: 'balance' | 'credit') {
    const minor = row.minor(column, row.amount(column) ?? '0', currency) ?? 0;
    if (Math.abs(minor) > LIMITS.feedAmountMinor) row.flag(column, 'too-large');
    return minor;
  }
  const funds = { balanceMinor: minorIn('balance'), creditMinor: minorIn('credit') };
  row.requireCurrency(currency, ['balance', 'credit']);
  if (funds.creditMinor < 0) row.flag('credit', 'negative');
  return row.has('balance') || row.has('credit') ? funds : null;
}

function loginIn(row: Row, source: string | null): string | null {
  if (!row.has('login')) return null;
  if (source === null) row.flag('login', 'login-needs-source');
  return row.parse('login', field.login, row.code('login')) ?? null;
}

/** What a row says, by the forms' own rules. Undefined where it has a problem. */
export function readAccount(row: Row, destination: Destination) {
  const login = loginIn(row, destination.source);
  const client = clientIn(row, destination.officeId);
  const group = groupIn(row, destination);
  const type = typeIn(row, destination.sourceType);
  const leverage = leverageIn(row, group);
  const funds = group ? fundsIn(row, group.currency) : null;
  if (!client || !group || !type || row.problems.length > 0) return undefined;
  const source = isPresent(login) ? destination.source : null;
  const terms = { groupId: group.id, type, source, login, leverage, client };
  return { terms, funds, currency: group.currency };
}
