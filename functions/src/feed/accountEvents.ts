import { isTradingBlocked, withBlock } from '@/domain/blocks';
import { isPresent } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import { sourceIdOf } from '@/domain/records/market';
import { Refusal } from '@/domain/refusal';
import type { FeedEventOf } from '@/domain/schemas/events';
import { linkOf } from '@/domain/serverLink';
import type { Commit } from '../database/Commit';
import { ACCOUNTS } from '../directory/accountKind';
import { bookOpening, openAccount, prefetchIncoming } from '../directory/openAccount';
import { writeRecord } from '../directory/save';
import { patchLink, readUnsentCommands } from '../outbox/commands';
import { actorOf, CannotApply, type EventContext } from './applier';
import { compare } from './compare';
import { findAccount, type Sender } from './lookup';
import { leverageIn, newAccountIn, openingIn, requireGroup } from './reportedAccount';

type Report = FeedEventOf<'account'>;

const keepReport = (commit: Commit, account: Account, { group, tradingBlocked, seq }: Report) =>
  patchLink(commit, account.id, {
    group,
    heardSeq: seq,
    tradingStopped: tradingBlocked ?? linkOf(account).tradingStopped,
  });

/** The server has said something since, or has yet to hear what a dealer has changed. */
async function isOutdated(commit: Commit, source: string, report: Report, account: Account) {
  const { leverageChanges = [] } = (await commit.unlocked.get('sources', sourceIdOf(source))) ?? {};
  return (
    report.seq <= linkOf(account).heardSeq ||
    leverageChanges.some(
      ({ groupId, afterId }) =>
        !account.leverage && groupId === account.groupId && afterId < account.id,
    ) ||
    (await readUnsentCommands(commit, account)).some(({ state }) => state !== 'rejected')
  );
}

/** A server can lift only a block that it has had: one that never reached it is a dealer's still. */
function blocksIn({ tradingBlocked }: Report, account: Account) {
  const isNews = tradingBlocked
    ? !isTradingBlocked(account)
    : tradingBlocked === false && linkOf(account).tradingStopped && account.blocks;
  if (!isNews) return {};
  const blocks = withBlock(account, 'trading', tradingBlocked === true);
  return { blocks, blockReason: (blocks.length > 0 && account.blockReason) || null };
}

async function update(commit: Commit, sender: Sender, report: Report, account: Account) {
  const group = await requireGroup(commit, sender.source, report, account);
  await writeRecord(commit, actorOf(sender), ACCOUNTS, account.id, {
    ...account,
    groupId: group.id,
    leverage: leverageIn(report, group, account.leverage),
    ...blocksIn(report, account),
  });
  await keepReport(commit, account, report);
}

async function takeOpening(
  commit: Commit,
  context: EventContext,
  report: Report,
  account: Account,
) {
  const opening = openingIn(commit, report, account);
  if (!opening || !report.opening) return;
  if (!account.hasHistory) return bookOpening(commit, account.id, opening);
  const figures = { balance: report.opening.balance, credit: report.opening.credit ?? '0' };
  const unsaid = { account: null, margin: null, positions: null };
  await compare(commit, context, { ...report, ...figures, ...unsaid, kind: 'balance' }, account);
}

/** Makes the account of a new login, or brings a known one into step. Neither is sent back. */
export async function takeAccount(
  commit: Commit,
  context: EventContext,
  report: Report,
  account: Account | undefined,
): Promise<void> {
  if (account) {
    if (!(await isOutdated(commit, context.source, report, account)))
      await update(commit, context, report, account);
    return takeOpening(commit, context, report, account);
  }
  const incoming = await newAccountIn(commit, context, report);
  try {
    await keepReport(commit, await openAccount(commit, actorOf(context), incoming), report);
  } catch (error) {
    throw error instanceof Refusal ? new CannotApply('invalid-value') : error;
  }
}

/** Loads what these will ask for. One that is to be held is found out again in its turn. */
export async function prefetchAccounts(commit: Commit, sender: Sender, reports: Report[]) {
  const loads = reports.map(async (report) => {
    const account = await findAccount(commit, sender, report);
    try {
      if (!account) return await newAccountIn(commit, sender, report);
      await Promise.all([
        readUnsentCommands(commit, account),
        commit.get('clients', account.clientId),
      ]);
    } catch (error) {
      if (!(error instanceof CannotApply || error instanceof Refusal)) throw error;
    }
    return undefined;
  });
  await prefetchIncoming(commit, (await Promise.all(loads)).filter(isPresent));
}
