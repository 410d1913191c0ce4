import type { ComponentType } from 'react';
import type { Collections } from '@/domain/records/collections';
import type { Office } from '@/domain/records/directory';
import { useDirectorySearch } from '@/hooks/directory/useDirectorySearch';
import { useLiveList } from '@/hooks/live/useLive';
import type { Reading } from '@/hooks/queries/reading';
import { useDealer } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { officeCodesById } from '@/lib/labels/directory';
import type { PagedList } from '@/lib/lists/directory';
import { matching } from '@/lib/lists/matching';
import { ListBody } from '../common/ListBody';
import { NO_MATCHES, NO_MATCHES_ON_PHONE } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { promptToCreate } from './emptyStates';
import { AccountRow, ClientRow, GroupRow, OfficeRow, type RowProps } from './rows';

interface Props {
  offices: Reading<Office[]>;
  search: string;
}

const ROWS: { [Name in PagedList]: ComponentType<RowProps<Collections[Name]>> } = {
  groups: GroupRow,
  clients: ClientRow,
  accounts: AccountRow,
};

export function OfficeList({ offices, search }: Props) {
  const data = offices.data && matching(offices.data, search, ({ code, name }) => [code, name]);
  return (
    <ListBody
      reading={{ ...offices, data }}
      keyOf={({ id }) => id}
      renderRow={(office) => <OfficeRow record={office} />}
      empty={NO_MATCHES}
    />
  );
}

/** What to create next. An account needs a group and a client first. */
function useNextStep(list: PagedList, isEmpty: boolean): PagedList {
  const options = { enabled: isEmpty && list === 'accounts' };
  const groups = useLiveList({ from: 'groups', limit: 1 }, options).data;
  const clients = useLiveList({ from: 'clients', limit: 1 }, options).data;
  if (groups?.length === 0) return 'groups';
  return clients?.length === 0 ? 'clients' : list;
}

export function RecordList<Name extends PagedList>({
  list,
  offices,
  search,
}: Props & { list: Name }) {
  const dealer = useDealer();
  const reading = useDirectorySearch(list, search);
  const nextStep = useNextStep(list, search === '' && reading.data?.length === 0);
  const ListRow: ComponentType<RowProps<Collections[Name]>> = ROWS[list];
  const noMatches = reading.isPartial ? NO_MATCHES_ON_PHONE : NO_MATCHES;
  const codes = officeCodesById(offices.data);
  return (
    <ListBody
      dense={list === 'accounts'}
      reading={reading}
      header={
        reading.isPartial && (
          <Notice
            tone="muted"
            text={t(search ? 'directory.partialSearch' : 'directory.partialList')}
          />
        )
      }
      keyOf={({ id }) => id}
      renderRow={(record) => <ListRow record={record} officeCode={codes.get(record.officeId)} />}
      empty={search === '' ? promptToCreate(nextStep, dealer) : noMatches}
    />
  );
}
