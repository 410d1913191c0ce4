import { LIMITS } from '@/domain/limits';
import type { Account, Group } from '@/domain/records/directory';
import { clientSchema } from '@/domain/schemas/client';
import { groupSchema, serverGroupSchema } from '@/domain/schemas/directory';
import type { FeedEventOf } from '@/domain/schemas/events';
import * as field from '@/domain/schemas/fields';
import { visibleText } from '@/domain/visibleText';
import type { Commit } from '../database/Commit';
import { derivedId } from '../database/ids';
import { uniqueKey } from '../database/uniqueKeys';
import type { IncomingAccount } from '../directory/openAccount';
import { countryCodeOf } from '../imports/countries';
import { splitName } from '../imports/names';
import { CannotApply, inRange, minorOf } from './applier';
import type { Sender } from './lookup';

// What an `account` event says, in Offdesk's terms.

type Report = FeedEventOf<'account'>;

/** An account that exists can only be in a group of its own office and currency. */
export async function requireGroup(
  commit: Commit,
  source: string,
  { group: name }: Report,
  account?: Account,
): Promise<Group> {
  const key = await commit.get(
    'uniqueKeys',
    uniqueKey.serverGroup(inRange(serverGroupSchema, { source, name })),
  );
  const group = key && (await commit.get('groups', key.ownerId));
  const { officeId, currency } = account ?? group ?? {};
  if (!group || group.officeId !== officeId || group.currency !== currency)
    throw new CannotApply('unknown-group');
  return group;
}

/** Null where its group's applies. */
export function leverageIn({ leverage }: Report, group: Group, own: number | null = null) {
  if (leverage === null || leverage === own) return own;
  return leverage === group.leverage ? null : inRange(groupSchema.shape.leverage, leverage);
}

export function openingIn(
  commit: Commit,
  { opening, time, seq }: Report,
  owner: { currency: string },
) {
  if (!opening) return null;
  const balanceMinor = minorOf(opening.balance, owner);
  const creditMinor = minorOf(opening.credit ?? '0', owner);
  if (creditMinor < 0) throw new CannotApply('invalid-amount');
  return { funds: { balanceMinor, creditMinor }, asAt: time > commit.now ? commit.now : time, seq };
}

/** A server's book is full of "n/a". Such a detail is left out, and the client's page asks for it. */
function clientIn({ name, email, phone, country, idNumber }: Report, { officeId }: Group) {
  const whole = name
    .replace(/\s+/g, ' ')
    .slice(0, LIMITS.nameLength)
    .replace(/[\ud800-\udbff]$/, '');
  let client = { id: officeId, officeId, ...splitName(whole.trim()) };
  const code = country && countryCodeOf(country);
  for (const detail of [{ email }, { idNumber }, { country: code }, { phone }])
    if (clientSchema.safeParse({ ...client, ...detail }).success) client = { ...client, ...detail };
  const { id: _id, updatedAt: _updatedAt, ...details } = inRange(clientSchema, client);
  return details;
}

/** The login's opening balance may have come with an event that still waits for its group. */
async function findOpeningReport(commit: Commit, source: string, report: Report): Promise<Report> {
  if (report.opening) return report;
  const key = await commit.get('uniqueKeys', uniqueKey.heldOpening(source, report.login));
  const held = key && (await commit.get('heldEvents', key.ownerId));
  return held?.state === 'held' && held.reason === 'unknown-group' && held.event.kind === 'account'
    ? held.event
    : report;
}

export async function newAccountIn(
  commit: Commit,
  { source, accountType }: Sender,
  report: Report,
): Promise<IncomingAccount> {
  const group = await requireGroup(commit, source, report);
  return {
    id: derivedId('reported-account', source, report.seq),
    groupId: group.id,
    type: accountType,
    source,
    login: inRange(field.login, visibleText(report.login)),
    leverage: leverageIn(report, group),
    client: clientIn(report, group),
    opening: openingIn(commit, await findOpeningReport(commit, source, report), group),
    ...(report.tradingBlocked && { blocks: ['trading'], blockReason: null }),
  };
}
