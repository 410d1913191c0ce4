import { t } from '@/i18n';
import { useAnnounce } from './useAnnounce';
import { useServices } from '../session/useServices';

/** Rings a number. A device with no telephone shows the number instead. */
export function useDialler() {
  const { device } = useServices();
  const announce = useAnnounce();
  return (phone: string) =>
    device.dial(phone).catch(() => announce('error', t('risk.watch.ringFailed'), phone));
}
