import { useAttempt } from '@/hooks/mutations/useAttempt';
import { LOCK_AFTER_MINUTES, useAppLock } from '@/hooks/session/appLock';
import { t } from '@/i18n';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Notice } from '../ui/Notice';

export function AppLockSetting() {
  const { isAvailable, isEnabled, setEnabled } = useAppLock();
  const { run, error } = useAttempt();
  if (!isAvailable)
    return <Notice tone="muted" icon="unlock" text={t('settings.lockUnavailable')} />;
  return (
    <Card shape="row">
      <CheckRow
        label={t('settings.lock')}
        detail={t('settings.lockHint', { count: LOCK_AFTER_MINUTES })}
        checked={isEnabled}
        onPress={() => run(() => setEnabled(!isEnabled))}
      />
      {error && <Notice tone="down" text={t('settings.lockNotSaved')} />}
    </Card>
  );
}
