import type { Tone } from '@/constants/palette';
import type { WatchState } from '@/domain/risk/watch';

export const WATCH_TONES: Record<WatchState, Tone> = {
  'stop-out': 'down',
  call: 'down',
  near: 'warning',
  unknown: 'plain',
  negative: 'down',
};
