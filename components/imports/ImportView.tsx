import { useState } from 'react';
import type { ImportKind } from '@/domain/records/imports';
import { useDeskForm } from '@/hooks/forms/useDeskForm';
import { useFormField } from '@/hooks/forms/useFormField';
import { useFileCheck, type CheckedFile } from '@/hooks/imports/useImportCheck';
import { useLikelyOffice, useOffices } from '@/hooks/live/places';
import { useLiveList } from '@/hooks/live/useLive';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { base64Of, importFormSchema } from '@/lib/imports/form';
import { fileFailureMessage } from '@/lib/imports/problems';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { FormOffice } from '../forms/ChoicePicker';
import { FormLoader } from '../forms/FormLoader';
import { FormText } from '../forms/FormText';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { Button } from '../ui/Button';
import { Chip, ChipLine } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { DryRunView } from './DryRunView';

function KnownServers({ value, onChange }: { value: string; onChange: (name: string) => void }) {
  const servers = useLiveList({ from: 'sources' }).data ?? [];
  if (servers.length === 0) return null;
  return (
    <ChipLine>
      {servers.map(({ name }) => (
        <Chip
          key={name}
          role="button"
          label={name}
          selected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </ChipLine>
  );
}

function ImportForm({ kind }: { kind: ImportKind }) {
  const form = useDeskForm({
    schema: importFormSchema(kind, useTimeLabels()),
    initial: {
      officeId: useLikelyOffice(undefined)?.id ?? '',
      source: '',
      asAt: '',
      pasted: '',
      dryRunId: '',
    },
  });
  const { control } = form;
  const server = useFormField({ control, name: 'source' });
  const hasPasted = useFormField({ control, name: 'pasted' }).value.trim() !== '';
  const { pickFile, check } = useFileCheck();
  const [checked, setChecked] = useState<CheckedFile | null>(null);

  function show(dryRun: CheckedFile | null) {
    form.setValue('dryRunId', dryRun?.id ?? '', { shouldDirty: true });
    setChecked(dryRun);
  }
  const checkRows = (from: 'file' | 'pasted') =>
    form.submit(async ({ officeId, source, asAt, pasted }) => {
      const rows = from === 'file' ? await pickFile() : { file: base64Of(pasted) };
      if (rows) show(await check({ kind, officeId, source, asAt, ...rows }));
    });

  const settings = (
    <PushedScreen title={t(`imports.${kind}.title`)}>
      <ScrollBody>
        <Text tone="muted">{t(`imports.${kind}.about`)}</Text>
        <FormOffice control={control} name="officeId" />
        {kind === 'accounts' && (
          <>
            <FormText
              control={control}
              name="source"
              label={t('terms.tradingServer')}
              hint={t('imports.serverHint')}
              autoCapitalize="none"
            />
            <KnownServers value={server.value} onChange={server.onChange} />
            <FormText
              control={control}
              name="asAt"
              label={t('imports.asAt')}
              hint={t('imports.asAtHint')}
              keyboardType="numbers-and-punctuation"
            />
          </>
        )}
        {form.failure && <Notice tone="down" text={fileFailureMessage(form.failure)} />}
        <Button
          writes
          kind={hasPasted ? 'outline' : 'primary'}
          label={t('imports.chooseFile')}
          busy={form.isBusy}
          onPress={() => checkRows('file')}
        />
        {kind === 'postings' && (
          <FormText
            control={control}
            name="pasted"
            label={t('imports.pasted')}
            hint={t('imports.pastedHint')}
            autoCapitalize="none"
            multiline
          />
        )}
        {hasPasted && (
          <Button
            writes
            label={t('imports.checkPasted')}
            busy={form.isBusy}
            onPress={() => checkRows('pasted')}
          />
        )}
      </ScrollBody>
    </PushedScreen>
  );
  return (
    <>
      {checked ? (
        <DryRunView first={checked} onBack={() => show(null)} leave={form.leave} />
      ) : (
        settings
      )}
      <LeaveGuard active={form.hasUnsavedChanges} />
    </>
  );
}

/** The form opens on the likely office, so it waits for the offices. */
export function ImportView({ kind }: { kind: ImportKind }) {
  return (
    <FormLoader title={t(`imports.${kind}.title`)} reading={useOffices()}>
      {() => <ImportForm kind={kind} />}
    </FormLoader>
  );
}
