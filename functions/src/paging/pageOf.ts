import { z } from 'zod';
import type { Page } from '@/domain/calls/define';
import { PAGE_SIZE } from '@/domain/limits';
import type { Slice } from '@/domain/valuation/bounds';
import type { Paging } from './snapshot';

// Every page is read at one instant, so an offset finds its place in the same ranking.

export const offsetSchema = z.int().min(0);

export const sliceOf = ({ place }: Paging<number>): Slice => [place ?? 0, (place ?? 0) + PAGE_SIZE];

export function nextOf(length: number, paging: Paging<number>): { next?: string } {
  const [, end] = sliceOf(paging);
  return end < length ? { next: paging.cursorAt(end) } : {};
}

export const pageOf = <Row>(ranked: Row[], paging: Paging<number>): Page<Row> => ({
  rows: ranked.slice(...sliceOf(paging)),
  ...nextOf(ranked.length, paging),
});
