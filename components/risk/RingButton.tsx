import { router } from 'expo-router';
import type { WatchRow } from '@/domain/calls/risk';
import { useDialler } from '@/hooks/device/useDialler';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { IconButton } from '../ui/IconButton';

/** The form for the call's outcome is waiting when the dealer comes back from the telephone. */
export function RingButton({ row: { accountId, clientName, phone } }: { row: WatchRow }) {
  const dial = useDialler();
  const mayRecord = useMay('edit-records');
  function ring() {
    void dial(phone);
    if (mayRecord) router.navigate(`/accounts/${accountId}/call`);
  }
  return (
    <IconButton
      icon={phone ? 'phone' : 'phone-off'}
      tone="accent"
      label={t(phone ? 'risk.watch.ring' : 'risk.watch.noPhone', { name: clientName })}
      disabled={!phone}
      onPress={ring}
    />
  );
}
