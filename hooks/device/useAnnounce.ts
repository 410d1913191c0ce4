import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useHaptics } from '../session/useServices';

export type Announcement = 'success' | 'waiting' | 'neutral' | 'error';

/** Tells an outcome by toast, touch and screen reader. */
export function useAnnounce() {
  const feel = useHaptics();
  return (type: Announcement, title: string, detail?: string) => {
    feel?.(type === 'error' ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
    Toast.show({ type, text1: title, text2: detail });
  };
}
