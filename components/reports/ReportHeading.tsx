import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import type { Report } from '@/domain/calls/reports';
import type { Reading } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { headingLines } from '@/lib/reports/labels';
import { Caveats } from '../common/Caveats';
import { CopyAge } from '../common/Loaded';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  report: Report;
  reading: Reading<unknown>;
}

export function ReportHeading({ report, reading }: Props) {
  const [scope, terms] = headingLines(report);
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Column gap="none" accessible testID="report-heading">
        <Text variant="chip">{scope}</Text>
        <Text variant="small" tone="muted">
          {terms}
        </Text>
      </Column>
      <CopyAge reading={reading} />
      {report.heldEvents > 0 && <Notice text={t('status.held', { count: report.heldEvents })} />}
      <Caveats missing={report.totals.missing} stale={report.totals.stale} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Many warnings, or large text, scroll here and leave the table its room.
  frame: { flexGrow: 0, maxHeight: '32%' },
  content: { paddingHorizontal: GUTTER, gap: SPACE.sm },
});
