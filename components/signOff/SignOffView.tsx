import { router } from 'expo-router';
import { useState } from 'react';
import type { Office } from '@/domain/records/directory';
import { rangeOfPeriod, type Day } from '@/domain/time';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useCall } from '@/hooks/queries/useCall';
import { useStaffName } from '@/hooks/session/useStaff';
import { useServerClock } from '@/hooks/time/useServerClock';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { officeLabel } from '@/lib/labels/directory';
import { fieldMessage, readFailureMessage } from '@/lib/labels/failures';
import { dayLabel, dotted, namesLabel } from '@/lib/labels/format';
import { totalsOf } from '@/lib/reports/layout';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { DetailScreen } from '../common/DetailScreen';
import { Unloaded } from '../common/Loaded';
import { daysOf, RangeField, type RangeChoice } from '../reports/RangePicker';
import { TrustLine } from '../trust/TrustLine';
import { Button } from '../ui/Button';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { signOffFact } from './signOffFact';
import { UnfinishedWork } from './UnfinishedWork';

const SIGNED_FIGURES = ['closingBalance', 'closingCredit', 'floatingPl', 'equity'] as const;

/** What would be signed, what is unfinished, and the button. */
function Review({ office: { id: officeId, code }, through }: { office: Office; through: Day }) {
  const summary = useCall('runReport', { report: 'office-summary', officeId, to: through });
  const unfinished = useCall('getUnfinished', { officeId });
  const send = useCommand('signOff');
  const announce = useAnnounce();
  const [isAsking, setAsking] = useState(false);
  if (!summary.data || !unfinished.data)
    return <Unloaded reading={summary.data ? unfinished : summary} shape="row" />;

  const { totals } = summary.data;
  const words = { office: code, day: dayLabel(through) };
  const warnings = (
    <>
      {Object.values(unfinished.data).some(Boolean) && <Notice text={t('reports.signOff.later')} />}
      {totals.missing.length > 0 && (
        <Notice text={t('reports.signOff.missing', { names: namesLabel(totals.missing) })} />
      )}
    </>
  );
  // It is for good, so neither a kept copy nor a screen that stood open may vouch for it.
  const awaited = [summary, unfinished].find(({ isConfirmed }) => !isConfirmed);
  function ask() {
    void summary.refresh();
    void unfinished.refresh();
    setAsking(true);
  }
  async function confirm() {
    await send({ officeId, through });
    setAsking(false);
    announce('success', t('reports.signOff.done'), t('reports.signOff.doneDetail', words));
  }

  return (
    <>
      <TrustLine reading={summary} />
      <Section
        title={t('reports.heading.accounts.live')}
        action={{
          label: t('reports.name.balances'),
          onPress: () => router.navigate(`/report/balances?officeId=${officeId}&to=${through}`),
        }}
      >
        <Facts
          facts={totalsOf(totals, SIGNED_FIGURES).map(({ label, figure }) => ({
            label,
            value: <Figure {...figure} />,
          }))}
        />
      </Section>
      <UnfinishedWork counts={unfinished.data} />
      {warnings}
      <Button writes label={t('reports.signOff.action', words)} onPress={ask} />
      {isAsking && (
        <ConfirmSheet
          title={t('reports.signOff.question', words)}
          body={t('reports.signOff.forGood')}
          confirm={{ label: t('reports.signOff.title'), onPress: confirm, disabled: !!awaited }}
          onClose={() => setAsking(false)}
        >
          {warnings}
          {awaited && (
            <Notice
              icon="clock"
              text={awaited.error ? readFailureMessage(awaited.error) : t('files.confirming')}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}

function SignOffForm({ office, today }: { office: Office; today: Day }) {
  const staffName = useStaffName();
  const { instantLabel } = useTimeLabels();
  const { signOff } = office;
  const isSigned = (day: Day) => signOff !== undefined && day <= signOff.through;
  const [choice, setChoice] = useState<RangeChoice>({
    period: isSigned(rangeOfPeriod('last-month', today).to) ? 'yesterday' : 'last-month',
  });
  const through = daysOf(choice, today).to;
  return (
    <>
      <Facts
        facts={[
          { label: t('terms.office'), value: officeLabel(office) },
          signOffFact(office, false),
          {
            label: t('reports.signOff.by'),
            value: signOff && dotted(staffName(signOff.byEmail), instantLabel(signOff.at)),
          },
        ]}
      />
      <RangeField kind="endedDay" value={choice} onChange={setChoice} />
      {through >= today ? (
        <Notice text={fieldMessage('day-not-ended')} />
      ) : isSigned(through) ? (
        <Notice tone="up" text={t('reports.signOff.already', { day: dayLabel(through) })} />
      ) : (
        <Review key={through} office={office} through={through} />
      )}
    </>
  );
}

export function SignOffView({ officeId }: { officeId: string }) {
  const today = useServerClock()?.today;
  return (
    <DetailScreen title={t('reports.signOff.title')} reading={useLiveRecord('offices', officeId)}>
      {(office) => today !== undefined && <SignOffForm office={office} today={today} />}
    </DetailScreen>
  );
}
