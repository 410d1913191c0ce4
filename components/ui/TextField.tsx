import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { BareInput, type BareInputProps } from './BareInput';
import { Field, useFieldFrame, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, BareInputProps {
  /** A unit or a button, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  lockedBecause,
  trailing,
  onBlur,
  ...input
}: TextFieldProps) {
  const [isFocused, setFocused] = useState(false);
  const frame = useFieldFrame({ error, lockedBecause }, isFocused);
  return (
    <Field label={label} error={error} hint={hint} lockedBecause={lockedBecause}>
      <View style={frame}>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? lockedBecause ?? hint}
          readOnly={lockedBecause !== undefined}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={input.multiline && styles.lines}
          {...input}
        />
        {lockedBecause === undefined ? trailing : <Icon name="lock" size={16} tone="muted" />}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  lines: { minHeight: 76, paddingVertical: SPACE.md, textAlignVertical: 'top' },
});
