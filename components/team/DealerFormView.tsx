import { LIMITS } from '@/domain/limits';
import { ROLES } from '@/domain/records/people';
import { useInvitation } from '@/hooks/directory/useInvitation';
import { useFormField } from '@/hooks/forms/useFormField';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useOffices } from '@/hooks/live/places';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { t } from '@/i18n';
import { dealerForm } from '@/lib/forms/dealer';
import { FormSegments } from '../forms/FormSegments';
import { FormText } from '../forms/FormText';
import { RecordFormScreen } from '../forms/RecordFormScreen';
import { RecordLoader, type Opened } from '../forms/RecordLoader';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { Field } from '../ui/Field';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: t(`terms.role.${value}`) }));

interface ChecksProps {
  chosen: string[];
  error?: string;
  onChange: (officeIds: string[]) => void;
}

function OfficeChecks({ chosen, error, onChange }: ChecksProps) {
  const offices = useOffices().data ?? [];
  const toggle = (id: string) =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  const most = String(LIMITS.officesPerDealer);
  return (
    <Field
      label={t('directory.offices.title')}
      error={error}
      hint={
        chosen.length === 0
          ? t('directory.dealers.noOfficeHint')
          : t('directory.dealers.chosen', { count: chosen.length, most })
      }
    >
      {offices.length > 0 && (
        <Card shape="row">
          {offices.map(({ id, code, name }) => (
            <CheckRow
              key={id}
              label={code}
              detail={name}
              checked={chosen.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Card>
      )}
    </Field>
  );
}

function DealerForm({ title, record }: Opened<'dealers'>) {
  const announce = useAnnounce();
  const invite = useInvitation();
  const send = useCommand('saveDealer');
  const form = useRecordForm({
    from: 'dealers',
    kind: dealerForm,
    record,
    send,
    async onSaved(_, { email }) {
      if (record) return announce('success', t('directory.dealers.saved'), email);
      if (await invite(email)) return;
      announce('error', t('directory.dealers.notInvited'), t('directory.dealers.notInvitedDetail'));
    },
  });
  const { control, values } = form;
  const officesError = useFormField({ control, name: 'officeIds' }).error;

  return (
    <RecordFormScreen
      title={title}
      form={form}
      submit={{ label: t(record ? 'common.save' : 'directory.dealers.invite') }}
    >
      <FormText
        control={control}
        name="email"
        label={t('directory.dealers.email')}
        hint={t(`directory.dealers.${record ? 'emailHint' : 'inviteHint'}`)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <FormSegments
        control={control}
        name="role"
        label={t('directory.dealers.role')}
        hint={t(`directory.dealers.roleHint.${values.role}`)}
        options={ROLE_OPTIONS}
      />
      {(values.role === 'dealer' || officesError) && (
        <OfficeChecks
          chosen={values.officeIds}
          error={officesError}
          onChange={(officeIds) =>
            form.setValue('officeIds', officeIds, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </RecordFormScreen>
  );
}

export function DealerFormView({ id }: { id?: string }) {
  return (
    <RecordLoader from="dealers" id={id}>
      {(opened) => <DealerForm {...opened} />}
    </RecordLoader>
  );
}
