import { createContext, use } from 'react';
import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from '@/constants/typeScale';
import { usePalette } from '@/hooks/appearance/usePalette';
import { readsRightToLeft } from '@/lib/labels/format';

/** How far text may grow with the phone's setting. A dense screen lowers it. */
export const FontScaleLimit = createContext(MAX_FONT_SCALE);

export const useFontScale = (): number =>
  Math.min(useWindowDimensions().fontScale, use(FontScaleLimit));

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'plain', align = 'left', style, ...rest }: Props) {
  const { ink } = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={use(FontScaleLimit)}
      style={[TYPE_SCALE[variant], { color: ink[tone], textAlign: align }, style]}
      {...rest}
    />
  );
}

/** What someone wrote, such as a note. It starts on the side that its own script does. */
export function WrittenText({ children, align, style, ...rest }: Props & { children: string }) {
  const isRightToLeft = readsRightToLeft(children);
  return (
    <Text
      align={isRightToLeft ? 'right' : align}
      style={[isRightToLeft && { writingDirection: 'rtl' }, style]}
      {...rest}
    >
      {children}
    </Text>
  );
}
