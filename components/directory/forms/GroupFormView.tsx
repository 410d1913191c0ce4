import { useState } from 'react';
import { lockedGroupFields } from '@/domain/locks';
import { HEDGING_RULES } from '@/domain/records/directory';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useLikelyOffice } from '@/hooks/live/places';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useSavedToast } from '@/hooks/approvals/useSavedToast';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { CURRENCY_CHOICES } from '@/lib/forms/choices';
import { groupForm } from '@/lib/forms/group';
import { FormChoice, FormOffice } from '../../forms/ChoicePicker';
import { FormSegments } from '../../forms/FormSegments';
import { FormText } from '../../forms/FormText';
import { RecordFormScreen } from '../../forms/RecordFormScreen';
import { RecordLoader, type Opened } from '../../forms/RecordLoader';
import { ServerGroupFields } from './ServerGroupFields';
import { changedTerms, TermsSheet, type TermsChange } from './TermsSheet';

const HEDGING_OPTIONS = HEDGING_RULES.map((value) => ({
  value,
  label: t(`directory.groups.hedgingRule.${value}`),
}));

function GroupForm({ title, record, officeId }: Opened<'groups'> & { officeId?: string }) {
  const tellSaved = useSavedToast();
  const office = useLikelyOffice(officeId);
  const mayLink = useMay('manage-offices');
  const send = useCommand('saveGroup');
  const form = useRecordForm({
    from: 'groups',
    kind: groupForm,
    record,
    start: { officeId: office?.id, currency: office?.baseCurrency },
    send,
    onSaved: (saved, { name }) => tellSaved(saved, t('directory.groups.saved'), name),
  });
  const { control } = form;
  const locked = record && lockedGroupFields(record);
  const [change, setChange] = useState<TermsChange | null>(null);

  const review: typeof form.save = async (input) => {
    const { leverage, marginCallPct, hedging } = input;
    // After someone else's change there is nothing to preview: the save is refused.
    const asked = record?.updatedAt === input.updatedAt && {
      group: record,
      terms: { leverage, marginCallPct, hedging },
    };
    if (asked && asked.group.hasHadAccounts && changedTerms(asked).length > 0) setChange(asked);
    else await form.save(input);
  };

  return (
    <RecordFormScreen title={title} form={form} submit={{ onPress: () => form.submit(review) }}>
      <FormText
        control={control}
        name="name"
        label={t('directory.groups.name')}
        autoCapitalize="words"
      />
      <FormOffice
        control={control}
        name="officeId"
        lockedBecause={form.lockedBecause(locked, 'officeId', t('directory.groups.officeLocked'))}
      />
      <FormChoice
        control={control}
        name="currency"
        label={t('terms.currency')}
        hint={t('directory.groups.currencyHint')}
        choices={CURRENCY_CHOICES}
        lockedBecause={form.lockedBecause(locked, 'currency', t('directory.groups.currencyLocked'))}
      />
      <FormText
        control={control}
        name="leverage"
        label={t('directory.groups.leverage')}
        hint={t('directory.groups.leverageHint')}
        inputMode="numeric"
      />
      <FormText
        control={control}
        name="marginCallPct"
        label={t('directory.groups.marginCallPct')}
        hint={t('directory.groups.marginCallHint')}
        inputMode="decimal"
      />
      <FormText
        control={control}
        name="stopOutPct"
        label={t('directory.groups.stopOutPct')}
        hint={t('directory.groups.stopOutHint')}
        inputMode="decimal"
      />
      <FormSegments
        control={control}
        name="hedging"
        label={t('directory.groups.hedging')}
        hint={t('directory.groups.hedgingHint')}
        options={HEDGING_OPTIONS}
      />
      {mayLink && <ServerGroupFields control={control} />}
      {change && (
        <TermsSheet
          {...change}
          onConfirm={() => form.submit(form.save).then(() => setChange(null))}
          onClose={() => setChange(null)}
        />
      )}
    </RecordFormScreen>
  );
}

export function GroupFormView({ id, officeId }: { id?: string; officeId?: string }) {
  return (
    <RecordLoader from="groups" id={id}>
      {(opened) => <GroupForm {...opened} officeId={officeId} />}
    </RecordLoader>
  );
}
