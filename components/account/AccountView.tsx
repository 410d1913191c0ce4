import { router } from 'expo-router';
import type { Account } from '@/domain/records/directory';
import { useValuedAccount } from '@/hooks/live/account';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { accountLabel, leverageLabel } from '@/lib/labels/directory';
import { readFailureMessage } from '@/lib/labels/failures';
import { dotted } from '@/lib/labels/format';
import { mismatchLabel } from '@/lib/labels/health';
import { HistoryLink } from '../audit/HistoryLink';
import { DetailScreen } from '../common/DetailScreen';
import { officeFact } from '../directory/officeFact';
import { UnknownNotices } from '../posting/UnknownNotices';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { RecentTransactions, WaitingOnAccount } from './AccountActivity';
import { AccountHero } from './AccountHero';
import { DeletedAccountView } from './DeletedAccountView';
import { NewestPositions } from './Positions';

function Warnings({ account }: { account: Account }) {
  return (
    <>
      <UnknownNotices accountId={account.id} />
      {account.status === 'disabled' && <Notice text={t('problems.refusal.account-disabled')} />}
      {account.mismatch && (
        <Notice
          text={t('account.mismatch', {
            difference: mismatchLabel(account.mismatch, account.currency),
          })}
        />
      )}
    </>
  );
}

function Details({ account }: { account: Account }) {
  const { leverage } = account;
  const group = useLiveRecord('groups', account.groupId).data;
  const office = useLiveRecord('offices', account.officeId).data;
  return (
    <Section title={t('account.details')}>
      <Facts
        facts={[
          {
            label: t('terms.client'),
            value: account.clientName,
            onPress: () => router.push(`/clients/${account.clientId}`),
          },
          {
            label: t('terms.group'),
            value: group && dotted(group.name, !leverage && leverageLabel(group)),
            onPress: () => router.push(`/groups/${account.groupId}`),
          },
          {
            label: t('directory.accounts.leverage'),
            value: leverage && leverageLabel({ leverage }),
          },
          officeFact(office ?? undefined),
          { label: t('terms.tradingServer'), value: account.source ?? t('account.none') },
          { label: t('terms.login'), value: account.login },
        ]}
      />
      <HistoryLink subjectId={account.id} />
    </Section>
  );
}

export function AccountView({ id }: { id: string }) {
  const reading = useValuedAccount(id);
  const deleted = useLiveRecord('deletedAccounts', reading.data === null ? id : null).data;
  if (deleted) return <DeletedAccountView account={deleted} />;
  return (
    <DetailScreen
      title={reading.data ? accountLabel(reading.data.account) : t('terms.account')}
      reading={reading}
      edit={{ label: t('account.edit'), href: `/accounts/${id}/edit` }}
    >
      {(valued) => (
        <>
          {reading.error && <Notice tone="down" text={readFailureMessage(reading.error)} />}
          <Warnings account={valued.account} />
          <AccountHero valued={valued} />
          {valued.account.source === null && <Notice tone="muted" text={t('account.noServer')} />}
          <WaitingOnAccount account={valued.account} />
          <NewestPositions valued={valued} />
          <RecentTransactions account={valued.account} />
          <Details account={valued.account} />
        </>
      )}
    </DetailScreen>
  );
}
