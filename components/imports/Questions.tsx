import { ACCOUNT_COLUMNS, type ColumnField, type DecimalMark } from '@/domain/records/imports';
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

const HOLDINGS = (['account', 'login'] as const).map((value): Option<ColumnField | null> => ({
  value,
  label: t(`imports.holds.${value}`),
}));

function NumbersOrLogins({ dryRun }: { dryRun: DryRun }) {
  const { check, columns, settledColumn, settle } = dryRun;
  const open = findProblem(check, 'number-or-login');
  const column = columns.find(
    ({ name, field }) =>
      name === (open?.column ?? settledColumn) && ACCOUNT_COLUMNS.some((one) => one === field),
  );
  if (!column) return null;
  const label = t('imports.holds.title', { column: column.name });
  return (
    <>
      {open && (
        <Notice
          text={t('imports.whichAccounts', { value: open.value ?? '', column: column.name })}
        />
      )}
      <Field label={label}>
        <Segments
          label={label}
          options={HOLDINGS}
          value={column.field}
          onChange={(field) => settle(columns.indexOf(column), field)}
        />
      </Field>
    </>
  );
}

/** What the file leaves open. A question stays once it is answered, so the answer can be changed. */
export function Questions({ dryRun }: { dryRun: DryRun }) {
  const { request, check, correct } = dryRun;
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
      <NumbersOrLogins dryRun={dryRun} />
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
