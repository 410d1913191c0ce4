import { isCommand, type Command } from '@/domain/records/outbox';
import type { FeedEventOf } from '@/domain/schemas/events';
import * as field from '@/domain/schemas/fields';
import { searchableAccount } from '@/domain/search/tokens';
import { comparableText, visibleText } from '@/domain/visibleText';
import type { Commit } from '../database/Commit';
import { uniqueKey } from '../database/uniqueKeys';
import { ACCOUNTS } from '../directory/accountKind';
import { writeRecord } from '../directory/save';
import { acceptDelivery, rejectDelivery, wasWithheld } from '../outbox/answers';
import { actorOf, CannotApply, inRange } from './applier';
import { findDelivery, type Sender } from './lookup';

async function giveLogin(commit: Commit, sender: Sender, { accountId }: Command, sent: string) {
  const login = inRange(field.login, visibleText(sent));
  const account = await commit.getWholeAccount(accountId);
  if (account?.source !== sender.source) return;
  if (comparableText(account.login ?? '') === comparableText(login)) return;
  const key = uniqueKey.loginInAnySpelling(sender.source, login);
  if (account.login !== null || (await commit.get('uniqueKeys', key)))
    throw new CannotApply('login-taken');

  const named = { ...account, login };
  const searchable = searchableAccount(await commit.require('clients', account.clientId), named);
  await writeRecord(commit, actorOf(sender), ACCOUNTS, accountId, { ...named, ...searchable });
}

export async function acknowledge(commit: Commit, sender: Sender, event: FeedEventOf<'ack'>) {
  const delivery = await findDelivery(commit, event);
  const isOwn = delivery?.source === sender.source && delivery.accountType === sender.accountType;
  if (!isOwn || wasWithheld(delivery))
    throw new CannotApply(event.command === null ? 'unknown-posting' : 'unknown-command');
  if (!event.accepted) return rejectDelivery(commit, delivery, event.reason);

  if (event.login && isCommand(delivery) && delivery.type === 'create-account')
    await giveLogin(commit, sender, delivery, event.login);
  await acceptDelivery(commit, delivery, event.seq);
}
