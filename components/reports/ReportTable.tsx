import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GUTTER, RADIUS, SPACE } from '@/constants/layout';
import { Refusal } from '@/domain/refusal';
import type { ReportReading } from '@/hooks/queries/reports';
import { useIsOnline } from '@/hooks/device/useConnection';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { readFailureMessage } from '@/lib/labels/failures';
import { forPhone, type Table } from '@/lib/reports/layout';
import { contentWidth } from '@/lib/reports/widths';
import { useBodyScroll } from '../common/ScrollBody';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Shimmer } from '../ui/Shimmer';
import { useFontScale } from '../ui/Text';
import { CELL_PADDING, HeadLine, Pinned, TableLine, type Grid } from './TableLines';

const PINNED_WIDTH = { least: 104, most: 128, largestShare: 0.5 };

interface Props {
  table: Table;
  reading: ReportReading;
}

function MoreRows({ reading: { error, loadMore, refresh } }: Pick<Props, 'reading'>) {
  if (!useIsOnline()) return <Notice icon="wifi-off" text={t('reports.moreWhenOnline')} />;
  if (!error) return <Shimmer shape="row" />;
  // A refused cursor will not work later, so the report starts afresh.
  const retry = error instanceof Refusal ? refresh : loadMore;
  return <Notice tone="down" text={readFailureMessage(error)} onPress={retry} />;
}

function passed(edges: number[], x: number) {
  'worklet';
  return edges.filter((edge) => edge < x).length;
}

/** The first and last columns that are whole in the `room` beside the pinned one. */
function useWholeColumns({ widths, scrollX }: Pick<Grid, 'widths' | 'scrollX'>, room: number) {
  const [scrolled, setScrolled] = useState(0);
  const startOf = (index: number) => widths.slice(0, index).reduce((sum, each) => sum + each, 0);
  const comeIn = widths.map((_, index) => startOf(index + 1) - CELL_PADDING - room);
  const goOut = widths.map((_, index) => startOf(index) + CELL_PADDING);
  // The rows are drawn again as an edge passes, and not at each frame.
  useAnimatedReaction(
    () => passed(comeIn, scrollX.get()) + passed(goOut, scrollX.get()),
    (now, before) => {
      if (now !== before) scheduleOnRN(setScrolled, scrollX.get());
    },
  );
  return { firstWhole: passed(goOut, scrolled), lastWhole: passed(comeIn, scrolled) - 1 };
}

/** Scrolls both ways. The head stands outside the list, and the first column rides with the view. */
export function ReportTable({ table: full, reading }: Props) {
  const table = forPhone(full);
  const styles = useStyles();
  const { refreshControl } = useBodyScroll(reading.refresh);
  const screen = useWindowDimensions();
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));

  const viewWidth = screen.width - 2 * GUTTER - 2;
  const scale = useFontScale();
  const pinnedNeeds = table.pinned.map((key) => (key ? contentWidth(table, key) : 0));
  const pinnedWidth = Math.min(
    Math.min(PINNED_WIDTH.most, Math.max(PINNED_WIDTH.least, ...pinnedNeeds)) * scale,
    viewWidth * PINNED_WIDTH.largestShare,
  );
  // Every column can be brought whole into view, with some play for the finger.
  const widest = viewWidth - pinnedWidth - SPACE.md;
  const widths = table.columns.map((key) =>
    Math.min(widest, contentWidth(table, key) * scale + 2 * CELL_PADDING),
  );
  const whole = useWholeColumns({ widths, scrollX }, viewWidth - pinnedWidth);
  const grid: Grid = { table, scrollX, pinnedWidth, widths, widest, ...whole };
  const width = grid.widths.reduce((sum, each) => sum + each, grid.pinnedWidth + CELL_PADDING);
  const hiddenWidth = width - viewWidth - 2 * CELL_PADDING;
  const untilEnd = useAnimatedStyle(() => ({ opacity: scrollX.get() < hiddenWidth ? 1 : 0 }));

  return (
    <View style={styles.card}>
      <Animated.ScrollView
        horizontal
        testID="report-columns"
        tabIndex={0}
        bounces={false}
        overScrollMode="never"
        onScroll={onScroll}
        scrollEventThrottle={1}
      >
        <View style={{ width: Math.max(width, viewWidth) }}>
          <HeadLine grid={grid} />
          <FlashList
            testID="report-rows"
            tabIndex={0}
            nestedScrollEnabled
            data={table.lines}
            renderItem={({ item }) => <TableLine line={item} grid={grid} />}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={reading.hasMore && !reading.error ? reading.loadMore : undefined}
            onEndReachedThreshold={1}
            ListFooterComponent={
              reading.hasMore ? (
                <Pinned scrollX={scrollX} style={[styles.more, { width: viewWidth }]}>
                  <MoreRows reading={reading} />
                </Pinned>
              ) : null
            }
          />
        </View>
      </Animated.ScrollView>
      <Animated.View style={[styles.moreColumns, untilEnd]}>
        <Icon name="chevron-right" size={14} tone="accent" />
      </Animated.View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    flex: 1,
    marginHorizontal: GUTTER,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.border.faint,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  more: { padding: SPACE.sm },
  moreColumns: {
    position: 'absolute',
    top: SPACE.sm,
    right: 0,
    paddingRight: 2,
    backgroundColor: palette.selected,
    pointerEvents: 'none',
  },
}));
