import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';
import { BALANCES_COLUMNS } from '@/domain/reports/balances';
import { REPORT_LIMITS } from '@/domain/reports/terms';
import { useAuditExport } from '@/hooks/files/useAuditExport';
import { useReportExport } from '@/hooks/files/useReportExport';
import { useReport } from '@/hooks/queries/reports';
import { usePagedCall } from '@/hooks/queries/useCall';
import { DealerContext } from '@/hooks/session/useDealer';
import { ServicesContext } from '@/hooks/session/useServices';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('@/hooks/queries/useCall', () => ({ usePagedCall: jest.fn() }));
jest.mock('@/hooks/device/useConnection', () => ({ useIsOnline: () => true }));

const TIME = '2026-03-29T10:00:00.000Z';

function inDesk(useSubject, server = {}) {
  const shareCsv = jest.fn(async () => {});
  const value = { ...server, device: {}, phone: { shareCsv } };
  const dealer = { id: 'anna', role: 'admin', status: 'active', officeIds: [] };
  const wrapper = ({ children }) =>
    createElement(
      ServicesContext,
      { value },
      createElement(DealerContext, { value: dealer }, children),
    );
  return { result: renderHook(useSubject, { wrapper }).result, shareCsv };
}

async function saveCsv(useSubject, server) {
  const { result, shareCsv } = inDesk(useSubject, server);
  await act(() => result.current.save('csv'));
  return { stage: result.current.stage, csv: shareCsv.mock.calls[0]?.[1] };
}

describe('the audit trail’s export', () => {
  beforeEach(() => void jest.replaceProperty(REPORT_LIMITS, 'exportRows', 600));
  afterEach(() => void jest.restoreAllMocks());

  function saveTrail(entries, fields) {
    const changes = fields.map((field) => ({ field, before: 'old', after: 'new' }));
    const edit = { action: 'edit', subject: 'client', label: 'Ada', comment: '', changes };
    const trail = Array(entries).fill({
      ...edit,
      createdAt: TIME,
      dealerEmail: 'anna@example.com',
    });
    const database = { fetch: async ({ limit }) => trail.splice(0, limit) };
    return saveCsv(() => useAuditExport({ from: 'auditEntries' }, [], new Map()), { database });
  }

  test('holds as many rows as its limit', async () => {
    const { csv } = await saveTrail(300, ['firstName', 'lastName']);
    expect(csv.match(/,old,new,/g)).toHaveLength(600);
    expect(csv).toContain('Entries,300,');
  });

  test.each([
    [601, ['firstName']],
    [301, ['firstName', 'lastName']],
  ])('is refused for %i entries that change %j', async (entries, fields) => {
    expect(await saveTrail(entries, fields)).toEqual({
      stage: { step: 'stopped', message: expect.stringContaining('at most 600') },
    });
  });
});

describe('the rates used', () => {
  const pages = ['EUR', 'GBP', 'JPY'].map((from, index) => ({
    ...{ report: 'balances', columns: BALANCES_COLUMNS, rows: [{ currency: from }], rowCount: 3 },
    ...{ from: '2026-03-29', to: '2026-03-29', asOf: TIME, accountType: 'live' },
    ...{ offices: [], filters: {}, signOffs: [], next: index < 2 ? String(index + 1) : undefined },
    totals: { currency: 'USD', partial: [], missing: [], stale: [] },
    ratesUsed: [from, 'CHF'].map((code) => ({ from: code, to: 'USD', rate: '2', day: null })),
    laterCloses: [`${from}USD`],
  }));

  test('are gathered from every page of an export, each once', async () => {
    const reading = { isConfirmed: true, confirm: async () => pages[0] };
    const call = async (_, { cursor }) => pages[cursor];
    const { csv } = await saveCsv(() => useReportExport({}, reading), { call });
    expect(csv.match(/\w+(?=\/USD)/g)).toEqual(['CHF', 'EUR', 'GBP', 'JPY']);
    expect(csv).toContain('no price yet for EURUSD, GBPUSD, JPYUSD');
  });

  test('are gathered from every page on screen', () => {
    usePagedCall.mockReturnValue({ pages: pages.slice(0, 2) });
    const { ratesUsed, laterCloses } = inDesk(() => useReport({})).result.current.data;
    expect(ratesUsed.map(({ from }) => from)).toEqual(['CHF', 'EUR', 'GBP']);
    expect(laterCloses).toEqual(['EURUSD', 'GBPUSD']);
  });
});
