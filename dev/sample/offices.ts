import type { MarginTerms } from '@/domain/valuation/margin';
import { derivedId } from '@/functions/src/database/ids';
import type { ServerSettings } from '../trading/server/TradingServer';
import type { Origin } from './people';

export const SOURCES = { hedging: 'trade-live', netting: 'trade-netting', demo: 'trade-demo' };

const RETAIL = {
  marginCallPct: '100',
  stopOutPct: '50',
  hedging: 'both' as MarginTerms['hedging'],
  commissionPerLot: '0',
  liveSource: SOURCES.hedging,
};

function group(name: string, currency: string, leverage: number, own: Partial<typeof RETAIL> = {}) {
  const terms = { name, currency, leverage, ...RETAIL, ...own };
  const slug = name.toLowerCase().replace(' ', '-');
  const serverGroups = [
    { source: terms.liveSource, name: `real\\${slug}` },
    { source: SOURCES.demo, name: `demo\\${slug}` },
  ];
  return { ...terms, serverGroups };
}

function office(
  record: { code: string; name: string; baseCurrency: string },
  origins: Origin[],
  groups: ReturnType<typeof group>[],
) {
  const officeId = derivedId('sample', record.code);
  return {
    record: { id: officeId, ...record },
    origins,
    groups: groups.map((terms) => ({ id: derivedId(officeId, terms.name), officeId, ...terms })),
  };
}

export const LONDON = office(
  { code: 'LDN', name: 'London', baseCurrency: 'GBP' },
  ['GB', 'GB', 'DE', 'GB', 'FR'],
  [
    group('UK Retail', 'GBP', 30),
    group('Europe Retail', 'EUR', 30, { liveSource: SOURCES.netting }),
    group('Professional', 'USD', 200, {
      marginCallPct: '80',
      hedging: 'larger',
      commissionPerLot: '3.50',
    }),
  ],
);

export const OFFICES = [
  LONDON,
  office(
    { code: 'DXB', name: 'Dubai', baseCurrency: 'USD' },
    ['IN', 'AE', 'KZ', 'GB', 'AE', 'IN'],
    [
      group('Gulf Standard', 'USD', 50),
      group('Gulf Premier', 'USD', 400, {
        marginCallPct: '50',
        stopOutPct: '20',
        hedging: 'larger',
      }),
      group('Gulf Cent', 'USC', 500, { hedging: 'net' }),
    ],
  ),
  office(
    { code: 'TYO', name: 'Tokyo', baseCurrency: 'JPY' },
    ['JP', 'JP', 'CN', 'JP', 'GB'],
    [
      group('Japan Retail', 'JPY', 25),
      group('Asia Dollar', 'USD', 100, { liveSource: SOURCES.netting, commissionPerLot: '2.50' }),
    ],
  ),
];

const server = (settings: Omit<ServerSettings, 'groups' | 'firstTicket'>): ServerSettings => ({
  ...settings,
  firstTicket: settings.firstLogin * 9,
  groups: OFFICES.flatMap(({ groups }) => groups).flatMap((terms) =>
    terms.serverGroups
      .filter(({ source }) => source === settings.name)
      .map(({ name }) => ({ ...terms, name })),
  ),
});

const LIVE = { type: 'live', mode: 'hedging', timeZone: 'Europe/Athens' } as const;

export const SERVERS = {
  hedging: server({ ...LIVE, name: SOURCES.hedging, firstLogin: 5_021_300 }),
  netting: server({ ...LIVE, name: SOURCES.netting, firstLogin: 7_300_400, mode: 'netting' }),
  demo: server({ ...LIVE, name: SOURCES.demo, firstLogin: 9_004_100, type: 'demo' }),
};
