import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { email, problem } from '@/domain/schemas/fields';
import type { AuthFailure } from '@/services/firebase/auth';
import { useSessionStore } from '@/stores/session';
import { useAttempt } from '../mutations/useAttempt';
import { useServices } from './useServices';

const credentialsSchema = z.object({
  email: z.string().trim().min(1, problem('required')),
  password: z.string().min(1, problem('required')),
});

export function useSignIn() {
  const { auth } = useServices();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { run, isBusy } = useAttempt();
  const [outcome, setOutcome] = useState<AuthFailure | 'reset-sent' | null>(null);

  const ask = (request: () => Promise<typeof outcome>) =>
    run(async () => {
      setOutcome(null);
      useSessionStore.setState({ endedBy: null });
      setOutcome(await request());
    });

  async function resetPassword() {
    const address = email.safeParse(form.getValues('email'));
    form.clearErrors();
    if (!address.success)
      return form.setError('email', { message: 'email' }, { shouldFocus: true });
    await ask(async () => (await auth.sendPasswordLink(address.data)) ?? 'reset-sent');
  }

  const signIn = form.handleSubmit((typed) => ask(() => auth.signIn(typed.email, typed.password)));
  return { control: form.control, signIn, resetPassword, isBusy, outcome };
}
