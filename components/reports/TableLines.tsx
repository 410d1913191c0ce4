import { router, type Href } from 'expo-router';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { isPresent } from '@/domain/lists';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { columnLabel, isFigure, kindOf, type Cells, type ColumnKey } from '@/lib/reports/columns';
import { cellLabel } from '@/lib/reports/labels';
import type { Line, Table } from '@/lib/reports/layout';
import { showsUnit } from '@/lib/reports/widths';
import { Figure } from '../ui/Figure';
import { Text } from '../ui/Text';

export const CELL_PADDING = 6;

/** What all the lines of a table share. */
export interface Grid {
  table: Table;
  pinnedWidth: number;
  widths: number[];
  /** A figure in a column of this width shrinks to fit it. */
  widest: number;
  firstWhole: number;
  lastWhole: number;
  scrollX: SharedValue<number>;
}

/** Stays at the left edge while the columns pass beneath it. */
export function Pinned({ scrollX, style, ...rest }: ViewProps & Pick<Grid, 'scrollX'>) {
  const riding = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[style, riding]} {...rest} />;
}

export function HeadLine({ grid: { table, pinnedWidth, widths, scrollX } }: { grid: Grid }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.head]}>
      <Pinned scrollX={scrollX} style={[styles.pinned, styles.shaded, { width: pinnedWidth }]}>
        <Text variant="tab" tone="muted">
          {dotted(...table.pinned.map((key) => key && columnLabel(key)))}
        </Text>
      </Pinned>
      {table.columns.map((key, index) => (
        <View key={key} style={[styles.cell, { width: widths[index] }]}>
          <Text variant="tab" tone="muted" align={isFigure(key) ? 'right' : 'left'}>
            {columnLabel(key, table.currency)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const unitOf = (table: Table, { cells }: Line, key: ColumnKey) =>
  showsUnit(table, key) ? cells.currency : undefined;

function remarkOn({ cells, partial }: Line, key: ColumnKey): string | undefined {
  if (key === 'amount' && cells.rejection) return t('reports.rejected.mark');
  if (key === 'amount' && cells.reversedById) return t('reports.reversed');
  return cells[key] !== null && partial?.includes(key) ? t('common.partial') : undefined;
}

function Cell({ grid, line, column }: { grid: Grid; line: Line; column: ColumnKey }) {
  const { table, widths, widest, firstWhole, lastWhole } = grid;
  const index = table.columns.indexOf(column);
  const value = line.cells[column];
  const remark = remarkOn(line, column);
  if (!isFigure(column)) {
    return (
      <Text variant="small" numberOfLines={2}>
        {cellLabel(line.cells, column)}
      </Text>
    );
  }
  if (value === undefined) return null;
  // Cut by either edge, 353,000.00 would read as 353 or as 3,000.00.
  if (index < firstWhole || index > lastWhole) {
    return (
      <Text variant="chip" tone="accent" align={index < firstWhole ? 'right' : 'left'}>
        {t(index < firstWhole ? 'reports.runsOn.left' : 'reports.runsOn.right')}
      </Text>
    );
  }
  return (
    <>
      <Figure
        variant="chip"
        fit={widths[index] === widest}
        value={value}
        unit={unitOf(table, line, column)}
        signed={kindOf(column) === 'gain'}
      />
      {remark !== undefined && (
        <Text variant="tab" tone="warning" align="right">
          {remark}
        </Text>
      )}
    </>
  );
}

function linkOf({ type, id, receipt, accountId }: Cells): Href | undefined {
  if (receipt) return `/transactions/${id}`;
  if (type) return type === 'position_close' ? `/trades/${id}` : `/entries/${id}`;
  return accountId ? `/accounts/${accountId}` : undefined;
}

/** A screen reader cannot look up at the head, so each cell is read with its column's name. */
function spokenLine(table: Table, line: Line): string {
  const cells = [...table.pinned, ...table.columns].filter(isPresent).map((key) => {
    const text = cellLabel(line.cells, key);
    const name = columnLabel(key, table.currency);
    return (
      text && [name, text, unitOf(table, line, key), remarkOn(line, key)].filter(Boolean).join(' ')
    );
  });
  return [line.label, ...cells].filter(Boolean).join(', ');
}

export function TableLine({ line, grid }: { line: Line; grid: Grid }) {
  const styles = useStyles();
  const { table, pinnedWidth, widths, scrollX } = grid;
  const [title, detail] = table.pinned;
  const link = linkOf(line.cells);

  const draw = ({ pressed }: { pressed: boolean }) => {
    const fill = pressed || line.label ? styles.shaded : styles.plain;
    return (
      <View style={[styles.line, fill]}>
        <Pinned scrollX={scrollX} style={[styles.pinned, fill, { width: pinnedWidth }]}>
          <Text variant="chip">{line.label ?? cellLabel(line.cells, title)}</Text>
          {detail && !line.label && (
            <Text variant="small" tone="muted">
              {cellLabel(line.cells, detail)}
            </Text>
          )}
        </Pinned>
        {table.columns.map((column, index) => (
          <View key={column} style={[styles.cell, { width: widths[index] }]}>
            <Cell grid={grid} line={line} column={column} />
          </View>
        ))}
      </View>
    );
  };
  return link ? (
    <Pressable
      role="button"
      aria-label={spokenLine(table, line)}
      onPress={() => router.navigate(link)}
    >
      {draw}
    </Pressable>
  ) : (
    <View accessible role="group" aria-label={spokenLine(table, line)}>
      {draw({ pressed: false })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    paddingRight: CELL_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: palette.border.faint,
  },
  head: { minHeight: SPACE.xl, backgroundColor: palette.selected },
  plain: { backgroundColor: palette.card },
  shaded: { backgroundColor: palette.selected },
  pinned: {
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: 10,
    paddingRight: 2,
    paddingVertical: CELL_PADDING,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: palette.border.normal,
  },
  cell: { flexGrow: 1, justifyContent: 'center', padding: CELL_PADDING },
}));
