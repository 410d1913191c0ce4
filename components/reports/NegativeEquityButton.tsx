import { useIsOnline } from '@/hooks/device/useConnection';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import type { ReportReading } from '@/hooks/queries/reports';
import { t } from '@/i18n';
import { readFailureMessage } from '@/lib/labels/failures';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** That total takes every account, so a long report works it out only when asked. */
export function NegativeEquityButton({ reading }: { reading: ReportReading }) {
  const { run, isBusy, error } = useAttempt();
  const isOnline = useIsOnline();
  if (reading.data?.report !== 'balances' || reading.data.totals.negativeEquity) return null;
  return (
    <>
      <Button
        kind="outline"
        compact
        label={t('reports.addUpNegative')}
        busy={isBusy}
        disabled={!isOnline}
        onPress={() => run(reading.readLastTotals)}
      />
      {error && <Notice tone="down" text={readFailureMessage(error)} />}
    </>
  );
}
