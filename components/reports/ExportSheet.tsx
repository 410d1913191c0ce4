import type { ExportStage } from '@/hooks/reports/useReportExport';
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

export function ExportSheet({ stage, onClose }: Props) {
  const { run } = useAttempt();
  return (
    <Sheet title={t(`reports.share.${stage.step}`)} onClose={onClose}>
      {stage.step === 'reading' ? (
        <ProgressBar
          done={stage.done}
          total={stage.total}
          label={t('reports.share.progress', {
            done: numberLabel(stage.done),
            rows: rowsLabel(stage.total),
          })}
        />
      ) : (
        <Text role="alert" tone="muted">
          {stage.message}
        </Text>
      )}
      {stage.step === 'file' && (
        <Button label={t('reports.share.fileAction')} onPress={() => run(stage.share)} />
      )}
      <Button
        kind={stage.step === 'file' ? 'link' : 'outline'}
        label={t(stage.step === 'stopped' ? 'common.close' : 'common.cancel')}
        onPress={onClose}
      />
    </Sheet>
  );
}
