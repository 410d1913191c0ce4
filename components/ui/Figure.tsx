import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/palette';
import { TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { numberLabel, toneOfSign } from '@/lib/labels/format';
import { Text, useFontScale } from './Text';

const SMALLEST = 11;
const UNIT_RATIO = 0.55;
// Generous widths, in ems, of heavy tabular digits, their separators and capitals.
const EM = { digit: 0.66, separator: 0.34, capital: 0.76 };

export interface FigureProps {
  /** A plain decimal or a count. Null is "n/a". */
  value: string | number | null;
  /** A currency, or `%`. */
  unit?: string;
  /** A gain or a loss: shows its sign, in green or red. */
  signed?: boolean;
  /** Stands for a null that is not "n/a". */
  blank?: string;
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes its parent's width, and shrinks to it. */
  fit?: boolean;
}

function fittedSize(label: string, unit: string, width: number, smallest: number): number {
  const separators = label.replace(/[^.,]/g, '').length;
  const labelEm = (label.length - separators) * EM.digit + separators * EM.separator;
  const unitEm = unit.length * EM.capital;
  return Math.min(width / (labelEm + unitEm * UNIT_RATIO), (width - unitEm * smallest) / labelEm);
}

/** Draws every figure: tabular digits, with its unit, and never cut short. */
export function Figure({
  value,
  unit,
  signed = false,
  blank,
  variant = 'value',
  tone,
  align = 'right',
  fit = false,
}: FigureProps) {
  const [width, setWidth] = useState(0);
  const fontScale = useFontScale();
  // With large text, a long figure gives up the enlargement before it breaks across lines.
  const smallest = SMALLEST / fontScale;

  const number = value === null ? (blank ?? numberLabel(null)) : numberLabel(value, { signed });
  const label = unit === '%' && value !== null ? `${number}%` : number;
  const suffix = unit && unit !== '%' && value !== null ? ` ${unit}` : '';
  const natural = TYPE_SCALE[variant].fontSize;
  const fontSize = width
    ? Math.max(smallest, Math.min(natural, fittedSize(label, suffix, width / fontScale, smallest)))
    : natural;
  const ownTone = value === null ? 'muted' : signed ? toneOfSign(String(value)) : 'plain';

  const text = (
    <Text
      variant={variant}
      tone={tone ?? ownTone}
      align={align}
      style={[styles.digits, { fontSize }]}
    >
      {label}
      {suffix !== '' && (
        <Text
          variant="tab"
          tone="muted"
          style={[styles.unit, { fontSize: Math.max(smallest, fontSize * UNIT_RATIO) }]}
        >
          {suffix}
        </Text>
      )}
    </Text>
  );
  if (!fit) return text;
  return (
    <View style={styles.fit} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  unit: { letterSpacing: 0 },
  fit: { alignSelf: 'stretch' },
});
