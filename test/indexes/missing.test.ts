import { deleteApp } from 'firebase-admin/app';
import { expect, onTestFinished, test } from 'vitest';
import { connectServer } from '@/dev/stack/server';
import { missingIndexes, nameOf } from './missing';
import { indexesUsedBy } from './usage';

test('a query is missed until the file has its index, in its direction', async () => {
  const projectId = 'demo-index-check';
  const { app, server } = connectServer({ projectId });
  onTestFinished(() => deleteApp(app));
  const active = server.db.collection('dealers').where('active', '==', true);
  const queries = [active, active.where('role', '==', 'admin'), active.orderBy('email')];
  await Promise.all([...queries, active.orderBy('email', 'desc')].map((query) => query.get()));

  const used = await indexesUsedBy(projectId);
  const missingFrom = (indexes, fieldOverrides = []) =>
    missingIndexes(used, { indexes, fieldOverrides }).map(nameOf).sort();
  const byEmail = {
    collectionGroup: 'dealers',
    queryScope: 'COLLECTION',
    fields: ['active', 'email'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  };
  const roleExempt = { collectionGroup: 'dealers', fieldPath: 'role', indexes: [] };

  expect(missingFrom([])).toEqual(['dealers: active, email', 'dealers: active, email descending']);
  expect(missingFrom([byEmail])).toEqual(['dealers: active, email descending']);
  expect(missingFrom([byEmail], [roleExempt])).toContain('dealers: active, role');
});
