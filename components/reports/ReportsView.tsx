import { router } from 'expo-router';
import { useState } from 'react';
import { seesOffice } from '@/domain/access';
import type { Account } from '@/domain/records/directory';
import type { ReportName } from '@/domain/reports/terms';
import type { AccountTypeChoice } from '@/domain/schemas/scope';
import { useOffices } from '@/hooks/live/places';
import { useDealer, usePreferences } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { takesRange } from '@/lib/reports/labels';
import { NoOffices } from '../common/NoOffices';
import { AccountTypeSegments, GroupChip, OfficeChip } from '../common/ScopeFilters';
import { TabScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { SignOffs } from '../signOff/SignOffs';
import { Button } from '../ui/Button';
import { ChipLine } from '../ui/Chip';
import { Field } from '../ui/Field';
import { AccountField } from './AccountField';
import { DEFAULT_DAY, DEFAULT_RANGE, RangeField, type RangeChoice } from './RangePicker';
import { ReportChoice } from './ReportChoice';
import { NO_FILTERS, TransactionFilters } from './TransactionFilters';

const NARROWED_BY_ACCOUNT: ReportName[] = ['transactions', 'open-positions', 'closed-trades'];

interface Place {
  officeId: string | null;
  groupId: string | null;
}

/** A choice that is let go once the dealer no longer sees its office. */
function useOwnChoice<Choice extends Pick<Place, 'officeId'>>(untilChosen?: Choice) {
  const dealer = useDealer();
  const [chosen, choose] = useState<Choice>();
  const choice = chosen ?? untilChosen;
  const isSeen = choice && (choice.officeId === null || seesOffice(dealer, choice.officeId));
  return [isSeen ? choice : null, choose] as const;
}

function ReportForm() {
  const [report, setReport] = useState<ReportName>('account-statement');
  const [holder, setHolder] = useOwnChoice<Account>();
  const [onlyAccount, setOnlyAccount] = useOwnChoice<Account>();
  const { defaultOfficeId } = usePreferences();
  const [place, setPlace] = useOwnChoice<Place>({ officeId: defaultOfficeId, groupId: null });
  const { officeId, groupId } = place ?? { officeId: null, groupId: null };
  const [accountType, setAccountType] = useState<AccountTypeChoice>('live');
  const [range, setRange] = useState<RangeChoice>(DEFAULT_RANGE);
  const [day, setDay] = useState<RangeChoice>(DEFAULT_DAY);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [wasTried, setTried] = useState(false);
  const isStatement = report === 'account-statement';
  const mayNarrow = NARROWED_BY_ACCOUNT.includes(report);
  const account = isStatement ? holder : mayNarrow ? onlyAccount : null;

  function run() {
    if (isStatement && !account) return setTried(true);
    const chosen = Object.entries({
      ...(account ? { accountId: account.id } : { accountType, officeId, groupId }),
      ...(takesRange(report) && (report === 'balances' ? day : range)),
      ...(report === 'transactions' && filters),
    }).filter(([, value]) => value);
    router.navigate({
      pathname: '/report/[report]',
      params: { report, ...Object.fromEntries(chosen) },
    });
  }

  return (
    <>
      <ReportChoice value={report} onChange={setReport} />
      {isStatement && (
        <AccountField
          value={holder}
          onChange={setHolder}
          error={wasTried && !account ? t('reports.chooseAccount') : undefined}
        />
      )}
      {!isStatement && !account && (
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
      {mayNarrow && (
        <AccountField
          value={onlyAccount}
          onChange={setOnlyAccount}
          onClear={() => setOnlyAccount(undefined)}
        />
      )}
      {report === 'transactions' && <TransactionFilters value={filters} onChange={setFilters} />}
      {report === 'balances' ? (
        <RangeField kind="day" value={day} onChange={setDay} />
      ) : (
        takesRange(report) && <RangeField value={range} onChange={setRange} />
      )}
      <Button label={t('reports.run')} onPress={run} />
      <SignOffs />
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
