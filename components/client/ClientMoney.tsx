import { router } from 'expo-router';
import type { ClientAccount, Lifetime } from '@/domain/calls/lookups';
import { useCall } from '@/hooks/queries/useCall';
import { useRefreshMs } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { accountBadges } from '../account/accountBadges';
import { RelatedRows } from '../common/RelatedRows';
import { addAccountTo } from '../directory/AccountsOf';
import { EntryRow } from '../ui/EntryRow';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';

function EquityRow({ account }: { account: ClientAccount }) {
  return (
    <EntryRow
      dense
      title={String(account.number)}
      lines={[dotted(account.source, account.login)]}
      badges={accountBadges(account)}
      figure={{ value: account.equity }}
      note={dotted(t('terms.figure.equity'), account.currency)}
      onPress={() => router.navigate(`/accounts/${account.id}`)}
    />
  );
}

const factsOf = (lifetime: Lifetime) =>
  (['deposits', 'withdrawals', 'net'] as const).map((name) => ({
    label: t(`account.lifetime.${name}`),
    value: <Figure value={lifetime[name]} unit={lifetime.currency} />,
  }));

/** A client's accounts with their equity, and all that they have paid in and out. */
export function ClientMoney({ clientId, officeId }: { clientId: string; officeId: string }) {
  const reading = useCall('valueClient', { id: clientId }, { everyMs: useRefreshMs() });
  const { accounts, lifetime = [] } = reading.data ?? {};
  const placed = accounts?.map((account) => ({ ...account, officeId }));
  const basis = placed?.length ? { ...reading.basis, accounts: placed } : undefined;
  return (
    <>
      <RelatedRows
        title={t('directory.accounts.title')}
        none={t('directory.accounts.none')}
        reading={{ ...reading, data: accounts, basis }}
        add={addAccountTo({ clientId })}
      >
        {(account) => <EquityRow account={account} />}
      </RelatedRows>
      {lifetime.length > 0 && (
        <Section title={t('account.lifetime.title')}>
          {lifetime.map((sums) => (
            <Facts key={sums.currency} facts={factsOf(sums)} />
          ))}
        </Section>
      )}
    </>
  );
}
