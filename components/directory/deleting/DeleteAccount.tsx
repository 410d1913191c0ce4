import { router } from 'expo-router';
import { holdsNothing } from '@/domain/locks';
import type { Account } from '@/domain/records/directory';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { DeleteButton } from './DeleteButton';
import { RefusedSheet } from './RefusedSheet';

export function DeleteAccount({ account, onDeleted }: { account: Account; onDeleted: () => void }) {
  const instead = account.status === 'active' ? 'canDisable' : 'alreadyDisabled';
  return (
    <DeleteButton
      from="accounts"
      id={account.id}
      name={accountLabel(account)}
      looksDeletable={holdsNothing(account)}
      onDeleted={onDeleted}
    >
      {(close) => (
        <RefusedSheet
          title={t('directory.accounts.refused')}
          reason={`${t('problems.refusal.account-not-empty')} ${t(`directory.accounts.${instead}`)}`}
          accounts={[account]}
          onDisabled={() => router.dismissTo(`/accounts/${account.id}`)}
          onClose={close}
        />
      )}
    </DeleteButton>
  );
}
