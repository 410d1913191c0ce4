import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  badges?: BadgeProps[];
  subtitle?: string;
  /** A fact with no text is left out. */
  facts?: { icon: IconName; text: string }[];
  onPress?: () => unknown;
}

export function RecordRow({ title, badges = [], subtitle, facts = [], onPress }: Props) {
  const known = facts.filter(({ text }) => text !== '');
  return (
    <Card shape="row" onPress={onPress}>
      <Row>
        <Column grow gap="xs">
          <Row wrap>
            <Text variant="row" numberOfLines={2} style={styles.shrinks}>
              {title}
            </Text>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="chip" tone="accent" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {known.length > 0 && (
            <Row wrap gap="xs">
              {known.map(({ icon, text }) => (
                <Row key={icon} gap="xs" style={styles.fact}>
                  <Icon name={icon} size={12} tone="muted" />
                  <Text variant="small" tone="muted" style={styles.shrinks}>
                    {text}
                  </Text>
                </Row>
              ))}
            </Row>
          )}
        </Column>
        {onPress && <Icon name="chevron-right" size={18} tone="muted" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1, minWidth: 0 },
  fact: { flexShrink: 1, marginRight: SPACE.sm },
});
