export type Tone = 'plain' | 'muted' | 'accent' | 'second' | 'up' | 'down' | 'warning';

export interface Palette {
  scheme: 'dark' | 'light';
  page: string;
  surface: string;
  /** Opaque, for what floats over content. */
  card: string;
  /** A card on the page: translucent in the dark theme. */
  panel: string;
  highlight: string;
  selected: string;
  scrim: string;
  border: { faint: string; normal: string; strong: string };
  /** For icons, fills and lines. */
  tone: Record<Tone, string>;
  /** For text: keeps 4.5:1 on the page, on a card and on its own tint. */
  ink: Record<Tone, string>;
  button: { gradient: readonly [string, string]; label: string };
}

const DARK_TONES = {
  plain: '#FFFFFF',
  muted: '#8E8E93',
  accent: '#00F5FF',
  second: '#BF5AF2',
  up: '#34C759',
  down: '#FF3B30',
  warning: '#FBBF24',
};
const LIGHT_TONES = {
  plain: '#111827',
  muted: '#475569',
  accent: '#2563EB',
  second: '#0F766E',
  up: '#15803D',
  down: '#DC2626',
  warning: '#B45309',
};

export const PALETTES: Record<Palette['scheme'], Palette> = {
  dark: {
    scheme: 'dark',
    page: '#050510',
    surface: '#0A0A1F',
    card: '#0F0F1A',
    panel: '#FFFFFF08',
    highlight: '#FFFFFF33',
    selected: '#1A1A2E',
    scrim: '#000000B3',
    border: { faint: '#FFFFFF17', normal: '#FFFFFF24', strong: '#FFFFFF38' },
    tone: DARK_TONES,
    ink: { ...DARK_TONES, muted: '#A0A0A8', second: '#CD7EF5', down: '#FF6259' },
    button: { gradient: ['#00F5FF', '#007AFF'], label: '#001014' },
  },
  light: {
    scheme: 'light',
    page: '#F7F8FA',
    surface: '#F1F5F9',
    card: '#FFFFFF',
    panel: '#FFFFFF',
    highlight: '#FFFFFF',
    selected: '#EAF2FF',
    scrim: '#0F172A80',
    border: { faint: '#E2E8F0', normal: '#CBD5E1', strong: '#94A3B8' },
    tone: LIGHT_TONES,
    ink: {
      ...LIGHT_TONES,
      accent: '#1D4ED8',
      second: '#115E59',
      up: '#166534',
      down: '#B91C1C',
      warning: '#92400E',
    },
    button: { gradient: ['#2563EB', '#0369A1'], label: '#FFFFFF' },
  },
};

/** Takes a six-digit colour. */
export const withAlpha = (colour: string, alpha: number): string =>
  colour +
  Math.round(alpha * 255)
    .toString(16)
    .padStart(2, '0');

/** The motif: a status colour at a tenth for the fill, and a quarter for the border. */
export const tintOf = (colour: string) => ({
  backgroundColor: withAlpha(colour, 0.1),
  borderColor: withAlpha(colour, 0.25),
  borderWidth: 1,
});
