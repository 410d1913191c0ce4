import { isUtf8 } from 'node:buffer';
import type { IncomingHttpHeaders } from 'node:http';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { LIMITS } from '@/domain/limits';
import { recordOf } from '@/domain/lists';
import { batchSchema, type FeedReply } from '@/domain/schemas/feed';
import type { Server } from '../server';
import { ingestBatch } from './ingest';

interface FeedRequest {
  method: string;
  headers: IncomingHttpHeaders;
  rawBody?: Buffer;
}

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];
const MOST = {
  events: LIMITS.batchEvents,
  quotes: LIMITS.batchTicks,
  symbols: LIMITS.batchSymbols,
};

/** `secrets` may hold several, separated by spaces, so that one can be rotated with no outage. */
function isSigned(body: Buffer, headers: IncomingHttpHeaders, secrets: string): boolean {
  const signature = recordOf(SIGNATURE_HEADERS, (name) => String(headers[name] ?? ''));
  return secrets.split(/\s+/).some((secret) => {
    try {
      new Webhook(secret).verify(body, signature, { jsonParse: false });
      return true;
    } catch {
      return false;
    }
  });
}

function parseObject(body: string): Record<string, unknown> | null {
  try {
    return z.looseObject({}).parse(JSON.parse(body));
  } catch {
    return null;
  }
}

/** Turns a connector's request into a batch, or into the reason why it is none. */
export async function receiveBatch(
  server: Server,
  request: FeedRequest,
  secrets: string,
): Promise<FeedReply> {
  if (request.method !== 'POST') return { status: 405, body: { error: 'Use POST.' } };
  const body = request.rawBody ?? Buffer.alloc(0);
  if (body.length > LIMITS.batchBytes) {
    return { status: 413, body: { error: `A batch holds at most ${LIMITS.batchBytes} bytes.` } };
  }
  if (!isSigned(body, request.headers, secrets)) {
    return { status: 401, body: { error: 'The signature is missing, wrong or too old.' } };
  }

  const content = isUtf8(body) && parseObject(body.toString());
  if (!content)
    return { status: 400, body: { field: 'body', error: 'The body is no JSON object in UTF-8.' } };
  for (const [field, most] of Object.entries(MOST)) {
    const list = content[field];
    if (Array.isArray(list) && list.length > most) {
      return { status: 413, body: { field, error: `A batch holds at most ${most} ${field}.` } };
    }
  }

  const parsed = batchSchema.safeParse(content);
  if (parsed.success) return ingestBatch(server, parsed.data);
  const [issue] = parsed.error.issues;
  return {
    status: 400,
    body: { field: issue?.path.join('.'), error: issue?.message ?? 'invalid' },
  };
}
