import { crc32 } from 'node:zlib';
import { ascending } from '@/domain/lists';
import type { Entry } from '@/domain/records/journal';

/** Firestore gives a document's fields back in any order. */
const inOrder = (_: string, value: unknown) =>
  typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.entries(value).sort(([a], [b]) => ascending(a, b))
    : value;

export const sealOf = (entry: Omit<Entry, 'seal'>): number =>
  crc32(JSON.stringify({ ...entry, seal: 0 }, inOrder));
