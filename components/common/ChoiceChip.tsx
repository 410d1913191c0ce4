import { useState } from 'react';
import { View } from 'react-native';
import { CheckRow } from '../ui/CheckRow';
import { Chip } from '../ui/Chip';
import type { Option } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';

interface Props<Value> {
  title: string;
  /** The first is the unfiltered choice. */
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter chip that opens a short list of choices. */
export function ChoiceChip<Value>({ title, options, value, onChange }: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  const choose = (chosen: Value) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        role="button"
        icon="chevron-down"
        label={label}
        aria-label={`${title}: ${label}`}
        selected={value !== options[0]?.value}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {options.map((option) => (
              <CheckRow
                key={String(option.value)}
                role="radio"
                label={option.label}
                detail={option.detail}
                checked={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
