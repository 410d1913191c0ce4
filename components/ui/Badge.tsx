import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { tintOf, type Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Row } from './Stack';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps) {
  return (
    <View style={[styles.badge, tintOf(usePalette().tone[tone])]}>
      <Text variant="capitals" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Badges({ badges }: { badges: BadgeProps[] }) {
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" wrap>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADIUS.badge,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    maxWidth: '100%',
  },
  label: { letterSpacing: 0.6 },
});
