import { router } from 'expo-router';
import { minorText } from '@/domain/money';
import {
  fullName,
  type Account,
  type Client,
  type Group,
  type Office,
} from '@/domain/records/directory';
import { t } from '@/i18n';
import { leverageLabel, phoneLabel } from '@/lib/labels/directory';
import { dotted, moneyLabel, namesLabel } from '@/lib/labels/format';
import { accountBadges } from '../account/accountBadges';
import { EntryRow } from '../ui/EntryRow';
import { RecordRow } from '../ui/RecordRow';

export interface RowProps<Record> {
  record: Record;
  /** Left out where every row is of one office. */
  officeCode?: string;
}

const officeBadges = (code?: string) => (code ? [{ label: code, tone: 'muted' as const }] : []);

export function OfficeRow({ record: office }: RowProps<Office>) {
  const { approvalAbove, baseCurrency } = office;
  const amount = approvalAbove && moneyLabel(approvalAbove, baseCurrency);
  return (
    <RecordRow
      title={office.name}
      badges={[{ label: office.code }]}
      subtitle={baseCurrency}
      facts={
        amount
          ? [{ icon: 'user-check', text: t('directory.offices.approvalFact', { amount }) }]
          : []
      }
      onPress={() => router.navigate(`/offices/${office.id}`)}
    />
  );
}

export function GroupRow({ record: group, officeCode }: RowProps<Group>) {
  return (
    <RecordRow
      title={group.name}
      badges={officeBadges(officeCode)}
      subtitle={dotted(group.currency, leverageLabel(group))}
      facts={[
        {
          icon: 'bell',
          text: t('directory.groups.marginCallFact', { level: group.marginCallPct }),
        },
      ]}
      onPress={() => router.navigate(`/groups/${group.id}`)}
    />
  );
}

export const accountNumbersLabel = ({ accounts }: Client) =>
  namesLabel(accounts.map(({ number }) => String(number)));

export function ClientRow({ record: client, officeCode }: RowProps<Client>) {
  return (
    <RecordRow
      title={fullName(client)}
      badges={officeBadges(officeCode)}
      subtitle={accountNumbersLabel(client)}
      facts={[
        { icon: 'phone', text: phoneLabel(client.phone) },
        { icon: 'mail', text: client.email },
      ]}
      onPress={() => router.navigate(`/clients/${client.id}`)}
    />
  );
}

export function AccountRow({ record: account, officeCode }: RowProps<Account>) {
  const { currency } = account;
  return (
    <EntryRow
      dense
      title={String(account.number)}
      owner={account.clientName}
      lines={[dotted(officeCode, account.source, account.login)]}
      badges={accountBadges(account)}
      figure={{ value: minorText(account.balanceMinor, currency) }}
      note={currency}
      onPress={() => router.navigate(`/accounts/${account.id}`)}
    />
  );
}
