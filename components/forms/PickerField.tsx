import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { ListReading } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { useLockStore } from '@/stores/lock';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { CheckRow } from '../ui/CheckRow';
import { NO_MATCHES, type EmptyStateProps } from '../ui/EmptyState';
import { Field, useFieldFrame, type FieldProps } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { SearchField } from '../ui/SearchField';
import type { Option } from '../ui/Segments';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props extends FieldProps {
  /** What is chosen now, in words. */
  chosen: string | undefined;
  /** The open picker's body, usually a `PickerList`. It is mounted, and reads, only while open. */
  children: (picker: { search: string; close: () => void }) => ReactNode;
}

export function Picker({
  label,
  close,
  children,
}: Pick<Props, 'label' | 'children'> & { close: () => void }) {
  const [search, setSearch] = useState('');
  // A native modal would stand above the lock screen.
  if (useLockStore((lock) => lock.isLocked)) return null;
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}
    >
      <PushedScreen
        title={label}
        onBack={close}
        toolbar={<SearchField value={search} onChange={setSearch} />}
      >
        {children({ search, close })}
      </PushedScreen>
    </Modal>
  );
}

/** A field that opens a searchable list. It fills the screen, since a sheet cannot hold an input. */
export function PickerField({ chosen, children, ...field }: Props) {
  const [isOpen, setOpen] = useState(false);
  const frame = useFieldFrame(field, isOpen);
  const isFixed = field.lockedBecause !== undefined;
  const shown = chosen ?? t('common.choose');
  const content = (
    <>
      <Column grow style={{ paddingVertical: SPACE.xs }}>
        <Text variant="input" tone={chosen ? 'plain' : 'muted'} numberOfLines={2}>
          {shown}
        </Text>
      </Column>
      <Icon name={isFixed ? 'lock' : 'chevron-down'} size={16} tone="muted" />
    </>
  );
  return (
    <Field {...field}>
      {isFixed ? (
        <Column accessible style={frame}>
          {content}
        </Column>
      ) : (
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          onPress={() => setOpen(true)}
          style={frame}
        >
          {content}
        </Touchable>
      )}
      {isOpen && (
        <Picker label={field.label} close={() => setOpen(false)}>
          {children}
        </Picker>
      )}
    </Field>
  );
}

interface ListProps<Row> {
  reading: ListReading<Row>;
  optionOf: (row: Row) => Option<string>;
  value: string | null;
  onPick: (row: Row) => void;
  empty?: EmptyStateProps;
}

export function PickerList<Row>({ reading, optionOf, value, onPick, empty }: ListProps<Row>) {
  return (
    <ListBody
      reading={reading}
      keyOf={(row) => optionOf(row).value}
      empty={empty ?? NO_MATCHES}
      renderRow={(row) => {
        const option = optionOf(row);
        return (
          <CheckRow
            role="radio"
            label={option.label}
            detail={option.detail}
            checked={option.value === value}
            onPress={() => onPick(row)}
          />
        );
      }}
    />
  );
}
