import type { DecimalMark } from '@/domain/records/imports';
import type { DryRun } from '@/hooks/imports/useImportCheck';
import { useGroups } from '@/hooks/live/places';
import { t } from '@/i18n';
import { findProblem } from '@/lib/imports/problems';
import { ChoicePicker } from '../forms/ChoicePicker';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Segments, type Option } from '../ui/Segments';

const MARKS: Option<DecimalMark | null>[] = [
  { value: '.', label: t('imports.mark.point') },
  { value: ',', label: t('imports.mark.comma') },
];

const choiceOf = (name: string) => ({ value: name, label: name, names: [name] });

/** What the file leaves open. A question stays once it is answered, so the answer can be changed. */
export function Questions({ dryRun: { request, check, correct } }: { dryRun: DryRun }) {
  const groups = useGroups(request.officeId).data;
  const ambiguous = findProblem(check, 'ambiguous-number');
  return (
    <>
      {ambiguous && (
        <Notice
          text={t('imports.whichMark', {
            value: ambiguous.value ?? '',
            column: ambiguous.column ?? '',
          })}
        />
      )}
      {(ambiguous ?? request.decimalMark) && (
        <Field label={t('imports.mark.title')}>
          <Segments
            label={t('imports.mark.title')}
            options={MARKS}
            value={request.decimalMark ?? null}
            onChange={(decimalMark) => correct({ decimalMark })}
          />
        </Field>
      )}
      {check.sheets.length > 1 && (
        <ChoicePicker
          label={t('imports.sheet')}
          choices={check.sheets.map(choiceOf)}
          value={check.sheet ?? ''}
          onChange={(sheet) => correct({ sheet, columns: null, assignments: null })}
        />
      )}
      {(findProblem(check, 'no-group') ?? request.group) && (
        <ChoicePicker
          label={t('imports.defaultGroup')}
          choices={groups?.map(({ name }) => choiceOf(name))}
          value={request.group ?? ''}
          onChange={(group) => correct({ group })}
        />
      )}
    </>
  );
}
