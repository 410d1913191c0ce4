import { applicationDefault, deleteApp, initializeApp } from 'firebase-admin/app';
import { parseArgs } from 'node:util';
import { Refusal } from '@/domain/refusal';
import { createServer, type Server } from '@/functions/src/server';
import { requireKnownFormat } from '@/functions/src/upgrade/format';

/** Something that the operator can put right. It is printed as it is. */
export class OperatorError extends Error {}

interface Invocation {
  projectId: string;
  operands: string[];
  options: Record<string, string | undefined>;
  /** Opens the project. A command that cuts days must give the deployment's time zone. */
  connect: (timeZone?: string) => Promise<Server>;
}

interface OperatorCommand {
  usage: string;
  /** How many arguments it takes beside its options. */
  operands?: number;
  /** Its options beside `--project`. Each takes a value. */
  options?: string[];
  takesAnyFormat?: boolean;
  run: (invocation: Invocation) => Promise<void>;
}

function readArguments({ usage, operands = 0, options = [] }: OperatorCommand) {
  const misuse = new OperatorError(`Usage: ${usage}`);
  const known = ['project', ...options].map((name) => [name, { type: 'string' }] as const);
  try {
    const { values, positionals } = parseArgs({
      options: Object.fromEntries(known),
      allowPositionals: true,
    });
    if (!values.project || positionals.length !== operands) throw misuse;
    return { projectId: values.project, operands: positionals, options: values };
  } catch {
    throw misuse;
  }
}

export async function readAccessToken(): Promise<string> {
  try {
    return (await applicationDefault().getAccessToken()).access_token;
  } catch {
    throw new OperatorError(
      'No working Google credentials: run "gcloud auth application-default login" as docs/deployment.md shows.',
    );
  }
}

/** Firestore would retry for a minute and then crash, where credentials are missing. */
async function requireCredentials(): Promise<void> {
  const firestore = process.env.FIRESTORE_EMULATOR_HOST;
  const auth = process.env.FIREBASE_AUTH_EMULATOR_HOST;
  if (firestore && auth) return;
  if (firestore || auth)
    throw new OperatorError(
      'Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.',
    );
  await readAccessToken();
}

function wordsFor(error: unknown): string {
  if (error instanceof OperatorError) return error.message;
  if (error instanceof Refusal) return `Refused: ${error.details.reason}.`;
  return `Failed: ${error instanceof Error ? error.message : String(error)}`;
}

async function invoke(command: OperatorCommand): Promise<void> {
  const { projectId, ...input } = readArguments(command);
  const app = initializeApp({ projectId });
  async function connect(timeZone = 'UTC') {
    await requireCredentials();
    const server = createServer(app, timeZone);
    return command.takesAnyFormat ? server : requireKnownFormat(server);
  }
  await command.run({ ...input, projectId, connect }).finally(() => deleteApp(app));
}

/** Runs a command on the project that `--project` names, with the operator's own credentials. */
export function runOperatorCommand(command: OperatorCommand): void {
  invoke(command).catch((error: unknown) => {
    console.error(wordsFor(error));
    process.exitCode = 1;
  });
}
