import { uniqueBy } from '@/domain/lists';
import type { Found } from '@/domain/search/found';
import { searchQueryOf } from '@/domain/search/query';
import type { Handler } from '../calls/context';
import { Reader } from '../database/Reader';
import { findNumbered } from './numbers';
import { findPeople } from './people';

/** What the text names exactly comes before what only starts with it. */
export const search: Handler<'search'> = async (context, { text }) => {
  const query = searchQueryOf(text);
  if (!query) return { rows: [], hasMore: false };
  const reader = new Reader(context);
  const [numbered, people] = await Promise.all([
    findNumbered(reader, context.dealer, text),
    findPeople(reader, context.dealer, query),
  ]);
  const answers: { rows: Found[]; hasMore: boolean }[] = [...numbered, people];
  const found = answers.flatMap(({ rows }) => rows);
  return {
    rows: uniqueBy(found, ({ kind, id }) => kind + id),
    hasMore: answers.some(({ hasMore }) => hasMore),
  };
};
