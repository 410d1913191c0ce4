import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before a way out of the screen throws typed text away. */
export function LeaveGuard({ active }: { active: boolean }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));
  if (!exit) return null;

  const discard = () => {
    setExit(null);
    navigation.dispatch(exit);
  };
  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirm={{
        kind: 'danger',
        writes: false,
        label: t('common.discard.confirm'),
        onPress: discard,
      }}
      cancelLabel={t('common.discard.cancel')}
      onClose={() => setExit(null)}
    />
  );
}
