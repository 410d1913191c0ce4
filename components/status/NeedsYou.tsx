import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf, type Tone } from '@/constants/palette';
import { DENSE_FONT_SCALE } from '@/constants/typeScale';
import { keysOf } from '@/domain/lists';
import { usePalette } from '@/hooks/appearance/usePalette';
import { useNeeds, type Need } from '@/hooks/live/needs';
import { t } from '@/i18n';
import { countLabel, numberLabel } from '@/lib/labels/format';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The Inbox stops counting at a hundred. */
const LOOKS: Record<Need, { href: Href; tone: Tone; labelOf: (count: number) => string }> = {
  calls: { href: '/margin-watch', tone: 'down', labelOf: numberLabel },
  negative: { href: '/negative-accounts', tone: 'down', labelOf: numberLabel },
  approvals: { href: '/inbox', tone: 'accent', labelOf: countLabel },
  rejected: { href: '/inbox', tone: 'warning', labelOf: countLabel },
  held: { href: '/health/held', tone: 'warning', labelOf: numberLabel },
  silent: { href: '/health', tone: 'warning', labelOf: numberLabel },
};

/** It takes no room while nothing waits. */
export function NeedsYou() {
  const palette = usePalette();
  const counts = useNeeds();
  const needs = keysOf(LOOKS).filter((need) => counts[need] > 0);
  if (needs.length === 0) return null;
  return (
    <Column gap="xs" testID={t('status.needs.title')}>
      <Text role="heading" aria-level={2} variant="capitals" tone="muted">
        {t('status.needs.title')}
      </Text>
      <Row wrap gap="xs" align="stretch">
        {needs.map((need) => {
          const [{ href, tone, labelOf }, count] = [LOOKS[need], counts[need]];
          return (
            <Touchable
              key={need}
              onPress={() => router.navigate(href)}
              style={[styles.need, tintOf(palette.tone[tone])]}
            >
              <Text
                variant="chip"
                tone={tone}
                align="center"
                maxFontSizeMultiplier={DENSE_FONT_SCALE}
              >
                {t(`status.needs.${need}`, { count, howMany: labelOf(count) })}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  need: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
});
