import { useState } from 'react';
import type { Report } from '@/domain/calls/reports';
import { RATE_CHOICES, type RateChoice } from '@/domain/reports/rates';
import { t } from '@/i18n';
import { rateFacts, takesRates } from '@/lib/reports/labels';
import { Chip } from '../ui/Chip';
import { Facts } from '../ui/Facts';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface Props {
  report: Report;
  onChange: (rates: RateChoice) => void;
}

/** Lists the rates that a report used, and offers the other kind. */
export function RatesChip({ report, onChange }: Props) {
  const [isOpen, setOpen] = useState(false);
  if (report.ratesUsed.length === 0) return null;
  return (
    <>
      <Chip role="button" label={t('reports.rates.chip')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('reports.rates.title')} onClose={() => setOpen(false)}>
          {takesRates(report.report) && (
            <>
              <Segments
                label={t('reports.rates.choice')}
                options={RATE_CHOICES.map((value) => ({
                  value,
                  label: t(`reports.rates.${value}`),
                }))}
                value={report.rates}
                onChange={(rates) => {
                  setOpen(false);
                  onChange(rates);
                }}
              />
              <Text variant="caption" tone="muted">
                {t(`reports.rates.about.${report.rates}`)}
              </Text>
            </>
          )}
          <Facts facts={rateFacts(report).map(([label, value]) => ({ label, value }))} />
        </Sheet>
      )}
    </>
  );
}
