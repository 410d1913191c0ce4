import type { Tone } from '@/constants/palette';
import type { WatchState } from '@/domain/risk/watch';

export const WATCH_TONES: Record<WatchState, Tone> = {
  call: 'down',
  near: 'warning',
  unknown: 'plain',
};
