import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DENSE_FONT_SCALE } from '@/constants/typeScale';
import type { ReportQuery } from '@/domain/calls/reports';
import { Refusal } from '@/domain/refusal';
import { useReport } from '@/hooks/queries/reports';
import { useReportExport } from '@/hooks/files/useReportExport';
import { TABLE_FORMATS, type FileFormat } from '@/hooks/files/useExport';
import { t } from '@/i18n';
import { fieldMessage } from '@/lib/labels/failures';
import { rangeLabel, takesRange } from '@/lib/reports/labels';
import { Unloaded } from '../common/Loaded';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { SaveButton } from '../files/SaveButton';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { Column, Row } from '../ui/Stack';
import { FontScaleLimit } from '../ui/Text';
import {
  choiceLabel,
  DEFAULT_DAY,
  DEFAULT_RANGE,
  RangeSheet,
  type RangeChoice,
} from './RangePicker';
import { PARTS, ReportBody, type Part } from './ReportBody';

function rangeAsked({ report, period, from, to }: ReportQuery): RangeChoice {
  if (to) return { from: from ?? to, to };
  if (period) return { period };
  return report === 'balances' ? DEFAULT_DAY : DEFAULT_RANGE;
}

const isBackwards = (error: Error | null) =>
  error instanceof Refusal && error.details.fields?.to === 'backwards-range';

export function ReportView({ asked }: { asked: ReportQuery }) {
  const [range, setRange] = useState(rangeAsked(asked));
  const [isPicking, setPicking] = useState(false);
  const [part, setPart] = useState<Part>('rows');
  const [rates, setRates] = useState(asked.rates ?? 'closing');
  const query = { ...asked, rates, period: null, from: null, to: null, ...range };
  const reading = useReport(query);
  const exporter = useReportExport(query, reading);
  const report = reading.data;
  const formats: readonly FileFormat[] =
    asked.report === 'account-statement' ? ['pdf', ...TABLE_FORMATS] : TABLE_FORMATS;

  const shownRange = report ? rangeLabel(report) : choiceLabel(range);
  const changeRange = takesRange(asked.report)
    ? {
        kind: 'outline' as const,
        label: t('reports.range.change'),
        onPress: () => setPicking(true),
      }
    : undefined;

  return (
    <PushedScreen
      title={t(`reports.name.${asked.report}`)}
      actions={
        <>
          <SaveButton formats={formats} exporter={exporter} disabled={!report} />
          <IconButton
            icon="share"
            label={t('reports.share.action')}
            disabled={!report}
            onPress={exporter.copy}
          />
        </>
      }
      toolbar={
        <Row wrap>
          {changeRange && (
            <Chip
              role="button"
              icon="calendar"
              label={shownRange}
              aria-label={`${t('reports.range.title')}: ${shownRange}`}
              onPress={changeRange.onPress}
            />
          )}
          <Column style={styles.parts}>
            <Segments
              label={t('reports.views')}
              options={PARTS[asked.report].map((value) => ({
                value,
                label: t(`reports.view.${value}`),
              }))}
              value={part}
              onChange={setPart}
            />
          </Column>
        </Row>
      }
    >
      {report ? (
        <FontScaleLimit value={DENSE_FONT_SCALE}>
          <ReportBody
            report={report}
            reading={reading}
            part={part}
            changeRange={changeRange}
            onRatesChange={setRates}
          />
        </FontScaleLimit>
      ) : (
        <ScrollBody>
          {isBackwards(reading.error) ? (
            <EmptyState
              icon="calendar"
              title={fieldMessage('backwards-range')}
              action={changeRange}
            />
          ) : (
            <Unloaded reading={reading} />
          )}
        </ScrollBody>
      )}
      {isPicking && (
        <RangeSheet
          kind={asked.report === 'balances' ? 'day' : 'range'}
          value={range}
          onChange={setRange}
          onClose={() => setPicking(false)}
        />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({ parts: { flexGrow: 1, maxWidth: '100%' } });
