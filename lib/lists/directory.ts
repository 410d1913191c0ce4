import type { Client } from '@/domain/records/directory';
import type { Selection } from './selection';

export const DIRECTORY_LISTS = ['offices', 'groups', 'clients', 'accounts'] as const;
export type DirectoryList = (typeof DIRECTORY_LISTS)[number];

/** Offices are not read in pages: every filter and row needs them all already. */
export type PagedList = Exclude<DirectoryList, 'offices'>;

/** What has a form. */
export type RecordName = DirectoryList | 'dealers';

/** Groups by name, clients by last name, accounts by number. */
export const inDirectoryOrder = <Name extends PagedList>(
  from: Name,
  where?: Selection<Name>['where'],
) => ({ from, where, orderBy: [['sortKey', 'asc']] }) as Selection<Name>;

export const accountsOfClient = ({
  id: clientId,
  officeId,
}: Pick<Client, 'id' | 'officeId'>): Selection<'accounts'> => ({
  from: 'accounts',
  where: { officeId, clientId },
});
