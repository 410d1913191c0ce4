import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/hooks/appearance/usePalette';

const GLOWS = [
  { tone: 'accent', cx: '100%', cy: '0%' },
  { tone: 'second', cx: '0%', cy: '75%' },
] as const;

/** The ground of every screen: the page colour with two soft glows, clear of the status bar. */
export function Page({ centred = false, children }: { centred?: boolean; children?: ReactNode }) {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const id = useId();
  return (
    <View
      style={[
        styles.page,
        centred && styles.centred,
        { backgroundColor: palette.page, paddingTop: top },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            {GLOWS.map(({ tone, cx, cy }) => (
              <RadialGradient
                key={tone}
                id={id + tone}
                cx={cx}
                cy={cy}
                r="55%"
                gradientUnits="userSpaceOnUse"
              >
                <Stop
                  offset={0}
                  stopColor={palette.tone[tone]}
                  stopOpacity={palette.scheme === 'dark' ? 0.13 : 0.07}
                />
                <Stop offset={1} stopColor={palette.tone[tone]} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map(({ tone }) => (
            <Rect key={tone} width="100%" height="100%" fill={`url(#${id}${tone})`} />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, centred: { justifyContent: 'center' } });
