import { useState } from 'react';
import { z } from 'zod';
import type { ServerGroup } from '@/domain/records/directory';
import { groupSchema } from '@/domain/schemas/directory';
import * as field from '@/domain/schemas/fields';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useOffices } from '@/hooks/live/places';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useCommand } from '@/hooks/mutations/useCommand';
import { t } from '@/i18n';
import { groupOption } from '@/lib/forms/choices';
import { goBack } from '../common/Screen';
import { RecordPicker } from '../directory/forms/RecordPicker';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { Facts } from '../ui/Facts';
import { Notice } from '../ui/Notice';

const schema = z.object({ groupId: field.id });

function LinkForm({ link }: { link: ServerGroup }) {
  const form = useDeskForm({ schema, initial: { groupId: '' } });
  const groupId = useFormField({ control: form.control, name: 'groupId' });
  const group = useLiveRecord('groups', groupId.value).data;
  const offices = useOffices().data;
  const office = offices?.find(({ id }) => id === group?.officeId)?.name;
  const save = useCommand('saveGroup');
  const tellSaved = useSavedToast();

  const submit = () =>
    form.submit(async () => {
      if (!group) return;
      const serverGroups = [...(group.serverGroups ?? []), link];
      const saved = await save({ ...groupSchema.parse(group), serverGroups });
      tellSaved(saved, t('serverLink.unknown.linked'), t('serverLink.unknown.linkedDetail'));
      form.leave(goBack);
    });
  return (
    <FormScreen
      title={t('serverLink.groups.add')}
      form={form}
      submit={{ label: t('serverLink.unknown.link'), onPress: submit }}
    >
      <Facts
        facts={[
          { label: t('terms.tradingServer'), value: link.source },
          { label: t('serverLink.serverGroup'), value: link.name },
        ]}
      />
      <RecordPicker
        from="groups"
        field={{
          label: t('terms.group'),
          error: groupId.error,
          hint: t('serverLink.unknown.pickHint'),
        }}
        officeId={undefined}
        chosen={group}
        optionOf={(option) => groupOption(option, offices)}
        onPick={({ id }) => groupId.onChange(id)}
      />
      {group && office && (
        <Notice text={t('serverLink.unknown.effect', { office, currency: group.currency })} />
      )}
    </FormScreen>
  );
}

export function LinkGroupView({ id }: { id: string }) {
  const reading = useLiveRecord('awaited', id);
  // Kept, since it goes with its last event, often before the save is answered.
  const [awaited, setAwaited] = useState(reading.data);
  if (!awaited && reading.data !== awaited) setAwaited(reading.data);
  return (
    <FormLoader title={t('serverLink.groups.add')} reading={{ ...reading, data: awaited }}>
      {({ source, group: name = '' }) => <LinkForm link={{ source, name }} />}
    </FormLoader>
  );
}
