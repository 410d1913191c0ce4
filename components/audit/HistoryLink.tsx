import { router } from 'expo-router';
import { t } from '@/i18n';
import { Button } from '../ui/Button';

/** Opens one record's part of the audit trail. */
export function HistoryLink({ subjectId }: { subjectId: string }) {
  return (
    <Button
      compact
      kind="outline"
      label={t('controls.audit.history')}
      onPress={() => router.navigate(`/audit/${subjectId}`)}
    />
  );
}
