import { useState } from 'react';
import { may } from '@/domain/access';
import { LIMITS } from '@/domain/limits';
import { dealerName, ROLES } from '@/domain/records/people';
import { useInvitation } from '@/hooks/directory/useInvitation';
import { useFormField } from '@/hooks/forms/useFormField';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useOffices } from '@/hooks/live/places';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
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
  const [firstEmail] = useState(record?.email);
  const tellSaved = useSavedToast();
  const invite = useInvitation();
  const send = useCommand('saveDealer');
  const form = useRecordForm({
    from: 'dealers',
    kind: dealerForm,
    record,
    send,
    async onSaved(saved, dealer) {
      tellSaved(saved, t('directory.dealers.saved'), dealerName(dealer));
      // A new administrator, or one's new address, is invited by whoever approves it.
      const addressWaits = saved.approvalId && (!record || record.role === 'admin');
      if (dealer.email !== firstEmail && !addressWaits) await invite(dealer.email);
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
        name="name"
        label={t('directory.dealers.name')}
        hint={t('directory.dealers.nameHint')}
        autoCapitalize="words"
        autoComplete="off"
      />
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
      {(!may(values, 'see-all-offices') || officesError) && (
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
