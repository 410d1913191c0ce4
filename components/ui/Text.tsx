import { Text as NativeText, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'plain', align = 'left', style, ...rest }: Props) {
  const { ink } = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPE_SCALE[variant], { color: ink[tone], textAlign: align }, style]}
      {...rest}
    />
  );
}
