import type { ExportStage } from '@/hooks/files/useExport';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { t } from '@/i18n';
import { numberLabel } from '@/lib/labels/format';
import { rowsLabel } from '@/lib/reports/labels';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  stage: ExportStage;
  onClose: () => void;
}

function messageOf(stage: ExportStage): string {
  if (stage.step === 'confirming') return t('files.confirming');
  if (stage.step !== 'reading') return stage.message;
  return stage.total === undefined
    ? t('files.soFar', { rows: rowsLabel(stage.done) })
    : t('files.progress', { done: numberLabel(stage.done), rows: rowsLabel(stage.total) });
}

export function ExportSheet({ stage, onClose }: Props) {
  const { run } = useAttempt();
  return (
    <Sheet title={t(`files.step.${stage.step}`)} onClose={onClose}>
      {stage.step === 'reading' && stage.total !== undefined ? (
        <ProgressBar done={stage.done} total={stage.total} label={messageOf(stage)} />
      ) : (
        <Text role={stage.step === 'reading' ? undefined : 'alert'} tone="muted">
          {messageOf(stage)}
        </Text>
      )}
      {stage.step === 'file' && (
        <Button label={t('files.shareCsv')} onPress={() => run(stage.share)} />
      )}
      <Button
        kind={stage.step === 'file' ? 'link' : 'outline'}
        label={t(stage.step === 'stopped' ? 'common.close' : 'common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
