import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import type { Report } from '@/domain/calls/reports';
import type { Reading } from '@/hooks/queries/reading';
import { headingLines } from '@/lib/reports/labels';
import { TrustLine } from '../trust/TrustLine';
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
      <TrustLine reading={reading} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Large text scrolls here, and leaves the table its room.
  frame: { flexGrow: 0, maxHeight: '32%' },
  content: { paddingHorizontal: GUTTER, gap: SPACE.sm },
});
