import { t } from '@/i18n';
import { useAnnounce } from '../device/useAnnounce';
import { useServices } from '../session/useServices';

/** Gives a function that mails a dealer the link to set their password, and tells whether it went. */
export function useInvitation() {
  const { auth } = useServices();
  const announce = useAnnounce();
  return async (email: string): Promise<boolean> => {
    const wasSent = (await auth.sendPasswordLink(email)) === null;
    if (wasSent) announce('success', t('directory.dealers.invited'), email);
    return wasSent;
  };
}
