import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useSymbols } from '@/hooks/live/market';
import { usePreferences } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { indexSymbols, listSymbols } from '@/lib/quotes/quotes';
import { Unloaded } from '../common/Loaded';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { TrustLine } from '../trust/TrustLine';
import { EmptyState, NO_MATCHES } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { QuoteList } from './QuoteList';

function NoRows({ reading }: { reading: ReturnType<typeof useSymbols> }) {
  if (!reading.data) return <Unloaded reading={reading} />;
  return reading.data.length === 0 ? (
    <EmptyState icon="trending-up" title={t('quotes.empty')} body={t('quotes.emptyHint')} />
  ) : (
    <EmptyState {...NO_MATCHES} />
  );
}

export function QuotesView() {
  const reading = useSymbols();
  const index = indexSymbols(reading.data ?? []);
  const list = useRef<FlashListRef<string>>(null);
  const [search, setSearch] = useState('');
  const symbols = listSymbols(index, search, usePreferences().favourites);

  function searchFor(text: string) {
    setSearch(text);
    list.current?.scrollToTop();
  }

  return (
    <TabScreen
      title={t('common.tabs.quotes')}
      subtitle={t('quotes.subtitle')}
      toolbar={
        <>
          <SearchField label={t('quotes.search')} value={search} onChange={searchFor} />
          <TrustLine reading={reading} />
        </>
      }
    >
      {symbols.length > 0 ? (
        <QuoteList ref={list} symbols={symbols} />
      ) : (
        <ScrollBody>
          <NoRows reading={reading} />
        </ScrollBody>
      )}
    </TabScreen>
  );
}
