import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useState, type Ref } from 'react';
import { useQuoteListener } from '@/hooks/live/quotes';
import { useServerClock } from '@/hooks/time/useServerClock';
import { useBodyScroll } from '../common/ScrollBody';
import { QuoteHeadings, QuoteRow } from './QuoteRow';

/** Rows that only fly past are not listened to. */
const VIEWABILITY = { minimumViewTime: 100 };
/** What the smallest phone shows, until the list has measured itself. */
const FIRST_ROWS = { first: 0, last: 7 };

interface Props {
  symbols: string[];
  ref: Ref<FlashListRef<string>>;
}

// Apart from the rows, since the list also mounts rows that are out of view.
function Listener({ symbol }: { symbol: string }) {
  useQuoteListener(symbol);
  return null;
}

export function QuoteList({ symbols, ref }: Props) {
  const scroll = useBodyScroll();
  const clockOffsetMs = useServerClock()?.offsetMs ?? 0;
  // By place, since the list reports nothing when a search puts other symbols in the same places.
  const [inView, setInView] = useState(FIRST_ROWS);

  function follow({ viewableItems }: { viewableItems: ViewToken<string>[] }) {
    const places = viewableItems.flatMap(({ index }) => index ?? []);
    if (places.length > 0) setInView({ first: Math.min(...places), last: Math.max(...places) });
  }

  return (
    <>
      {symbols.slice(inView.first, inView.last + 1).map((symbol) => (
        <Listener key={symbol} symbol={symbol} />
      ))}
      <FlashList
        {...scroll}
        ref={ref}
        data={symbols}
        keyExtractor={(symbol) => symbol}
        renderItem={({ item }) => (
          <QuoteRow symbol={item} clockOffsetMs={clockOffsetMs} isLast={item === symbols.at(-1)} />
        )}
        ListHeaderComponent={QuoteHeadings}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={follow}
      />
    </>
  );
}
