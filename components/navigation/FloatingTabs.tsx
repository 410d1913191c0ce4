import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { Tabs } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { RADIUS, SPACE, TAB_BAR } from '@/constants/layout';
import { MOTION } from '@/constants/motion';
import { tintOf } from '@/constants/palette';
import { keysOf } from '@/domain/lists';
import { useInboxCount } from '@/hooks/live/inbox';
import { paletteStyles, usePalette } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { Count } from '../ui/Count';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useTabBarLift } from './useBottomClearance';

const ICONS = {
  index: 'pie-chart',
  quotes: 'trending-up',
  log: 'activity',
  directory: 'users',
  reports: 'file-text',
} as const satisfies Record<string, IconName>;
const NAMES = keysOf(ICONS);
const PADDING = 7;

/** Rows fade out above the bar, so that none shows, or takes a tap, beside or beneath it. */
function Ground() {
  const styles = useStyles();
  const { page } = usePalette();
  return (
    <View style={[styles.ground, { height: useTabBarLift() + TAB_BAR.height }]}>
      <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
    </View>
  );
}

function Bar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const inboxCount = useInboxCount();
  const tabWidth = (useWindowDimensions().width - 2 * (TAB_BAR.inset + PADDING + 1)) / NAMES.length;
  const offset = state.index * tabWidth;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offset, MOTION.spring) }],
  }));

  return (
    <View role="tablist" style={[styles.bar, { bottom: useTabBarLift() }]}>
      <Animated.View style={[styles.pill, { width: tabWidth }, slide]} />
      {NAMES.map((name, index) => {
        const isActive = index === state.index;
        const tone = isActive ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const count = name === 'index' ? inboxCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={count ? t('approvals.inbox.tabLabel', { label, count }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={ICONS[name]} size={23} tone={tone} />
              <Count count={count} />
            </View>
            <Text variant="tab" tone={tone} allowFontScaling={false}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function FloatingTabs() {
  return (
    <Tabs
      tabBar={(props) => (
        <>
          <Ground />
          <Bar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
    >
      {NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = paletteStyles((palette) => ({
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: palette.page },
  fade: { height: SPACE.md, marginTop: -SPACE.md, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: TAB_BAR.inset,
    right: TAB_BAR.inset,
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderColor: palette.border.normal,
    backgroundColor: palette.card,
  },
  pill: {
    ...tintOf(palette.tone.accent),
    position: 'absolute',
    top: PADDING,
    left: PADDING,
    height: TAB_BAR.pillHeight,
    borderRadius: RADIUS.chip,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { paddingHorizontal: 8 },
}));
