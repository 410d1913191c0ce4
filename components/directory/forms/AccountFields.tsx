import { useState } from 'react';
import type { Control } from 'react-hook-form';
import type { lockedAccountFields } from '@/domain/locks';
import { ACCOUNT_TYPES, fullName, type Account } from '@/domain/records/directory';
import { useFormField } from '@/hooks/forms/useFormField';
import { useOffices } from '@/hooks/live/places';
import { useLiveList, useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { officeCodesById } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import type { AccountInput, AccountValues } from '@/lib/forms/account';
import { groupOption, type Choice } from '@/lib/forms/choices';
import { ChoicePicker } from '../../forms/ChoicePicker';
import { FormText } from '../../forms/FormText';
import { Field } from '../../ui/Field';
import { Segments } from '../../ui/Segments';
import { RecordPicker } from './RecordPicker';

interface Props {
  control: Control<AccountValues, unknown, AccountInput>;
  lockOf: (name: ReturnType<typeof lockedAccountFields>[number]) => string | undefined;
}

const TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({
  value,
  label: t(`terms.accountType.${value}`),
}));

const NO_SERVER: Choice = {
  value: '',
  label: t('directory.accounts.noServer'),
  detail: t('directory.accounts.noServerDetail'),
  names: [],
};

/** The client and the group, which share an office. An account never leaves its own. */
export function OwnerFields({ control, lockOf, account }: Props & { account?: Account }) {
  const clientId = useFormField({ control, name: 'clientId' });
  const groupId = useFormField({ control, name: 'groupId' });
  const client = useLiveRecord('clients', clientId.value).data;
  const group = useLiveRecord('groups', groupId.value).data;
  const offices = useOffices().data;
  const codes = officeCodesById(offices);

  return (
    <>
      <RecordPicker
        from="clients"
        field={{
          label: t('terms.client'),
          error: clientId.error,
          lockedBecause: lockOf('clientId'),
        }}
        officeId={account?.officeId ?? (client ? undefined : group?.officeId)}
        chosen={client}
        optionOf={(option) => ({
          value: option.id,
          label: fullName(option),
          detail: dotted(codes.get(option.officeId), option.email),
        })}
        onPick={({ id, officeId }) => {
          clientId.onChange(id);
          if (group && group.officeId !== officeId) groupId.onChange('');
        }}
      />
      <RecordPicker
        from="groups"
        field={{
          label: t('terms.group'),
          error: groupId.error,
          hint: account
            ? t('directory.accounts.moveHint', { currency: account.currency })
            : t('directory.accounts.groupHint'),
        }}
        officeId={account?.officeId ?? client?.officeId}
        accepts={account && (({ currency }) => currency === account.currency)}
        chosen={group}
        optionOf={(option) => groupOption(option, offices)}
        onPick={({ id }) => groupId.onChange(id)}
      />
    </>
  );
}

/** The account's type, and its place on a trading server of that type. */
export function ServerFields({ control, lockOf }: Props) {
  const type = useFormField({ control, name: 'type' });
  const source = useFormField({ control, name: 'source' });
  const login = useFormField({ control, name: 'login' });
  const servers = useLiveList({ from: 'sources', where: { accountType: type.value } }).data;
  const chosen = source.value ?? '';
  // An account can name a server that has yet to connect.
  const names = new Set([chosen, ...(servers ?? []).map(({ name }) => name)].filter(Boolean));

  const [ofOtherType, setOfOtherType] = useState({ source: '', login: '' });

  // A server has accounts of one type, so its name and the login wait for that type to come back.
  function switchType(value: typeof type.value) {
    if (value === type.value) return;
    setOfOtherType({ source: chosen, login: login.value ?? '' });
    type.onChange(value);
    source.onChange(ofOtherType.source);
    login.onChange(ofOtherType.login);
  }

  function moveTo(name: string) {
    source.onChange(name);
    if (name === '') login.onChange('');
  }

  return (
    <>
      <Field label={t('directory.accounts.type')} error={type.error} lockedBecause={lockOf('type')}>
        <Segments
          label={t('directory.accounts.type')}
          options={TYPE_OPTIONS}
          value={type.value}
          disabled={lockOf('type') !== undefined}
          onChange={switchType}
        />
      </Field>
      <ChoicePicker
        label={t('terms.tradingServer')}
        hint={t('directory.accounts.serverHint')}
        error={source.error}
        lockedBecause={lockOf('source')}
        choices={[
          NO_SERVER,
          ...[...names].sort().map((name) => ({ value: name, label: name, names: [name] })),
        ]}
        value={chosen}
        onChange={moveTo}
      />
      {chosen !== '' && (
        <FormText
          control={control}
          name="login"
          label={t('terms.login')}
          hint={t('directory.accounts.loginHint')}
          lockedBecause={lockOf('login')}
          autoCapitalize="none"
          autoComplete="off"
        />
      )}
    </>
  );
}
