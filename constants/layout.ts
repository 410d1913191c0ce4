export const SPACE = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = {
  xs: 8,
  badge: 12,
  tile: 14,
  control: 16,
  row: 18,
  chip: 20,
  card: 24,
  bar: 28,
  pill: 999,
} as const;

export const GUTTER = SPACE.md;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 60;
export const TAB_BAR = { height: 74, inset: 20, pillHeight: 58 } as const;
