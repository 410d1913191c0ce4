import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  selected?: boolean;
  /** One of many, any of many, or something that opens. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip({ label, selected = false, role = 'checkbox', icon, ...rest }: Props) {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
      {...rest}
    >
      <Text variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {icon && <Icon name={icon} size={14} tone={tone} />}
    </Touchable>
  );
}

/** A line of chips that scrolls from edge to edge of the page. */
export function ChipLine({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.border.normal,
    backgroundColor: palette.panel,
  },
  selected: tintOf(palette.tone.accent),
  label: { flexShrink: 1 },
  line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  lineContent: { gap: SPACE.sm, paddingHorizontal: GUTTER },
}));
