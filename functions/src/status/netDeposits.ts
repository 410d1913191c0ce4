import { daysWithin, netDepositsOf } from '@/domain/ledger/flows';
import { isPresent } from '@/domain/lists';
import { fromMinor } from '@/domain/money';
import { shareIdOf } from '@/domain/records/totals';
import { sharesOf, type Subledger } from '@/domain/scope/scope';
import { monthOf } from '@/domain/time';
import { exactly } from '@/domain/valuation/valued';
import type { Reader } from '../database/Reader';

/** Today's. A source's month is read whole for its settled P/L anyway, so only the dealers' costs a read. */
export async function readNetDeposits(reader: Reader, subledger: Subledger) {
  const { today } = reader;
  const reads = sharesOf(subledger).map((share) => {
    const id = shareIdOf(share, monthOf(today));
    return share.source === null ? reader.getDay(id, today) : reader.get('subledgerMonths', id);
  });
  const days = daysWithin((await Promise.all(reads)).filter(isPresent), { from: today, to: today });
  const netDeposits = exactly(fromMinor(netDepositsOf(days), subledger.group.currency));
  return { subledger, figures: { netDeposits } };
}
