import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TYPE_SCALE } from '@/constants/typeScale';
import { usePalette } from '@/hooks/appearance/usePalette';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed input that fills a frame. The frame shows the focus. */
export function BareInput({ style, ...rest }: BareInputProps) {
  const palette = usePalette();
  return (
    <TextInput
      autoCorrect={false}
      keyboardAppearance={palette.scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.tone.muted}
      cursorColor={palette.tone.accent}
      style={[styles.input, { color: palette.ink.plain }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE_SCALE.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
