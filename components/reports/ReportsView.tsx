import { router } from 'expo-router';
import { useState } from 'react';
import { seesOffice } from '@/domain/access';
import type { ReportName } from '@/domain/reports/terms';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import { useOffices } from '@/hooks/live/places';
import { useDealer, usePreferences } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { takesRange } from '@/lib/reports/labels';
import { AccountTypeSegments, GroupChip, OfficeChip } from '../common/ScopeFilters';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { NoOffices } from '../status/NoOffices';
import { Button } from '../ui/Button';
import { ChipLine } from '../ui/Chip';
import { Field } from '../ui/Field';
import { AccountField, type ChosenAccount } from './AccountField';
import { DEFAULT_RANGE, RangeField, type RangeChoice } from './RangePicker';
import { ReportChoice } from './ReportChoice';

/** Starts on the dealer's default office, and lets go of an office that they lose. */
function usePlace() {
  const dealer = useDealer();
  const { defaultOfficeId } = usePreferences();
  const [chosen, setPlace] = useState<{ officeId: string | null; groupId: string | null }>();
  const place = chosen ?? { officeId: defaultOfficeId, groupId: null };
  const isLost = place.officeId !== null && !seesOffice(dealer, place.officeId);
  return [isLost ? { officeId: null, groupId: null } : place, setPlace] as const;
}

function ReportForm() {
  const [report, setReport] = useState<ReportName>('account-statement');
  const [account, setAccount] = useState<ChosenAccount | null>(null);
  const [{ officeId, groupId }, setPlace] = usePlace();
  const [accountType, setAccountType] = useState<AccountTypeChoice>('live');
  const [range, setRange] = useState<RangeChoice>(DEFAULT_RANGE);
  const [wasTried, setTried] = useState(false);
  const isStatement = report === 'account-statement';

  function run() {
    if (isStatement && !account) return setTried(true);
    const subject = isStatement
      ? { accountId: account?.id }
      : { accountType, ...(officeId && { officeId }), ...(groupId && { groupId }) };
    router.push({
      pathname: '/report/[report]',
      params: { report, ...subject, ...(takesRange(report) && range) },
    });
  }

  return (
    <>
      <ReportChoice value={report} onChange={setReport} />
      {isStatement ? (
        <AccountField
          value={account}
          onChange={setAccount}
          error={wasTried && !account ? t('reports.chooseAccount') : undefined}
        />
      ) : (
        <Field label={t('reports.column.accounts')}>
          <ChipLine>
            <OfficeChip
              value={officeId}
              onChange={(id) => setPlace({ officeId: id, groupId: null })}
            />
            <GroupChip
              officeId={officeId}
              value={groupId}
              onChange={(id) => setPlace({ officeId, groupId: id })}
            />
          </ChipLine>
          <AccountTypeSegments value={accountType} onChange={setAccountType} />
        </Field>
      )}
      {takesRange(report) && <RangeField value={range} onChange={setRange} />}
      <Button label={t('reports.run')} onPress={run} />
    </>
  );
}

export function ReportsView() {
  const hasNoOffice = useOffices().data?.length === 0;
  return (
    <TabScreen title={t('common.tabs.reports')} subtitle={t('reports.subtitle')}>
      <ScrollBody>{hasNoOffice ? <NoOffices /> : <ReportForm />}</ScrollBody>
    </TabScreen>
  );
}
