import type { Tone } from '@/constants/palette';
import type { EntryType } from '@/domain/records/journal';
import type { IconName } from '../ui/Icon';

/** Each kind of entry has one icon and one colour, wherever it is shown. */
export const ENTRY_LOOKS: Record<EntryType, { icon: IconName; tone: Tone }> = {
  deposit: { icon: 'arrow-down-left', tone: 'up' },
  withdrawal: { icon: 'arrow-up-right', tone: 'down' },
  adjustment: { icon: 'sliders', tone: 'warning' },
  credit_in: { icon: 'plus-circle', tone: 'second' },
  credit_out: { icon: 'minus-circle', tone: 'second' },
  transfer: { icon: 'repeat', tone: 'accent' },
  reversal: { icon: 'rotate-ccw', tone: 'warning' },
  position_open: { icon: 'log-in', tone: 'accent' },
  position_increase: { icon: 'plus-square', tone: 'accent' },
  position_close: { icon: 'log-out', tone: 'muted' },
  opening: { icon: 'download', tone: 'accent' },
  charge: { icon: 'percent', tone: 'second' },
  correction: { icon: 'edit-3', tone: 'warning' },
  accrual: { icon: 'moon', tone: 'muted' },
  joined: { icon: 'layers', tone: 'muted' },
  left: { icon: 'layers', tone: 'muted' },
};
