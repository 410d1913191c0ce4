import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  children: ReactNode;
}

/** A label and its figure inside a row's card. A long figure drops to a line of its own. */
export function Line({ label, children }: Props) {
  return (
    <Row wrap style={styles.line}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <View style={styles.value}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
