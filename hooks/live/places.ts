import { ascending } from '@/domain/lists';
import type { Searchable } from '@/domain/records/directory';
import type { Reading } from '../reading';
import { useLiveList } from './useLive';

const inOrder = <Row extends Searchable>(reading: Reading<Row[]>): Reading<Row[]> => ({
  ...reading,
  data: reading.data && [...reading.data].sort((a, b) => ascending(a.sortKey, b.sortKey)),
});

/** Every office that the dealer sees, by code. */
export const useOffices = () => inOrder(useLiveList({ from: 'offices' }));

/** The groups of one office, or of all the dealer's, by name. */
export const useGroups = (officeId?: string | null) =>
  inOrder(useLiveList({ from: 'groups', where: { officeId: officeId ?? undefined } }));
