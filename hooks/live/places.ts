import { ascending } from '@/domain/lists';
import type { Office, Searchable } from '@/domain/records/directory';
import type { Reading } from '../queries/reading';
import { usePreferences } from '../session/useDealer';
import { useLiveList } from './useLive';

const inOrder = <Row extends Searchable>(reading: Reading<Row[]>): Reading<Row[]> => ({
  ...reading,
  data: reading.data && [...reading.data].sort((a, b) => ascending(a.sortKey, b.sortKey)),
});

/** Every office that the dealer sees, by code. */
export const useOffices = () => inOrder(useLiveList({ from: 'offices' }));

export const useOffice = (id: string | undefined): Office | undefined =>
  useOffices().data?.find((office) => office.id === id);

/** The office that a new record opens with: the one asked for, the default, or the only one. */
export function useLikelyOffice(askedId: string | undefined): Office | undefined {
  const offices = useOffices().data ?? [];
  const { defaultOfficeId } = usePreferences();
  return offices.find(({ id }) => offices.length === 1 || id === (askedId ?? defaultOfficeId));
}

/** The groups of one office, or of all the dealer's, by name. */
export const useGroups = (officeId?: string | null) =>
  inOrder(useLiveList({ from: 'groups', where: { officeId: officeId ?? undefined } }));
