import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SPACE } from '@/constants/layout';
import type { Report } from '@/domain/calls/reports';
import type { RateChoice } from '@/domain/reports/rates';
import type { ReportReading } from '@/hooks/queries/reports';
import { dotted } from '@/lib/labels/format';
import { headingLines, laterClosesLabel, signOffLabel } from '@/lib/reports/labels';
import { TrustLine } from '../trust/TrustLine';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { NegativeEquityButton } from './NegativeEquityButton';
import { RatesChip } from './RatesChip';

interface Props {
  report: Report;
  reading: ReportReading;
  onRatesChange: (rates: RateChoice) => void;
}

export function ReportHeading({ report, reading, onRatesChange }: Props) {
  const [scope, terms] = headingLines(report);
  return (
    <ScrollView
      tabIndex={0}
      persistentScrollbar
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Row align="flex-start">
        <Column grow gap="none" accessible testID="report-heading">
          <Text variant="chip">{scope}</Text>
          <Text variant="small" tone="muted">
            {terms}
          </Text>
          {report.signOffs.map((signOff) => (
            <Text key={signOff.office} variant="small" tone="up">
              {dotted(report.offices.length > 1 && signOff.office, signOffLabel(signOff))}
            </Text>
          ))}
        </Column>
        <RatesChip report={report} onChange={onRatesChange} />
      </Row>
      <TrustLine reading={reading} untimed />
      {report.laterCloses.length > 0 && <Notice text={laterClosesLabel(report)} />}
      <NegativeEquityButton reading={reading} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Large text scrolls here, and leaves the table its room.
  frame: { flexGrow: 0, maxHeight: '32%' },
  content: { paddingHorizontal: GUTTER, gap: SPACE.sm },
});
