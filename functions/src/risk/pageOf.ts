import { z } from 'zod';
import type { Page } from '@/domain/calls/define';
import { PAGE_SIZE } from '@/domain/limits';
import type { Paging } from '../store/snapshot';

export const offsetSchema = z.int().min(0);

/** Every page is read at one instant, so an offset finds its place in the same ranking. */
export function pageOf<Row>(ranked: Row[], { place, cursorAt }: Paging<number>): Page<Row> {
  const start = place ?? 0;
  const end = start + PAGE_SIZE;
  return { rows: ranked.slice(start, end), ...(end < ranked.length && { next: cursorAt(end) }) };
}
