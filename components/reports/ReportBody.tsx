import type { Report } from '@/domain/calls/reports';
import type { RateChoice } from '@/domain/reports/rates';
import type { ReportName } from '@/domain/reports/terms';
import type { ReportReading } from '@/hooks/queries/reports';
import { t } from '@/i18n';
import type { Layout } from '@/lib/reports/layout';
import { layoutOf } from '@/lib/reports/layouts';
import { ScrollBody } from '../common/ScrollBody';
import type { ButtonProps } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { Column } from '../ui/Stack';
import { DayChart } from './DayChart';
import { ReportHeading } from './ReportHeading';
import { ReportTable } from './ReportTable';
import { TotalsBar } from './TotalsBar';

export type Part = 'rows' | 'totals' | 'chart' | 'symbols' | 'positions';

export const PARTS: Record<ReportName, Part[]> = {
  'account-statement': ['rows', 'totals', 'positions'],
  transactions: ['rows', 'totals'],
  'office-summary': ['rows', 'totals', 'chart'],
  'open-positions': ['rows', 'symbols'],
  balances: ['rows', 'totals'],
  'closed-trades': ['rows', 'symbols'],
};

interface Props {
  report: Report;
  reading: ReportReading;
  part: Part;
  changeRange: ButtonProps | undefined;
  onRatesChange: (rates: RateChoice) => void;
}

function ChosenPart({ report, reading, part, changeRange, layout }: Props & { layout: Layout }) {
  // Another range or part starts from its top, and with its own day chosen.
  const key = `${part} ${report.from} ${report.to}`;
  if (part === 'totals') {
    return (
      <ScrollBody onRefresh={reading.refresh}>
        {layout.sections.map(({ title, totals }) => (
          <Section key={title} title={title}>
            <Facts
              facts={totals.map(({ label, figure }) => ({ label, value: <Figure {...figure} /> }))}
            />
          </Section>
        ))}
      </ScrollBody>
    );
  }
  if (part === 'positions') {
    return layout.positions?.lines.length ? (
      <ReportTable key={key} table={layout.positions} reading={{ ...reading, hasMore: false }} />
    ) : (
      <ScrollBody onRefresh={reading.refresh}>
        <EmptyState icon="layers" title={t('reports.empty.open-positions')} action={changeRange} />
      </ScrollBody>
    );
  }
  if (report.rowCount === 0) {
    return (
      <ScrollBody onRefresh={reading.refresh}>
        <EmptyState
          icon="inbox"
          title={t(`reports.empty.${report.report}`)}
          body={t(`reports.emptyHint.${report.report}`)}
          action={report.report === 'office-summary' ? undefined : changeRange}
        />
      </ScrollBody>
    );
  }
  if (part === 'chart' && report.report === 'office-summary') {
    const { byDay, currency } = report.totals;
    return (
      <ScrollBody key={key} onRefresh={reading.refresh}>
        <DayChart days={byDay} range={report} currency={currency} />
      </ScrollBody>
    );
  }
  if (part === 'symbols' && layout.bySymbol) {
    return (
      <ReportTable key={key} table={layout.bySymbol} reading={{ ...reading, hasMore: false }} />
    );
  }
  return <ReportTable key={key} table={layout.table} reading={reading} />;
}

/** What the report is of, the chosen part of it, and its totals. Only the middle scrolls away. */
export function ReportBody(props: Props) {
  const { report, reading, onRatesChange } = props;
  const layout = layoutOf(report);
  return (
    <Column grow>
      <ReportHeading report={report} reading={reading} onRatesChange={onRatesChange} />
      <Column grow>
        <ChosenPart {...props} layout={layout} />
      </Column>
      <TotalsBar
        totals={layout.headline}
        currency={report.totals.currency}
        rowCount={report.rowCount}
      />
    </Column>
  );
}
