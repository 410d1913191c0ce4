import { FieldPath } from 'firebase-admin/firestore';
import type { Office } from '@/domain/records/directory';
import { CLOSE_TABLE, SYMBOL_TABLE, type TableFormat } from '@/domain/records/prices';
import { signedDaysIdOf, type SignedDays } from '@/domain/records/signOffs';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import type { Day } from '@/domain/time';
import type { SourceMarket } from '@/domain/valuation/Market';
import type { Reader } from '../database/Reader';

/** One for each of these offices that has signed off the day. */
export async function readSignedDays(reader: Reader, offices: readonly Office[], day: Day) {
  const inOrder = reader.collection('signedDays').orderBy(FieldPath.documentId()).limit(1);
  const reads = offices
    .filter(({ signOff }) => signOff && signOff.through >= day)
    .map(({ id }) => signedDaysIdOf(id, day))
    .map((id) => reader.once(`signedDays/${id}`, () => reader.list(inOrder.startAt(id))));
  return (await Promise.all(reads)).flat();
}

export function readFrozenSources(
  reader: Reader,
  { sources }: SignedDays,
  choice: AccountTypeChoice,
): Promise<SourceMarket[]> {
  const readTable = <Row>(id: string, format: TableFormat<Row>) =>
    reader.once(`frozenTables/${id}`, () => reader.require('frozenTables', id).then(format.unpack));
  const reads = sources
    .filter(({ accountType }) => choice !== 'live' || accountType === 'live')
    .map(async ({ symbolsId, pricesId, ...key }) => {
      const [symbols, prices] = await Promise.all([
        readTable(symbolsId, SYMBOL_TABLE),
        readTable(pricesId, CLOSE_TABLE),
      ]);
      return { ...key, symbols, prices };
    });
  return Promise.all(reads);
}
