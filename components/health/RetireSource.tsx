import { useState } from 'react';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useCommand } from '@/hooks/mutations/useCommand';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Button } from '../ui/Button';

export function RetireSource({ source }: { source: string }) {
  const send = useCommand('retireSource');
  const announce = useAnnounce();
  const [isAsking, setAsking] = useState(false);

  async function retire() {
    await send({ source });
    setAsking(false);
    announce('success', t('controls.health.retired'), source);
  }
  return (
    <>
      <Button
        writes
        compact
        kind="outline"
        label={t('controls.health.retireNamed', { source })}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('controls.health.retireNamed', { source })}
          body={t('controls.health.retireBody')}
          confirm={{ label: t('controls.health.retire'), onPress: retire }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
