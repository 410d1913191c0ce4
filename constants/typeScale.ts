import type { TextStyle } from 'react-native';

export const TYPE_SCALE = {
  display: { fontSize: 39, fontWeight: '900', letterSpacing: -1 },
  amount: { fontSize: 32, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 20, fontWeight: '700' },
  action: { fontSize: 18, fontWeight: '800' },
  subheading: { fontSize: 17, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '400' },
  input: { fontSize: 16, fontWeight: '600' },
  row: { fontSize: 15, fontWeight: '900' },
  denseRow: { fontSize: 14, fontWeight: '800' },
  value: { fontSize: 15, fontWeight: '700' },
  caption: { fontSize: 14, fontWeight: '500' },
  chip: { fontSize: 13, fontWeight: '700' },
  small: { fontSize: 12, fontWeight: '500' },
  tab: { fontSize: 11, fontWeight: '700' },
  capitals: { fontSize: 11, fontWeight: '800', letterSpacing: 1.2, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_FONT_SCALE = 2;
/** For headers and tables, which would otherwise leave no room for the figures. */
export const DENSE_FONT_SCALE = 1.3;
