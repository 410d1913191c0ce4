import { router } from 'expo-router';
import { useState } from 'react';
import { useOffices } from '@/hooks/live/places';
import { useLiveList } from '@/hooks/live/useLive';
import { useKept } from '@/hooks/queries/useKept';
import { useMay } from '@/hooks/session/useDealer';
import { useCanWrite } from '@/hooks/device/useConnection';
import { useDebounced } from '@/hooks/time/useDebounced';
import { t } from '@/i18n';
import { DIRECTORY_LISTS, type DirectoryList } from '@/lib/lists/directory';
import { NoOffices } from '../common/NoOffices';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { ImportAccountsButton, ImportOffer } from '../imports/waysIn';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { Segments } from '../ui/Segments';
import { Column, Row } from '../ui/Stack';
import { OfficeList, RecordList } from './DirectoryLists';
import { permissionToCreate } from './emptyStates';

const SEGMENTS = DIRECTORY_LISTS.map((value) => ({ value, label: t(`directory.${value}.title`) }));

/** The one last chosen. Until then it is Accounts, unless there turn out to be none. */
function useSegment(whileEmpty: DirectoryList) {
  const [chosen, choose] = useKept('directoryList');
  const first = useLiveList({ from: 'accounts', limit: 1 }, { enabled: !chosen }).data;
  return [chosen ?? (first?.length === 0 ? whileEmpty : 'accounts'), choose] as const;
}

export function DirectoryView() {
  const managesOffices = useMay('manage-offices');
  const canWrite = useCanWrite();
  const offices = useOffices();
  const [list, setList] = useSegment(managesOffices ? 'offices' : 'clients');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const hasNoOffice = offices.data?.length === 0;
  const mayImport = managesOffices && !hasNoOffice;
  const toCreate = hasNoOffice ? 'offices' : list;
  const mayCreate = useMay(permissionToCreate(toCreate));

  return (
    <TabScreen
      title={t('common.tabs.directory')}
      subtitle={t('directory.subtitle')}
      actions={
        mayCreate && (
          <IconButton
            look="large"
            icon="plus"
            tone="accent"
            label={t(`directory.${toCreate}.new`)}
            disabled={!canWrite}
            onPress={() => router.navigate(`/${toCreate}/new`)}
          />
        )
      }
      toolbar={
        <>
          <Segments
            label={t('directory.lists')}
            options={SEGMENTS}
            value={list}
            onChange={setList}
          />
          <Row>
            <Column grow>
              <SearchField
                label={t(`directory.${list}.search`)}
                value={typed}
                onChange={setTyped}
              />
            </Column>
            {mayImport && <ImportAccountsButton />}
          </Row>
          {mayImport && <ImportOffer />}
        </>
      }
    >
      {hasNoOffice ? (
        <ScrollBody>
          <NoOffices />
        </ScrollBody>
      ) : list === 'offices' ? (
        <OfficeList offices={offices} search={search} />
      ) : (
        // A new list for each search, so that it starts at the top.
        <RecordList key={list + search} list={list} offices={offices} search={search} />
      )}
    </TabScreen>
  );
}
