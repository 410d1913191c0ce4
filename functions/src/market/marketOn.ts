import type { Scope } from '@/domain/scope/scope';
import type { Day } from '@/domain/time';
import { Market } from '@/domain/valuation/Market';
import type { Reader } from '../database/Reader';
import { readFrozenSources, readSignedDays } from '../signOff/read';
import { readClosingSources } from './pastDays';
import { readMarket } from './read';

async function readPastMarket(reader: Reader, { offices, accountType }: Scope, day: Day) {
  const signed = await readSignedDays(reader, offices, day);
  const copies = signed.map(
    async (days) => [days.officeId, await readFrozenSources(reader, days, accountType)] as const,
  );
  const [sources, frozen] = await Promise.all([
    signed.length < offices.length ? readClosingSources(reader, day, accountType) : [],
    Promise.all(copies),
  ]);
  return new Market(sources, { endOf: day, frozen: new Map(frozen) });
}

/** A scope's market at the end of a day, as each office signed it off. Until the day ends, the latest. */
export function readMarketOn(reader: Reader, scope: Scope, day: Day): Promise<Market> {
  const { accountType, offices } = scope;
  return day < reader.today
    ? reader.once(['market', accountType, day, offices.map(({ id }) => id)].join(), () =>
        readPastMarket(reader, scope, day),
      )
    : reader.once(`market ${accountType}`, () => readMarket(reader, accountType));
}
