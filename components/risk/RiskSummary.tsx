import { router } from 'expo-router';
import { useMarginCounts } from '@/hooks/queries/risk';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RecordRow } from '../ui/RecordRow';
import { Section } from '../ui/Section';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { NegativeTotal } from './NegativeTotal';
import { StateCounts } from './StateCounts';

/** Status's way into the risk screens, with how many accounts need a look. */
export function RiskSummary() {
  const { timeLabel } = useTimeLabels();
  const { data: watch, error, copyFromMs } = useMarginCounts();
  const caveat = watch
    ? copyFromMs !== null && t('risk.watch.countsFrom', { time: timeLabel(watch.asOf) })
    : error !== null && t('risk.watch.countsFailed');
  return (
    <Section title={t('risk.title')}>
      <Card shape="row" onPress={() => router.navigate('/margin-watch')}>
        <Row justify="space-between">
          <Text variant="row">{t('risk.watch.title')}</Text>
          <Icon name="chevron-right" size={18} tone="muted" />
        </Row>
        <StateCounts counts={watch?.counts} />
        {caveat !== false && (
          <Text variant="small" tone="warning">
            {caveat}
          </Text>
        )}
      </Card>
      <NegativeTotal watch={watch} />
      <RecordRow
        title={t('risk.exposure.title')}
        facts={[{ icon: 'bar-chart-2', text: t('risk.exposure.hint') }]}
        onPress={() => router.navigate('/exposure')}
      />
      <RecordRow
        title={t('risk.whatIf.title')}
        facts={[{ icon: 'sliders', text: t('risk.whatIf.hint') }]}
        onPress={() => router.navigate('/what-if')}
      />
    </Section>
  );
}
