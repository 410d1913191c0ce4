import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Account } from '@/domain/records/directory';
import { CALL_OUTCOMES } from '@/domain/records/notes';
import { useAnnounce } from '@/hooks/device/useAnnounce';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useAddNote } from '@/hooks/mutations/useAddNote';
import { useServices } from '@/hooks/session/useServices';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { callFormSchema, DEADLINES, isPromise } from '@/lib/forms/call';
import { accountLine } from '@/lib/labels/directory';
import { goBack } from '../common/Screen';
import { FormLoader } from '../forms/FormLoader';
import { FormScreen } from '../forms/FormScreen';
import { FormSegments } from '../forms/FormSegments';
import { FormText } from '../forms/FormText';
import { RecordRow } from '../ui/RecordRow';
import { MarginPrices } from './MarginPrices';

function CallForm({ account }: { account: Account }) {
  const { newId } = useServices().device;
  const { nowMs, instantAt } = useTimeLabels();
  const announce = useAnnounce();
  const [id] = useState(newId);
  const form = useDeskForm({
    schema: callFormSchema(nowMs, instantAt),
    initial: { id, outcome: 'no-answer', deadline: '60', time: '', text: '' },
  });
  const { control } = form;
  const [outcome, deadline] = useWatch({ control, name: ['outcome', 'deadline'] });
  const addNote = useAddNote((next) => form.setValue('id', next));

  const save = () =>
    form.submit(async (call) => {
      await addNote({ ...call, clientId: account.clientId, accountId: account.id });
      announce('success', t('risk.call.recorded'));
      form.leave(goBack);
    });

  return (
    <FormScreen
      title={t('risk.call.title')}
      form={form}
      submit={{ onPress: save }}
      footer={account.hasPositions && <MarginPrices accountId={account.id} />}
    >
      <RecordRow title={account.clientName} subtitle={accountLine(account)} />
      <FormSegments
        control={control}
        name="outcome"
        label={t('risk.call.outcome')}
        options={CALL_OUTCOMES.map((value) => ({
          value,
          label: t(value === 'answered' ? 'risk.call.other' : `notes.outcome.${value}`),
        }))}
      />
      {isPromise(outcome) && (
        <FormSegments
          control={control}
          name="deadline"
          label={t('risk.call.byWhen')}
          options={DEADLINES.map((value) => ({ value, label: t(`risk.call.deadline.${value}`) }))}
        />
      )}
      {isPromise(outcome) && deadline === 'at' && (
        <FormText
          control={control}
          name="time"
          label={t('risk.call.time')}
          hint={t('risk.call.timeHint')}
          inputMode="decimal"
        />
      )}
      <FormText
        control={control}
        name="text"
        label={t('notes.text')}
        hint={t('notes.hint')}
        multiline
        autoCorrect
      />
    </FormScreen>
  );
}

export function CallFormView({ accountId }: { accountId: string }) {
  return (
    <FormLoader title={t('risk.call.title')} reading={useLiveRecord('accounts', accountId)}>
      {(account) => <CallForm account={account} />}
    </FormLoader>
  );
}
