import { useState } from 'react';
import { useFind } from '@/hooks/find/useFind';
import { useDebounced } from '@/hooks/time/useDebounced';
import { t } from '@/i18n';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { NO_MATCHES, NO_MATCHES_ON_PHONE } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SearchField } from '../ui/SearchField';
import { Section } from '../ui/Section';
import { FoundRow } from './FoundRow';

const HEADERS = {
  recent: <Section title={t('find.recent')} />,
  first: <Notice tone="muted" text={t('find.more')} />,
  'on-phone': <Notice tone="muted" text={t('directory.partialSearch')} />,
};

export function FindView() {
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const { extent, ...reading } = useFind(text);
  const isFirstUse = extent === 'recent' && reading.data?.length === 0;
  const noMatches =
    extent === 'on-phone' ? NO_MATCHES_ON_PHONE : { ...NO_MATCHES, body: t('find.noMatchesHint') };
  return (
    <PushedScreen
      title={t('find.title')}
      toolbar={<SearchField autoFocus label={t('find.field')} value={typed} onChange={setTyped} />}
    >
      <ListBody
        dense
        // A new list for each search, so that it starts at the top.
        key={text}
        reading={reading}
        header={extent && !isFirstUse && HEADERS[extent]}
        keyOf={({ kind, id }) => kind + id}
        renderRow={(row) => <FoundRow row={row} />}
        empty={
          isFirstUse
            ? { icon: 'search', title: t('find.empty'), body: t('find.emptyHint') }
            : noMatches
        }
      />
    </PushedScreen>
  );
}
