import { LIMITS } from '@/domain/limits';
import { minorText } from '@/domain/money';
import type { Delivery } from '@/domain/records/controls';
import type { OfferedPosting } from '@/domain/schemas/feed';
import type { Sender } from '../feed/lookup';
import type { Reader } from '../database/Reader';

const offerOf = ({
  id,
  accountNumber,
  login,
  type,
  change,
  currency,
  comment,
}: Delivery): OfferedPosting => ({
  id,
  account: accountNumber,
  ...(login !== null && { login }),
  type,
  balanceChange: minorText(change.balanceMinor, currency),
  creditChange: minorText(change.creditMinor, currency),
  currency,
  comment,
});

export async function offerPostings(reader: Reader, sender: Sender): Promise<OfferedPosting[]> {
  const waiting = reader
    .collection('deliveries')
    .where('source', '==', sender.source)
    .where('accountType', '==', sender.accountType)
    .where('state', '==', 'waiting')
    .orderBy('createdAt')
    .orderBy('accountSeq')
    .limit(LIMITS.postingsPerReply);
  return (await reader.list(waiting)).map(offerOf);
}
