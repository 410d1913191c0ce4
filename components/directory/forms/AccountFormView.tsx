import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Saved } from '@/domain/calls/directory';
import { keysOf } from '@/domain/lists';
import { lockedAccountFields } from '@/domain/locks';
import { ACCOUNT_STATUSES } from '@/domain/records/directory';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAwaitsMoney } from '@/hooks/approvals/waitingMoney';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
import { t } from '@/i18n';
import { accountForm } from '@/lib/forms/account';
import { accountLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { BlockFields } from '../../blocks/BlockFields';
import { FormSegments } from '../../forms/FormSegments';
import { FormText } from '../../forms/FormText';
import { RecordFormScreen } from '../../forms/RecordFormScreen';
import { RecordLoader, type Opened } from '../../forms/RecordLoader';
import { Notice } from '../../ui/Notice';
import { RecordRow } from '../../ui/RecordRow';
import { DeleteAccount } from '../deleting/DeleteAccount';
import { OwnerFields, ServerFields } from './AccountFields';
import { AttachSheet, UnsentPostings } from './Attaching';
import { ServerEffect } from './ServerEffect';

interface Start {
  clientId?: string;
  groupId?: string;
}

const STATUS_OPTIONS = ACCOUNT_STATUSES.map((value) => ({
  value,
  label: t(`terms.accountStatus.${value}`),
}));

const LOCKABLE_LABELS = {
  clientId: t('terms.client'),
  type: t('directory.accounts.type'),
  source: t('terms.tradingServer'),
  login: t('terms.login'),
};

interface Props extends Opened<'accounts'> {
  start?: Start;
  onDeleted: () => void;
}

function AccountForm({ title, record, start, onDeleted }: Props) {
  const tellSaved = useSavedToast();
  const create = useCommand('createAccount');
  const edit = useCommand('saveAccount');
  const form = useRecordForm({
    from: 'accounts',
    kind: accountForm,
    record,
    start,
    send: ({
      updatedAt,
      status,
      blocks,
      blockReason,
      ...account
    }): Promise<Saved & { number?: number }> =>
      updatedAt ? edit({ ...account, updatedAt, status, blocks, blockReason }) : create(account),
    onSaved: (saved) =>
      tellSaved(
        saved,
        saved.number
          ? t('directory.accounts.opened', { number: String(saved.number) })
          : t('directory.accounts.saved'),
      ),
  });
  const [isConfirming, setConfirming] = useState(false);
  const { control, values } = form;
  const awaitsMoney = useAwaitsMoney(record);
  const locked = record && lockedAccountFields(record, awaitsMoney);
  const lockOf = (name: NonNullable<typeof locked>[number]) => form.lockedBecause(locked, name, '');
  const lockedLabels = keysOf(LOCKABLE_LABELS)
    .filter((name) => locked?.includes(name))
    .map((name) => LOCKABLE_LABELS[name]);
  const attachesWithHistory = record?.source === null && record.hasHistory && values.source !== '';

  return (
    <RecordFormScreen
      title={title}
      form={form}
      submit={{
        onPress: () => form.submit(attachesWithHistory ? () => setConfirming(true) : form.save),
      }}

      footer={record && <DeleteAccount account={record} onDeleted={onDeleted} />}
    >
      {record && (
        <RecordRow
          title={accountLabel(record)}
          subtitle={dotted(record.clientName, record.currency)}
        />
      )}
      {lockedLabels.length > 0 && (
        <Notice
          tone="muted"
          icon="lock"
          text={t(`directory.accounts.${awaitsMoney ? 'lockedByRequest' : 'locked'}`, {
            names: lockedLabels.join(', '),
          })}
        />
      )}
      <OwnerFields control={control} lockOf={lockOf} account={record} />
      <FormText
        control={control}
        name="leverage"
        label={t('directory.accounts.leverage')}
        hint={t('directory.accounts.leverageHint')}
        placeholder={t('directory.accounts.groupsLeverage')}
        inputMode="numeric"
      />
      <ServerFields control={control} lockOf={lockOf} />
      {attachesWithHistory && (
        <UnsentPostings key={record.lastSeq} account={record} source={values.source} />
      )}
      {record && (
        <FormSegments
          control={control}
          name="status"
          label={t('directory.accounts.status')}
          hint={t('directory.accounts.statusHint')}
          options={STATUS_OPTIONS}
        />
      )}
      {record && <BlockFields control={control} standing={record.blocks} />}
      <ServerEffect values={values} account={record} />
      {record && isConfirming && (
        <AttachSheet
          account={record}
          source={values.source}
          onConfirm={() => form.submit(form.save).then(() => setConfirming(false))}
          onClose={() => setConfirming(false)}
        />
      )}
    </RecordFormScreen>
  );
}

export function AccountFormView({ id, start }: { id?: string; start?: Start }) {
  // Kept out here, since the form goes with its record, often before the deletion is answered.
  const [isDeleted, setDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) router.dismissTo('/directory');
  }, [isDeleted]);

  return (
    <RecordLoader from="accounts" id={id}>
      {(opened) =>
        !isDeleted && <AccountForm {...opened} start={start} onDeleted={() => setDeleted(true)} />
      }
    </RecordLoader>
  );
}
