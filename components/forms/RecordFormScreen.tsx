import type { ComponentProps } from 'react';
import { FormScreen } from './FormScreen';

type ScreenProps = ComponentProps<typeof FormScreen>;

interface Props<Input> extends Pick<ScreenProps, 'title' | 'footer' | 'children'> {
  /** From `useRecordForm`. */
  form: ScreenProps['form'] & {
    submit: (send: (input: Input) => unknown) => unknown;
    save: (input: Input) => unknown;
    reload?: () => unknown;
  };
  submit?: Partial<ScreenProps['submit']>;
}

/** A record's form: it saves, and offers to reload after someone else's change. */
export function RecordFormScreen<Input>({ form, submit, ...screen }: Props<Input>) {
  return (
    <FormScreen
      {...screen}
      form={form}
      submit={{ onPress: () => form.submit(form.save), ...submit }}
      onReload={form.reload}
    />
  );
}
