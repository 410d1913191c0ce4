import { movementsOf } from './history';
import { auditTotals } from './totals';
import { auditDealers, auditLimits, auditServers } from './witnesses';

/** All that is wrong with the stored books, in words. It shares no code with the ledger. */
export function audit(database, { timeZone, posted, servers }) {
  const movements = movementsOf(database, timeZone);
  return [
    ...auditTotals(database, movements),
    ...auditDealers(database, movements, posted),
    ...auditLimits(database),
    ...auditServers(database, movements, servers),
  ];
}
