import { compact, respelledWordsOf, wordsOf } from '@/domain/search/normalise';

/** Searches a list that is already whole on the phone. A row named exactly comes first. */
export function matching<Row>(
  rows: readonly Row[],
  search: string,
  namesOf: (row: Row) => string[],
): Row[] {
  const typed = wordsOf(search);
  if (typed.length === 0) return [...rows];

  const found = rows.filter((row) => {
    const words = namesOf(row).flatMap((name) => [
      ...wordsOf(name),
      ...respelledWordsOf(name),
      compact(name),
    ]);
    return typed.every((start) => words.some((word) => word.startsWith(start)));
  });
  const isExact = (row: Row) => namesOf(row).map(compact).includes(typed.join(''));
  return [...found.filter(isExact), ...found.filter((row) => !isExact(row))];
}
