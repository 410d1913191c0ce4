import type { Control, FieldPath } from 'react-hook-form';
import { withBlock } from '@/domain/blocks';
import { BLOCKS, type Block } from '@/domain/records/directory';
import { useFormField } from '@/hooks/forms/useFormField';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { FormText } from '../forms/FormText';
import { CheckRow } from '../ui/CheckRow';
import { Field } from '../ui/Field';
import { Column } from '../ui/Stack';

interface Props<Values extends { blocks: Block[]; blockReason: string }, Output> {
  control: Control<Values, unknown, Output>;
  /** Those that are saved, and so are an administrator's to lift. */
  standing?: Block[];
}

export function BlockFields<Values extends { blocks: Block[]; blockReason: string }, Output>({
  control,
  standing = [],
}: Props<Values, Output>) {
  const mayLift = useMay('lift-blocks');
  const { value, onChange, error } = useFormField({ control, name: 'blocks' as FieldPath<Values> });
  const blocks = value as Block[];
  return (
    <>
      <Field label={t('serverLink.blocks.label')} hint={t('serverLink.blocks.hint')} error={error}>
        <Column gap="none">
          {BLOCKS.map((block) => {
            const isOn = blocks.includes(block);
            return (
              <CheckRow
                key={block}
                label={t(`serverLink.blocks.name.${block}`)}
                detail={t(`serverLink.blocks.detail.${block}`)}
                checked={isOn}
                disabled={isOn && standing.includes(block) && !mayLift}
                onPress={() => onChange(withBlock({ blocks }, block, !isOn))}
              />
            );
          })}
        </Column>
      </Field>
      {blocks.length > 0 && (
        <FormText
          control={control}
          name={'blockReason' as FieldPath<Values>}
          multiline
          label={t('controls.audit.field.blockReason')}
        />
      )}
    </>
  );
}
