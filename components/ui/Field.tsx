import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '@/constants/layout';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Why it cannot be changed. Giving this locks the field; it is empty where the form says why. */
  lockedBecause?: string;
}

/** A label above an input, and below it the error, the reason for a lock, or a hint. */
export function Field({
  label,
  error,
  hint,
  lockedBecause,
  children,
}: FieldProps & { children: ReactNode }) {
  const note = lockedBecause ?? hint;
  return (
    <Column>
      <Text variant="capitals" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="down">
          {error}
        </Text>
      )}
      {error === undefined && Boolean(note) && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

/** The frame that text inputs and pickers share. */
export function useFieldFrame(
  { error, lockedBecause }: Omit<FieldProps, 'label'>,
  isFocused = false,
): ViewStyle {
  const palette = usePalette();
  return {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: error
      ? palette.tone.down
      : isFocused
        ? palette.tone.accent
        : palette.border.normal,
    backgroundColor: lockedBecause === undefined ? palette.card : palette.surface,
  };
}
