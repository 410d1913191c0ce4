import type { FieldValues } from 'react-hook-form';
import { useFormField, type Bound } from '@/hooks/forms/useFormField';
import { useOffices } from '@/hooks/live/places';
import { readingOf } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { labelOfChoice, officeChoice, type Choice } from '@/lib/forms/choices';
import { matching } from '@/lib/lists/matching';
import type { FieldProps } from '../ui/Field';
import { PickerField, PickerList } from './PickerField';

interface Props extends FieldProps {
  /** Undefined while they load. */
  choices: Choice[] | undefined;
}

/** A searchable picker over a list that is whole on the phone. */
export function ChoicePicker({
  choices,
  value,
  onChange,
  ...field
}: Props & { value: string; onChange: (value: string) => void }) {
  return (
    <PickerField chosen={labelOfChoice(choices, value)} {...field}>
      {({ search, close }) => (
        <PickerList<Choice>
          reading={readingOf(choices && matching(choices, search, ({ names }) => names))}
          optionOf={(choice) => choice}
          value={value}
          onPick={(choice) => {
            close();
            onChange(choice.value);
          }}
        />
      )}
    </PickerField>
  );
}

export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  ...picker
}: Bound<Values, Output> & Props) {
  const { value, onChange, error } = useFormField({ control, name });
  return <ChoicePicker value={value} onChange={onChange} error={error} {...picker} />;
}

export function FormOffice<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Omit<FieldProps, 'label'>,
) {
  const choices = useOffices().data?.map(officeChoice);
  return <FormChoice label={t('terms.office')} choices={choices} {...props} />;
}
