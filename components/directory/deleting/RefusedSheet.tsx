import type { Account } from '@/domain/records/directory';
import { accountSchema } from '@/domain/schemas/directory';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  reason: string;
  /** The accounts that stand in the way. */
  accounts: Account[];
  onDisabled?: () => void;
  onClose: () => void;
}

/** Says why a record cannot be deleted, and offers to disable its accounts instead. */
export function RefusedSheet({ title, reason, accounts, onDisabled, onClose }: Props) {
  const saveAccount = useCommand('saveAccount');
  const announce = useAnnounce();
  const { run, isBusy, error } = useAttempt();
  const active = accounts.filter(({ status }) => status === 'active');

  async function disable(account: Account) {
    await saveAccount(accountSchema.parse({ ...account, status: 'disabled' }));
    announce(
      'success',
      t('directory.accounts.disabled', { number: String(account.number) }),
      t('directory.accounts.disabledDetail'),
    );
    if (active.length === 1) onClose();
    onDisabled?.();
  }

  return (
    <Sheet title={title} onClose={onClose} closable={!isBusy}>
      <Text tone="muted">{reason}</Text>
      {error && <Notice tone="down" text={writeFailureMessage(error)} />}
      <Column>
        {active.map((account) => (
          <Button
            key={account.id}
            writes
            kind="outline"
            label={t('directory.accounts.disable', { number: String(account.number) })}
            busy={isBusy}
            onPress={() => run(() => disable(account))}
          />
        ))}
        <Button kind="link" label={t('common.close')} disabled={isBusy} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
