import { useFieldArray, useFormState, type Control } from 'react-hook-form';
import type { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { t } from '@/i18n';
import type { groupForm } from '@/lib/forms/group';
import { fieldMessage } from '@/lib/labels/failures';
import { useConnectionStore } from '@/stores/connection';
import { FormText } from '../../forms/FormText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/Stack';

type Schema = typeof groupForm.schema;

const AS_TYPED = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false } as const;

export function ServerGroupFields({
  control,
}: {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
}) {
  const { fields, append, remove } = useFieldArray({ control, name: 'serverGroups' });
  const names = useConnectionStore(({ sources }) => sources)?.map(({ name }) => name) ?? [];
  const source = (names.length === 1 && names[0]) || '';
  const problem = useFormState({ control }).errors.serverGroups?.message;
  return (
    <Field
      error={problem && fieldMessage(problem)}
      label={t('serverLink.groups.title')}
      hint={t('serverLink.groups.hint')}
    >
      {fields.map(({ id }, index) => (
        <Card key={id} shape="row">
          <Column gap="row">
            <FormText
              control={control}
              name={`serverGroups.${index}.source`}
              label={t('terms.tradingServer')}
              hint={
                names.length > 1
                  ? t('serverLink.groups.connected', { names: names.join(', ') })
                  : undefined
              }
              {...AS_TYPED}
            />
            <FormText
              control={control}
              name={`serverGroups.${index}.name`}
              label={t('serverLink.groups.name')}
              {...AS_TYPED}
            />
            <Button
              kind="link"
              label={t('serverLink.groups.unlink')}
              onPress={() => remove(index)}
            />
          </Column>
        </Card>
      ))}
      <Button
        compact
        kind="outline"
        label={t('serverLink.groups.add')}
        disabled={fields.length >= LIMITS.serverGroupsPerGroup}
        onPress={() => append({ source, name: '' }, { shouldFocus: false })}
      />
    </Field>
  );
}
