import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf, type Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert-triangle',
  down: 'alert-circle',
  up: 'check-circle',
};

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Leads to where it can be dealt with. */
  onPress?: () => unknown;
}

export function Notice({ text, tone = 'warning', icon = ICONS[tone] ?? 'info', onPress }: Props) {
  const style = [styles.notice, tintOf(usePalette().tone[tone])];
  const content = (
    <>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} tone={tone} />}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View accessible role={tone === 'down' ? 'alert' : 'note'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACE.row,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
  },
  text: { flex: 1 },
});
