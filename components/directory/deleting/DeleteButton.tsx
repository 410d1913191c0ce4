import { useState, type ReactNode } from 'react';
import { Refusal } from '@/domain/refusal';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { isRefused } from '@/lib/labels/failures';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Button } from '../../ui/Button';

const COMMANDS = { clients: 'deleteClient', accounts: 'deleteAccount' } as const;

interface Props {
  from: keyof typeof COMMANDS;
  id: string;
  name: string;
  /** As far as the phone can tell. The server has the last word. */
  looksDeletable: boolean;
  onDeleted: () => void;
  /** The sheet that explains a refusal. */
  children: (close: () => void) => ReactNode;
}

export function DeleteButton({ from, id, name, looksDeletable, onDeleted, children }: Props) {
  const send = useCommand(COMMANDS[from]);
  const announce = useAnnounce();
  const [opened, setSheet] = useState<'confirm' | 'refused' | 'doubted' | null>(null);
  const ownVerdict = looksDeletable ? 'confirm' : 'refused';
  // A doubt may come from the phone's old copy, and goes when the record arrives.
  const sheet = opened === 'doubted' ? ownVerdict : opened;
  const close = () => setSheet(null);

  function finish() {
    close();
    announce('success', t(`directory.${from}.deleted`), name);
    onDeleted();
  }

  const remove = () =>
    send({ id }).then(finish, (error: unknown) => {
      // Already gone, as it is after an answer that was lost.
      if (isRefused(error, 'not-found')) return finish();
      // Unfinished business can be finished, so it is named and no reason to disable the account.
      if (error instanceof Refusal && error.details.unfinished) return Promise.reject(error);
      if (isRefused(error, 'client-has-accounts', 'account-not-empty')) return setSheet('refused');
      return Promise.reject(error);
    });

  return (
    <>
      <Button
        writes
        compact
        kind="danger"
        label={t(`directory.${from}.delete`)}
        onPress={() => setSheet(looksDeletable ? 'confirm' : 'doubted')}
      />
      {sheet === 'confirm' && (
        <ConfirmSheet
          title={t('directory.deleteTitle', { name })}
          body={t(`directory.${from}.deleteBody`)}
          confirm={{ kind: 'danger', label: t('directory.delete'), onPress: remove }}
          onClose={close}
        />
      )}
      {sheet === 'refused' && children(close)}
    </>
  );
}
