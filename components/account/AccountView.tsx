import type { Account } from '@/domain/records/directory';
import { foundAccount } from '@/domain/search/found';
import { useVisit } from '@/hooks/find/useVisit';
import { useValuedAccount } from '@/hooks/live/account';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { readFailureMessage } from '@/lib/labels/failures';
import { mismatchLabel } from '@/lib/labels/health';
import { HistoryLink } from '../audit/HistoryLink';
import { BlockNotices } from '../blocks/BlockNotices';
import { AccountCommands } from '../commands/AccountCommands';
import { DetailScreen } from '../common/DetailScreen';
import { officeFact } from '../directory/officeFact';
import { UnknownNotices } from '../posting/UnknownNotices';
import { MarginPrices } from '../risk/MarginPrices';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { AccountHead } from './AccountHead';
import { AccountHero } from './AccountHero';
import { Activity } from './Activity';
import { DeletedAccountView } from './DeletedAccountView';
import { NewestPositions } from './Positions';
import { WaitingOnAccount } from './WaitingOnAccount';

function Warnings({ account }: { account: Account }) {
  return (
    <>
      <UnknownNotices accountId={account.id} />
      {account.status === 'disabled' && <Notice text={t('problems.refusal.account-disabled')} />}
      <BlockNotices account={account} />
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
  const office = useLiveRecord('offices', account.officeId).data;
  return (
    <Section title={t('account.details')}>
      <Facts
        facts={[
          officeFact(office ?? undefined),
          { label: t('terms.tradingServer'), value: account.source ?? t('account.none') },
        ]}
      />
      <HistoryLink subjectId={account.id} />
    </Section>
  );
}

export function AccountView({ id }: { id: string }) {
  const reading = useValuedAccount(id);
  const deleted = useLiveRecord('deletedAccounts', reading.data === null ? id : null).data;
  const account = reading.data?.account ?? deleted;
  useVisit(id, account && foundAccount(account, account === deleted));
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
          <AccountHead account={valued.account} />
          <Warnings account={valued.account} />
          <AccountHero valued={valued} />
          {valued.account.source === null && <Notice tone="muted" text={t('account.noServer')} />}
          <WaitingOnAccount account={valued.account} />
          <NewestPositions valued={valued} />
          {valued.account.hasPositions && <MarginPrices accountId={id} />}
          <Activity account={valued.account} />
          <AccountCommands account={valued.account} />
          <Details account={valued.account} />
        </>
      )}
    </DetailScreen>
  );
}
