import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  checkbox: ['square', 'check-square'],
  radio: ['circle', 'check-circle'],
} as const satisfies Record<string, readonly [IconName, IconName]>;

interface Props {
  label: string;
  detail?: string;
  checked: boolean;
  onPress: () => unknown;
  role?: keyof typeof MARKS;
  disabled?: boolean;
}

export function CheckRow({ label, detail, checked, role = 'checkbox', ...rest }: Props) {
  return (
    <Touchable role={role} aria-checked={checked} style={styles.row} {...rest}>
      <Icon name={MARKS[role][checked ? 1 : 0]} size={22} tone={checked ? 'accent' : 'muted'} />
      <Column grow gap="none">
        <Text variant="input">{label}</Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.row,
    paddingVertical: SPACE.sm,
  },
});
