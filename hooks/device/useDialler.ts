import { t } from '@/i18n';
import { useAnnounce } from './useAnnounce';
import { useServices } from '../session/useServices';

/** Rings a number. A device with no telephone shows the number instead. */
export function useDialler() {
  const { phone } = useServices();
  const announce = useAnnounce();
  return (number: string) =>
    phone.dial(number).catch(() => announce('error', t('risk.watch.ringFailed'), number));
}
