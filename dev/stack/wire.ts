import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import type { CallInput, CallName, CallResult } from '@/domain/calls';
import { Refusal, refusalDetailsSchema } from '@/domain/refusal';
import type { BatchInput, FeedReply } from '@/domain/schemas/feed';
import logins from '../logins.json';
import { HOST, PORTS, PROJECT_ID, REGION } from '../settings';

// The running stack, reached over HTTP as an outside program would.

export const functionUrl = (name: string) =>
  `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${REGION}/${name}`;

const postJson = (url: string, body: string, headers: Record<string, string> = {}) =>
  fetch(url, { method: 'POST', body, headers: { 'content-type': 'application/json', ...headers } });

export async function signIn(login: { email: string; password: string }): Promise<string> {
  const url = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=dev`;
  const response = await postJson(url, JSON.stringify({ ...login, returnSecureToken: true }));
  const { idToken } = (await response.json()) as { idToken?: string };
  if (!idToken) throw new Error(`${login.email} could not sign in.`);
  return idToken;
}

export async function callOverHttp<Name extends CallName>(
  idToken: string | null,
  name: Name,
  data: CallInput<Name>,
): Promise<CallResult<Name>> {
  const response = await postJson(
    functionUrl(name),
    JSON.stringify({ data }),
    idToken ? { authorization: `Bearer ${idToken}` } : {},
  );
  const reply = (await response.json()) as {
    result: CallResult<Name>;
    error?: { message: string; details?: unknown };
  };
  if (!reply.error) return reply.result;
  const refusal = refusalDetailsSchema.safeParse(reply.error.details).data;
  throw refusal
    ? new Refusal(refusal.reason, refusal)
    : new Error(`${name}: ${reply.error.message}`);
}

export function signatureHeaders(body: string, secret = logins.feedSecret, at = new Date()) {
  const id = randomUUID();
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(at.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, at, body),
  };
}

export async function sendBatch(batch: BatchInput): Promise<FeedReply> {
  const body = JSON.stringify(batch);
  const response = await postJson(functionUrl('ingestTrading'), body, signatureHeaders(body));
  return { status: response.status, body: (await response.json()) as unknown } as FeedReply;
}
