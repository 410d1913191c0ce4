import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  const styles = useStyles();
  return (
    <Column>
      <Row wrap style={styles.head}>
        <Text role="heading" aria-level={2} variant="capitals" tone="muted" style={styles.title}>
          {title}
        </Text>
        <View style={styles.hairline} />
        {action && <Button kind="link" {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  head: { minHeight: SPACE.lg },
  title: { flexShrink: 1 },
  hairline: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: palette.border.normal },
}));
