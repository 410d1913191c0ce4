import { useController, useForm } from 'react-hook-form';
import { useDraft } from './useDraft';

/** A lone comment beside an action, kept through an expired session as a form's fields are. */
export function useDraftedComment(): [string, (comment: string) => void] {
  const form = useForm({ defaultValues: { comment: '' } });
  const { field } = useController({ control: form.control, name: 'comment' });
  useDraft(form);
  return [field.value, field.onChange];
}
