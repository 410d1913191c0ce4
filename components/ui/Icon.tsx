import Feather from '@expo/vector-icons/Feather';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'plain' }: Props) {
  return <Feather aria-hidden name={name} size={size} color={usePalette().tone[tone]} />;
}
