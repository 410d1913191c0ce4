import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { ListReading } from '@/hooks/queries/reading';
import { useIsOnline } from '@/hooks/device/useConnection';
import { readFailureMessage } from '@/lib/labels/failures';
import { TrustLine } from '../trust/TrustLine';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Shimmer } from '../ui/Shimmer';
import { Column } from '../ui/Stack';
import { Unloaded } from './Loaded';
import { useBodyScroll } from './ScrollBody';

interface Props<Row> extends Pick<FlashListProps<Row>, 'onScroll'> {
  ref?: Ref<FlashListRef<Row>>;
  reading: ListReading<Row>;
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** Its rows are dense, and stand closer together. */
  dense?: boolean;
  empty?: EmptyStateProps;
  header?: ReactNode;
  /** Follows the last row of the last page. */
  footer?: ReactNode;
}

const Gap = () => <View style={styles.gap} />;
const NarrowGap = () => <View style={styles.narrowGap} />;

/** A list with all its states: loading, failed, offline, empty, and more on scrolling. */
export function ListBody<Row>({
  reading,
  keyOf,
  renderRow,
  dense = false,
  empty,
  header,
  footer,
  ...list
}: Props<Row>) {
  const { data: rows, error, copyFromMs, refresh, hasMore = false, loadMore } = reading;
  const isOnline = useIsOnline();
  const canGrow = hasMore && isOnline && !error;

  // A search can narrow a page to nothing, and then no scrolling asks for the next.
  const isStarved = canGrow && rows?.length === 0;
  useEffect(() => {
    if (isStarved) loadMore?.();
  }, [isStarved, loadMore]);

  return (
    <FlashList
      {...useBodyScroll(refresh)}
      // By default a new first row would land above the view.
      maintainVisibleContentPosition={{ disabled: true }}
      {...list}
      tabIndex={0}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderRow(item)}
      keyboardDismissMode="on-drag"
      onEndReached={canGrow ? loadMore : undefined}
      ItemSeparatorComponent={dense ? NarrowGap : Gap}
      ListHeaderComponent={
        <>
          <TrustLine spaced reading={reading} />
          <Column gap="row" style={Boolean(header) && styles.header}>
            {header}
          </Column>
        </>
      }
      ListEmptyComponent={
        !rows ? (
          <Unloaded reading={reading} />
        ) : empty && !hasMore ? (
          <EmptyState {...empty} />
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {canGrow && <Shimmer shape="row" />}
          {rows && error && copyFromMs === null && (
            <Notice tone="down" text={readFailureMessage(error)} onPress={refresh} />
          )}
          {rows && !hasMore && footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: SPACE.sm },
  narrowGap: { height: SPACE.xs },
  header: { paddingBottom: SPACE.row },
  footer: { paddingTop: SPACE.sm },
});
