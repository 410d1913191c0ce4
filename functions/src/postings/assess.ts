import { decideOrder } from '@/domain/ledger/decide';
import { settlesPartOf } from '@/domain/ledger/settles';
import { checkWriteOff } from '@/domain/ledger/writeOff';
import type { MoneyOrder } from '@/domain/records/controls';
import type { Account } from '@/domain/records/directory';
import { attempt, covers, Refusal, type Acknowledgement } from '@/domain/refusal';
import { unlockedOf } from '../database/Commit';
import type { Reader } from '../database/Reader';
import { readAccountState } from './accountState';
import { checkReference, findLookalike } from './duplicates';
import { readReceivingSide } from './receivingSide';

const MOST_NAMED = 6;

async function namingHeldEvents(reader: Reader, account: Account): Promise<Refusal> {
  const held = await unlockedOf(reader).list(
    reader
      .collection('heldEvents')
      .where('accountId', '==', account.id)
      .where('state', '==', 'held')
      .limit(MOST_NAMED),
  );
  const heldEvents = held.map(({ id, source, seq }) => ({ id, source, seq }));
  return new Refusal('events-held', { heldEvents: heldEvents.sort((a, b) => a.seq - b.seq) });
}

/** State, funds and risks, as they stand now. It throws the first refusal, and writes nothing. */
export async function assessOrder(reader: Reader, account: Account, order: MoneyOrder) {
  if (order.writesOff) checkWriteOff(account, order.amountMinor);
  const { accountState, market } = await readAccountState(reader, account);
  const decision = attempt(() => decideOrder(accountState, order));
  if (decision instanceof Refusal)
    throw decision.details.reason === 'events-held'
      ? await namingHeldEvents(reader, account)
      : decision;
  return { ...decision, market, receiving: await readReceivingSide(reader, account, order) };
}

/** As `assessOrder`, for one that was just entered, and that someone may have entered before. */
export async function assessNewOrder(
  reader: Reader,
  account: Account,
  entered: MoneyOrder,
  acknowledged: Acknowledgement = false,
) {
  const mustCompare = entered.bookOnly || !covers(acknowledged, ['possible-duplicate']);
  const [elsewhere, lookalike] = await Promise.all([
    checkReference(reader, account, entered),
    mustCompare ? findLookalike(reader, account, entered) : undefined,
    // Asked for now, so that all reads travel together.
    readAccountState(reader, account),
  ]);
  // A copy of a settlement is one too, and so is refused once the difference has gone.
  const settles =
    entered.bookOnly &&
    !entered.reversesId &&
    (settlesPartOf(account.mismatch, entered.change) || lookalike?.terms.settles);
  const order = settles ? { ...entered, settles } : entered;

  const assessment = await assessOrder(reader, account, order);
  const earlier = (lookalike ?? elsewhere)?.earlier;
  const risks = earlier ? [...assessment.risks, 'possible-duplicate' as const] : assessment.risks;
  return { ...assessment, order, risks, earlier };
}
