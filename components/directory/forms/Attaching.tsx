import type { Account } from '@/domain/records/directory';
import { isCommand } from '@/domain/records/outbox';
import { usePagedList } from '@/hooks/queries/usePagedList';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { differenceLabel } from '@/lib/labels/outbox';
import { commentedLines } from '@/lib/labels/format';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { RelatedRows } from '../../common/RelatedRows';
import { MoneyRow } from '../../transaction/MoneyRow';
import { Notice } from '../../ui/Notice';

interface Props {
  account: Account;
  source: string;
}

/** What was posted while the account was on no server, in the order that it will be sent. */
export function UnsentPostings({ account: { id: accountId, officeId }, source }: Props) {
  const { timeLabel } = useTimeLabels();
  const reading = usePagedList({
    from: 'deliveries',
    where: { officeId, accountId },
    anyOf: { state: ['waiting', 'blocked'] },
    orderBy: [['createdAt', 'asc']],
  });
  return (
    <RelatedRows
      title={t('directory.accounts.unsent', { source })}
      none={t('directory.accounts.noneUnsent')}
      reading={reading}
    >
      {(delivery) =>
        !isCommand(delivery) && (
          <MoneyRow
            money={delivery}
            lines={commentedLines([timeLabel(delivery.createdAt)], delivery.comment)}
          />
        )
      }
    </RelatedRows>
  );
}

export function AttachSheet({
  account,
  source,
  onConfirm,
  onClose,
}: Props & { onConfirm: () => unknown; onClose: () => void }) {
  const change = differenceLabel(account.undelivered, account.currency);
  return (
    <ConfirmSheet
      title={t('directory.accounts.attachTitle', { source })}
      body={t('directory.accounts.attachBody')}
      confirm={{ label: t('directory.accounts.attach'), onPress: onConfirm }}
      onClose={onClose}
    >
      {change !== '' && <Notice text={t('directory.accounts.attachEffect', { change })} />}
    </ConfirmSheet>
  );
}
