import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  badges?: BadgeProps[];
}

/** The head of a detail screen about a person or a place. */
export function RecordHead({ icon, title, badges = [] }: Props) {
  const palette = usePalette();
  return (
    <Card>
      <Column gap="row">
        <View style={[styles.emblem, tintOf(palette.tone.accent)]}>
          <Icon name={icon} size={24} tone="accent" />
        </View>
        <Text variant="heading" align="center" selectable>
          {title}
        </Text>
        {badges.length > 0 && (
          <Row gap="xs" justify="center" wrap>
            {badges.map((badge, index) => (
              <Badge key={index} {...badge} />
            ))}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: 56,
    height: 56,
    borderRadius: RADIUS.chip,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
