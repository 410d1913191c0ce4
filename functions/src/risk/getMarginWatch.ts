import type { WatchRow } from '@/domain/calls/risk';
import { amountText } from '@/domain/money';
import { mustExist } from '@/domain/refusal';
import {
  countsOf,
  depositToEndCall,
  findAtRisk,
  worstFirst,
  type Assessment,
} from '@/domain/risk/watch';
import { shocked } from '@/domain/risk/shocks';
import { samplesOf, shortfallOf } from '@/domain/risk/watchTotals';
import { clientsPlOf } from '@/domain/scope/clientsPl';
import type { Holding, Scope } from '@/domain/scope/scope';
import type { Market } from '@/domain/valuation/Market';
import { figuresOf, isInCall } from '@/domain/valuation/account';
import { caveatsOf, subtractValued } from '@/domain/valuation/valued';
import type { Handler } from '../calls/context';
import { readRosterLines } from '../rosters/read';
import { withAccountFigures } from '../status/accountRows';
import { readScope } from '../scope/readScope';
import { readMarket } from '../market/read';
import { nextOf, offsetSchema, sliceOf } from '../paging/pageOf';
import type { Reader } from '../database/Reader';
import { readPage } from '../paging/snapshot';
import { countHeldEvents, readAccountsWithHeldEvents } from '../scope/heldEvents';
import { readHoldings } from './holdings';

async function readRows(
  reader: Reader,
  scope: Scope,
  market: Market,
  listed: Assessment[],
): Promise<WatchRow[]> {
  const risks = listed.map(({ account, valuation, state }) => ({
    accountId: account.id,
    officeId: account.subledger.office.id,
    state,
    marginCallPct: valuation.marginCallPct,
    pricedLevelPct: figuresOf(valuation).marginLevelPct,
    depositToEndCall: isInCall(state) ? depositToEndCall(valuation) : null,
  }));
  const contacts = listed.map(async ({ account: { id } }) => {
    await reader.preloadAccount(id);
    const { clientId, heldEvents } = await reader.require('accounts', id);
    return { heldEvents, phone: (await reader.require('clients', clientId)).phone };
  });
  const [rows, read] = await Promise.all([
    withAccountFigures(reader, scope, market, risks),
    Promise.all(contacts),
  ]);
  return rows.map((row, index) => ({ ...row, ...mustExist(read[index]) }));
}

function movedPlOf(holdings: Holding[], currency: string, live: Market, moved: Market) {
  const before = clientsPlOf(holdings, currency, live);
  const after = clientsPlOf(holdings, currency, moved);
  return { after, change: subtractValued(after, before) };
}

export const getMarginWatch: Handler<'getMarginWatch'> = (context, request) =>
  readPage(context, request.cursor, offsetSchema, async (reader, paging) => {
    const { countsOnly, shocks } = request;
    const scope = await readScope(reader, context.dealer, request);
    const { currency } = scope;
    const [live, lines, holdings, heldEvents] = await Promise.all([
      readMarket(reader, scope.accountType),
      readRosterLines(reader, scope),
      countsOnly ? [] : readHoldings(reader, scope.subledgers),
      countHeldEvents(reader, scope),
    ]);
    const market = shocks ? shocked(live, shocks) : live;
    const withHeldEvents = new Set(heldEvents > 0 ? await readAccountsWithHeldEvents(reader) : []);
    const findings = findAtRisk(lines, market, withHeldEvents);
    const listed = findings.filter(
      ({ state }) => !countsOnly && state !== 'safe' && state === (request.state ?? state),
    );
    const page = worstFirst(listed, sliceOf(paging), currency, market);

    const belowZero = findings.filter(({ isBelowZero }) => isBelowZero);
    const uncovered = shortfallOf(belowZero, currency, market);
    const owed = shortfallOf(
      findings.filter(({ state }) => state === 'negative'),
      currency,
      market,
    );
    const pl = shocks && !countsOnly ? movedPlOf(holdings, currency, live, market) : null;
    return {
      rows: await readRows(reader, scope, market, page),
      ...nextOf(listed.length, paging),
      asOf: reader.now,
      heldEvents,
      counts: countsOf(findings),
      currency,
      belowZero: belowZero.length,
      uncovered: amountText(uncovered.known, currency),
      owed: amountText(owed.known, currency),
      ...(pl && {
        floatingPl: amountText(pl.after.known, currency),
        floatingPlChange: amountText(pl.change.known, currency),
      }),
      ...caveatsOf([...samplesOf(holdings, market), uncovered, ...(pl ? [pl.change] : [])]),
    };
  });
