import { lockedOfficeFields } from '@/domain/locks';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
import { t } from '@/i18n';
import { officeLabel } from '@/lib/labels/directory';
import { CURRENCY_CHOICES } from '@/lib/forms/choices';
import { officeForm } from '@/lib/forms/office';
import { FormChoice } from '../../forms/ChoicePicker';
import { FormText } from '../../forms/FormText';
import { RecordFormScreen } from '../../forms/RecordFormScreen';
import { RecordLoader, type Opened } from '../../forms/RecordLoader';
import { Text } from '../../ui/Text';

function OfficeForm({ title, record }: Opened<'offices'>) {
  const tellSaved = useSavedToast();
  const send = useCommand('saveOffice');
  const form = useRecordForm({
    from: 'offices',
    kind: officeForm,
    record,
    send,
    onSaved: (saved, office) => tellSaved(saved, t('directory.offices.saved'), officeLabel(office)),
  });
  const { control } = form;

  return (
    <RecordFormScreen title={title} form={form}>
      <FormText
        control={control}
        name="name"
        label={t('directory.offices.name')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="code"
        label={t('directory.offices.code')}
        hint={t('directory.offices.codeHint')}
        autoCapitalize="characters"
      />
      <FormChoice
        control={control}
        name="baseCurrency"
        label={t('directory.offices.baseCurrency')}
        hint={t('directory.offices.baseCurrencyHint')}
        choices={CURRENCY_CHOICES}
        lockedBecause={form.lockedBecause(
          record && lockedOfficeFields(record),
          'baseCurrency',
          t(`directory.offices.baseCurrency${record?.signOff ? 'Signed' : 'Locked'}`),
        )}
      />
      <FormText
        control={control}
        name="approvalAbove"
        label={t('directory.offices.approvalAbove')}
        hint={t('directory.offices.approvalHint')}
        placeholder={t('directory.offices.noLimit')}
        inputMode="decimal"
        trailing={
          <Text variant="chip" tone="muted">
            {form.values.baseCurrency}
          </Text>
        }
      />
    </RecordFormScreen>
  );
}

export function OfficeFormView({ id }: { id?: string }) {
  return (
    <RecordLoader from="offices" id={id}>
      {(opened) => <OfficeForm {...opened} />}
    </RecordLoader>
  );
}
