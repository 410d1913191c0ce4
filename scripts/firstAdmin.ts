import { Refusal, type RefusalReason } from '@/domain/refusal';
import * as field from '@/domain/schemas/fields';
import { makeFirstAdmin } from '@/functions/src/directory/dealers';
import { OperatorError, runOperatorCommand } from './operator';

const ADVICE: Partial<Record<RefusalReason, string>> = {
  'not-allowed': 'This project already has an administrator, who can invite others in the app.',
  'email-taken':
    'Someone has already signed up with that address. Delete that user under Authentication in the Firebase console, or use another address.',
};

function explain(error: unknown): never {
  const advice = error instanceof Refusal && ADVICE[error.details.reason];
  throw advice ? new OperatorError(advice) : error;
}

runOperatorCommand({
  usage: 'npm run first-admin -- --project ID EMAIL',
  operands: 1,
  async run({ operands: [typed], connect }) {
    const email = field.email.safeParse(typed).data;
    if (!email) throw new OperatorError(`"${typed}" is not an e-mail address.`);
    const server = await connect();
    await makeFirstAdmin(server, email).catch(explain);
    const link = await server.auth.generatePasswordResetLink(email);
    console.log(`${email} is an administrator. Open this link to set the password:\n${link}`);
  },
});
