import { lockedClientFields } from '@/domain/locks';
import { fullName } from '@/domain/records/directory';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useLikelyOffice } from '@/hooks/live/places';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { COUNTRY_CHOICES } from '@/lib/forms/choices';
import { clientForm } from '@/lib/forms/client';
import { FormChoice, FormOffice } from '../../forms/ChoicePicker';
import { FormText } from '../../forms/FormText';
import { RecordFormScreen } from '../../forms/RecordFormScreen';
import { RecordLoader, type Opened } from '../../forms/RecordLoader';

function ClientForm({ title, record, officeId }: Opened<'clients'> & { officeId?: string }) {
  const announce = useAnnounce();
  const send = useCommand('saveClient');
  const form = useRecordForm({
    from: 'clients',
    kind: clientForm(record),
    record,
    start: { officeId: useLikelyOffice(officeId)?.id },
    send,
    onSaved: (_, client) => announce('success', t('directory.clients.saved'), fullName(client)),
  });
  const { control } = form;
  // Autofill would offer the dealer's own details.
  const text = (name: 'firstName' | 'lastName' | 'email' | 'phone' | 'idNumber') =>
    ({ control, name, label: t(`directory.clients.${name}`), autoComplete: 'off' }) as const;

  return (
    <RecordFormScreen title={title} form={form}>
      <FormText
        {...text('firstName')}
        hint={t('directory.clients.firstNameHint')}
        autoCapitalize="words"
      />
      <FormText {...text('lastName')} autoCapitalize="words" />
      <FormText {...text('email')} autoCapitalize="none" inputMode="email" />
      <FormChoice
        control={control}
        name="country"
        label={t('directory.clients.country')}
        choices={COUNTRY_CHOICES}
      />
      <FormText {...text('phone')} hint={t('directory.clients.phoneHint')} inputMode="tel" />
      <FormText {...text('idNumber')} autoCapitalize="characters" />
      <FormOffice
        control={control}
        name="officeId"
        lockedBecause={form.lockedBecause(
          record && lockedClientFields(record),
          'officeId',
          t('directory.clients.officeLocked'),
        )}
      />
    </RecordFormScreen>
  );
}

export function ClientFormView({ id, officeId }: { id?: string; officeId?: string }) {
  return (
    <RecordLoader from="clients" id={id}>
      {(opened) => <ClientForm {...opened} officeId={officeId} />}
    </RecordLoader>
  );
}
