import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segments<Value>({ label, options, value, onChange, disabled }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.cell, isChosen && styles.chosen]}
          >
            <Text variant="chip" align="center" tone={isChosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.border.faint,
    backgroundColor: palette.panel,
  },
  cell: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.tile - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: tintOf(palette.tone.accent),
}));
