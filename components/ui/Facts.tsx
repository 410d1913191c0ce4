import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: ReactNode;
  onPress?: () => unknown;
}

/** Labelled values in one card. A long value drops to its own line. */
export function Facts({ facts }: { facts: Fact[] }) {
  const styles = useStyles();
  return (
    <Card shape="row" style={styles.card}>
      {facts
        .filter(({ value }) => Boolean(value))
        .map(({ label, value, onPress }, index) => {
          const style = [styles.fact, index > 0 && styles.divided];
          const content = (
            <>
              <Text variant="caption" tone="muted">
                {label}
              </Text>
              <Row gap="xs" style={styles.value}>
                {typeof value === 'string' ? (
                  <Text
                    variant="value"
                    align="right"
                    tone={onPress ? 'accent' : 'plain'}
                    selectable={!onPress}
                    style={styles.text}
                  >
                    {value}
                  </Text>
                ) : (
                  value
                )}
                {onPress && <Icon name="chevron-right" size={16} tone="accent" />}
              </Row>
            </>
          );
          return onPress ? (
            <Touchable key={label} testID={`fact:${label}`} onPress={onPress} style={style}>
              {content}
            </Touchable>
          ) : (
            <View key={label} testID={`fact:${label}`} accessible style={style}>
              {content}
            </View>
          );
        })}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: { paddingVertical: 0, gap: 0 },
  fact: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    rowGap: 2,
    paddingVertical: 10,
  },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border.faint },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  text: { flexShrink: 1, minWidth: 0 },
}));
