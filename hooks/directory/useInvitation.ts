import { t } from '@/i18n';
import { useAnnounce } from '../device/useAnnounce';
import { useServices } from '../session/useServices';

/** Gives a function that mails a dealer the link to set their password, and tells whether it went. */
export function useInvitation() {
  const { auth } = useServices();
  const announce = useAnnounce();
  return async (email: string): Promise<void> => {
    if ((await auth.sendPasswordLink(email)) === null)
      announce('success', t('directory.dealers.invited'), email);
    else
      announce('error', t('directory.dealers.notInvited'), t('directory.dealers.notInvitedDetail'));
  };
}
