import { router } from 'expo-router';
import type { Found } from '@/domain/search/found';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { phoneLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import type { TimeLabels } from '@/lib/labels/times';
import { accountBadges } from '../account/accountBadges';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { LIST_ICONS } from '../directory/emptyStates';
import { EntryRow, type EntryRowProps } from '../ui/EntryRow';

function faceOf(row: Found, { timeLabel }: TimeLabels): EntryRowProps {
  switch (row.kind) {
    case 'client':
      return {
        icon: LIST_ICONS.clients,
        tone: 'second',
        title: row.clientName,
        lines: [dotted(phoneLabel(row.phone), row.email)],
      };
    case 'account':
      return {
        icon: LIST_ICONS.accounts,
        title: String(row.accountNumber),
        lines: [dotted(row.currency, row.login && t('account.login', { login: row.login }))],
      };
    case 'trade':
      return {
        icon: 'hash',
        tone: 'muted',
        title: t('log.ticket', { ticket: row.ticket }),
        lines: [
          dotted(
            row.accountNumber,
            `${t(`terms.side.${row.side}`)} ${row.symbol}`,
            timeLabel(row.openedAt),
          ),
        ],
      };
    case 'transaction':
      return {
        ...ENTRY_LOOKS[row.type],
        title: t(`terms.entry.${row.type}`),
        lines: [dotted(row.receipt, timeLabel(row.occurredAt), row.reference)],
        figure: { value: row.amount, signed: true },
        note: row.currency,
      };
  }
}

export function FoundRow({ row }: { row: Found }) {
  const whose = row.kind !== 'client' && {
    owner: row.clientName,
    badges: accountBadges({ ...row, type: row.accountType }),
  };
  return (
    <EntryRow
      dense
      {...faceOf(row, useTimeLabels())}
      {...whose}
      onPress={() => router.navigate(`/${row.kind}s/${row.id}`)}
    />
  );
}
