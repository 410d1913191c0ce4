import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { email, problem } from '@/domain/schemas/fields';
import { visibleText } from '@/domain/visibleText';
import type { AuthFailure } from '@/services/firebase/auth';
import { useSessionStore } from '@/stores/session';
import { useOutcome } from '../forms/useOutcome';
import { useAttempt } from '../mutations/useAttempt';
import { useServices } from './useServices';

const credentialsSchema = z.object({
  email: z.string().overwrite(visibleText).min(1, problem('required')),
  password: z.string().min(1, problem('required')),
});

type Outcome = AuthFailure | 'reset-sent' | 'reset-not-sent' | null;

export function useSignIn() {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { run, isBusy } = useAttempt();
  const { outcome, show, clear } = useOutcome<Outcome, z.input<typeof credentialsSchema>>(form);

  const ask = (request: () => Promise<Outcome>) =>
    run(async () => {
      clear();
      useSessionStore.setState({ endedBy: null });
      show(await request(), ['email', 'password']);
    });

  async function resetPassword() {
    const address = email.safeParse(form.getValues('email'));
    form.clearErrors();
    if (!address.success)
      return form.setError('email', { message: 'email' }, { shouldFocus: true });
    await ask(async () => {
      const failure = await auth.sendPasswordLink(address.data);
      if (failure === null) return 'reset-sent';
      return failure === 'no-network' ? failure : 'reset-not-sent';
    });
  }

  const signIn = form.handleSubmit((typed) => ask(() => auth.signIn(typed.email, typed.password)));
  return { control: form.control, signIn, resetPassword, isBusy, outcome };
}
