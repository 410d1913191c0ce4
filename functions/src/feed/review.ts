import { amountOf } from '@/domain/feed/amountOf';
import { narrowMismatch } from '@/domain/ledger/mismatch';
import { subtractFunds } from '@/domain/ledger/funds';
import { memoised } from '@/domain/memoised';
import type { Account, AccountType } from '@/domain/records/directory';
import type { HeldEvent } from '@/domain/records/market';
import type { Dealer } from '@/domain/records/people';
import { Refusal } from '@/domain/refusal';
import { audit } from '../audit';
import type { Handler } from '../calls/context';
import { readSymbols } from '../market/read';
import { Reader } from '../database/Reader';
import { Commit } from '../database/Commit';
import { applyEvent, type EventContext } from './events';
import { holdEvent, releaseEvent } from './held';
import { findAccount, prefetch } from './lookup';

const RETRIES_PER_CALL = 100;

async function auditRelease(
  commit: Commit,
  dealer: Dealer,
  held: HeldEvent,
  state: 'applied' | 'dismissed',
  comment?: string,
): Promise<void> {
  const { event, accountId } = held;
  const account = accountId ? await commit.get('accounts', accountId) : undefined;
  audit(commit, dealer, {
    subject: 'held-event',
    subjectId: held.id,
    label: `${held.source} #${held.seq}`,
    officeId: null,
    action: state === 'applied' ? 'retry' : 'dismiss',
    before: { state: 'held' },
    after: {
      state,
      account: account?.number ?? ('account' in event ? (event.account ?? event.login) : null),
      transactionType: event.kind === 'money' ? event.type : null,
      symbol: 'symbol' in event ? event.symbol : null,
      lots: 'volume' in event ? event.volume : null,
      amount: amountOf(event),
      currency: account?.currency ?? null,
    },
    comment,
  });
}

/** A comparison made after the event counted it as a difference, which must not be settled twice. */
async function explainMismatch(
  commit: Commit,
  before: Account,
  { event }: HeldEvent,
): Promise<void> {
  if (!before.mismatch || before.mismatch.comparedAt < event.time) return;
  const change = subtractFunds(await commit.require('accounts', before.id), before);
  commit.patch('accounts', before.id, { mismatch: narrowMismatch(before.mismatch, change) });
}

async function retry(commit: Commit, context: EventContext, held: HeldEvent): Promise<boolean> {
  const { event } = held;
  const account = await findAccount(commit, context, event);
  // An old comparison says nothing of today's figures: it ends once its account can be found.
  const isSpent = event.kind === 'balance' && account;
  await releaseEvent(commit, held, 'applied');
  const obstacle = isSpent ? null : await applyEvent(commit, context, event);
  if (obstacle) await holdEvent(commit, context, event, obstacle, held.heldAt);
  else if (account) await explainMismatch(commit, account, held);
  return !obstacle;
}

export const retryHeldEvents: Handler<'retryHeldEvents'> = async (
  context,
  { source, afterSeq },
) => {
  const reader = new Reader(context);
  const inOrder = reader
    .collection('heldEvents')
    .where('state', '==', 'held')
    .where('source', '==', source)
    .orderBy('seq')
    .startAfter(afterSeq ?? 0)
    .limit(RETRIES_PER_CALL);
  const listed = await reader.list(inOrder);
  const symbolsOf = memoised((accountType: AccountType) =>
    readSymbols(reader, { source, accountType }),
  );

  return Commit.run(context, async (commit) => {
    // Read again under lock, since another administrator may be retrying the same events.
    const current = await commit.getAll(
      'heldEvents',
      listed.map(({ id }) => id),
    );
    const waiting = current.filter(({ state }) => state === 'held');
    await Promise.all(waiting.map((held) => prefetch(commit, held, [held.event])));

    let applied = 0;
    for (const held of waiting) {
      const symbols = await symbolsOf(held.accountType);
      if (!(await retry(commit, { source, accountType: held.accountType, symbols }, held)))
        continue;
      applied += 1;
      await auditRelease(commit, context.dealer, held, 'applied');
    }
    const next = listed[RETRIES_PER_CALL - 1]?.seq;
    return { applied, stillHeld: waiting.length - applied, ...(next && { next }) };
  });
};

export const dismissHeldEvent: Handler<'dismissHeldEvent'> = (context, { id, comment }) =>
  Commit.run(context, async (commit) => {
    const held = await commit.require('heldEvents', id);
    if (held.state !== 'held') throw new Refusal('already-decided');
    await releaseEvent(commit, held, 'dismissed');
    await auditRelease(commit, context.dealer, held, 'dismissed', comment);
    return { id };
  });
