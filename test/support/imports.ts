import { randomUUID } from 'node:crypto';

export const importRequest = (kind, office, content, rest = {}) => ({
  id: randomUUID(),
  kind,
  officeId: office.id,
  file: Buffer.from(content).toString('base64'),
  ...rest,
});

/** The dry run, with its id. */
export async function checkFile(person, kind, office, content, rest = {}) {
  const request = importRequest(kind, office, content, rest);
  return { id: request.id, ...(await person.call('checkImport', request)) };
}

/** Runs a job to its end, or until it waits for approval. */
export async function runWhole(person, { id }) {
  const progress = await person.call('runImport', { id });
  const isOver = progress.done === progress.total || progress.approvalId;
  return isOver ? progress : runWhole(person, { id });
}

export async function importFile(person, kind, office, content, rest = {}) {
  const checked = await checkFile(person, kind, office, content, rest);
  return { ...checked, ...(await runWhole(person, checked)) };
}

export const problemsOf = ({ problems }) =>
  problems.map(({ row, column, problem }) => [row, column, problem].filter(Boolean).join(' '));
