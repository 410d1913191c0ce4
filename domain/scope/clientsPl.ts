import { floatingPlOf } from '../valuation/floating';
import type { Market } from '../valuation/Market';
import { sumValued } from '../valuation/valued';
import { convertFromSubledger, type Holding } from './scope';

/** In its subledger's currency. */
export const ownFloatingPlOf = ({ subledger, legs }: Holding, market: Market) =>
  floatingPlOf(legs, subledger.group.currency, market.seenBy(subledger.accountType));

export const clientsPlOf = (holdings: readonly Holding[], currency: string, market: Market) =>
  sumValued(
    holdings.map((holding) =>
      convertFromSubledger(ownFloatingPlOf(holding, market), holding.subledger, currency, market),
    ),
  );
