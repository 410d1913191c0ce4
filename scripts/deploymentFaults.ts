import { z } from 'zod';
import { CALLS } from '@/domain/calls';
import { groupBy, keysOf } from '@/domain/lists';
import { FORMAT_VERSION } from '@/domain/records/collections';
import declared from '@/firestore.indexes.json';

export interface Deployment {
  projectId: string;
  region: string;
  /** The operator's own, for reading the project's settings. */
  accessToken: string;
  fetch: typeof fetch;
}

const FUNCTION_FAULTS: Record<number, string> = {
  403: 'Not public. Allow public invokers, delete these functions and deploy again',
  404: 'Not deployed in this region',
  429: 'Out of instances, or of CPU quota',
  500: 'Cannot open the database. Their log names the missing role or upgrade, or the wrong time zone',
};

/** A function that works opens the database, and then turns a stranger away. */
async function ofFunctions({ projectId, region, fetch }: Deployment): Promise<string[]> {
  const answers = [...keysOf(CALLS), 'ingestTrading'].map(async (name) => {
    const { status } = await fetch(`https://${region}-${projectId}.cloudfunctions.net/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '{"data":null}',
    });
    return { name, status };
  });
  const failed = (await Promise.all(answers)).filter(({ status }) => status !== 401);
  return [...groupBy(failed, ({ status }) => status)].map(([status, some]) => {
    const names = some.map(({ name }) => name).join(', ');
    return `${FUNCTION_FAULTS[status] ?? `Answered ${status}`}: ${names}.`;
  });
}

const databaseUrl = ({ projectId }: Deployment) =>
  `https://firestore.googleapis.com/v1/projects/${projectId}/databases/(default)`;

/** Null where there is no such thing. */
async function read<Shape extends z.ZodRawShape>(
  deployment: Deployment,
  url: string,
  shape: Shape,
) {
  const headers = { authorization: `Bearer ${deployment.accessToken}` };
  const response = await deployment.fetch(url, { headers });
  if (response.status === 404) return null;
  if (!response.ok)
    throw new Error(`${url} answered ${response.status}. Check the account's roles.`);
  return z
    .object(shape)
    .partial()
    .parse(await response.json());
}

const indexSchema = z.object({
  name: z.string(),
  state: z.string(),
  fields: z.array(z.object({ fieldPath: z.string(), order: z.string().optional() })),
});

const indexName = (collection = '', fields: z.infer<typeof indexSchema>['fields']) =>
  `${collection} (${fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => (order === 'DESCENDING' ? `-${fieldPath}` : fieldPath))
    .join(', ')})`;

async function readyIndexes(deployment: Deployment, pageToken = ''): Promise<string[]> {
  const url = `${databaseUrl(deployment)}/collectionGroups/-/indexes?${new URLSearchParams({ pageToken })}`;
  const page = await read(deployment, url, {
    indexes: z.array(indexSchema),
    nextPageToken: z.string(),
  });
  const ready = (page?.indexes ?? [])
    .filter(({ state }) => state === 'READY')
    .map(({ name, fields }) => indexName(name.split('/').at(-3), fields));
  return page?.nextPageToken
    ? [...ready, ...(await readyIndexes(deployment, page.nextPageToken))]
    : ready;
}

async function ofDatabase(deployment: Deployment): Promise<string[]> {
  const url = databaseUrl(deployment);
  const database = await read(deployment, url, { databaseEdition: z.string() });
  if (!database) return ['The project has no Firestore database named (default).'];
  if (database.databaseEdition === 'ENTERPRISE')
    return ['The database is of the Enterprise edition, and Offdesk needs Standard.'];

  const version = z.object({ version: z.object({ integerValue: z.coerce.number() }) });
  const [ready, stamp, asStranger] = await Promise.all([
    readyIndexes(deployment),
    read(deployment, `${url}/documents/meta/format`, { fields: version }),
    deployment.fetch(`${url}/documents/meta/format`),
  ]);
  const format = stamp?.fields?.version.integerValue ?? FORMAT_VERSION;
  const unready = declared.indexes
    .map(({ collectionGroup, fields }) => indexName(collectionGroup, fields))
    .filter((name) => !ready.includes(name));
  return [
    unready.length > 0 && `These indexes are missing or still building: ${unready.join('; ')}.`,
    format !== FORMAT_VERSION &&
      `The data has format ${format}, and this release reads ${FORMAT_VERSION}. See CHANGELOG.md.`,
    asStranger.status !== 403 && 'Strangers can read the database. Deploy the rules.',
  ].filter((fault) => fault !== false);
}

async function ofSignIn(deployment: Deployment): Promise<string[]> {
  const url = `https://identitytoolkit.googleapis.com/admin/v2/projects/${deployment.projectId}/config`;
  const flag = z.boolean().optional();
  const config = await read(deployment, url, {
    signIn: z.object({ email: z.object({ enabled: flag }).optional() }),
    client: z.object({ permissions: z.object({ disabledUserSignup: flag }).optional() }),
  });
  return [
    !config?.signIn?.email?.enabled && 'Sign-in with e-mail and password is off.',
    !config?.client?.permissions?.disabledUserSignup && 'Anyone can sign up. Turn sign-up off.',
  ].filter((fault) => fault !== false);
}

/** All that is wrong with a deployment, in sentences. It changes nothing. */
export async function faultsOf(deployment: Deployment): Promise<string[]> {
  const checks = [ofDatabase, ofSignIn, ofFunctions].map((check) =>
    check(deployment).catch((error: unknown) => [`Could not check: ${String(error)}`]),
  );
  return (await Promise.all(checks)).flat();
}
