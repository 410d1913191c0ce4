import { useState } from 'react';
import type { ExportStage, FileFormat } from '@/hooks/files/useExport';
import { t } from '@/i18n';
import { IconButton } from '../ui/IconButton';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ExportSheet } from './ExportSheet';

const ICONS: Record<FileFormat, IconName> = { pdf: 'file-text', xlsx: 'grid', csv: 'align-left' };

interface Props<Format> {
  formats: readonly Format[];
  exporter: { stage: ExportStage | null; save: (format: Format) => unknown; cancel: () => void };
  disabled?: boolean;
}

/** Offers the kinds of file, and then shows how the exporter is getting on. */
export function SaveButton<Format extends FileFormat>({
  formats,
  exporter,
  disabled,
}: Props<Format>) {
  const [isChoosing, setChoosing] = useState(false);
  const choose = (format: Format) => {
    setChoosing(false);
    exporter.save(format);
  };
  return (
    <>
      <IconButton
        icon="download"
        label={t('files.save')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('files.save')} onClose={() => setChoosing(false)}>
          {formats.map((format) => (
            <FormatCard key={format} format={format} onPress={() => choose(format)} />
          ))}
        </Sheet>
      )}
      {exporter.stage && <ExportSheet stage={exporter.stage} onClose={exporter.cancel} />}
    </>
  );
}

function FormatCard({ format, onPress }: { format: FileFormat; onPress: () => void }) {
  return (
    <Card shape="row" onPress={onPress}>
      <Row gap="row">
        <Icon name={ICONS[format]} tone="accent" />
        <Column grow gap="none">
          <Text variant="row">{t(`files.format.${format}`)}</Text>
          <Text variant="small" tone="muted">
            {t(`files.about.${format}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
